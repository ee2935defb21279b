'worklet';
import { boundsOf, centreOf, clamp, rectAround, roundEdges, turnPoint } from '../geometry';
import { MIN_SIDE, moveBy, resize } from '../shapes';
import { MOVE, TURN, turnBy } from './handles';

// The shape that a drag makes. Points are in source pixels, and `scale` is screen points for each.

// A drag that leaves a thin box was a swipe along a line, and becomes a band. In points: any box under
// THINNEST_BOX counts, and one up to MOST_DRIFT if it is ten times as long, as long swipes drift more.
const THINNEST_BOX = 14;
const MOST_DRIFT = 20;
const BAND = 26;

// A band reaches at least this far past both ends of the drift.
const BAND_MARGIN = 8;

export function inkWidth(brushWidth, scale) {
    return Math.max(MIN_SIDE, brushWidth / scale);
}

// The bounds for a drag between two points, or null while it is too short to be more than a tap.
export function boxBetween(from, to, scale) {
    const box = boundsOf([from, to]);
    const length = Math.max(box.w, box.h);
    if (length * scale < THINNEST_BOX) {
        return null;
    }
    const thinnest = clamp((length * scale) / 10, THINNEST_BOX, MOST_DRIFT) / scale;
    const band = (drift) => clamp(drift + (2 * BAND_MARGIN) / scale, BAND / scale, length);
    const side = (dragged) => Math.max(MIN_SIDE, dragged < thinnest ? band(dragged) : dragged);
    return roundEdges(rectAround(centreOf(box), side(box.w), side(box.h)));
}

// The shape after a finger has carried `grip` from one point to another.
export function dragGrip(shape, grip, from, to) {
    if (grip === TURN) {
        const centre = centreOf(shape.bounds);
        const bearing = ({ x, y }) => Math.atan2(y - centre.y, x - centre.x);
        return turnBy(shape, bearing(to) - bearing(from));
    }
    const dx = Math.round(to.x - from.x);
    const dy = Math.round(to.y - from.y);
    return grip === MOVE ? moveBy(shape, dx, dy) : resize(shape, grip, dx, dy);
}

// The point to magnify while a finger holds a grip: on the side or corner that it resizes.
export function heldEdge({ bounds, angle }, grip, finger) {
    if (grip === MOVE || grip === TURN) {
        return null;
    }
    const centre = centreOf(bounds);
    const free = turnPoint(finger, centre, -angle);
    const x = grip.x ? centre.x + (grip.x * bounds.w) / 2 : free.x;
    const y = grip.y ? centre.y + (grip.y * bounds.h) / 2 : free.y;
    return turnPoint({ x, y }, centre, angle);
}
