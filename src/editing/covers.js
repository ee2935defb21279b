'worklet';
import { inflate, overlaps } from './geometry';
import { extentOf, hasSoftEdge, thicknessOf } from './shapes';
import { fillOf } from './strength';

// A cover is what gets drawn: a shape with its `style` and `isFace`. One whose fade would reach
// Visible faces lists their shapes in `keepOff`.

// A slanted or curved edge is smoothed up to this many pixels outside the shape, so that every pixel
// inside is fully covered.
export const EDGE = 1.5;

// A fade's width, as a share of its shape's thickness.
const FADE = 0.125;

export function isFace(target) {
    return 'enabled' in target;
}

export function coverOf(region, globalStyle) {
    return {
        ...region,
        isFace: isFace(region),
        style: region.styleOverride ?? globalStyle,
    };
}

// How far beyond its outline a cover fades out.
export function fadeOf(cover) {
    return fillOf(cover.style) === 'blur' && hasSoftEdge(cover) ? FADE * thicknessOf(cover) : 0;
}

// The box around everything that a cover paints.
export function reachOf(cover) {
    return inflate(extentOf(cover), 2 * EDGE + fadeOf(cover));
}

export function coversOf({ faces, regions, globalStyle }) {
    const visible = faces
        .filter((face) => !face.enabled)
        .map(({ kind, bounds, angle }) => ({ kind, bounds, angle }));
    const extents = visible.map((face) => extentOf(face));

    return [...faces.filter((face) => face.enabled), ...regions].map((target) => {
        const cover = coverOf(target, globalStyle);
        const reach = visible.length > 0 && fadeOf(cover) > 0 && reachOf(cover);
        const keepOff = reach ? visible.filter((_, index) => overlaps(extents[index], reach)) : [];
        return keepOff.length ? { ...cover, keepOff } : cover;
    });
}
