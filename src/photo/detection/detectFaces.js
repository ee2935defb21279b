import times from 'lodash/times';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import detector from '../../api/detector';
import mergeBoxes from './mergeBoxes';
import planPasses from './planPasses';

export const TIMEOUT_MS = 30000;

const oneAtATime = pLimit(1);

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

export default async function detectFaces({ width, height, preview }) {
    const passes = planPasses(preview, detector.levels);
    const results = await oneAtATime(() => scanAll(preview, passes));
    const [across, down] = [width / preview.width, height / preview.height];
    const boxes = passes.flatMap(({ area, ...size }, index) =>
        results[index].map(({ x, y, w, h, confidence }) => ({
            x: (area.x + (x * area.w) / size.width) * across,
            y: (area.y + (y * area.h) / size.height) * down,
            w: ((w * area.w) / size.width) * across,
            h: ((h * area.h) / size.height) * down,
            confidence,
        })),
    );
    return mergeBoxes(boxes.filter((box) => box.confidence >= 0.5))
        .map(({ x, y, w, h, confidence }) => ({
            bounds: { x: x - 0.15 * w, y: y - 0.15 * h, w: 1.3 * w, h: 1.3 * h },
            confidence,
        }))
        .filter(({ bounds }) => bounds.w >= 4 && bounds.h >= 4);
}
