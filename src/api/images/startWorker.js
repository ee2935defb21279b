import { wrap } from 'comlink';
import download from './download';

// Starts runtime/<name>.worker.js. Its calls reject, rather than hang, if it fails to load or dies.
export default function startWorker(name) {
    const waiting = new Set();
    let thread;
    let stopped = false;

    function stop(cause) {
        stopped = true;
        thread?.terminate();
        waiting.forEach((reject) => reject(new Error(`The ${name} worker stopped`, { cause })));
    }

    const starting = download(`${name}.worker.js`).then((address) => {
        if (!stopped) {
            thread = Object.assign(new Worker(address, { name }), { onerror: stop });
        }
        return { remote: thread && wrap(thread) };
    });
    starting.catch(stop);

    return {
        stop,
        hasStopped: () => stopped,
        call: (method, ...values) =>
            new Promise((resolve, reject) => {
                waiting.add(reject);
                starting
                    .then(({ remote }) => (stopped ? stop() : remote[method](...values)))
                    .then(resolve, reject)
                    .finally(() => waiting.delete(reject));
            }),
    };
}
