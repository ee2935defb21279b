import * as fc from 'fast-check';
import { range } from 'lodash';
import { boundsOf, cornersOf, distance, distanceToSegment } from '../../../src/editing/geometry';
import {
    distanceTo,
    extentOf,
    isSound,
    moveBy,
    nearnessTo,
    outlineOf,
    paintsOn,
    resize,
    strokeAlong,
} from '../../../src/editing/shapes';
import * as any from '../../support/arbitraries';

const SIZE = { width: 400, height: 300 };
const SEEDED = { seed: 12, numRuns: 300 };

const side = fc.constantFrom(-1, 0, 1);
const pull = fc.tuple(
    fc.record({ x: side, y: side }),
    any.number(-900, 900),
    any.number(-900, 900),
);
const box = (x, y, w, h, kind = 'rect') => ({ kind, bounds: { x, y, w, h }, angle: 0 });

function segmentsOf({ points, width }) {
    const line = width ? points : [...points, points[0]];
    return line.slice(1).map((end, index) => [line[index], end]);
}

test('a shape, its outline, its extent and its distances agree', () => {
    fc.assert(
        fc.property(any.region(SIZE), any.point(SIZE, 100), (shape, spot) => {
            const outline = outlineOf(shape);
            const { w, h } = boundsOf(outline.points);
            expect(Math.abs(w + outline.width - extentOf(shape).w)).toBeLessThan(0.5);
            expect(Math.abs(h + outline.width - extentOf(shape).h)).toBeLessThan(0.5);

            fc.pre(distanceTo(shape, spot) > 0);
            const gaps = segmentsOf(outline).map((ends) => distanceToSegment(spot, ...ends));
            const toOutline = Math.min(...gaps) - outline.width / 2;
            expect(Math.abs(distanceTo(shape, spot) - toOutline)).toBeLessThan(0.25);
        }),
        SEEDED,
    );
});

test('a resize leaves the opposite corner in place, at any angle', () => {
    fc.assert(
        fc.property(any.region(SIZE), pull, (shape, [, dx, dy]) => {
            const [before, after] = [shape, resize(shape, { x: 1, y: 1 }, dx, dy)].map(
                ({ bounds, angle }) => cornersOf(bounds, angle)[0],
            );
            expect(distance(before, after)).toBeLessThan(1e-6);
        }),
        SEEDED,
    );
});

test('after any resizes a stroke is sound, at least 4 px wide, and reaches all four sides', () => {
    const spot = any.point(SIZE);
    const straight = fc.oneof(
        spot.map((start) => [start]),
        spot.map(({ x, y }) => range(3).map((step) => ({ x: x - 20 * step, y }))),
        spot.map(({ x, y }) => range(3).map((step) => ({ x, y: y + 20 * step }))),
    );
    const strokes = fc.oneof(
        any.stroke(SIZE),
        straight.map((line) => strokeAlong(line, 16)),
    );
    fc.assert(
        fc.property(strokes, fc.array(pull, { maxLength: 4 }), (start, pulls) => {
            const stroke = pulls.reduce((shape, drag) => resize(shape, ...drag), start);
            const { points, width } = outlineOf(stroke);
            expect(isSound(stroke)).toBe(true);
            expect(width).toBeGreaterThan(3.999);
            expect(boundsOf(points).w + width).toBeCloseTo(stroke.bounds.w);
            expect(boundsOf(points).h + width).toBeCloseTo(stroke.bounds.h);
        }),
        SEEDED,
    );
});

test('two shapes are near exactly when their nearest points are', () => {
    const gapFrom = (shape, other) => {
        const outline = outlineOf(shape);
        const spots = segmentsOf(outline).flatMap(([a, b]) =>
            [...range(0, 1, 1 / (distance(a, b) + 1)), 1].map((t) => ({
                x: a.x + t * (b.x - a.x),
                y: a.y + t * (b.y - a.y),
            })),
        );
        return Math.min(...spots.map((spot) => distanceTo(other, spot))) - outline.width / 2;
    };
    fc.assert(
        fc.property(any.region(SIZE), any.region(SIZE), (one, other) => {
            const gap = Math.max(0, Math.min(gapFrom(one, other), gapFrom(other, one)));
            expect(nearnessTo(one)(other, gap + 1)).toBe(true);
            expect(gap > 2 && nearnessTo(one)(other, gap - 1)).toBe(false);
        }),
        SEEDED,
    );
});

test('a shape can be made only with some of it on the photo', () => {
    const pastCorner = strokeAlong(
        [
            { x: -60, y: 30 },
            { x: 30, y: -60 },
        ],
        8,
    );
    const refused = [
        box(-10, 0, 13, 50),
        box(9, 9, 3, 50),
        box(-90, -90, 100, 100, 'ellipse'),
        pastCorner,
    ];
    expect(refused.filter((shape) => paintsOn(shape, SIZE))).toEqual([]);
    const made = [box(-10, 0, 14, 50), box(-99, -99, 999, 999), moveBy(pastCorner, 30, 30)];
    expect(made.filter((shape) => !paintsOn(shape, SIZE))).toEqual([]);
});

test('damaged shapes are not sound', () => {
    const dot = strokeAlong([{ x: 9, y: 9 }], 8);
    const damaged = [
        null,
        {},
        box(0, 0, 9, 9, 'constructor'),
        box(0, NaN, 9, 9),
        box(0, 0, 0, 9),
        box(-1e30, 0, 2e30, 9),
        { ...box(0, 0, 9, 9), angle: null },
        { ...dot, points: [] },
        { ...dot, points: [null] },
        { ...dot, points: [{ x: 2, y: 0 }] },
        { ...dot, strokeWidth: 0 },
        { ...dot, strokeWidth: 80 },
        { ...dot, angle: 1 },
    ];
    expect(damaged.filter(isSound)).toEqual([]);
});
