import clamp from 'lodash/clamp';
import times from 'lodash/times';
import zipObject from 'lodash/zipObject';
import files from './files';
import download from './images/download';
import startWorker from './images/startWorker';

const LANES = Math.min(3, navigator.hardwareConcurrency);

const FILES = [
    'faceboxes.json',
    'faceboxes.bin',
    'facemesh-detection-full.json',
    'facemesh-detection-full.bin',
    'tfjs-backend-wasm.wasm',
    'tfjs-backend-wasm-simd.wasm',
];

const workers = [];
const blobs = new WeakMap();

function workerFor(lane) {
    if (!workers[lane] || workers[lane].hasStopped()) {
        const worker = startWorker('faces');
        const loaded = Promise.all(FILES.map(download)).then((addresses) =>
            worker.call('load', zipObject(FILES, addresses)),
        );
        loaded.catch(worker.stop);
        workers[lane] = { ...worker, loaded };
    }
    return workers[lane];
}

function blobOf(copy) {
    if (!blobs.has(copy)) {
        blobs.set(copy, files.blob(copy.name));
    }
    return blobs.get(copy);
}

// docs/detection.md explains each field.
const detector = {
    lanes: 1,
    maxZoom: 3.2,
    easyFace: 56,
    tile: { side: 768, overlap: 80 },
    closeUp: { side: 96, face: 30 },

    // A mirrored level is less likely to share its neighbours' mistakes. The levels
    // that find the most faces for their time come first, so that covers show early.
    levelsFor: (photoSize) => [
        { size: 420, mirrored: true },
        { size: 210 },
        { size: 300 },
        { size: 600 },
        { size: 100, mirrored: true },
        { size: 880 },
        // Large enough to notice faces of 40 px in photos of up to 12 MP.
        { size: clamp(0.7 * photoSize, 1760, 2400), mirrored: true },
        ...[40, -40].map((degrees) => ({ size: 500, degrees })),
        ...[90, 180, 270].map((degrees) => ({ size: 660, degrees })),
        ...[0, 90, 180, 270].map((degrees) => ({
            size: 290,
            degrees,
            secondNetwork: true,
            weight: 0.4,
        })),
    ],
    finerLevels: [{ size: 4000 }, { size: 7000, mirrored: true }],

    // A worker that fails to load is started again by the search, which reports the failure.
    async warmUp() {
        detector.lanes = LANES;
        await Promise.allSettled(times(LANES, (lane) => workerFor(lane).loaded));
    },

    // Frees the memory of all workers but one, which is enough for Add face.
    rest() {
        detector.lanes = 1;
        workers.splice(1).forEach((worker) => worker.stop());
    },

    // The boxes in one pass over a copy, in that pass's own pixels.
    async scan(copy, pass, lane) {
        const worker = workerFor(lane);
        const [blob] = await Promise.all([blobOf(copy), worker.loaded]);
        return worker.call('scan', copy, blob, pass);
    },

    // Abandons the scans under way. The next one starts afresh.
    reset() {
        workers.forEach((worker) => worker.stop());
    },
};

export default detector;
