import { transfer } from 'comlink';
import files from './files';
import keepWorker from './images/keepWorker';
import paintInWorker from './images/paintInWorker';
import toImageData from './images/toImageData';

// Two workers, so that no picture for the screen waits behind an export.
const callForFile = keepWorker('repaint');
const callForScreen = keepWorker('repaint');

export default {
    convertsToSrgb: true,

    async repaint(name, { paint, ...options }) {
        const blob = await files.blob(name);
        return paintInWorker((port) => callForFile('repaint', blob, port, options), paint);
    },

    paintOver(image, { paint, ...options }) {
        const pixels = toImageData(image, { isOpaque: true });
        transfer(pixels, [pixels.data.buffer]);
        return paintInWorker((port) => callForScreen('paintOver', pixels, port, options), paint);
    },
};
