// The browser's own codecs, in a worker: they are twice as fast as Skia's WebAssembly build.
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { transfer } from 'comlink';
import files from './files';
import paintPatches from './images/paintPatches';
import startWorker from './images/startWorker';

const HEIC_LANES = Math.min(4, navigator.hardwareConcurrency);

let codec = startWorker('codec');

function call(method, ...values) {
    if (codec.hasStopped()) {
        codec = startWorker('codec');
    }
    return codec.call(method, ...values);
}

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
    const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
    const image = Skia.Image.MakeImage(format, Skia.Data.fromBytes(pixels), width * 4);
    if (!image) {
        throw new Error('There is no memory for the image');
    }
    return image;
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

    // The picture stays in the worker. Only the areas to be painted come here and go back.
    async repaint(name, { areas, paint, ...options }) {
        const { key, patches, ...size } = await call('cutPatches', await files.blob(name), areas);
        try {
            paintPatches(size, patches, paint);
            const buffers = patches.map(({ pixels }) => pixels.buffer);
            return await call('encodePatched', key, transfer(patches, buffers), options);
        } finally {
            call('close', key).catch(() => {});
        }
    },
};
