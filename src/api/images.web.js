// The browser's own codecs, in a worker: they are twice as fast as Skia's WebAssembly build.
import { Skia } from '@shopify/react-native-skia';
import { transfer } from 'comlink';
import files from './files';
import { free } from './images/canvas';
import download from './images/download';
import keepWorker from './images/keepWorker';
import startWorker from './images/startWorker';
import { pixelFormat } from './skia';

const HEIC_LANES = Math.min(4, navigator.hardwareConcurrency);

const call = keepWorker('codec');

// Ending the HEIC decoder's workers is what frees its memory.
async function decodeHeic(blob, reduceTo) {
    const job = { wasm: await download('libheif.wasm'), reduceTo, lanes: HEIC_LANES };
    const workers = Array.from({ length: HEIC_LANES }, () => startWorker('heic'));
    try {
        const shares = await Promise.all(
            workers.map((worker, lane) => worker.call('decode', blob, { ...job, lane })),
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
    free(pixels);
    if (!image) {
        throw new Error('There is no memory for the image');
    }
    return image;
}

export default {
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
};
