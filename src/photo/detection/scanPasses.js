import times from 'lodash/times';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import detector from '../../api/detector';
import { averageByFace } from './mergeBoxes';
import { placeBox } from './passes';

// For one pass, so that a photo of any size has the time that it needs.
export const TIMEOUT_MS = 30000;
const LATE_MS = 1000;

// Copies take turns, so that one photo's failure or wait is never another's.
const inTurn = pLimit(1);

// Runs the passes that have no result yet. One failure fails them all: a partial result would
// leave faces bare.
async function scanRemaining(copy, passes, results, onResult) {
    const waiting = [...passes.keys()].filter((index) => !results[index]);
    const { lanes } = detector;
    let hasFailed = false;
    let wasSuspended = false;

    async function work(lane) {
        // A pass may ask for one lane. The others go to whichever lane is free first.
        const isMine = (index) => (passes[index].lane ?? lane) % lanes === lane;
        while (waiting.some(isMine) && !hasFailed) {
            const [index] = waiting.splice(waiting.findIndex(isMine), 1);
            const deadline = Date.now() + TIMEOUT_MS;
            const scan = pTimeout(detector.scan(copy, passes[index], lane), TIMEOUT_MS);
            // A system that suspends the app stops the scan but not its timer, which fires late.
            const boxes = await scan.finally(
                () => (wasSuspended = Date.now() > deadline + LATE_MS),
            );
            if (!hasFailed) {
                onResult(index, boxes);
            }
        }
    }

    try {
        await Promise.all(times(lanes, work));
    } catch (error) {
        hasFailed = true;
        detector.reset();
        if (!wasSuspended) {
            throw error;
        }
        await scanRemaining(copy, passes, results, onResult);
    }
}

// Resolves with each pass's boxes, one to a face and in source pixels. `onPass` is given them as they come.
export default async function scanPasses(photo, copy, passes, onPass) {
    const results = [];
    await inTurn(scanRemaining, copy, passes, results, (index, boxes) => {
        results[index] = averageByFace(
            boxes.map((box) => placeBox(box, passes[index], copy, photo)),
        );
        onPass?.(results[index]);
    });
    return results;
}

// Call when no further photo is waiting to be searched.
export const restDetector = () => inTurn(detector.rest);
