'worklet';
import { boundsOf, inflate } from './geometry';

// A stored stroke's points are fractions of the box around its centre line. Moving or resizing it
// then changes only `bounds` and `strokeWidth`, which keeps a hundred undo steps small.

const FRACTION_STEPS = 1e6;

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
        bounds: inkBounds(line, strokeWidth),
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
