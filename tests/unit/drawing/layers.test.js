import * as fc from 'fast-check';
import { range } from 'lodash';
import { coverOf } from '../../../src/editing/covers';
import { rectOf } from '../../../src/editing/geometry';
import { groupsOf } from '../../../src/editing/groups';
import { distanceTo, strokeAlong } from '../../../src/editing/shapes';
import { DEFAULT_STYLE } from '../../../src/editing/styles';
import * as any from '../../support/arbitraries';
import { openEditorPicture } from '../../support/editorPicture';
import { covered, imageOf, pointsOf } from '../../support/skiaPixels';

const SIZE = { width: 120, height: 90 };
const SEEDED = { seed: 12, numRuns: 30, endOnFailure: true };

const photo = () => imageOf(SIZE, (x, y) => [x * 2, y * 2, (x * y) % 256]);
const someCovers = fc
    .array(any.cover(SIZE), { minLength: 2, maxLength: 6 })
    .map((covers) => covers.map((cover, id) => ({ ...cover, id })));

// A smoothed edge can differ a little, by what lies under it and where a redrawn area cuts it.
function expectAlike(one, other, spots) {
    const differs = ([x, y]) =>
        one.at(x, y).some((level, channel) => Math.abs(level - other.at(x, y)[channel]) > 8);
    const isBlot = ([x, y]) =>
        [
            [x, y],
            [x + 1, y],
            [x, y + 1],
            [x + 1, y + 1],
        ].every(differs);
    expect(spots.filter(isBlot).length).toBeLessThan(4);
}

test('a layer that redraws only what changed agrees with drawing everything', () => {
    const image = photo();
    const everywhere = pointsOf(SIZE, () => true);
    fc.assert(
        fc.property(someCovers, (covers) => {
            const editor = openEditorPicture(image);
            for (const shown of [covers.slice(0, -1), covers, covers.slice(1)]) {
                editor.setCovers(shown);
                expectAlike(editor.photo(), covered(image, shown), everywhere);
            }
            editor.close();
        }),
        SEEDED,
    );
});

test('a draft and the regions that it joins look as they will once it is let go', () => {
    const image = photo();
    fc.assert(
        fc.property(someCovers, (all) => {
            // A draft has no fade, which would show where a blur lies on another fill.
            const covers = all.map((cover) => ({
                ...cover,
                isFace: false,
                style: cover.style.type === 'bar' ? cover.style : all[0].style,
            }));
            const editor = openEditorPicture(image);
            editor.setCovers(covers.slice(0, -1));
            const joined = groupsOf(covers, SIZE).at(-1).covers;
            const inside = pointsOf(SIZE, (spot) =>
                joined.some((cover) => !distanceTo(cover, spot)),
            );
            expectAlike(editor.photo(covers.at(-1)), covered(image, covers), inside);
            editor.close();
        }),
        SEEDED,
    );
});

test('a draft recolours a hundred strokes that it touches, and lets go of them again', () => {
    const image = photo();
    const stroke = (x, top) =>
        coverOf(
            strokeAlong(
                range(5).map((i) => ({ x: x + (i % 2), y: top + 8 * i })),
                6,
            ),
            DEFAULT_STYLE,
        );
    const standing = range(100).map((id) => ({ ...stroke(10 + id, 5), id }));
    const inside = pointsOf(SIZE, ({ x, y }) => x > 10 && x < 108 && y > 5 && y < 36);
    const editor = openEditorPicture(image);
    editor.setCovers(standing);
    for (const draft of [stroke(50, 30), stroke(50, 45), stroke(50, 70)]) {
        expectAlike(editor.photo(draft), covered(image, [...standing, draft]), inside);
    }
    editor.close();
});

test('the original shows no cover', () => {
    const image = photo();
    const editor = openEditorPicture(image);
    editor.setCovers([{ kind: 'rect', bounds: rectOf(SIZE), style: { type: 'bar' } }]);
    expect(Buffer.from(editor.original().data).equals(covered(image, []).data)).toBe(true);
    editor.close();
});
