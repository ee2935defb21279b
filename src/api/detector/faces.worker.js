import { setWasmPaths } from '@tensorflow/tfjs-backend-wasm';
import { loadGraphModelSync } from '@tensorflow/tfjs-converter';
import { env, setBackend } from '@tensorflow/tfjs-core';
import { expose } from 'comlink';
import debounce from 'lodash/debounce';
import { halve, withContext } from '../images/canvas';
import runBlazeFace, { loadBlazeFace } from './blazeFace';
import runFaceBoxes from './faceBoxes';

const KEEP_COPY_MS = 300;
const WARM_UP_SIDE = 96;

let faceBoxes;
let blazeFace;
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

const fetchModel = (addresses, name) =>
    Promise.all([
        fetch(addresses[`${name}.json`]).then((response) => response.json()),
        fetch(addresses[`${name}.bin`]).then((response) => response.arrayBuffer()),
    ]);

expose({
    // `addresses` says where each of the files is, by name.
    async load(addresses) {
        // Threads need headers that a plain static server does not send.
        env().set('WASM_HAS_MULTITHREAD_SUPPORT', false);
        // All three builds must have an address, though the threaded one is never fetched.
        setWasmPaths({ ...addresses, 'tfjs-backend-wasm-threaded-simd.wasm': '' });
        const [hasStarted, faceBoxesFiles, blazeFaceFiles] = await Promise.all([
            setBackend('wasm'),
            fetchModel(addresses, 'faceboxes'),
            fetchModel(addresses, 'facemesh-detection-full'),
        ]);
        if (!hasStarted) {
            throw new Error('WebAssembly did not start');
        }
        faceBoxes = loadGraphModelSync(faceBoxesFiles);
        blazeFace = loadBlazeFace(...blazeFaceFiles);

        // A network's first run compiles it, which no photo should have to wait for.
        const blank = new ImageData(WARM_UP_SIDE, WARM_UP_SIDE);
        runFaceBoxes(faceBoxes, blank);
        runBlazeFace(blazeFace, blank);
    },

    async scan(copy, blob, pass) {
        try {
            const image = await pixelsOf(await bitmapFor(copy, blob, pass.zoom), copy.rect, pass);
            return pass.secondNetwork
                ? runBlazeFace(blazeFace, image)
                : runFaceBoxes(faceBoxes, image);
        } finally {
            forgetSoon();
        }
    },
});
