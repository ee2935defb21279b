import chunk from 'lodash/chunk';
import { POINT_STEPS } from './limits';

// A stroke's points in the short form that is stored. Nothing is lost either way.
//
// Points that are whole multiples of 1 / POINT_STEPS become Base64 text, with 12 bits for each x and
// y. Any others, such as those of the first release, become the list [x, y, x, y, …].

const packed = new WeakMap();

const stepsIn = (fraction) => Math.round(fraction * POINT_STEPS);

const isWholeSteps = (fraction) =>
    fraction >= 0 && fraction <= 1 && stepsIn(fraction) / POINT_STEPS === fraction;

function toBytes({ x, y }) {
    const bits = (stepsIn(x) << 12) | stepsIn(y);
    return String.fromCharCode(bits >> 16, (bits >> 8) & 0xff, bits & 0xff);
}

function fromBytes(bytes) {
    const points = [];
    for (let at = 0; at < bytes.length; at += 3) {
        const bits =
            (bytes.charCodeAt(at) << 16) |
            (bytes.charCodeAt(at + 1) << 8) |
            bytes.charCodeAt(at + 2);
        points.push({ x: (bits >> 12) / POINT_STEPS, y: (bits & 0xfff) / POINT_STEPS });
    }
    return points;
}

// A list of points never changes, so each is packed only once.
export function packPoints(points) {
    if (!packed.has(points)) {
        const fitsText = points.every(({ x, y }) => isWholeSteps(x) && isWholeSteps(y));
        packed.set(
            points,
            fitsText ? btoa(points.map(toBytes).join('')) : points.flatMap(({ x, y }) => [x, y]),
        );
    }
    return packed.get(points);
}

export function unpackPoints(stored) {
    const points = Array.isArray(stored)
        ? chunk(stored, 2).map(([x, y]) => ({ x, y }))
        : fromBytes(atob(stored));
    packed.set(points, stored);
    return points;
}
