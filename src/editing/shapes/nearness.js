'worklet';
import {
    boundsOf,
    distanceToSegment,
    inflate,
    intersect,
    overlaps,
    rectOf,
    shorterSide,
} from '../geometry';
import { MIN_SIDE } from './limits';
import { distanceTo, extentOf, isSound, outlineOf } from './shape';

// An outline is compared in stretches of this many segments. Most are ruled out by their box alone.
const STRETCH = 8;

// Shapes this close count as meeting, whatever rounding has done to them.
const HAIR = 0.25;

// A shape must reach this many pixels into the photo to be made.
const LEAST_DEPTH = 1;

function stretchesOf({ points, width }, margin) {
    const line = width ? points : [...points, points[0]];
    const stretches = [];
    for (let start = 0; start < line.length - 1; start += STRETCH) {
        const part = line.slice(start, start + STRETCH + 1);
        stretches.push({ line: part, box: inflate(boundsOf(part), width / 2 + margin) });
    }
    return stretches;
}

function sideOf(point, a, b) {
    return (b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x);
}

function segmentsAreWithin(a, b, c, d, gap) {
    return (
        (sideOf(c, a, b) * sideOf(d, a, b) < 0 && sideOf(a, c, d) * sideOf(b, c, d) < 0) ||
        distanceToSegment(a, c, d) < gap ||
        distanceToSegment(b, c, d) < gap ||
        distanceToSegment(c, a, b) < gap ||
        distanceToSegment(d, a, b) < gap
    );
}

function linesAreWithin(one, other, gap) {
    for (let i = 1; i < one.length; i++) {
        for (let j = 1; j < other.length; j++) {
            if (segmentsAreWithin(one[i - 1], one[i], other[j - 1], other[j], gap)) {
                return true;
            }
        }
    }
    return false;
}

// Returns `isNear(other, gap)`, which tells whether another shape overlaps this one or lies less than
// `gap` from it.
export function nearnessTo(shape) {
    const extent = extentOf(shape);
    const outline = outlineOf(shape);
    const stretches = stretchesOf(outline, 0);

    return (other, wantedGap) => {
        const gap = Math.max(wantedGap, HAIR);
        const around = inflate(extentOf(other), gap);
        if (!overlaps(extent, around)) {
            return false;
        }
        if (distanceTo(other, outline.points[0]) < gap) {
            return true;
        }
        const otherOutline = outlineOf(other);
        // Only a polygon can hold another shape without its own points coming near it.
        if (!outline.width && distanceTo(shape, otherOutline.points[0]) < gap) {
            return true;
        }
        const near = stretches.filter(({ box }) => overlaps(box, around));
        const apart = gap + (outline.width + otherOutline.width) / 2;
        return stretchesOf(otherOutline, gap).some(({ line, box }) =>
            near.some((own) => overlaps(own.box, box) && linesAreWithin(own.line, line, apart)),
        );
    };
}

// Whether any of the shape lies at least `depth` pixels inside a photo of this size.
export function reachesInto(shape, size, depth) {
    return nearnessTo({ kind: 'rect', bounds: inflate(rectOf(size), -depth) })(shape, 0);
}

// Whether enough of the shape lies on a photo of this size for it to be made.
export function paintsOn(shape, size) {
    const inside = isSound(shape) && intersect(extentOf(shape), rectOf(size));
    return (
        Boolean(inside) &&
        Math.min(shorterSide(inside), shorterSide(shape.bounds)) > MIN_SIDE - 1e-6 &&
        reachesInto(shape, size, LEAST_DEPTH)
    );
}
