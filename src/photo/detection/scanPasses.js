import times from 'lodash/times';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import detector from '../../api/detector';

export const TIMEOUT_MS = 30000;
const LATE_MS = 1000;

// Photos take turns, so that one's failure or wait is never another's.
const inTurn = pLimit(1);

// One failed pass fails them all: a partial result would leave faces bare.
async function scanAll(preview, passes, onPass) {
    const waiting = [...passes.entries()];
    const results = passes.map(() => []);
    let done = 0;
    const work = async (lane) => {
        while (waiting.length > 0) {
            const [index, pass] = waiting.shift();
            results[index] = await detector.scan(preview, pass, lane);
            onPass?.(results, ++done / passes.length);
        }
    };
    try {
        await pTimeout(Promise.all(times(detector.lanes, work)), TIMEOUT_MS);
    } catch (error) {
        waiting.length = 0;
        onPass = null;
        detector.reset();
        throw error;
    }
    return results;
}

// A system that suspends the app stops the search but not its deadline, which then fires late.
async function scanAwake(preview, passes, onPass) {
    const deadline = Date.now() + TIMEOUT_MS;
    try {
        return await scanAll(preview, passes, onPass);
    } catch (error) {
        if (Date.now() > deadline + LATE_MS) {
            return scanAll(preview, passes, onPass);
        }
        throw error;
    }
}

// Resolves with each pass's boxes.
export default function scanPasses(preview, passes, onPass) {
    return inTurn(() => scanAwake(preview, passes, onPass));
}
