import { setWasmPaths } from '@tensorflow/tfjs-backend-wasm';
import { loadGraphModel } from '@tensorflow/tfjs-converter';
import { env, setBackend } from '@tensorflow/tfjs-core';
import { expose } from 'comlink';
import debounce from 'lodash/debounce';
import { withContext } from '../images/canvas';
import findBoxes from './faceBoxes';

const KEEP_PHOTO_MS = 2000;

let model;
let decoded;

function forget() {
    decoded?.bitmap.close();
    decoded = undefined;
}
const forgetSoon = debounce(forget, KEEP_PHOTO_MS);

// A photo is decoded once for all of its passes.
async function decode(name, blob) {
    if (decoded?.name !== name) {
        forget();
        decoded = { name, bitmap: await createImageBitmap(blob) };
    }
    forgetSoon();
    return decoded.bitmap;
}

function pixelsOf(bitmap, { area, width, height, turns, mirrored }) {
    const size = turns % 2 ? { width: height, height: width } : { width, height };
    return withContext(size, (context) => {
        // The best filter is needed only to shrink, and is slow to enlarge.
        context.imageSmoothingQuality = width < area.w ? 'high' : 'low';
        context.translate(size.width / 2, size.height / 2);
        context.rotate((turns * Math.PI) / 2);
        context.scale(mirrored ? -1 : 1, 1);
        const { x, y, w, h } = area;
        context.drawImage(bitmap, x, y, w, h, -width / 2, -height / 2, width, height);
        return context.getImageData(0, 0, size.width, size.height);
    });
}

expose({
    async load() {
        // Threads need headers that a plain static server does not send.
        env().set('WASM_HAS_MULTITHREAD_SUPPORT', false);
        setWasmPaths('./');
        if (!(await setBackend('wasm'))) {
            throw new Error('WebAssembly did not start');
        }
        model = await loadGraphModel('./faceboxes.json');
    },

    async scan(name, blob, pass) {
        return findBoxes(model, await pixelsOf(await decode(name, blob), pass));
    },
});
