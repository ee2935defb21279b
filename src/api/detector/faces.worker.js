import { setWasmPaths } from '@tensorflow/tfjs-backend-wasm';
import { loadGraphModel } from '@tensorflow/tfjs-converter';
import { env, setBackend } from '@tensorflow/tfjs-core';
import { expose } from 'comlink';
import findBoxes from './faceBoxes';

let model;
let decoded;

async function decode(name, blob) {
    if (decoded?.name !== name) {
        const bitmap = await createImageBitmap(blob);
        decoded?.bitmap.close();
        decoded = { name, bitmap };
    }
    return decoded.bitmap;
}

expose({
    async load() {
        // Threads need headers that a plain static server does not send.
        env().set('WASM_HAS_MULTITHREAD_SUPPORT', false);
        setWasmPaths('./');
        await setBackend('wasm');
        model = await loadGraphModel('./faceboxes.json');
    },

    async scan(name, blob, { area, width, height }) {
        const bitmap = await decode(name, blob);
        const context = new OffscreenCanvas(width, height).getContext('2d', {
            willReadFrequently: true,
        });
        context.imageSmoothingQuality = width < area.w ? 'high' : 'low';
        context.drawImage(bitmap, area.x, area.y, area.w, area.h, 0, 0, width, height);
        return findBoxes(model, context.getImageData(0, 0, width, height));
    },
});
