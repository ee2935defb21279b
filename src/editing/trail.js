'worklet';
import { boundsOf, distance, distanceToSegment } from './geometry';
import { POINT_STEPS } from './limits';
import { strokeAlong } from './shapes';

// The line behind a finger, smoothed and thinned as it grows, so that a long stroke stays quick to
// draw and is stored as it was shown. A library's thinning could not run on the UI thread.
//
// `corners` are settled, `run` is the nearly straight stretch since the last of them, and `samples`
// are the newest touches, whose curve is not yet known.

const CURVE_STEPS = 4;

// Each new point is checked against the whole run, so a run must end somewhere.
const LONGEST_RUN = 64;

// The unit direction in which a curve leaves `at` for `next`. Sharp turns stay sharp.
function heading(previous, at, next) {
    const unit = (from, to) => {
        const length = distance(from, to) || 1;
        return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
    };
    const ahead = unit(at, next);
    const behind = previous ? unit(previous, at) : ahead;
    if (ahead.x * behind.x + ahead.y * behind.y < 0.5) {
        return ahead;
    }
    return unit({ x: -behind.x, y: -behind.y }, ahead);
}

// A fast finger leaves few samples. These points bend the gap from `a` to `b`, and end with `b`.
function curve([before, a, b, after], width) {
    const points = [];
    const gap = distance(a, b);
    if (gap > width / 2) {
        const out = heading(before, a, b);
        const back = heading(after, b, a);
        for (let step = 1; step < CURVE_STEPS; step++) {
            const t = step / CURVE_STEPS;
            const blend = t * t * (3 - 2 * t);
            const pullA = gap * t * (1 - t) * (1 - t);
            const pullB = gap * t * t * (1 - t);
            points.push({
                x: a.x + (b.x - a.x) * blend + out.x * pullA + back.x * pullB,
                y: a.y + (b.y - a.y) * blend + out.y * pullA + back.y * pullB,
            });
        }
    }
    return [...points, b];
}

function runOnTo(trail, point) {
    const { corners, run, slack } = trail;
    const start = corners[corners.length - 1];
    const isStraight =
        run.length < LONGEST_RUN &&
        run.every((passed) => distanceToSegment(passed, start, point) <= slack);
    return isStraight
        ? { ...trail, run: [...run, point] }
        : { ...trail, corners: [...corners, run[run.length - 1]], run: [point] };
}

// The line may stray from the finger's path by `slack`. Everything is in source pixels.
export function startTrail(start, width, slack) {
    return { width, slack, corners: [start], run: [], samples: [null, null, start] };
}

export function extendTrail(trail, point) {
    const samples = [...trail.samples, point];
    const known = samples[1] ? curve(samples, trail.width) : [];
    return { ...known.reduce(runOnTo, trail), samples: samples.slice(1) };
}

// The stroke of a trail that has been extended. The ink widens by as much as thinning and rounding may
// have moved the line, so everything that the brush passed over is under it.
export function strokeOf({ corners, run, samples, width, slack }) {
    const line = [...corners, ...run.slice(-1), ...curve(samples, width)];
    const { w, h } = boundsOf(line);
    return strokeAlong(line, width + 2 * slack + Math.hypot(w, h) / POINT_STEPS);
}
