import * as fc from 'fast-check';
import { range } from 'lodash';
import detector from '../../../src/api/detector';
import { centreOf, cornersOf, distanceToRect, rectAround } from '../../../src/editing/geometry';
import { previewOf } from '../../../src/photo/detection/copies';
import { isBeyondDoubt } from '../../../src/photo/detection/secondOpinion';
import settleBoxes from '../../../src/photo/detection/settleBoxes';

jest.mock('../../../src/api/detector', () => ({
    __esModule: true,
    default: {
        lanes: 1,
        closeUps: {
            tilt: { network: 'tilt', side: 96, face: 30 },
            opinion: { network: 'opinion', side: 96, face: 30 },
        },
    },
}));

const SIZE = { width: 1000, height: 1000 };
const PHOTO = { ...SIZE, preview: { name: 'preview', ...SIZE } };

const box = (confidence, side = 60, centre = { x: 500, y: 500 }) => ({
    ...rectAround(centre, side, side),
    angle: 0,
    confidence,
    copy: previewOf(PHOTO),
});

// `seen` is what the `tilt` and the `opinion` network see in the middle of each close-up, if anything.
function settle(boxes, seen = {}) {
    detector.scan = jest.fn(async (_, { network }) =>
        seen[network] ? [{ x: 33, y: 33, w: 30, h: 30, angle: 0, ...seen[network] }] : [],
    );
    return settleBoxes(PHOTO, boxes, () => {});
}

const countFaces = async (...given) =>
    (await settle(...given)).filter(({ confidence }) => confidence >= 0.5).length;

const share = fc.integer({ min: 1, max: 100 }).map((hundredths) => hundredths / 100);
const sides = fc.integer({ min: 4, max: 400 });
const seeing = (tilt, opinion) => ({
    tilt: { confidence: tilt },
    opinion: { confidence: opinion },
});

test('a sure face stays sure and loses none of its box, whatever the close-ups show', () =>
    fc.assert(
        fc.asyncProperty(sides, share, share, async (side, tilt, opinion) => {
            const face = box(0.9, side);
            const [settled] = await settle([face], seeing(tilt, opinion));
            expect(settled.confidence).toBe(0.9);
            expect(cornersOf(face).filter((corner) => distanceToRect(corner, settled))).toEqual([]);
            expect(centreOf(settled)).toEqual({ x: expect.closeTo(500), y: expect.closeTo(500) });
        }),
    ));

test('a box is shown early exactly when close-ups that see nothing would leave it a face', () =>
    fc.assert(
        fc.asyncProperty(share, sides, async (confidence, side) => {
            const early = box(confidence, side);
            expect(await countFaces([early])).toBe(Number(isBeyondDoubt(early, PHOTO)));
        }),
    ));

test('a stronger close-up never makes a box less sure, nor its cover larger', () =>
    fc.assert(
        fc.asyncProperty(sides, share, share, share, share, async (side, tilt, opinion, a, b) => {
            const [weak] = await settle([box(0.4, side)], seeing(tilt * a, opinion * b));
            const [strong] = await settle([box(0.4, side)], seeing(tilt, opinion));
            expect(strong.confidence).toBeGreaterThanOrEqual(weak.confidence);
            expect(strong.w).toBeLessThanOrEqual(weak.w);
        }),
    ));

test('an opinion decides a doubtful box, unless it is of a face beside the box', async () => {
    expect(await countFaces([box(0.6)])).toBe(0);
    expect(await countFaces([box(0.4)], { opinion: { confidence: 0.8 } })).toBe(1);
    expect(await countFaces([box(0.4)], { opinion: { x: 62, confidence: 0.8 } })).toBe(0);
});

test('clear eyes and a mouth make a face of a faint box, and turn it for the opinion', async () => {
    const [face] = await settle([box(0.3)], { tilt: { angle: 0.8, confidence: 0.6 } });
    expect(face.confidence).toBeGreaterThan(0.5);
    expect(face.angle).toBeCloseTo(0.8);
    expect(detector.scan.mock.lastCall[1]).toMatchObject({ network: 'opinion', angle: 0.8 });
});

test('a small doubtful box is a face in a row of like faces, and not apart from them', async () => {
    const among = (side, y) =>
        countFaces([box(0.7, 20), ...range(8).map((at) => box(1, side, { x: 50 * at, y }))]);
    expect([await among(20, 505), await among(20, 700), await among(45, 505)]).toEqual([9, 8, 8]);
});

test('a child who stands in front of a row of adults is a face, as faint as she is', async () => {
    const adults = range(19).map((at) => box(1, 23, { x: 40 * at, y: 460 }));
    const child = box(0.49, 23);
    const seen = { opinion: { confidence: 0.22 } };
    expect(await countFaces([child], seen)).toBe(0);
    expect(await countFaces([child, ...adults], seen)).toBe(20);
});

test('a thousand boxes get a bounded number of looks, and no sure face is lost', async () => {
    const boxes = range(1000).map((index) => (index % 2 ? box(0.95, 200) : box(0.25)));
    expect(await countFaces(boxes)).toBe(500);
    expect(detector.scan).toHaveBeenCalledTimes(104);
});
