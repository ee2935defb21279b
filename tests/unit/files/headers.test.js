import * as fc from 'fast-check';
import piexif from 'piexifjs';
import { layoutOf } from '../../../src/photo/files/formats';
import inspect from '../../../src/photo/files/inspect';
import { previewSize, workingSize } from '../../../src/photo/files/limits';
import UserError from '../../../src/utilities/UserError';
import { makeTaggedPhotos } from '../../support/kinds';
import { card, decode } from '../../support/photos';
import { leaksIn, readTags } from '../../support/tags';

let photos;
beforeAll(async () => {
    photos = Object.values(await makeTaggedPhotos()).map((file) => new Uint8Array(file));
});

const anyPhoto = fc.nat(3).map((index) => photos[index]);

describe('sizes', () => {
    const side = fc.integer({ min: 1, max: 30000 });
    const size = fc.record({ width: side, height: side });

    test('a working copy is untouched up to 50 MP, and just within it above', () => {
        fc.assert(
            fc.property(size, ({ width, height }) => {
                const working = workingSize({ width, height });
                if (width * height <= 50e6) {
                    expect(working).toEqual({ width, height });
                } else {
                    expect(working.width * working.height).toBeLessThanOrEqual(50e6);
                    expect((working.width + 1) * (working.height + 1)).toBeGreaterThan(50e6);
                }
            }),
        );
    });

    test('a preview is 1,600 px at most, never enlarged and never empty', () => {
        fc.assert(
            fc.property(size, ({ width, height }) => {
                const sides = Object.values(previewSize({ width, height }));
                expect(Math.max(...sides)).toBe(Math.min(1600, Math.max(width, height)));
                expect(Math.min(...sides)).toBeGreaterThan(0);
            }),
        );
    });
});

test('a file cut short anywhere past its signature is refused', async () => {
    await fc.assert(
        fc.asyncProperty(anyPhoto, fc.nat(), async (file, cut) => {
            const part = file.slice(0, 24 + (cut % (file.length - 24)));
            await expect(inspect(part)).rejects.toThrow('incomplete');
        }),
        { numRuns: 300 },
    );
});

test('damage anywhere gives facts or a message, never a crash', async () => {
    const changes = fc.array(fc.tuple(fc.nat(1200), fc.nat(255)), { minLength: 1, maxLength: 12 });
    await fc.assert(
        fc.asyncProperty(anyPhoto, changes, async (file, damage) => {
            const damaged = file.slice();
            damage.forEach(([at, value]) => (damaged[at] = value));
            const result = await inspect(damaged).catch((error) => error);
            expect(result instanceof UserError || result.tags.length < 4096).toBe(true);
        }),
        { numRuns: 1000 },
    );
});

test('rebuilding keeps the pixels, and drops the tags and whatever follows the end', async () => {
    for (const file of photos.slice(0, 2)) {
        const stuffed = new Uint8Array(Buffer.concat([file, photos[0]]));
        const rebuilt = Buffer.from(layoutOf(stuffed).rebuild(stuffed, [], null));
        expect(leaksIn(stuffed)).toEqual(
            expect.arrayContaining(['GPS:GPSLatitude', 'bytes after the end marker']),
        );
        expect(leaksIn(rebuilt)).toEqual([]);
        expect((await decode(rebuilt)).data).toEqual((await decode(file)).data);
    }
});

test('a position that the system has blanked is left out, and the other tags stay', async () => {
    const zeros = Array(3).fill([0, 0]);
    const tags = piexif.dump({
        '0th': { [piexif.ImageIFD.Make]: 'Testmaker' },
        GPS: { [piexif.GPSIFD.GPSLatitude]: zeros, [piexif.GPSIFD.GPSAltitudeRef]: 0 },
    });
    const plain = await card().jpeg().toBuffer();
    const file = Buffer.from(piexif.insert(tags, plain.toString('latin1')), 'latin1');
    const kept = readTags(layoutOf(plain).rebuild(plain, [], (await inspect(file)).tags));
    expect(kept['IFD0:Make']).toBe('Testmaker');
    expect(Object.keys(kept).filter((name) => name.includes('GPS'))).toEqual([]);
});
