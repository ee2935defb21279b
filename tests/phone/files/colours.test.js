// A phone's Skia knows no colour spaces, so the app converts for the screen and back for the export.
import * as fc from 'fast-check';
import sharp from 'sharp';
import { filterToSrgb } from '../../../src/api/images/colours';
import { renderPhoto } from '../../../src/photo/drawing/renderPicture';
import { loadDetail, loadPreview } from '../../../src/photo/files/loadImage';
import { decode } from '../../support/photos';
import { open, rectCover, save } from './steps';

// In Display P3 these values are about 203, 58, 48.
const RED = [220, 40, 30];
const WHOLE = { x: 0, y: 0, w: 96, h: 64 };

const redPhoto = (profile, format) =>
    sharp(Buffer.from(RED), { raw: { width: 1, height: 1, channels: 3 } })
        .resize(WHOLE.w, WHOLE.h)
        .withIccProfile(profile)
        .toFormat(format)
        .toBuffer();

// How far the middle of a picture is from RED, as a viewer that obeys its profile shows it.
async function levelsOff(file) {
    const pixel = (await decode(Buffer.from(file))).at(48, 32);
    return Math.max(...RED.map((level, channel) => Math.abs(level - pixel[channel])));
}

describe.each(['jpeg', 'png'])('a Display P3 %s', (format) => {
    test('has its colours in the Editor, zoomed in, and in the preview', async () => {
        const photo = await open(await redPhoto('p3', format));
        const detail = await loadDetail(photo, WHOLE, { width: WHOLE.w, height: WHOLE.h });
        const [, preview] = (await renderPhoto(photo, [], WHOLE.w)).split(',');
        expect(await levelsOff((await loadPreview(photo)).encodeToBytes())).toBeLessThan(5);
        expect(await levelsOff(detail.encodeToBytes())).toBeLessThan(5);
        expect(await levelsOff(Buffer.from(preview, 'base64'))).toBeLessThan(5);
    });

    test('is saved with its profile, and a blur has the colour of what it covers', async () => {
        const file = await redPhoto('p3', format);
        const blur = rectCover({ x: 24, y: 16, w: 48, h: 32 }, { type: 'blur', intensity: 7 });
        const saved = await save(await open(file), [blur]);
        expect((await sharp(saved).metadata()).icc).toEqual((await sharp(file).metadata()).icc);
        expect(await levelsOff(saved)).toBeLessThan(5);
    });

    test('with a damaged profile is no error', async () => {
        const file = await redPhoto('p3', format);
        const damage = fc.array(fc.tuple(fc.integer({ min: 20, max: 400 }), fc.nat(255)));
        const survives = fc.property(damage, (changes) => {
            const bytes = new Uint8Array(file);
            changes.forEach(([at, value]) => (bytes[at] = value));
            expect(() => filterToSrgb(bytes)?.dispose()).not.toThrow();
        });
        fc.assert(survives);
    });
});

test('an sRGB photo is not converted', async () => {
    expect(filterToSrgb(await redPhoto('srgb', 'jpeg'))).toBeNull();
    expect(filterToSrgb(await redPhoto('srgb', 'png'))).toBeNull();
});
