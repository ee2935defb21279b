import * as fc from 'fast-check';
import { omit, range, times } from 'lodash';
import { coversOf } from '../../../src/editing/covers';
import * as edits from '../../../src/editing/edit';
import editKey from '../../../src/editing/editKey';
import { withFaces } from '../../../src/editing/foundFaces';
import { redo, undo } from '../../../src/editing/history';
import { DEFAULT_STYLE } from '../../../src/editing/styles';
import * as any from '../../support/arbitraries';

const SIZE = { width: 400, height: 300 };
const head = (x, y) => ({ bounds: { x, y, w: 40, h: 50 }, confidence: 1 });
const withHeads = (...heads) => withFaces(edits.newEdit('p', DEFAULT_STYLE), heads);
const START = withHeads(head(10, 10), head(100, 10), head(200, 10));
const picture = (edit) => omit(edit, 'undoStack', 'redoStack');
const nth = (items, n) => items[n % items.length];

const operation = fc
    .tuple(fc.nat(12), fc.nat(9), any.region(SIZE), any.style)
    .map(([kind, n, shape, style]) => (edit) => {
        const region = nth(edit.regions, n);
        const face = nth(edit.faces, n);
        return [
            () => edits.toggleFace(edit, face.id),
            () => edits.addFace(edit, shape.bounds),
            () => (edit.faces.length > 1 ? edits.dismissFace(edit, face.id) : edit),
            () => edits.moveRegion(edit, { ...face, bounds: shape.bounds, angle: n }),
            () => edits.showOnly(edit, face.id),
            () => edits.setBrushStyle(edit, n % 2 ? style : null),
            () => edits.setAllFaces(edit, n % 2 === 0),
            () => edits.hideAllFaces(edit, style),
            () => edits.addRegion(edit, shape),
            () => (region ? edits.moveRegion(edit, { ...region, bounds: shape.bounds }) : edit),
            () => (region ? edits.deleteRegion(edit, region.id) : edit),
            () => edits.setStyle(edit, style),
            () => edits.setStyle(edit, style, nth([...edit.faces, ...edit.regions], n).id),
        ][kind]();
    });

test('any run of operations, stored, undone and redone, passes through the same states', () => {
    fc.assert(
        fc.property(fc.array(operation, { maxLength: 40, size: 'max' }), (operations) => {
            const states = [START];
            for (const next of operations) {
                const edit = next(states.at(-1));
                if (edit !== states.at(-1)) {
                    states.push(edit);
                }
            }
            const stored = (value) => JSON.parse(JSON.stringify(value));
            let edit = stored(states.at(-1));
            for (const state of states.slice(0, -1).reverse()) {
                edit = undo(edit);
                expect(picture(edit)).toEqual(stored(picture(state)));
            }
            for (const state of states.slice(1)) {
                edit = redo(edit);
                expect(picture(edit)).toEqual(stored(picture(state)));
                expect(editKey(edit)).toBe(editKey(state));
            }
        }),
    );
});

test('undo is 100 deep, and a new operation clears redo', () => {
    const edit = range(120).reduce((current) => edits.toggleFace(current, 'face-1'), START);
    expect(edit.undoStack).toHaveLength(100);
    expect(edits.toggleFace(undo(edit), 'face-2').redoStack).toEqual([]);
});

test("an edit's key follows its picture, and stays the same between releases", () => {
    const off = edits.toggleFace(START, 'face-2');
    expect(editKey(off)).not.toBe(editKey(START));
    expect(editKey(edits.toggleFace(off, 'face-2'))).toBe(editKey(START));
    expect(editKey(START)).toBe('p:1n1l237');
});

test('a style for everything clears every override', () => {
    const own = edits.setStyle(START, { ...DEFAULT_STYLE, type: 'bar' }, 'face-2');
    expect(coversOf(own).map(({ style }) => style.type)).toEqual(['blur', 'bar', 'blur']);
    const all = edits.setStyle(own, { ...DEFAULT_STYLE, type: 'pixelate' });
    expect(coversOf(all).map(({ style }) => style.type)).toEqual(times(3, () => 'pixelate'));
});

test('faces are numbered along rows, though heads differ in height', () => {
    const xs = (edit) => edit.faces.map(({ bounds }) => bounds.x);
    expect(xs(withHeads(head(200, 0), head(10, 60), head(100, 20)))).toEqual([10, 100, 200]);
    expect(xs(withHeads(head(15, 60), head(105, 62), head(100, 0), head(10, 4)))).toEqual([
        10, 100, 15, 105,
    ]);
});
