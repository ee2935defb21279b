'worklet';
import { distanceToCover, regionCover } from './covers';
import { atLeast, centreOf, clamp, distance, distanceToRect } from './geometry';
import { rectToScreen, toPhoto } from './viewport';

// What a finger at a screen point means. Everything has a target of at least this many points.
export const TARGET = 44;

// The least room that the handles leave in a region's middle, for moving it.
const MOVING_ROOM = 32;

export function faceAt(faces, point, view) {
    let nearest = null;
    let least = Infinity;
    for (const face of faces) {
        const target = atLeast(rectToScreen(face.bounds, view), TARGET);
        const away = distance(point, centreOf(target));
        if (!distanceToRect(point, target) && away < least) {
            nearest = face;
            least = away;
        }
    }
    return nearest;
}

// The region that a tap selects: the nearest and newest, or the one after the selected one.
export function regionAt(regions, point, view, selectedId) {
    const spot = toPhoto(point, view);
    const side = TARGET / view.scale;
    const hits = regions
        .map((region) => ({ region, away: distanceToCover(spot, regionCover(region)) }))
        .filter(({ region, away }) =>
            region.kind === 'stroke'
                ? away <= Math.max(0, side - region.strokeWidth) / 2
                : !distanceToRect(spot, atLeast(region.bounds, side)),
        )
        .sort((a, b) => a.away - b.away || b.region.number - a.region.number)
        .map(({ region }) => region);
    const next = hits.findIndex((region) => region.id === selectedId) + 1;
    return hits[next % hits.length] ?? null;
}

// Where the handles sit on screen. Around a tiny region they stand off, to leave it in sight.
export function handleFrame(bounds, view) {
    return atLeast(rectToScreen(bounds, view), TARGET);
}

// The grip (see `reshape`) that a finger takes on the selected region, or null when it misses.
export function gripAt(bounds, point, view) {
    const frame = handleFrame(bounds, view);
    const along = (at, start, length) => {
        const inwards = clamp((length - MOVING_ROOM) / 2, 0, TARGET / 2);
        const fromMiddle = at - (start + length / 2);
        const pastInnerEdge = Math.abs(fromMiddle) - (length / 2 - inwards);
        if (pastInnerEdge > TARGET) {
            return null;
        }
        return pastInnerEdge < 0 ? 0 : Math.sign(fromMiddle);
    };
    const x = along(point.x, frame.x, frame.w);
    const y = along(point.y, frame.y, frame.h);
    return x === null || y === null ? null : { x, y };
}
