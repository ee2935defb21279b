import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { loadDetail, loadPreview } from '../../../src/photo/files/loadImage';
import { faultsOf, KINDS, makeTaggedPhotos } from '../../support/kinds';
import { card, decode, distanceFromCard, withOrientation } from '../../support/photos';
import { KEPT_TAGS, leaksIn, readTags } from '../../support/tags';
import { device } from '../doubles/files';
import { open, rectCover, save } from './steps';

const decodeSkia = (image) => decode(Buffer.from(image.encodeToBytes()));

afterEach(() => expect(device.unreleased).toBe(0));

test.each(KINDS)('$name is saved upright, whole, in its colours and clean', async (kind) => {
    const { file, shown } = await kind.make();
    const photo = await open(file);
    expect(photo).toMatchObject({ mimeType: `image/${kind.output}`, downscaled: false });
    expect(await faultsOf(await save(photo), kind, shown)).toEqual([]);
    expect(device.saved[0].name).toMatch(kind.output === 'png' ? /\.png$/ : /\.jpg$/);
});

test('with stripping off, date, camera and GPS are kept, and no second picture', async () => {
    for (const [format, file] of Object.entries(await makeTaggedPhotos())) {
        expect(readTags(file)).toHaveProperty(['IFD1:ThumbnailImage']);
        const photo = await open(file, format);
        const saved = await save(photo, [], false);
        expect(readTags(saved)).toMatchObject({ ...KEPT_TAGS, 'IFD0:Orientation': 1 });
        expect(leaksIn(saved, { keepsTags: true })).toEqual([]);
        expect(leaksIn(await save(photo, [], true))).toEqual([]);
    }
});

test('a cover lands on the same spot in all eight orientations', async () => {
    const upright = await card(240, 160).png().toBuffer();
    for (let orientation = 1; orientation <= 8; orientation++) {
        const photo = await open(await withOrientation(upright, orientation), `p${orientation}`);
        const saved = await decode(await save(photo, [rectCover({ x: 8, y: 8, w: 32, h: 16 })]));
        expect(Math.max(...saved.at(24, 16).slice(0, 3))).toBeLessThan(12);
        expect(distanceFromCard(saved)).toBeLessThan(5);
        expect(distanceFromCard(await decodeSkia(await loadPreview(photo)))).toBeLessThan(5);
    }
});

test('a JPEG is its own working copy, so it is encoded only once', async () => {
    const file = await withOrientation(await card().png().toBuffer(), 6);
    const { sourceUri } = await open(file);
    const working = readFileSync(device.pathOf(sourceUri));
    expect((await decode(working)).data).toEqual((await decode(file)).data);
});

// Skia ignores a LONG tag, and the system's decoder here obeys it.
test.each([2, 3, 4, 6])('orientation %i in an odd tag is saved as it was shown', async (turn) => {
    const file = await withOrientation(await card(160, 160).png().toBuffer(), turn);
    file[file.indexOf(Buffer.from([0x12, 0x01, 3, 0, 1, 0, 0, 0])) + 2] = 4;
    expect((await sharp(file).metadata()).orientation).toBe(turn);
    const photo = await open(file);
    expect(distanceFromCard(await decodeSkia(await loadPreview(photo)))).toBeLessThan(5);
    expect(distanceFromCard(await decode(await save(photo)))).toBeLessThan(5);
});

test('a working copy holds no tag but its orientation, and no second picture', async () => {
    const { JPEG, PNG } = await makeTaggedPhotos();
    for (const [id, file] of Object.entries({ JPEG, PNG })) {
        const working = readFileSync(device.pathOf((await open(file, id)).sourceUri));
        const tags = Object.keys(readTags(working)).filter((name) =>
            /^(IFD|Exif|GPS|XMP)/.test(name),
        );
        expect(tags.filter((name) => !name.startsWith('ExifTool'))).toEqual(
            id === 'JPEG' ? ['IFD0:Orientation'] : [],
        );
    }
});

test('the preview is averaged to 1,600 px, and a small photo is not enlarged', async () => {
    const [width, height] = [6400, 64];
    const stripes = Buffer.alloc(width * height).map((_, at) => (at % 4 === 0 ? 240 : 0));
    const file = await sharp(stripes, { raw: { width, height, channels: 1 } })
        .png()
        .toBuffer();
    const photo = await open(file);
    expect(photo.preview).toMatchObject({ width: 1600, height: 16 });
    const [level] = (await decodeSkia(await loadPreview(photo))).at(800, 8);
    expect(Math.abs(level - 60)).toBeLessThan(5);

    const small = await open(await card().jpeg().toBuffer(), 'b');
    expect(small.preview).toMatchObject({ width: 96, height: 64 });
});

test('a detail is the asked part of the upright photo, and leaves no file', async () => {
    const photo = await open(await withOrientation(await card(800, 400).png().toBuffer(), 7));
    const before = device.files();
    const rect = { x: 200, y: 150, w: 400, h: 100 };
    const detail = await decodeSkia(await loadDetail(photo, rect, { width: 200, height: 50 }));
    expect(detail).toMatchObject({ width: 200, height: 50 });
    expect(distanceFromCard(detail)).toBeLessThan(6);
    expect(device.files()).toEqual(before);
});

test('a small export after a large one holds nothing of it, and has a new name', async () => {
    await save(await open(await card(1600, 1200).jpeg().toBuffer(), 'large'));
    const small = await save(await open(await card().jpeg().toBuffer(), 'small'));
    expect(leaksIn(small)).toEqual([]);
    const [first, second] = device.saved.map(({ name }) => name);
    expect(second).toMatch(/^photo-[0-9a-z]{10}\.jpg$/);
    expect(second).not.toBe(first);
});

describe('large photos', () => {
    const flatCard = (width, height) =>
        card(width, height).jpeg({ optimiseCoding: false }).toBuffer();

    test.each([
        [4000, 6000],
        [9000, 2000],
    ])('%i×%i is saved at that size, covered to its far corner', async (width, height) => {
        const photo = await open(await flatCard(width, height));
        const corner = { x: width - 100, y: height - 100, w: 100, h: 100 };
        const saved = await decode(await save(photo, [rectCover(corner)]));
        expect(saved).toMatchObject({ width, height });
        expect(saved.at(width - 1, height - 1)).toEqual([0, 0, 0, 255]);
        expect(photo.downscaled).toBe(false);
    });

    test('above 50 MP it is downscaled, without being decoded at full size', async () => {
        const photo = await open(await flatCard(9000, 6000));
        expect(photo).toMatchObject({ width: 8660, height: 5773, downscaled: true });
        expect(device.largestDecode).toBeLessThanOrEqual(50e6);
        expect(device.files().filter((name) => !name.startsWith('photos/a/'))).toEqual([]);
        const { width, height } = await sharp(device.pathOf(photo.sourceUri)).metadata();
        expect([width, height]).toEqual([8660, 5773]);
    });
});
