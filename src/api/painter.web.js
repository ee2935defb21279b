import keepWorker from './images/keepWorker';
import paintInWorker from './images/paintInWorker';

// Two workers, so that no picture for the screen waits behind an export.
const callForFile = keepWorker('repaint');
const callForScreen = keepWorker('repaint');

// The workers read and decode the stored files themselves, so they never wait for the page's thread.
export default {
    convertsToSrgb: true,

    repaint: (name, { paint, ...options }) =>
        paintInWorker((port) => callForFile('repaint', name, port, options), paint),

    paintOver: ({ name }, { paint, ...options }) =>
        paintInWorker((port) => callForScreen('paintOver', name, port, options), paint),
};
