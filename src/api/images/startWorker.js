import { wrap } from 'comlink';

// Starts runtime/<name>.worker.js. Its calls reject, rather than hang, if it fails to load or dies.
export default function startWorker(name) {
    const thread = new Worker(`runtime/${name}.worker.js`);
    const remote = wrap(thread);
    const waiting = new Set();
    let stopped = false;

    function stop() {
        stopped = true;
        thread.terminate();
        waiting.forEach((reject) => reject(new Error(`The ${name} worker stopped`)));
    }
    thread.onerror = stop;

    return {
        stop,
        hasStopped: () => stopped,
        call: (method, ...values) =>
            new Promise((resolve, reject) => {
                waiting.add(reject);
                remote[method](...values)
                    .then(resolve, reject)
                    .finally(() => waiting.delete(reject));
            }),
    };
}
