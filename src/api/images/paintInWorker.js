import { AlphaType } from '@shopify/react-native-skia';
import { transfer } from 'comlink';
import { pixelFormat, placement, sizeOf } from '../skia';

function toImageData(image) {
    const format = { ...pixelFormat(sizeOf(image)), alphaType: AlphaType.Unpremul };
    return new ImageData(new Uint8ClampedArray(image.readPixels(0, 0, format)), format.width);
}

// A pen that posts each fill, as drawFills.js takes it.
function postingPen(port) {
    const numbers = new Map();

    function pictureInk({ image, area, angle, isSmooth }) {
        const isNew = !numbers.has(image);
        if (isNew) {
            numbers.set(image, numbers.size);
        }
        return {
            picture: numbers.get(image),
            pixels: isNew ? toImageData(image) : null,
            matrix: placement(sizeOf(image), area, angle),
            isSmooth,
        };
    }

    return (path, ink) =>
        port.postMessage({ commands: path.toCmds(), ink: ink.image ? pictureInk(ink) : ink });
}

// Calls `startJob(port)`, and `paint(pen)` with a pen whose fills arrive at that port, so the worker
// draws one while the next is worked out. Resolves with the job's result, unless either of them fails.
export default async function paintInWorker(startJob, paint) {
    const { port1, port2 } = new MessageChannel();
    async function postFills() {
        try {
            await paint(postingPen(port1));
        } finally {
            port1.postMessage(null);
        }
    }
    const [result] = await Promise.all([startJob(transfer(port2, [port2])), postFills()]);
    return result;
}
