import * as fc from 'fast-check';
import { mean, range } from 'lodash';
import graphics from '../../../src/api/graphics';
import { reachOf, coverOf } from '../../../src/editing/covers';
import { distanceToRect, roundOut } from '../../../src/editing/geometry';
import { distanceTo, strokeAlong } from '../../../src/editing/shapes';
import { cellSize } from '../../../src/editing/strength';
import * as any from '../../support/arbitraries';
import { covered, imageOf, pointsOf } from '../../support/skiaPixels';

const SIZE = { width: 120, height: 90 };
const RUNS = { numRuns: 40, endOnFailure: true };

const noise = (x, y) => [(x * 97 + y * 57) % 256, (x * x + y * 31) % 256, (x * y * 7) % 256];
const checks = (x, y) => ((x + y) % 2 ? [255, 255, 255] : [0, 0, 0]);
const rect = (bounds, type, intensity) =>
    coverOf({ kind: 'rect', bounds, angle: 0 }, { type, intensity });
const inside = (cover) => (spot) => distanceTo(cover, spot) === 0;

afterEach(() => jest.restoreAllMocks());

test('blur and pixelate cells follow their formulas', () => {
    const photo = { width: 4000, height: 3000 };
    const bounds = { x: 0, y: 0, w: 500, h: 300 };
    expect(cellSize(rect(bounds, 'blur', 7), photo)).toBeCloseTo(3 * 42);
    expect(cellSize(rect(bounds, 'pixelate', 8), photo)).toBeCloseTo(480);
    expect(cellSize(rect(bounds, 'pixelate', 1), { width: 100, height: 80 })).toBe(4);
});

test('every pixel inside a cover is opaque, even on a transparent photo', () => {
    const clear = imageOf(SIZE, (x) => (x < 60 ? [0, 0, 0, 0] : [40, 0, 0, 60]));
    fc.assert(
        fc.property(any.cover(SIZE), (cover) => {
            const { at } = covered(clear, [cover]);
            expect(pointsOf(SIZE, inside(cover)).filter(([x, y]) => at(x, y)[3] < 255)).toEqual([]);
        }),
        RUNS,
    );
});

test('a stroke that crosses itself leaves no pinhole', () => {
    const white = imageOf(SIZE, () => [255, 255, 255]);
    const scribble = fc.array(any.point(SIZE), { minLength: 8, maxLength: 10 });
    fc.assert(
        fc.property(scribble, any.number(4, 30), (line, width) => {
            const cover = coverOf(strokeAlong(line, width), { type: 'bar' });
            const { at } = covered(white, [cover]);
            expect(pointsOf(SIZE, inside(cover)).filter(([x, y]) => at(x, y)[0] > 0)).toEqual([]);
        }),
        RUNS,
    );
});

test('pixels away from a cover are untouched', () => {
    const photo = imageOf(SIZE, noise);
    fc.assert(
        fc.property(any.cover(SIZE), (cover) => {
            const { at } = covered(photo, [cover]);
            const away = pointsOf(SIZE, (spot) => distanceToRect(spot, roundOut(reachOf(cover))));
            expect(away.filter(([x, y]) => `${at(x, y)}` !== `${noise(x, y)},255`)).toEqual([]);
        }),
        RUNS,
    );
});

test.each(['blur', 'pixelate'])('a corner region in %s leaves no checks at the border', (type) => {
    const cover = rect({ x: 0, y: 0, w: 50, h: 40 }, type, 7);
    const { at } = covered(imageOf(SIZE, checks), [cover]);
    const greys = pointsOf(SIZE, inside(cover)).map(([x, y]) => at(x, y)[0]);
    expect(Math.min(...greys)).toBeGreaterThan(105);
    expect(Math.max(...greys)).toBeLessThan(150);
});

test("a face cut by the photo's edge keeps the ellipse of its whole box", () => {
    const bounds = { x: -30, y: 10, w: 60, h: 70 };
    const { at } = covered(imageOf(SIZE, noise), [{ ...rect(bounds, 'bar'), kind: 'ellipse' }]);
    expect(range(12, 78).map((y) => at(0, y)[0])).toEqual(Array(66).fill(0));
});

test('a pixelate block is the average of its pixels', () => {
    const size = { width: 400, height: 300 };
    const speckled = (x, y) => [x % 5 === 0 ? 250 : 0, (x * 3) % 256, y % 256];
    const bounds = { x: 40, y: 30, w: 240, h: 180 };
    const { at } = covered(imageOf(size, speckled), [rect(bounds, 'pixelate', 10)]);
    for (const left of range(40, 280, 60)) {
        for (const top of range(30, 210, 60)) {
            const block = range(3600).map((i) =>
                speckled(left + (i % 60), top + Math.floor(i / 60)),
            );
            expect(at(left + 59, top + 59)).toEqual(at(left, top));
            for (const channel of range(3)) {
                const average = mean(block.map((colour) => colour[channel]));
                expect(Math.abs(at(left, top)[channel] - average)).toBeLessThan(3);
            }
        }
    }
});

test('cells of any size turn a fine pattern into an even grey', () => {
    const size = { width: 300, height: 200 };
    for (const square of [1, 2]) {
        const photo = imageOf(size, (x, y) =>
            checks(Math.floor(x / square), Math.floor(y / square)),
        );
        for (const h of range(30, 200, 3)) {
            const { at } = covered(photo, [rect({ x: 0, y: 0, w: 300, h }, 'blur', 3)]);
            const greys = range(30, 270).map((x) => Math.abs(at(x, h >> 1)[0] - 128));
            expect([square, h, Math.max(...greys) < 16]).toEqual([square, h, true]);
        }
    }
});

test('a blur keeps nothing that is finer than its cells', () => {
    const size = { width: 300, height: 300 };
    const cover = rect({ x: 0, y: 0, w: 300, h: 300 }, 'blur', 5);
    // Both halves of each 90 px cell swap places, which a plain Gaussian would show.
    const stripes = (phase) => (x) => Array(3).fill((x + 30 + phase) % 90 < 45 ? 255 : 0);
    const [a, b] = [0, 45].map((phase) => covered(imageOf(size, stripes(phase)), [cover]));
    const gaps = range(130, 170).map((x) => Math.abs(a.at(x, 150)[0] - b.at(x, 150)[0]));
    expect(Math.max(...gaps)).toBeLessThan(20);
});

test('nothing under a black bar reaches the picture, whatever overlaps it', () => {
    const bar = any.cover(SIZE).map((cover) => ({ ...cover, style: { type: 'bar' } }));
    fc.assert(
        fc.property(bar, fc.array(any.cover(SIZE), { maxLength: 3 }), (secret, others) => {
            const isSecret = (x, y) => inside(secret)({ x: x + 0.5, y: y + 0.5 });
            const altered = (x, y) => (isSecret(x, y) ? [255, 0, 255] : noise(x, y));
            const [a, b] = [noise, altered].map((colourAt) =>
                covered(imageOf(SIZE, colourAt), [secret, ...others]),
            );
            expect(Buffer.from(a.data).equals(b.data)).toBe(true);
            const lit = pointsOf(SIZE, inside(secret)).filter(([x, y]) => a.at(x, y)[0] > 0);
            expect(lit).toEqual([]);
        }),
        RUNS,
    );
});

test.each(['blur', 'pixelate'])('a %s beside a black bar takes no colour from under it', (type) => {
    const size = { width: 1000, height: 400 };
    const cover = rect({ x: 100, y: 0, w: 401, h: 400 }, type, 10);
    for (const gap of [0, 4, 8]) {
        const bar = rect({ x: 501 + gap, y: 0, w: 100, h: 400 }, 'bar');
        const secret = (x) => Array(3).fill(inside(bar)({ x: x + 0.5, y: 1 }) ? 255 : 0);
        const { data } = covered(imageOf(size, secret), [cover, bar]);
        expect([gap, data.some((level, at) => at % 4 < 3 && level > 0)]).toEqual([gap, false]);
    }
});

test('a weak blur drawn over a strong one does not weaken it', () => {
    const stripes = imageOf(SIZE, (x) => Array(3).fill(x % 20 < 10 ? 255 : 0));
    const strong = rect({ x: 30, y: 20, w: 50, h: 50 }, 'blur', 10);
    const weak = rect({ x: 0, y: 0, w: 120, h: 90 }, 'blur', 1);
    const contrastUnder = (covers) => {
        const { at } = covered(stripes, covers);
        return Math.max(...range(30, 70).map((x) => Math.abs(at(x, 45)[0] - at(x + 10, 45)[0])));
    };
    expect(contrastUnder([weak])).toBeGreaterThan(100);
    expect(contrastUnder([strong, weak])).toBeLessThan(10);
});

test('drawing throws when Skia has no surface to give', () => {
    const photo = imageOf(SIZE, noise);
    const real = graphics.makeSurface;
    const { Skia } = require('@shopify/react-native-skia');
    const surface = real(SIZE.width, SIZE.height);
    jest.spyOn(Skia.Surface, 'Make').mockReturnValueOnce(surface).mockReturnValue(null);
    expect(() => covered(photo, [rect({ x: 0, y: 0, w: 50, h: 50 }, 'blur', 7)])).toThrow();
});
