import { setWasmPaths } from '@tensorflow/tfjs-backend-wasm';
import { env, setBackend } from '@tensorflow/tfjs-core';
import { expose } from 'comlink';
import debounce from 'lodash/debounce';
import memoize from 'lodash/memoize';
import { free, halve, withContext } from '../images/canvas';
import runBlazeFace, { loadBlazeFace } from './blazeFace';
import runFaceBoxes, { loadFaceBoxes } from './faceBoxes';
import runSsd, { loadSsd } from './ssd';
import toGrey from './toGrey';

const KEEP_COPY_MS = 300;
const WARM_UP_SIDE = 96;

const NETWORKS = {
    faceboxes: { load: loadFaceBoxes, run: runFaceBoxes },
    blazeface: { load: loadBlazeFace, run: runBlazeFace },
    ssd: { load: loadSsd, run: runSsd },
};

let addresses;
let decoded;

function forget() {
    decoded?.bitmaps.forEach((bitmap) => bitmap.close());
    decoded = undefined;
}
const forgetSoon = debounce(forget, KEEP_COPY_MS);

// The copy, halved as often as this zoom allows. Each size is made once for all of its passes.
async function bitmapFor({ name, rect }, blob, zoom) {
    forgetSoon.cancel();
    if (decoded?.name !== name) {
        forget();
        decoded = { name, bitmaps: [await createImageBitmap(blob)] };
    }
    const { bitmaps } = decoded;
    const halvings = Math.max(0, Math.floor(Math.log2(bitmaps[0].width / (rect.w * zoom))));
    while (bitmaps.length <= halvings) {
        bitmaps.push(await halve(bitmaps.at(-1)));
    }
    return bitmaps[halvings];
}

function pixelsOf(bitmap, rect, { centre, zoom, angle, mirrored, width, height }) {
    return withContext({ width, height }, (context) => {
        context.imageSmoothingQuality = 'low';
        context.translate(width / 2, height / 2);
        context.scale(mirrored ? -zoom : zoom, zoom);
        context.rotate(-angle);
        context.drawImage(bitmap, rect.x - centre.x, rect.y - centre.y, rect.w, rect.h);
        return context.getImageData(0, 0, width, height);
    });
}

// Resolves with the function that runs a network on an image.
const networkNamed = memoize(async (name) => {
    const { load, run } = NETWORKS[name];
    const model = load(
        await (await fetch(addresses[`${name}.json`])).json(),
        await (await fetch(addresses[`${name}.bin`])).arrayBuffer(),
    );
    // A network's first run compiles it, which no photo should have to wait for.
    run(model, new ImageData(WARM_UP_SIDE, WARM_UP_SIDE));
    return (image) => run(model, image);
});

expose({
    // Takes the address of each file, by name, and the networks to have ready.
    async load(addressesOfFiles, networks) {
        addresses = addressesOfFiles;
        // Threads need headers that a plain static server does not send.
        env().set('WASM_HAS_MULTITHREAD_SUPPORT', false);
        // All three builds must have an address, though the threaded one is never fetched.
        setWasmPaths({ ...addresses, 'tfjs-backend-wasm-threaded-simd.wasm': '' });
        if (!(await setBackend('wasm'))) {
            throw new Error('WebAssembly did not start');
        }
        await Promise.all(networks.map((name) => networkNamed(name)));
    },

    async scan(copy, blob, pass) {
        try {
            const run = await networkNamed(pass.network);
            const image = await pixelsOf(await bitmapFor(copy, blob, pass.zoom), copy.rect, pass);
            if (pass.grey) {
                toGrey(image);
            }
            const boxes = run(image);
            free(image.data);
            return boxes;
        } finally {
            forgetSoon();
        }
    },
});
