import { AlphaType } from '@shopify/react-native-skia';
import { proxy } from 'comlink';
import memoize from 'lodash/memoize';
import files from './files';
import keepWorker from './images/keepWorker';
import { pixelFormat, sizeOf } from './skia';

const callRepainter = keepWorker('repaint');

function fromSkia(image) {
    const format = { ...pixelFormat(sizeOf(image)), alphaType: AlphaType.Unpremul };
    return new ImageData(new Uint8ClampedArray(image.readPixels(0, 0, format)), format.width);
}

// What `paint` asks of a pen, in a form that a worker can be sent.
async function record(paint) {
    const fills = [];
    const pixelsOf = memoize(fromSkia);
    await paint((outline, ink) =>
        fills.push({ outline, ink: { ...ink, image: ink.image && pixelsOf(ink.image) } }),
    );
    return fills;
}

export default {
    convertsToSrgb: true,

    // The picture stays in the worker, which decodes it while the painting is recorded here.
    async repaint(name, { paint, ...options }) {
        const blob = await files.blob(name);
        const recording = record(paint);
        const repainting = callRepainter(
            'repaint',
            blob,
            proxy(() => recording),
            options,
        );
        const [, bytes] = await Promise.all([recording, repainting]);
        return bytes;
    },
};
