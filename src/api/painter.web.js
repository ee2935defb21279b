import { AlphaType } from '@shopify/react-native-skia';
import { proxy } from 'comlink';
import memoize from 'lodash/memoize';
import files from './files';
import keepWorker from './images/keepWorker';
import { pixelFormat, placement, sizeOf } from './skia';

const callRepainter = keepWorker('repaint');

function fromSkia(image) {
    const format = { ...pixelFormat(sizeOf(image)), alphaType: AlphaType.Unpremul };
    return new ImageData(new Uint8ClampedArray(image.readPixels(0, 0, format)), format.width);
}

// What `paint` asks of a pen, in a form that a worker can be sent.
async function record(paint) {
    const fills = [];
    const pixelsOf = memoize(fromSkia);
    await paint((path, { colour, image, area, angle, isSmooth }) => {
        const ink = image
            ? { image: pixelsOf(image), matrix: placement(sizeOf(image), area, angle), isSmooth }
            : { colour };
        fills.push({ commands: Float32Array.from(path.toCmds().flat()), ink });
    });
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
