import { wrap } from 'comlink';
import files from './files';

const LANES = Math.min(3, navigator.hardwareConcurrency ?? 2);

let workers = [];

function startWorker() {
    const thread = new Worker('runtime/faces.worker.js');
    const remote = wrap(thread);
    const crashed = new Promise((_, reject) => {
        thread.onerror = () => reject(new Error('The face detector stopped'));
    });
    const call = (method, ...values) => Promise.race([crashed, remote[method](...values)]);
    return { thread, call, loaded: call('load') };
}

const workerFor = (lane) => (workers[lane] ??= startWorker());

const detector = {
    lanes: LANES,
    levels: [
        { side: 400, maxZoom: 1 },
        { side: 1280, maxZoom: 2 },
        { side: 2880, maxZoom: 3, tile: 1024, overlap: 96 },
    ],

    async warmUp() {
        try {
            await Promise.all(Array.from({ length: LANES }, (_, lane) => workerFor(lane).loaded));
        } catch {
            detector.reset();
        }
    },

    async scan(preview, pass, lane) {
        const worker = workerFor(lane);
        const [blob] = await Promise.all([files.blob(preview.name), worker.loaded]);
        return worker.call('scan', preview.name, blob, pass);
    },

    reset() {
        workers.forEach(({ thread }) => thread.terminate());
        workers = [];
    },
};

export default detector;
