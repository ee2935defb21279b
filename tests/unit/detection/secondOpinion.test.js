import { range } from 'lodash';
import detector from '../../../src/api/detector';
import { previewOf } from '../../../src/photo/detection/copies';
import secondOpinion from '../../../src/photo/detection/secondOpinion';

jest.mock('../../../src/api/detector', () => ({
    __esModule: true,
    default: { lanes: 1, closeUp: { side: 96, face: 30 } },
}));

const SIZE = { width: 1000, height: 1000 };
const PHOTO = { ...SIZE, preview: { name: 'preview', ...SIZE } };
const BOX = { x: 400, y: 400, w: 60, h: 60, angle: 0, copy: previewOf(PHOTO) };

// `opinionOf(pass)` is what the second network sees in the middle of that close-up, if anything.
function ask(confidences, opinionOf) {
    detector.scan = jest.fn(async (_, pass) => {
        const opinion = opinionOf(pass);
        return opinion ? [{ x: 33, y: 33, w: 30, h: 30, angle: 0, ...opinion }] : [];
    });
    const boxes = confidences.map((confidence) => ({ ...BOX, confidence }));
    return secondOpinion(PHOTO, boxes, () => {});
}

const areFaces = (boxes) => boxes.map(({ confidence }) => confidence >= 0.5);

test('seeing nothing drops a doubtful face, and never a sure one', async () => {
    expect(areFaces(await ask([0.6, 0.9], () => null))).toEqual([false, true]);
});

test('a clear face beside the box says nothing about the box', async () => {
    expect(areFaces(await ask([0.4], () => ({ x: 62, confidence: 0.8 })))).toEqual([false]);
});

test('a strong opinion makes a face of a faint box, and gives it its angle', async () => {
    const [box] = await ask([0.05], () => ({ angle: 0.8, confidence: 0.6 }));
    expect(areFaces([box])).toEqual([true]);
    expect(box.angle).toBeCloseTo(0.8);
});

test('a thousand boxes get a bounded number of looks, and no sure face is lost', async () => {
    const confidences = range(1000).map((index) => (index % 2 ? 0.95 : 0.05));
    expect(areFaces(await ask(confidences, () => null)).filter(Boolean)).toHaveLength(500);
    expect(detector.scan).toHaveBeenCalledTimes(120);
});
