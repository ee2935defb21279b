'worklet';
import { boundsOf, distance, inflate } from './geometry';

// A stored stroke's points are fractions of the box around its centre line. Moving or resizing it
// then changes only `bounds` and `strokeWidth`, which keeps a hundred undo steps small.

const FRACTION_STEPS = 1e6;
const CURVE_STEPS = 4;

function centreLineBox(stroke) {
    return inflate(stroke.bounds, -stroke.strokeWidth / 2);
}

export function inkBounds(line, strokeWidth) {
    return inflate(boundsOf(line), strokeWidth / 2);
}

// A stroke region along `line`, which is in source pixels.
export function strokeAlong(line, strokeWidth) {
    const box = boundsOf(line);
    const fraction = (offset, side) =>
        side && Math.round((offset / side) * FRACTION_STEPS) / FRACTION_STEPS;
    return {
        kind: 'stroke',
        bounds: inflate(box, strokeWidth / 2),
        strokeWidth,
        points: line.map(({ x, y }) => ({
            x: fraction(x - box.x, box.w),
            y: fraction(y - box.y, box.h),
        })),
    };
}

// The centre line of a stroke region, in source pixels.
export function lineOf(stroke) {
    const box = centreLineBox(stroke);
    return stroke.points.map(({ x, y }) => ({ x: box.x + x * box.w, y: box.y + y * box.h }));
}

// The ink follows the short side, so pulling a flat line's edge makes it thicker.
export function resizeStroke(stroke, bounds) {
    const growth = Math.min(bounds.w, bounds.h) / Math.min(stroke.bounds.w, stroke.bounds.h);
    return { ...stroke, bounds, strokeWidth: stroke.strokeWidth * growth };
}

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

// A fast finger leaves few samples. This bends the gaps between them, and passes through each one.
export function smoothLine(samples, strokeWidth) {
    const line = [samples[0]];
    for (let i = 1; i < samples.length; i++) {
        const a = samples[i - 1];
        const b = samples[i];
        const gap = distance(a, b);
        if (gap > strokeWidth / 2) {
            const out = heading(samples[i - 2], a, b);
            const back = heading(samples[i + 1], b, a);
            for (let step = 1; step < CURVE_STEPS; step++) {
                const t = step / CURVE_STEPS;
                const blend = t * t * (3 - 2 * t);
                const pullA = gap * t * (1 - t) * (1 - t);
                const pullB = gap * t * t * (1 - t);
                line.push({
                    x: a.x + (b.x - a.x) * blend + out.x * pullA + back.x * pullB,
                    y: a.y + (b.y - a.y) * blend + out.y * pullA + back.y * pullB,
                });
            }
        }
        line.push(b);
    }
    return line;
}
