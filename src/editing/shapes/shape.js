'worklet';
import { centreOf, rectAround, turnPoint } from '../geometry';
import ellipse from './ellipse';
import { MIN_SIDE } from './limits';
import rectangle from './rectangle';
import stroke from './stroke';

// A shape is { kind, bounds, angle }, in source pixels. `angle` turns it clockwise about the centre of
// `bounds`, in radians. Faces, regions, drafts and covers are all shapes.
//
// Only this file asks which kind a shape is. A new kind is one more module in this table.
const KINDS = { rect: rectangle, ellipse, stroke };

// Skia works in single precision, which far beyond this many pixels would misplace an edge.
const FARTHEST = 1e6;

export function shapeName(shape) {
    return KINDS[shape.kind].name;
}

export function canTurn(shape) {
    return KINDS[shape.kind].canTurn;
}

// Whether a blur of this shape fades out beyond its outline.
export function hasSoftEdge(shape) {
    return KINDS[shape.kind].hasSoftEdge;
}

// Whether a value, which may come from damaged storage, is a shape that can be drawn.
export function isSound(shape) {
    if (!shape?.bounds || !Object.keys(KINDS).includes(shape.kind)) {
        return false;
    }
    const { bounds, angle = 0 } = shape;
    const isInRange = (value) => Number.isFinite(value) && Math.abs(value) <= FARTHEST;
    return (
        [bounds.x, bounds.y, bounds.w, bounds.h, angle].every(isInRange) &&
        bounds.w > 0 &&
        bounds.h > 0 &&
        (angle === 0 || canTurn(shape)) &&
        KINDS[shape.kind].isSound(shape)
    );
}

// How far a point lies outside the shape: 0 when it is inside.
export function distanceTo(shape, point) {
    return KINDS[shape.kind].distance(shape, point);
}

// The smallest upright box around the shape.
export function extentOf(shape) {
    return KINDS[shape.kind].extent(shape);
}

export function fillsExtent(shape) {
    return KINDS[shape.kind].fillsExtent(shape);
}

// The shorter side, or the width of a stroke's ink.
export function thicknessOf(shape) {
    return KINDS[shape.kind].thickness(shape);
}

// The shape, grown on every side by `margin`, as { points, width }. With a width this is a line with
// round ends and joins. With a width of 0 it is a convex polygon, listed clockwise.
export function outlineOf(shape, margin = 0) {
    return KINDS[shape.kind].outline(shape, margin);
}

// Where an Emoji cover puts its pictures. Each square is turned by the shape's angle, and may stand out
// of its bounds by up to `overhang`.
export function emojiSquaresOf(shape, overhang) {
    return KINDS[shape.kind].emojiSquares(shape, overhang);
}

// Moves by whole pixels, so that a move there and back gives the same shape.
export function moveBy(shape, dx, dy) {
    const { x, y, w, h } = shape.bounds;
    return { ...shape, bounds: { x: x + Math.round(dx), y: y + Math.round(dy), w, h } };
}

// Drags the edges that `grip` holds by (dx, dy) on the photo, and leaves the opposite ones in place.
// A grip is { x, y } in the shape's own frame: -1 holds the left or top edge, 1 the right or bottom,
// 0 neither. { x: 0, y: 0 } holds the whole shape.
export function resize(shape, grip, dx, dy) {
    if (!grip.x && !grip.y) {
        return moveBy(shape, dx, dy);
    }
    const { bounds, angle } = shape;
    const pull = turnPoint({ x: dx, y: dy }, { x: 0, y: 0 }, -angle);
    const w = Math.max(MIN_SIDE, bounds.w + grip.x * pull.x);
    const h = Math.max(MIN_SIDE, bounds.h + grip.y * pull.y);
    const centre = centreOf(bounds);
    const shifted = {
        x: centre.x + (grip.x * (w - bounds.w)) / 2,
        y: centre.y + (grip.y * (h - bounds.h)) / 2,
    };
    return KINDS[shape.kind].withBounds(shape, rectAround(turnPoint(shifted, centre, angle), w, h));
}
