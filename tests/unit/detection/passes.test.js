import * as fc from 'fast-check';
import { centreOf, intersect } from '../../../src/editing/geometry';
import facesFrom from '../../../src/photo/detection/facesFrom';
import mergeBoxes from '../../../src/photo/detection/mergeBoxes';
import placeBox from '../../../src/photo/detection/placeBox';
import planPasses from '../../../src/photo/detection/planPasses';
import { inEllipse } from '../../support/portraits';

const between = (min, max) => fc.integer({ min, max });
const share = between(0, 1000).map((thousandths) => thousandths / 1000);
const previews = fc.record({ width: between(1, 1600), height: between(1, 1600) });
const levels = fc.record({
    size: between(100, 4000),
    maxZoom: between(1, 4),
    tile: between(700, 2400),
    overlap: between(0, 320),
    turns: between(0, 3),
    mirrored: fc.boolean(),
});

const holds = (area, box) =>
    box.x >= area.x &&
    box.y >= area.y &&
    box.x + box.w <= area.x + area.w &&
    box.y + box.h <= area.y + area.h;

const expectNear = (box, expected) =>
    ['x', 'y', 'w', 'h'].forEach((key) => expect(box[key]).toBeCloseTo(expected[key], 5));

// Where a detector would see a box of the preview in a pass's image.
function seenIn({ area, width, height, turns, mirrored }, box) {
    const corner = (x, y) => {
        let point = [((x - area.x) * width) / area.w, ((y - area.y) * height) / area.h];
        point[0] = mirrored ? width - point[0] : point[0];
        for (let turn = 0; turn < turns; turn++) {
            point = [(turn % 2 ? width : height) - point[1], point[0]];
        }
        return point;
    };
    const [[x1, y1], [x2, y2]] = [corner(box.x, box.y), corner(box.x + box.w, box.y + box.h)];
    const [w, h] = [Math.abs(x2 - x1), Math.abs(y2 - y1)];
    return { x: Math.min(x1, x2), y: Math.min(y1, y2), w, h, confidence: 1 };
}

describe('planning', () => {
    test('every pass is whole pixels inside the preview, and no larger than a tile', () => {
        fc.assert(
            fc.property(previews, levels, (preview, level) => {
                for (const { area, width, height } of planPasses(preview, [level])) {
                    expect(Object.values(area).every(Number.isInteger)).toBe(true);
                    expect(holds({ x: 0, y: 0, w: preview.width, h: preview.height }, area)).toBe(
                        true,
                    );
                    expect(Math.min(width, height)).toBeGreaterThanOrEqual(1);
                    expect(Math.max(width, height)).toBeLessThanOrEqual(level.tile);
                }
            }),
        );
    });

    test('a face no larger than the overlap is whole in some tile, wherever it is', () => {
        fc.assert(
            fc.property(previews, levels, share, share, (preview, level, across, down) => {
                const passes = planPasses(preview, [level]);
                const zoom = Math.min(
                    level.maxZoom,
                    level.size / Math.sqrt(preview.width * preview.height),
                );
                const side = Math.floor(level.overlap / zoom);
                const [w, h] = [Math.min(side, preview.width), Math.min(side, preview.height)];
                const x = Math.round(across * (preview.width - w));
                const y = Math.round(down * (preview.height - h));
                expect(passes.some(({ area }) => holds(area, { x, y, w, h }))).toBe(true);
            }),
        );
    });

    test('levels that a small photo makes alike are run once', () => {
        const alike = [1000, 2000, 3000].map((size) => ({ size, maxZoom: 2 }));
        expect(planPasses({ width: 200, height: 100 }, alike)).toMatchObject([
            { width: 400, height: 200 },
        ]);
    });
});

test('a box maps back from any zoom, tile, turn and mirror', () => {
    const box = { x: 30, y: 50, w: 20, h: 35 };
    fc.assert(
        fc.property(previews, levels, (preview, level) => {
            for (const pass of planPasses(preview, [level])) {
                expectNear(placeBox(seenIn(pass, box), pass, preview), box);
            }
        }),
    );
});

test('a face that several tiles see, whole or in part, comes out once and whole', () => {
    const preview = { width: 1600, height: 1200 };
    const photo = { width: 3200, height: 2400, preview };
    const passes = planPasses(preview, [
        { size: 1400, maxZoom: 4 },
        { size: 3500, maxZoom: 4, tile: 1200, overlap: 200 },
    ]);
    fc.assert(
        fc.property(between(1, 1090), between(1, 690), between(20, 500), (x, y, side) => {
            const face = { x, y, w: side, h: side };
            const results = passes.map((pass) => {
                const part = intersect(face, pass.area);
                return part ? [seenIn(pass, part)] : [];
            });
            const found = facesFrom(photo, passes, results);
            expect(found).toHaveLength(1);
            expect(found[0].bounds.w / (2.6 * side)).toBeCloseTo(1, 1);
            expect(centreOf(found[0].bounds).x / side).toBeCloseTo(
                (2 * centreOf(face).x) / side,
                1,
            );
        }),
    );
});

describe('merging', () => {
    const box = (x, side, confidence, level = 0) => ({
        x,
        y: 0,
        w: side,
        h: side,
        confidence,
        level,
    });
    const count = (...boxes) => mergeBoxes(boxes, 0.5).length;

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
    const preview = { width: 1000, height: 1000 };
    const passes = planPasses(preview, [{ size: 1000, maxZoom: 1 }]);
    const found = (box) =>
        facesFrom({ ...preview, preview }, passes, [[{ ...box, confidence: 1 }]]);

    test('a face cut by an edge is covered right along that edge', () => {
        const [{ bounds }] = found({ x: 0, y: 400, w: 100, h: 200 });
        expect(bounds.x).toBeLessThan(0);
        expect(inEllipse(bounds, { x: 0, y: 400 })).toBe(true);
        expect(inEllipse(bounds, { x: 0, y: 600 })).toBe(true);
    });

    test('a box under 4 px, or off the photo, is no face', () => {
        expect(found({ x: 10, y: 10, w: 3, h: 30 })).toEqual([]);
        expect(found({ x: 1005, y: 10, w: 30, h: 30 })).toEqual([]);
    });
});
