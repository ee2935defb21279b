import { proxy } from 'comlink';
import keepWorker from './images/keepWorker';
import paintInWorker from './images/paintInWorker';

// Two workers, so that no picture for the screen waits behind an export.
const callForFile = keepWorker('repaint');
const callForScreen = keepWorker('repaint');

// The workers read and decode the stored files themselves.
export default {
    convertsToSrgb: true,

    // The painting begins once the worker is decoding, and goes on beside that.
    repaint(name, { paint, ...options }) {
        let onReady;
        const ready = new Promise((resolve) => (onReady = proxy(resolve)));
        return paintInWorker(
            (port) => callForFile('repaint', name, port, onReady, options),
            (pen) => ready.then(() => paint(pen)),
        );
    },

    paintOver: ({ name }, { paint, ...options }) =>
        paintInWorker((port) => callForScreen('paintOver', name, port, options), paint),
};
