'worklet';
import { inflate, roundOut } from '../../editing/geometry';

// A curved edge is smoothed outside the shape, so every pixel inside it is fully covered.
const EDGE = 1.5;

// Everything that a cover can touch.
export function reachOf(cover) {
    return inflate(cover.bounds, EDGE);
}

// A cover's shape for a pen, grown on every side by `margin` source pixels. A dot is a circle, since
// a browser's canvas draws no line of zero length.
export default function outlineOf({ shape, bounds, line, strokeWidth }, margin = 0) {
    if (shape === 'rect') {
        return { rect: inflate(roundOut(bounds), margin) };
    }
    const isRound = shape === 'ellipse' || Math.max(bounds.w, bounds.h) - strokeWidth < 0.01;
    return isRound
        ? { oval: inflate(bounds, margin + EDGE) }
        : { line, width: strokeWidth + 2 * (margin + EDGE) };
}
