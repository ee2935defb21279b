import startWorker from './startWorker';

// Starts a worker, and returns the function that calls it. One that has died is started again.
export default function keepWorker(name) {
    let worker = startWorker(name);
    return (method, ...values) => {
        if (worker.hasStopped()) {
            worker = startWorker(name);
        }
        return worker.call(method, ...values);
    };
}
