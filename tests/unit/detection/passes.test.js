import * as fc from 'fast-check';
import { sumBy } from 'lodash';
import {
    centreOf,
    cornersOf,
    distance,
    distanceToRect,
    intersect,
    rectAround,
    rectOf,
} from '../../../src/editing/geometry';
import { previewOf, scaleOf } from '../../../src/photo/detection/copies';
import facesFrom from '../../../src/photo/detection/facesFrom';
import mergeBoxes from '../../../src/photo/detection/mergeBoxes';
import { passesOver, placeBox } from '../../../src/photo/detection/passes';
import planRounds, { finestZoomOf } from '../../../src/photo/detection/planRounds';
import { previewSize } from '../../../src/photo/files/limits';
import { inFace } from '../../support/portraits';

const photoOf = (size) => ({ ...size, preview: { name: 'preview', ...previewSize(size) } });

const between = (min, max) => fc.integer({ min, max });
const share = between(0, 1000).map((thousandths) => thousandths / 1000);
const photos = fc
    .record({ width: between(1, 16000), height: between(1, 16000) })
    .filter(({ width, height }) => width * height <= 50e6)
    .map(photoOf);
const levels = fc.record({
    zoom: between(5, 40).map((hundredths) => hundredths / 100),
    angle: between(0, 23).map((step) => (step * Math.PI) / 12),
    mirrored: fc.boolean(),
});

const TILE = { side: 768, overlap: 80 };
const DETECTOR = {
    maxZoom: 3,
    levelsFor: () => [{ size: 200 }, { size: 1700 }, { size: 700, degrees: 180 }],
    finerLevels: [{ size: 3400 }, { size: 6800 }],
};

const holds = (rect, box) => cornersOf(box).every((corner) => distanceToRect(corner, rect) <= 1);

// Where a detector would see a round face of the photo in a pass's picture.
function seenIn({ centre, zoom, angle, mirrored, width, height }, face) {
    const [x, y] = [centreOf(face).x - centre.x, centreOf(face).y - centre.y];
    const across = zoom * (x * Math.cos(angle) + y * Math.sin(angle));
    const down = zoom * (y * Math.cos(angle) - x * Math.sin(angle));
    const middle = { x: width / 2 + (mirrored ? -across : across), y: height / 2 + down };
    return { ...rectAround(middle, face.w * zoom, face.h * zoom), angle: 0, confidence: 1 };
}

function faceOn({ width, height }, longest, across, down) {
    const side = Math.min(longest, width, height);
    return { x: across * (width - side), y: down * (height - side), w: side, h: side };
}

describe('rounds', () => {
    test('every copy is at most 1,600 px, and a small face is whole in one of each round', () => {
        fc.assert(
            fc.property(photos, share, share, (photo, across, down) => {
                for (const { copies } of planRounds(photo, DETECTOR)) {
                    for (const { rect, width, height } of copies) {
                        expect(Object.values(rect).every(Number.isInteger)).toBe(true);
                        expect(intersect(rect, rectOf(photo))).toEqual(rect);
                        expect(Math.max(width, height)).toBeLessThanOrEqual(1600);
                    }
                    const face = faceOn(photo, 90 / scaleOf(copies[0]), across, down);
                    expect(copies.some(({ rect }) => holds(rect, face))).toBe(true);
                }
            }),
        );
    });

    test('only a long photo is always searched in sections, at every angle', () => {
        const required = (width, height) =>
            planRounds(photoOf({ width, height }), DETECTOR).filter((round) => !round.isOptional);
        expect(required(4000, 3000)).toHaveLength(1);
        expect(required(1170, 2532)).toHaveLength(1);
        expect(required(1170, 14000)[1].levels.map(({ angle }) => angle)).toContain(Math.PI);
    });

    test('a photo twice as long costs at most twice as much', () => {
        const cost = (height) => {
            const passes = planRounds(photoOf({ width: 1000, height }), DETECTOR).flatMap((round) =>
                round.copies.flatMap((copy) =>
                    round.levels.flatMap((level) => passesOver(copy, level, TILE)),
                ),
            );
            return sumBy(passes, (pass) => pass.width * pass.height);
        };
        expect(cost(16000)).toBeLessThan(2 * cost(8000));
    });

    test('levels that a small photo makes alike are run once', () => {
        const rounds = planRounds(photoOf({ width: 60, height: 40 }), DETECTOR);
        expect(rounds.map(finestZoomOf)).toEqual([3]);
        expect(rounds[0].levels).toHaveLength(2);
    });
});

describe('passes', () => {
    test('a face no larger than the overlap is whole in some tile, at any angle', () => {
        fc.assert(
            fc.property(photos, levels, share, share, (photo, level, across, down) => {
                const passes = passesOver(previewOf(photo), level, TILE);
                const face = faceOn(photo, TILE.overlap / level.zoom, across, down);
                expect(passes.some((pass) => holds(rectOf(pass), seenIn(pass, face)))).toBe(true);
                expect(
                    passes.filter((pass) => Math.max(pass.width, pass.height) > TILE.side),
                ).toEqual([]);
            }),
        );
    });

    test('a box and its tilt map back from any zoom, tile, angle and mirror', () => {
        const face = { x: 30, y: 50, w: 20, h: 20 };
        fc.assert(
            fc.property(photos, levels, (photo, level) => {
                const pass = passesOver(previewOf(photo), level, TILE).at(-1);
                const seen = { ...seenIn(pass, face), angle: level.mirrored ? -0.2 : 0.2 };
                const placed = placeBox(seen, pass, previewOf(photo), photo);
                Object.entries({ ...face, angle: level.angle + 0.2 }).forEach(([key, value]) =>
                    expect(placed[key]).toBeCloseTo(value, 5),
                );
            }),
        );
    });

    test('a face that several tiles see, whole or in part, comes out once and whole', () => {
        const photo = photoOf({ width: 1600, height: 1200 });
        const preview = previewOf(photo);
        const passes = [0.5, 2.5].flatMap((zoom) =>
            passesOver(preview, { zoom, angle: 0 }, { side: 1200, overlap: 200 }),
        );
        fc.assert(
            fc.property(between(1, 1090), between(1, 690), between(20, 500), (x, y, side) => {
                const face = { x, y, w: side, h: side };
                const boxes = passes.flatMap((pass) => {
                    const area = rectAround(
                        pass.centre,
                        pass.width / pass.zoom,
                        pass.height / pass.zoom,
                    );
                    const part = intersect(face, area);
                    return part ? [placeBox(seenIn(pass, part), pass, preview, photo)] : [];
                });
                const found = facesFrom(photo, mergeBoxes(boxes), 0.5);
                expect(found).toHaveLength(1);
                expect(found[0].bounds.w / (1.3 * side)).toBeCloseTo(1, 1);
                expect(distance(centreOf(found[0].bounds), centreOf(face))).toBeLessThan(side / 20);
            }),
        );
    });
});

const PHOTO = photoOf({ width: 1000, height: 1000 });
const found = (...boxes) =>
    facesFrom(PHOTO, mergeBoxes(boxes.map((box) => ({ angle: 0, confidence: 1, ...box }))), 0.5);

describe('merging', () => {
    const box = (x, side, confidence, level = 0) => ({
        x,
        y: 0,
        w: side,
        h: side,
        confidence,
        level,
    });
    const count = (...boxes) => found(...boxes).length;

    test('a face under 0.5 is dropped, and one at 0.5 is kept', () => {
        expect([count(box(0, 50, 0.49)), count(box(0, 50, 0.5))]).toEqual([0, 1]);
    });

    test('two levels add up, but one level does not second itself', () => {
        expect(count(box(0, 50, 0.4, 0), box(2, 50, 0.4, 1))).toBe(1);
        expect(count(box(0, 50, 0.4, 0), box(2, 50, 0.4, 0))).toBe(0);
    });

    test('faces cheek to cheek stay two', () => {
        expect(count(box(0, 100, 1), box(70, 100, 1))).toBe(2);
    });

    test('a sure face swallows a box on its ear, but a doubtful box swallows no sure face', () => {
        expect(count(box(0, 200, 0.95), box(20, 40, 0.99))).toBe(1);
        expect(count(box(0, 200, 0.6), box(20, 40, 0.99))).toBe(2);
    });
});

describe('bounds', () => {
    test('a face cut by an edge is covered right along that edge, at any tilt', () => {
        fc.assert(
            fc.property(between(-180, 180), between(80, 200), (degrees, w) => {
                const [face] = found({ x: 0, y: 400, w, h: 200, angle: (degrees * Math.PI) / 180 });
                expect([400, 600].filter((y) => !inFace(face, { x: 0, y }))).toEqual([]);
            }),
        );
    });

    test('a turned ellipse holds the whole of what was boxed, even if its tilt is wrong', () => {
        fc.assert(
            fc.property(
                between(-180, 180),
                between(40, 100),
                between(40, 100),
                share,
                (degrees, w, h, turn) => {
                    const [face] = found({
                        ...rectAround({ x: 500, y: 500 }, w, h),
                        angle: (degrees * Math.PI) / 180,
                    });
                    const [cos, sin] = [Math.cos, Math.sin].map((of) => of(2 * Math.PI * turn));
                    expect(inFace(face, { x: 500 + (cos * w) / 2, y: 500 + (sin * h) / 2 })).toBe(
                        true,
                    );
                },
            ),
        );
    });

    test('a box under 4 px, or off the photo, is no face', () => {
        expect(found({ x: 10, y: 10, w: 3, h: 30 })).toEqual([]);
        expect(found({ x: 1005, y: 10, w: 30, h: 30 })).toEqual([]);
    });
});
