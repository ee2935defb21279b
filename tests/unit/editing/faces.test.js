import * as fc from 'fast-check';
import coveredFaces from '../../../src/editing/coveredFaces';
import * as edits from '../../../src/editing/edit';
import { fitAddedFace, withFaces } from '../../../src/editing/foundFaces';
import { centreOf, intersect } from '../../../src/editing/geometry';
import { redo, undo } from '../../../src/editing/history';
import { badgeOnScreen, planBadges } from '../../../src/editing/interaction/badges';
import { moveBy } from '../../../src/editing/shapes';
import { toScreen } from '../../../src/editing/viewport';
import * as any from '../../support/arbitraries';
import { editWith, head, openEditor } from './editor';

const anyHead = fc
    .tuple(any.number(300, 1100), any.number(300, 900), any.number(30, 320))
    .map((values) => head(...values));
const anyCrowd = fc.array(anyHead, { minLength: 1, maxLength: 20, size: 'max' });
const visibleIds = ({ edit }) => edit.faces.filter((face) => !face.enabled).map((face) => face.id);
const ROW = [head(300, 400), head(600, 400), head(900, 400)];

test("in any crowd a tap on a face's badge switches that face, and one on its middle no other", () => {
    fc.assert(
        fc.property(anyCrowd, (heads) => {
            const edit = editWith(...heads);
            const plans = planBadges(edit.faces);
            const { view } = openEditor();
            const shownBy = ({ x, y }) => visibleIds(openEditor(edit).tap(x, y));
            edit.faces.forEach((face, index) => {
                const badge = badgeOnScreen(face, plans[index], view);
                expect(badge ? shownBy(centreOf(badge)) : [face.id]).toEqual([face.id]);
                expect([[], [face.id]]).toContainEqual(
                    shownBy(toScreen(centreOf(face.bounds), view)),
                );
            });
        }),
        { numRuns: 40 },
    );
});

test('a tap on a missed face cheek to cheek with others uncovers nobody, and offers to hide it', () => {
    fc.assert(
        fc.property(any.number(16, 300), fc.subarray([-1, 1], { minLength: 1 }), (width, sides) => {
            const neighbours = sides.map((side) => head(800 + (side * width) / 1.3, 800, width));
            const editor = openEditor(editWith(...neighbours));
            expect(visibleIds(editor.tap(200, 200))).toEqual([]);
            const { edit, currentId } = editor.dispatch({ type: 'acceptOffer' });
            expect(
                Math.abs(edits.findTarget(edit, currentId).bounds.w - Math.max(width, 56)),
            ).toBeLessThanOrEqual(1);
        }),
    );
});

test('no tap uncovers anybody while faces are added, checked or styled', () => {
    const opening = fc.constantFrom(
        { type: 'startAddingFaces' },
        { type: 'setMode', mode: 'check' },
        { type: 'openStyles' },
    );
    const taps = fc.array(any.point({ width: 300, height: 250 }));
    fc.assert(
        fc.property(anyCrowd, opening, taps, (heads, action, points) => {
            const editor = openEditor(editWith(...heads));
            editor.dispatch(action);
            points.forEach(({ x, y }) => editor.tap(x, y));
            expect(visibleIds(editor.state)).toEqual([]);
        }),
        { numRuns: 40 },
    );
});

test('a double tap on bare photo zooms, and leaves no offer', () => {
    const editor = openEditor(editWith(...ROW));
    editor.tap(200, 400);
    expect(editor.tap(203, 402, 150)).toMatchObject({ offer: null, cameraMove: { type: 'zoom' } });
});

test('a later search never changes a face that the user has decided on, and undo still works', () => {
    const decision = fc.constantFrom(
        (edit, face) => edits.toggleFace(edit, face.id),
        (edit, face) => edits.moveRegion(edit, moveBy(face, 500, 900)),
        (edit, face) => edits.dismissFace(edit, face.id),
        (edit, face) => edits.setStyle(edit, { ...edit.globalStyle, type: 'bar' }, face.id),
    );
    fc.assert(
        fc.property(
            decision,
            fc.nat(2),
            fc.shuffledSubarray(ROW),
            any.number(-20, 20),
            (decide, at, found, drift) => {
                const first = editWith(...ROW);
                const face = first.faces[at];
                const decided = decide(first, face);
                const later = withFaces(decided, [
                    head(100, 100),
                    ...found.map((each) => moveBy(each, drift, 0)),
                ]);
                expect(edits.findTarget(later, face.id)).toEqual(
                    edits.findTarget(decided, face.id),
                );
                const others = later.faces.filter(({ id }) => id !== face.id);
                expect(others).toHaveLength(1 + found.filter((each) => each !== ROW[at]).length);
                expect(edits.findTarget(undo(later), face.id)).toEqual(face);
            },
        ),
    );
});

test('an added face fits itself within its undo step, unless it was changed or the result is a neighbour', () => {
    const added = edits.addFace(editWith(...ROW), head(450, 400).bounds);
    const [step] = added.undoStack;
    const found = head(455, 410, 120);
    const fitted = fitAddedFace(added, step, found);
    expect(fitted.faces[1]).toMatchObject({ id: 'face-4', bounds: found.bounds });
    expect(undo(fitted).faces).toHaveLength(3);
    expect(redo(undo(fitted)).faces).toEqual(fitted.faces);

    const shown = edits.toggleFace(added, 'face-4');
    expect(fitAddedFace(shown, step, found)).toBe(shown);
    expect(fitAddedFace(added, step, ROW[0])).toBe(added);
    expect(fitAddedFace(added, step, { ...found, confidence: 0.2 })).toBe(added);
    const sameId = edits.addFace(edits.toggleFace(undo(added), 'face-1'), head(900, 900).bounds);
    expect(fitAddedFace(sameId, step, found)).toBe(sameId);
});

test('a face that the search finds under an added one is hidden, also once the adding is undone', () => {
    fc.assert(
        fc.property(any.number(-80, 80), any.number(60, 400), (offset, width) => {
            const found = head(400, 400);
            const added = edits.addFace(editWith(), head(400 + offset, 400, width).bounds);
            const later = withFaces(withFaces(added, [found]), [found]);
            const hidden = later.faces.map(({ bounds }) => intersect(bounds, found.bounds));
            expect(hidden.some((box) => box?.w * box?.h >= 0.7 * 160 * 192)).toBe(true);
            expect(edits.findTarget(later, 'face-1').bounds).toEqual(added.faces[0].bounds);
            expect(undo(later).faces).toMatchObject([{ bounds: found.bounds, enabled: true }]);
            expect(redo(undo(later)).faces).toEqual(later.faces);
        }),
    );
    const added = edits.addFace(editWith(), head(405, 400).bounds);
    expect(withFaces(added, [head(400, 400)]).faces).toHaveLength(1);
});

test('quick taps on an offer leave its face hidden, and an open sheet turns to an added face', () => {
    const editor = openEditor(editWith(...ROW));
    [1000, 1000, 150, 150].forEach((after) => editor.tap(200, 400, after));
    expect(editor.state.edit.faces.map((face) => face.enabled)).toEqual(Array(4).fill(true));

    editor.dispatch({ type: 'startAddingFaces' });
    editor.dispatch({ type: 'openStyles', id: 'face-1' });
    expect(editor.tap(100, 300).selectedId).toBe('face-5');
});

test('a cover on a tenth or more of a visible face is reported, and one on its rim is not', () => {
    const coversAt = (x) => {
        const edit = edits.toggleFace(editWith(head(400, 400), head(x, 400)), 'face-1');
        return coveredFaces(edit).map(({ face, cover }) => [face.id, cover.id]);
    };
    expect(coversAt(505)).toEqual([['face-1', 'face-2']]);
    expect(coversAt(530)).toEqual([]);
});

test('a swipe that starts on a selected face pans, and a short drag moves its cover', () => {
    const editor = openEditor(editWith(head(800, 1000, 400)));
    const { edit } = editor.dispatch({ type: 'goTo', id: 'face-1' });
    expect(editor.drag(200, 250, 60, 250).edit).toBe(edit);
    expect(editor.drag(200, 250, 180, 250).edit.faces[0].bounds.x).toBe(520);
});

test('a double tap whose halves land on two small faces uncovers neither', () => {
    const editor = openEditor(editWith(head(800, 800, 28), head(828, 800, 28)));
    editor.tap(200, 200);
    expect(visibleIds(editor.tap(207, 200, 150))).toEqual([]);
});

test('the check keeps its place through other tools, until it is ended', () => {
    const editor = openEditor(editWith(...ROW), 'check');
    editor.dispatch({ type: 'goToPart', part: 3 });
    editor.dispatch({ type: 'setMode', mode: 'brush' });
    expect(editor.dispatch({ type: 'setMode', mode: 'check' }).checkPart).toBe(3);
    expect(editor.dispatch({ type: 'endCheck' }).checkPart).toBe(1);
});

test('hiding every face for a batch brings back a cover that has left its face', () => {
    const edit = editWith(...ROW);
    const moved = edits.moveRegion(edit, moveBy(edit.faces[0], 0, 300));
    expect(edits.hideAllFaces(moved, edit.globalStyle).faces).toEqual(edit.faces);
});
