import times from 'lodash/times';
import files from './files';
import startWorker from './images/startWorker';

const LANES = Math.min(3, navigator.hardwareConcurrency);
const LARGE_FACE = 160;
const NOT_ALONE = 0.48;

const workers = [];

// A false cover does most harm when it is large. Upright, a large face is in sight of several
// levels, so the word of one is not enough. Turned, only one level looks, so it has to be surer.
function temper(box, { turns }) {
    if (Math.max(box.w, box.h) <= LARGE_FACE) {
        return box;
    }
    const confidence = turns ? box.confidence ** 2 : Math.min(box.confidence, NOT_ALONE);
    return { ...box, confidence };
}

function workerFor(lane) {
    if (!workers[lane] || workers[lane].hasStopped()) {
        const worker = startWorker('faces');
        workers[lane] = { ...worker, loaded: worker.call('load') };
        workers[lane].loaded.catch(worker.stop);
    }
    return workers[lane];
}

export default {
    lanes: LANES,

    // FaceBoxes sees faces of about 25 to 500 px. Mirroring every other level makes it a second
    // opinion on its neighbours. The largest come first, so that the lanes finish together.
    levels: [
        { size: 2130, maxZoom: 3, tile: 1408, overlap: 96, mirrored: true },
        { size: 1320, maxZoom: 3, tile: 1664, overlap: 96 },
        { size: 880, maxZoom: 3, mirrored: true },
        ...[1, 2, 3].map((turns) => ({ size: 735, maxZoom: 2, turns })),
        { size: 590, maxZoom: 3 },
        { size: 420, maxZoom: 3, mirrored: true },
        { size: 210, maxZoom: 3 },
        { size: 100, maxZoom: 3, mirrored: true },
    ],

    async warmUp() {
        await Promise.allSettled(times(LANES, async (lane) => workerFor(lane).loaded));
    },

    // The boxes in one pass over the preview, in that pass's own pixels.
    async scan(preview, pass, lane) {
        const worker = workerFor(lane);
        const [blob] = await Promise.all([files.blob(preview.name), worker.loaded]);
        const boxes = await worker.call('scan', preview.name, blob, pass);
        return boxes.map((box) => temper(box, pass));
    },

    // Abandons the scans under way. The next one starts afresh.
    reset() {
        workers.forEach((worker) => worker.stop());
    },
};
