'worklet';
import { inflate, intersect, overlaps, rectOf, roundEdges } from './geometry';
import { lineOf, resizeStroke } from './strokes';

// A manual region is { id, kind, bounds, styleOverride }; a stroke adds points and strokeWidth.

export const MIN_SIDE = 4;

function inkReaches(stroke, area) {
    const reach = inflate(area, stroke.strokeWidth / 2 - 1);
    const line = lineOf(stroke);
    return line.some((b, index) => {
        // A segment meets a rectangle when their boxes overlap and the corners lie on both sides.
        const a = line[Math.max(0, index - 1)];
        const box = {
            x: Math.min(a.x, b.x),
            y: Math.min(a.y, b.y),
            w: Math.abs(a.x - b.x),
            h: Math.abs(a.y - b.y),
        };
        const sides = [reach.x, reach.x + reach.w].flatMap((x) =>
            [reach.y, reach.y + reach.h].map(
                (y) => (b.x - a.x) * (y - a.y) - (b.y - a.y) * (x - a.x),
            ),
        );
        return overlaps(box, reach) && Math.min(...sides) <= 0 && Math.max(...sides) >= 0;
    });
}

// The region as it may be stored, or null when too little of it lies on the photo. A rectangle is
// cut to whole pixels. A stroke keeps its shape, and is cut when it is drawn.
export function placeOnPhoto(region, size) {
    const isStroke = region.kind === 'stroke';
    const inside = intersect(isStroke ? region.bounds : roundEdges(region.bounds), rectOf(size));
    if (!inside || inside.w < MIN_SIDE || inside.h < MIN_SIDE) {
        return null;
    }
    if (isStroke) {
        return inkReaches(region, inside) ? region : null;
    }
    return { ...region, bounds: inside };
}

// Moves the edges that `grip` holds. A grip is { x, y }: -1 holds the left or top edge, 1 the right
// or bottom, 0 neither. { x: 0, y: 0 } holds the whole region.
export function reshape(region, grip, dx, dy) {
    const { x, y, w, h } = region.bounds;
    if (!grip.x && !grip.y) {
        return { ...region, bounds: { x: x + Math.round(dx), y: y + Math.round(dy), w, h } };
    }
    const newW = Math.max(MIN_SIDE, w + grip.x * dx);
    const newH = Math.max(MIN_SIDE, h + grip.y * dy);
    const bounds = {
        x: grip.x < 0 ? x + w - newW : x,
        y: grip.y < 0 ? y + h - newH : y,
        w: newW,
        h: newH,
    };
    return region.kind === 'stroke' ? resizeStroke(region, bounds) : { ...region, bounds };
}
