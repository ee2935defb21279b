import times from 'lodash/times';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import detector from '../../api/detector';
import facesFrom from './facesFrom';
import planPasses from './planPasses';

export const TIMEOUT_MS = 30000;
const LATE_MS = 1000;

// Photos take turns, so that one's failure or wait is never another's.
const inTurn = pLimit(1);

// Each pass's boxes. One failed pass fails them all: a partial result would leave faces bare.
async function scanAll(preview, passes) {
    const waiting = [...passes.entries()];
    const results = [];
    const work = async (lane) => {
        while (waiting.length > 0) {
            const [index, pass] = waiting.shift();
            results[index] = await detector.scan(preview, pass, lane);
        }
    };
    try {
        await pTimeout(Promise.all(times(detector.lanes, work)), TIMEOUT_MS);
    } catch (error) {
        waiting.length = 0;
        detector.reset();
        throw error;
    }
    return results;
}

// A system that suspends the app stops the search but not its deadline, which then fires late.
async function scanAwake(preview, passes) {
    const deadline = Date.now() + TIMEOUT_MS;
    try {
        return await scanAll(preview, passes);
    } catch (error) {
        if (Date.now() > deadline + LATE_MS) {
            return scanAll(preview, passes);
        }
        throw error;
    }
}

// Resolves with [{ bounds, confidence }], or rejects if the detector fails or takes too long.
export default async function detectFaces(photo) {
    const passes = planPasses(photo.preview, detector.levels);
    return facesFrom(photo, passes, await inTurn(() => scanAwake(photo.preview, passes)));
}
