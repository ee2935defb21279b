import { sortBy } from 'lodash';
import detector from '../../../src/api/detector';
import { coverOf } from '../../../src/editing/covers';
import detectFaces from '../../../src/photo/detection/detectFaces';
import findFaceAt from '../../../src/photo/detection/findFaceAt';
import { TIMEOUT_MS } from '../../../src/photo/detection/scanPasses';
import { card, decode, sample, sampleAt, withOrientation } from '../../support/photos';
import { alongPhoto, grid, HARD_PHOTOS, inFace, portraits } from '../../support/portraits';
import { mlKit } from '../doubles/faceDetection';
import { device } from '../doubles/files';
import { BAR, open, save } from '../files/steps';

const plain = async (id) => open(await card(400, 300).jpeg().toBuffer(), id);

async function firstPass() {
    while (mlKit.passes.length === 0) {
        await new Promise((resolve) => setImmediate(resolve));
    }
}

function expectNoTileLeft() {
    expect(device.files().filter((name) => /^ImageManipulator|sections/.test(name))).toEqual([]);
    expect(device.unreleased).toBe(0);
}

async function expectOneFaceEach(width, height, heads) {
    const { bytes, features } = await portraits(width, height, heads);
    const photo = await open(bytes);
    const faces = await detectFaces(photo);
    const holders = features.map((points) =>
        faces.filter((face) => points.every((point) => inFace(face, point))),
    );
    expect(holders.map(({ length }) => length)).toEqual(heads.map(() => 1));
    expect(faces).toHaveLength(heads.length);
    return { photo, faces, features };
}

afterEach(() => jest.useRealTimers());

test.each([
    [1, 3],
    [4, 4],
])('sample %i holds %i faces, each with confidence 1', async (number, count) => {
    const faces = await detectFaces(await open(sample(number)));
    expect(faces.map(({ confidence }) => confidence)).toEqual(Array(count).fill(1));
});

test('a 12 MP photo takes twelve accurate passes, and leaves no tile behind', async () => {
    expect(await detectFaces(await open(await sampleAt(1, 4000, 3000)))).toHaveLength(3);
    expect(mlKit.passes).toHaveLength(12);
    expect(mlKit.options.performanceMode).toBe('accurate');
    expectNoTileLeft();
});

test('a box comes back in source pixels, padded by 15% a side', async () => {
    mlKit.answer([{ x: 0.25, y: 0.5, w: 0.1, h: 0.2 }]);
    const [{ bounds }] = await detectFaces(await open(await card(4000, 3000).jpeg().toBuffer()));
    const expected = { x: 1000 - 60, y: 1500 - 90, w: 400 + 120, h: 600 + 180 };
    Object.entries(expected).forEach(([key, value]) =>
        expect(Math.abs(bounds[key] - value)).toBeLessThan(3),
    );
});

// The middle row and column lie on the seams between tiles.
test.each([48, 150])('a crowd of %i px faces is found once each', async (size) => {
    const heads = grid(5, 3, 320, size).map((head) => ({ ...head, y: head.y + 120 }));
    await expectOneFaceEach(1600, 1200, heads);
});

test.each(HARD_PHOTOS)('%s is saved with eyes, nose and mouth covered', async (_, ...layout) => {
    const { photo, faces, features } = await expectOneFaceEach(...layout);
    const covers = faces.map((face, id) => coverOf({ id, kind: 'ellipse', ...face }, BAR));
    const saved = await decode(await save(photo, covers));
    features.flat().forEach(({ x, y }) => {
        expect(Math.max(...saved.at(x, y).slice(0, 3))).toBeLessThan(6);
    });
});

test.each([
    [1, 1],
    [3, 1600],
    [1600, 2],
])('a %i by %i photo has no faces, and no error', async (width, height) => {
    expect(await detectFaces(await open(await card(width, height).png().toBuffer()))).toEqual([]);
});

test('one failed pass fails the search, and the next search works', async () => {
    const photo = await open(sample(1));
    mlKit.fail({ after: 2 });
    await expect(detectFaces(photo)).rejects.toThrow('ML Kit failed');
    expect(mlKit.passes).toHaveLength(3);
    expectNoTileLeft();
    mlKit.restore();
    expect(await detectFaces(photo)).toHaveLength(3);
});

test.each([
    ['a full disk', () => (device.diskFull = true)],
    ['a purged preview', (photo) => device.purge(photo.preview.name)],
])('%s fails the search and leaks nothing', async (_, spoil) => {
    const photo = await plain();
    spoil(photo);
    await expect(detectFaces(photo)).rejects.toThrow();
    expectNoTileLeft();
});

test('a hung detector times out, its tile is deleted, and the next search works', async () => {
    const photo = await open(sample(1));
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
    mlKit.hang();
    const search = detectFaces(photo);
    await firstPass();
    jest.advanceTimersByTime(TIMEOUT_MS);
    await expect(search).rejects.toThrow('timed out');
    expectNoTileLeft();
    mlKit.restore();
    expect(await detectFaces(photo)).toHaveLength(3);
});

test('a search that the system suspended past its deadline is run again', async () => {
    const photo = await plain();
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
    mlKit.hang();
    const search = detectFaces(photo);
    await firstPass();
    mlKit.restore();
    mlKit.answer([{ x: 0.25, y: 0.5, w: 0.1, h: 0.2 }]);
    jest.setSystemTime(Date.now() + 5 * 60000);
    jest.advanceTimersByTime(TIMEOUT_MS);
    expect(await search).toHaveLength(1);
});

test('an answer that comes after the timeout starts no further pass', async () => {
    const photo = await plain();
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
    mlKit.answer([]);
    const release = mlKit.hold();
    const search = detectFaces(photo);
    await firstPass();
    jest.advanceTimersByTime(TIMEOUT_MS);
    await expect(search).rejects.toThrow('timed out');
    jest.useRealTimers();
    const { calls, results } = detector.scan.mock;
    const started = calls.length;
    release();
    await results.at(-1).value;
    await new Promise((resolve) => setImmediate(resolve));
    expect(calls).toHaveLength(started);
});

test('photos searched at once each keep their own faces', async () => {
    const photos = [await open(sample(1), 'a'), await plain('b'), await open(sample(4), 'c')];
    const found = await Promise.all(photos.map((photo) => detectFaces(photo)));
    expect(found.map(({ length }) => length)).toEqual([3, 0, 4]);
});

test('a warm-up that fails is silent, and the search starts the detector again', async () => {
    detector.reset();
    mlKit.failToStart();
    await expect(detector.warmUp()).resolves.toBeUndefined();
    expect(await detectFaces(await open(sample(1)))).toHaveLength(3);
});

test('an off-centre face is found at the same spot in all eight orientations', async () => {
    const { bytes, features } = await portraits(160, 120, [{ x: 50, y: 45, size: 50 }]);
    for (let orientation = 1; orientation <= 8; orientation++) {
        const photo = await open(await withOrientation(bytes, orientation), `p${orientation}`);
        const faces = await detectFaces(photo);
        expect(faces.map((face) => features[0].every((point) => inFace(face, point)))).toEqual([
            true,
        ]);
    }
});

test('a tilt that ML Kit measures turns the ellipse, unless it is slight', async () => {
    const box = { y: 0.3, w: 0.2, h: 0.3 };
    mlKit.answer([
        { ...box, x: 0.1, degrees: 30 },
        { ...box, x: 0.6, degrees: -10 },
    ]);
    const [tilted, upright] = sortBy(await detectFaces(await plain()), 'bounds.x');
    expect(tilted.angle).toBeCloseTo(Math.PI / 6);
    expect(upright.angle).toBe(0);
});

test.each([
    ['a long screenshot', 400, 5000, alongPhoto(400, 5000, 7, 50)],
    // The first round sees only the larger faces, which make it look again.
    [
        'a crowd',
        2400,
        1800,
        grid(4, 3, 600).map((head, at) => ({ ...head, size: at % 2 ? 36 : 80 })),
    ],
])('%s is searched in sections, and none is left behind', async (_, ...layout) => {
    await expectOneFaceEach(...layout);
    expectNoTileLeft();
});

test('faces and progress are reported during the search, and never after it', async () => {
    const photo = await open(sample(1));
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
    // Each pass takes most of the deadline, which a search as a whole may pass.
    const { scan } = detector;
    const slowScan = jest.spyOn(detector, 'scan').mockImplementation(async (...values) => {
        const boxes = await scan(...values);
        jest.advanceTimersByTime(TIMEOUT_MS - 1);
        return boxes;
    });
    const reports = [];
    await detectFaces(photo, (report) => reports.push(report));
    slowScan.mockRestore();

    const shares = reports.map(({ share }) => share);
    jest.advanceTimersByTime(TIMEOUT_MS);
    expect(reports).toHaveLength(shares.length);
    expect(reports[0].faces).toHaveLength(3);
    expect(reports.at(-1).faces).toBe(reports[0].faces);
    expect(shares).toEqual(sortBy(shares));
    expect(shares[0]).toBeLessThan(shares.at(-1));
    expect(shares.at(-1)).toBeLessThanOrEqual(1);
});

test.each([
    [800, 600],
    [4000, 3000],
])('a close look at %i by %i finds the tapped face, and never its neighbour', async (...size) => {
    const heads = [300, 364].map((x) => ({ x, y: 200, size: 40 }));
    const { bytes, features } = await portraits(...size, heads);
    const photo = await open(bytes);
    const face = await findFaceAt(photo, { x: 305, y: 205 }, 60);
    expect(features.map((points) => points.filter((point) => inFace(face, point)).length)).toEqual([
        4, 0,
    ]);
    expect(await findFaceAt(photo, { x: 333, y: 200 }, 60)).toBeNull();
    expect(await findFaceAt(photo, { x: 0, y: 0 }, 60)).toBeNull();
    expectNoTileLeft();
});
