import clamp from 'lodash/clamp';
import map from 'lodash/map';
import times from 'lodash/times';
import zipObject from 'lodash/zipObject';
import files from './files';
import download from './images/download';
import startWorker from './images/startWorker';

const LANES = Math.min(3, navigator.hardwareConcurrency);

// Every worker runs FaceBoxes. The other networks keep to one worker each, which saves their memory
// in the rest.
const FACE_BOXES = { network: 'faceboxes' };
const BLAZE_FACE = { network: 'blazeface', lane: 1 % LANES };
const SSD = { network: 'ssd', lane: 2 % LANES };
const NETWORKS = [FACE_BOXES, BLAZE_FACE, SSD];

const FILES = [
    ...NETWORKS.flatMap(({ network }) => [`${network}.json`, `${network}.bin`]),
    'tfjs-backend-wasm.wasm',
    'tfjs-backend-wasm-simd.wasm',
];

const workers = [];
const blobs = new WeakMap();

function workerFor(lane) {
    if (!workers[lane] || workers[lane].hasStopped()) {
        const worker = startWorker('faces');
        const own = NETWORKS.filter((each) => (each.lane ?? lane) === lane);
        const loaded = Promise.all(FILES.map(download)).then((addresses) =>
            worker.call('load', zipObject(FILES, addresses), map(own, 'network')),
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
    tile: { side: 640, overlap: 64 },
    closeUps: {
        tilt: { ...BLAZE_FACE, side: 96, face: 30 },
        opinion: { ...SSD, side: 112, face: 30 },
    },

    // A mirrored level is less likely to share its neighbours' mistakes, and a grey one is not misled
    // by coloured light. The levels that find the most faces for their time come first, so that
    // covers show early.
    levelsFor: (photoSize) => [
        { size: 420, mirrored: true },
        { size: 550, grey: true },
        { size: 210 },
        { size: 300, grey: true },
        { size: 100, mirrored: true },
        { size: 880 },
        { ...SSD, size: 700, mirrored: true, weight: 0.9, tile: { side: 448, overlap: 48 } },
        ...[0, 90, 180, 270].map((degrees) => ({ ...BLAZE_FACE, size: 290, degrees, weight: 0.5 })),
        { size: 1250, mirrored: true },
        // Large enough to notice faces of 40 px in photos of up to 12 MP.
        { size: clamp(0.7 * photoSize, 1760, 2400) },
        ...[40, -40].map((degrees) => ({ size: 500, degrees, grey: true })),
        ...[90, 180, 270].map((degrees) => ({ size: 660, degrees, weight: 0.8 })),
        ...[135, 225].map((degrees) => ({ size: 500, degrees, grey: true, weight: 0.8 })),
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
        return worker.call('scan', copy, blob, { ...FACE_BOXES, ...pass });
    },

    // Abandons the scans under way. The next one starts afresh.
    reset() {
        workers.forEach((worker) => worker.stop());
    },
};

export default detector;
