'worklet';
import { centreOf, distanceToRect, distanceToSegment, overlaps } from './geometry';
import { lineOf } from './strokes';

// A cover is what gets drawn: { id, shape, bounds, style }, where shape is ellipse, rect or stroke.
// A stroke adds `line` and `strokeWidth`. Everything is in source pixels.

// The finest cell, as a share of the photo's longest side: two pixels of the 1,600 px copy. The
// Editor could not show anything finer, so the saved file would be weaker than it looked.
const FINEST_CELL = 1 / 800;

export function regionCover(region, globalStyle) {
    const { id, kind, bounds, strokeWidth } = region;
    const cover = { id, shape: kind, bounds, style: region.styleOverride ?? globalStyle };
    return kind === 'stroke' ? { ...cover, line: lineOf(region), strokeWidth } : cover;
}

export function coversOf({ faces, regions, globalStyle }) {
    return [
        ...faces
            .filter((face) => face.enabled)
            .map((face) => regionCover({ ...face, kind: 'ellipse' }, globalStyle)),
        ...regions.map((region) => regionCover(region, globalStyle)),
    ];
}

// The side of the squares that a blur or a pixelation averages. A blur's is three times its radius.
export function cellSize({ bounds, style }, size) {
    const longest = Math.max(size.width, size.height);
    if (style.type === 'pixelate') {
        return Math.max(4, style.intensity * 0.015 * longest);
    }
    const radius = style.intensity * 0.02 * Math.min(bounds.w, bounds.h);
    return Math.max(3 * radius, 2, longest * FINEST_CELL);
}

// How much a cover hides. Stronger covers are drawn over weaker ones.
export function strengthOf(cover, size) {
    if (cover.style.type === 'bar') {
        return 2e9;
    }
    return cover.style.type === 'emoji' ? 1e9 : cellSize(cover, size);
}

// How far a point lies outside a cover: 0 when inside, and only approximate outside an ellipse.
export function distanceToCover(point, cover) {
    const { shape, bounds, line } = cover;
    if (shape === 'rect') {
        return distanceToRect(point, bounds);
    }
    if (shape === 'ellipse') {
        const centre = centreOf(bounds);
        const reach = Math.hypot((point.x - centre.x) / bounds.w, (point.y - centre.y) / bounds.h);
        return Math.max(0, reach - 0.5) * Math.min(bounds.w, bounds.h);
    }
    const toLine = line.reduce(
        (nearest, end, index) =>
            Math.min(nearest, distanceToSegment(point, line[Math.max(0, index - 1)], end)),
        Infinity,
    );
    return Math.max(0, toLine - cover.strokeWidth / 2);
}

// The faces that are switched off, yet have a cover over their eyes, nose or mouth.
export function facesStillCovered(faces, covers) {
    const spots = [0.35, 0.5, 0.65];
    const liesOver = (cover, { x, y, w, h }) =>
        spots.some((across) =>
            spots.some((down) => !distanceToCover({ x: x + across * w, y: y + down * h }, cover)),
        );
    return faces.filter(
        ({ enabled, bounds }) =>
            !enabled &&
            covers.some((cover) => overlaps(cover.bounds, bounds) && liesOver(cover, bounds)),
    );
}
