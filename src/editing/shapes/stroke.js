'worklet';
import {
    boundsOf,
    clamp,
    distance as distanceBetween,
    distanceToSegment,
    inflate,
    rectAround,
    shorterSide,
} from '../geometry';
import { POINT_STEPS } from '../limits';
import { MIN_SIDE } from './limits';

// A stroke adds `strokeWidth` and `points`. The points are fractions of the box around its centre
// line, so moving or resizing it leaves them alone, which keeps a hundred undo steps small.

const ROUNDING_ERROR = 0.01;

const DIAGONAL = [
    { x: 0, y: 0 },
    { x: 1, y: 1 },
];

// A stroke along `line`, which is in source pixels.
export function strokeAlong(line, strokeWidth) {
    const box = boundsOf(line);
    const fraction = (offset, side) =>
        side && Math.round((offset / side) * POINT_STEPS) / POINT_STEPS;
    return {
        kind: 'stroke',
        bounds: inflate(box, strokeWidth / 2),
        angle: 0,
        strokeWidth,
        points: line.map(({ x, y }) => ({
            x: fraction(x - box.x, box.w),
            y: fraction(y - box.y, box.h),
        })),
    };
}

// The centre line, in source pixels. A dot, or a level or upright line, has no points to spread in
// the direction that it may be pulled, so it runs from corner to corner of its box.
function lineOf({ bounds, strokeWidth, points }) {
    const box = inflate(bounds, -strokeWidth / 2);
    const spansBox = points.some(({ x }) => x > 0) && points.some(({ y }) => y > 0);
    return (spansBox ? points : DIAGONAL).map(({ x, y }) => ({
        x: box.x + x * box.w,
        y: box.y + y * box.h,
    }));
}

function isSound({ bounds, strokeWidth, points }) {
    const isFraction = (value) => Number.isFinite(value) && value >= 0 && value <= 1;
    return (
        Number.isFinite(strokeWidth) &&
        strokeWidth > 0 &&
        strokeWidth <= shorterSide(bounds) + ROUNDING_ERROR &&
        Array.isArray(points) &&
        points.length > 0 &&
        points.every((point) => isFraction(point?.x) && isFraction(point.y))
    );
}

// The ink follows the short side, so pulling a flat line's edge makes it thicker.
function withBounds(shape, bounds) {
    const width = (shape.strokeWidth * shorterSide(bounds)) / shorterSide(shape.bounds);
    return { ...shape, bounds, strokeWidth: clamp(width, MIN_SIDE, shorterSide(bounds)) };
}

function distance(shape, point) {
    const line = lineOf(shape);
    let nearest = distanceBetween(point, line[0]);
    for (let i = 1; i < line.length; i++) {
        nearest = Math.min(nearest, distanceToSegment(point, line[i - 1], line[i]));
    }
    return Math.max(0, nearest - shape.strokeWidth / 2);
}

// Squares side by side along the line, from its start.
function emojiSquares(shape) {
    const line = lineOf(shape);
    const side = Math.max(shape.strokeWidth, MIN_SIDE);
    const centres = [line[0]];
    let next = side;
    for (let i = 1; i < line.length; i++) {
        const a = line[i - 1];
        const b = line[i];
        const length = distanceBetween(a, b);
        for (; next <= length; next += side) {
            const t = next / length;
            centres.push({ x: a.x + (b.x - a.x) * t, y: a.y + (b.y - a.y) * t });
        }
        next -= length;
    }
    return centres.map((centre) => rectAround(centre, side, side));
}

const stroke = {
    name: 'Stroke',
    canTurn: false,
    hasSoftEdge: true,

    isSound,
    fillsExtent: () => false,
    thickness: ({ strokeWidth }) => strokeWidth,
    withBounds,
    extent: ({ bounds }) => bounds,
    outline: (shape, margin) => ({ points: lineOf(shape), width: shape.strokeWidth + 2 * margin }),
    distance,
    emojiSquares,
};

export default stroke;
