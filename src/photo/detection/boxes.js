// A box is the upright rectangle round what may be a face, with a `confidence` from 0 to 1 and the
// face's `angle`, in radians clockwise.
import { centreOf, intersect, rectAround } from '../../editing/geometry';

const SAME_FACE_OVERLAP = 0.3;
// A box of no confidence grows by this share, as it may hold only part of the face.
const GROWTH_IN_DOUBT = 0.4;
// Any edge may be off by this many source pixels, which is much of a small face.
const EDGE_ERROR = 2;

export const areaOf = (box) => box.w * box.h;

export function sharedArea(a, b) {
    const shared = intersect(a, b);
    return shared ? areaOf(shared) : 0;
}

// Goes by their intersection over union.
export function isSameFace(a, b) {
    const shared = sharedArea(a, b);
    return shared > SAME_FACE_OVERLAP * (areaOf(a) + areaOf(b) - shared);
}

// The rectangle whose sides are those of its ellipse, measured along axes turned by `angle`.
export function turnSides(rect, angle) {
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const { w, h } = rect;
    return rectAround(centreOf(rect), Math.hypot(w * cos, h * sin), Math.hypot(w * sin, h * cos));
}

// The box, enlarged by as much as it may be wrong.
export function withLeeway(box) {
    const grown = (side) => side * (1 + GROWTH_IN_DOUBT * (1 - box.confidence)) + 2 * EDGE_ERROR;
    return { ...box, ...rectAround(centreOf(box), grown(box.w), grown(box.h)) };
}
