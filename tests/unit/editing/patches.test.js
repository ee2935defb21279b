import * as fc from 'fast-check';
import { sortBy } from 'lodash';
import { coverOf } from '../../../src/editing/covers';
import { patchesOf } from '../../../src/editing/patches';
import { cellSize } from '../../../src/editing/strength';
import { hasWeakCover } from '../../../src/editing/weakCovers';
import * as any from '../../support/arbitraries';

const SIZE = { width: 400, height: 300 };
const PHOTO = { width: 4000, height: 3000 };

const cover = ([x, y, w, h], type, intensity, more) =>
    coverOf({ kind: 'rect', bounds: { x, y, w, h }, angle: 0, ...more }, { type, intensity });
const face = (side, type, intensity, id) =>
    cover([0, 0, side, side], type, intensity, { kind: 'ellipse', enabled: true, id });

test('regions touch across a gap that is thinner than the thinner of them', () => {
    const cellsAt = (gap, type = 'blur') =>
        patchesOf(
            [cover([0, 0, 300, 40], 'blur', 5), cover([0, 40 + gap, 300, 10], type, 5)],
            SIZE,
        ).map(({ cell }) => Math.round(cell));
    expect(cellsAt(9)).toEqual([18]);
    expect(cellsAt(11)).toEqual([3, 12]);
    expect(cellsAt(0, 'pixelate')).toEqual([12, 30]);
});

test("a turned region's blur comes from its own sides", () => {
    const [{ cell }] = patchesOf([cover([50, 100, 300, 40], 'blur', 5, { angle: 0.7 })], SIZE);
    expect(cell).toBeCloseTo(12);
});

test('every cover is filled once, no weaker than alone, in whatever order they were made', () => {
    const fillsOf = (covers) =>
        sortBy(
            patchesOf(covers, SIZE)
                .filter(({ type }) => type !== 'emoji')
                .flatMap((patch) =>
                    patch.covers.map(({ id }) => ({ id, strength: patch.strength })),
                ),
            'id',
        );
    fc.assert(
        fc.property(fc.array(any.cover(SIZE), { maxLength: 10 }), (shapes) => {
            const covers = shapes.map((shape, id) => ({ ...shape, id }));
            const [forwards, backwards] = [covers, [...covers].reverse()].map(fillsOf);
            expect(forwards.map(({ id }) => id)).toEqual(covers.map(({ id }) => id));
            forwards.forEach(({ id, strength }) => {
                expect(strength).toBeGreaterThan(cellSize(covers[id], SIZE) - 1e-6);
                expect(strength).toBeCloseTo(backwards[id].strength);
            });
        }),
        { seed: 12, numRuns: 300 },
    );
});

test.each([
    ['Blur 4', [face(500, 'blur', 4)], true],
    ['Blur 5', [face(500, 'blur', 5)], false],
    ['Pixelate 2 on an ordinary face', [face(600, 'pixelate', 2)], false],
    ['Pixelate 1 on an ordinary face', [face(600, 'pixelate', 1)], true],
    ['Pixelate 4 on a close-up', [face(2900, 'pixelate', 4)], true],
    ['Pixelate 5 on a close-up', [face(2900, 'pixelate', 5)], false],
    ['Pixelate 5 over the whole photo', [cover([0, 0, 4000, 3000], 'pixelate', 5)], true],
    [
        'Pixelate 2 on two halves of a large subject',
        [0, 600].map((x) => cover([x, 0, 600, 1500], 'pixelate', 2)),
        true,
    ],
    ['an emoji and a bar', [face(2900, 'emoji', 1), face(2900, 'bar', 1)], false],
])('the warning for %s', (_, covers, warns) => {
    expect(hasWeakCover(covers, PHOTO)).toBe(warns);
});

test('the warning can be asked for one cover', () => {
    const covers = [face(500, 'blur', 1, 'weak'), face(500, 'blur', 7, 'strong')];
    expect(['weak', 'strong', null].map((id) => hasWeakCover(covers, PHOTO, id))).toEqual([
        true,
        false,
        true,
    ]);
});
