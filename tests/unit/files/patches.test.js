import * as fc from 'fast-check';
import paintPatches from '../../../src/api/images/paintPatches';
import drawCovers from '../../../src/photo/drawing/drawCovers';
import coveredAreas from '../../../src/photo/files/coveredAreas';
import { cover } from '../../support/arbitraries';
import { covered, imageOf, pixelsOf } from '../../support/skiaPixels';

const SIZE = { width: 160, height: 120 };

const rowsOf = ({ x, y, w, h }) =>
    Array.from({ length: h }, (_, row) => ({
        inPhoto: ((y + row) * SIZE.width + x) * 4,
        inPatch: row * w * 4,
        length: w * 4,
    }));

test("painting only the covers' patches gives the same picture as painting the whole photo", () => {
    const image = imageOf(SIZE, (x, y) => [(x * 37) % 256, (y * 59) % 256, (x * y) % 256]);
    const source = Buffer.from(pixelsOf(image).data);

    fc.assert(
        fc.property(fc.array(cover(SIZE), { maxLength: 6 }), (covers) => {
            const patches = coveredAreas(SIZE, covers).map((area) => {
                const rows = rowsOf(area).map(({ inPhoto, length }) =>
                    source.subarray(inPhoto, inPhoto + length),
                );
                return { ...area, pixels: Buffer.concat(rows) };
            });
            paintPatches(SIZE, patches, (canvas, sparse) =>
                drawCovers(canvas, { ...SIZE, images: [sparse] }, covers),
            );

            const patched = Buffer.from(source);
            for (const patch of patches) {
                for (const { inPhoto, inPatch, length } of rowsOf(patch)) {
                    patch.pixels.copy(patched, inPhoto, inPatch, inPatch + length);
                }
            }
            expect(patched.equals(Buffer.from(covered(image, covers).data))).toBe(true);
        }),
        { numRuns: 200 },
    );
});
