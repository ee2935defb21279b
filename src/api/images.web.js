// The browser's own codecs, in a worker: they are twice as fast as Skia's WebAssembly build.
import { AlphaType, Skia } from '@shopify/react-native-skia';
import { proxy, transfer } from 'comlink';
import memoize from 'lodash/memoize';
import files from './files';
import startWorker from './images/startWorker';
import { pixelFormat, sizeOf } from './skia';

const HEIC_LANES = Math.min(4, navigator.hardwareConcurrency);

// Starts a worker, and returns the function that calls it. One that has died is started again.
function keepWorker(name) {
    let worker = startWorker(name);
    return (method, ...values) => {
        if (worker.hasStopped()) {
            worker = startWorker(name);
        }
        return worker.call(method, ...values);
    };
}

const call = keepWorker('codec');
const callRepainter = keepWorker('repaint');

// The HEIC decoder is fetched only when needed. Ending its workers is what frees its memory.
async function decodeHeic(blob, reduceTo) {
    const workers = Array.from({ length: HEIC_LANES }, () => startWorker('heic'));
    try {
        const shares = await Promise.all(
            workers.map((worker, lane) => worker.call('decode', blob, reduceTo, lane, HEIC_LANES)),
        );
        const strips = shares.flatMap((share) => share.strips);
        return transfer(
            { ...shares[0], strips },
            strips.map(({ bitmap }) => bitmap),
        );
    } finally {
        workers.forEach((worker) => worker.stop());
    }
}

function toSkia({ pixels, width, height }) {
    const format = pixelFormat({ width, height });
    const image = Skia.Image.MakeImage(format, Skia.Data.fromBytes(pixels), width * 4);
    if (!image) {
        throw new Error('There is no memory for the image');
    }
    return image;
}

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

    async open(name, { format, turn, reduceTo }) {
        const blob = await files.blob(name);
        const source = format === 'heic' ? await decodeHeic(blob, reduceTo) : blob;
        const { key, width, height } = await call('open', source, turn);
        return {
            width,
            height,
            hasTransparency: (size) => call('hasTransparency', key, size),
            save: async (copyName, options) =>
                files.write(copyName, await call('encodeCopy', key, options)),
            close: () => call('close', key),
        };
    },

    async load(name) {
        return toSkia(await call('decode', await files.blob(name)));
    },

    async loadPart(name, rect, size) {
        return toSkia(await call('decode', await files.blob(name), rect, size));
    },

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
