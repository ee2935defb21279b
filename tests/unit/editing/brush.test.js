import * as fc from 'fast-check';
import { range, uniqBy } from 'lodash';
import { coversOf } from '../../../src/editing/covers';
import { addRegion } from '../../../src/editing/edit';
import { centreOf } from '../../../src/editing/geometry';
import { gripAt, handlesOf, MOVE, TURN } from '../../../src/editing/interaction/handles';
import { MAX_REGIONS } from '../../../src/editing/limits';
import { distanceTo } from '../../../src/editing/shapes';
import { DEFAULT_STYLE } from '../../../src/editing/styles';
import { toPhoto, toScreen } from '../../../src/editing/viewport';
import * as any from '../../support/arbitraries';
import { editWith, head, openEditor, STAGE } from './editor';

const BAR = { ...DEFAULT_STYLE, type: 'bar' };
const brush = (...heads) => openEditor(editWith(...heads), 'brush');
const stylesOf = ({ edit }) => coversOf(edit).map(({ style }) => style.type);
const newest = ({ edit }) => edit.regions.at(-1);

test('every tap or drag that starts on bare photo hides something, and changes no earlier cover', () => {
    const inside = fc.record({ x: any.number(20, 380), y: any.number(20, 480) });
    const offset = fc.oneof(any.number(-16, 16), any.number(-300, 300));
    const gesture = fc.record({
        tool: fc.constantFrom('rect', 'ellipse', 'stroke'),
        start: inside,
        moves: fc.array(fc.tuple(offset, offset), { maxLength: 3 }),
        after: fc.constantFrom(100, 1000),
    });
    fc.assert(
        fc.property(
            fc.array(gesture, { maxLength: 25, size: 'max' }),
            fc.boolean(),
            (gestures, isStyling) => {
                const editor = brush(head(400, 400));
                for (const { tool, start, moves, after } of gestures) {
                    editor.state = { ...editor.state, tool, isStyling };
                    const before = editor.state.edit;
                    if (
                        before.regions.every((region) =>
                            distanceTo(region, toPhoto(start, editor.view)),
                        )
                    ) {
                        const path = moves.map(([dx, dy]) => ({
                            x: start.x + dx,
                            y: start.y + dy,
                        }));
                        const { edit } = editor.swipe([start, ...path], { after });
                        expect(edit.regions).toHaveLength(before.regions.length + 1);
                        expect(
                            before.regions.every((region, at) => region === edit.regions[at]),
                        ).toBe(true);
                        expect(edit.faces).toBe(before.faces);
                    }
                }
            },
        ),
    );
});

test('a double tap drops one cover, and a later tap on it selects it', () => {
    const editor = brush();
    editor.tap(100, 100);
    expect(editor.tap(102, 101, 150)).toMatchObject({ selectedId: null, edit: { regions: [{}] } });
    expect(editor.tap(100, 100)).toMatchObject({ selectedId: 'region-1', hasHandles: true });
});

test('repeated taps go through the regions under the finger, and a stroke is hit on its ink only', () => {
    const editor = brush();
    editor.drag(80, 80, 160, 160);
    editor.dispatch({ type: 'chooseTool', tool: 'stroke' });
    editor.drag(20, 20, 300, 300);
    expect(range(3).map(() => editor.tap(120, 120).selectedId)).toEqual([
        'region-2',
        'region-1',
        'region-2',
    ]);
    expect(editor.tap(200, 100).edit.regions).toHaveLength(3);
});

test('a swipe along a line makes a band, in either direction', () => {
    const editor = brush();
    expect(newest(editor.drag(50, 100, 250, 104)).bounds).toEqual({
        x: 200,
        y: 356,
        w: 800,
        h: 104,
    });
    expect(newest(editor.drag(300, 400, 300, 200)).bounds).toEqual({
        x: 1148,
        y: 800,
        w: 104,
        h: 800,
    });
});

test('a tap drops a cover the size of the faces near it, and after a drag the size of that', () => {
    const editor = brush(head(200, 200, 40), head(260, 200, 40), head(1400, 1700, 400));
    expect(newest(editor.tap(80, 50)).bounds).toMatchObject({ w: 40, h: 48 });
    editor.drag(100, 200, 190, 220);
    expect(newest(editor.tap(200, 300)).bounds).toMatchObject({ w: 360, h: 80 });
});

test('Add region and Duplicate never stack two covers, and a copy keeps its style', () => {
    const editor = brush();
    editor.dispatch({ type: 'addRegionInView' });
    editor.dispatch({ type: 'addRegionInView' });
    editor.dispatch({ type: 'setStyle', style: BAR });
    const state = editor.dispatch({ type: 'duplicate', id: 'region-2' });
    expect(uniqBy(state.edit.regions, 'bounds.x')).toHaveLength(3);
    expect(stylesOf(state)).toEqual(['blur', 'bar', 'bar']);
});

test("a region's style is handed on to the next ones until that is undone", () => {
    const editor = brush(head(400, 400));
    editor.tap(200, 300);
    editor.dispatch({ type: 'openStyles', id: 'region-1' });
    editor.dispatch({ type: 'setBrushStyle', style: DEFAULT_STYLE });
    editor.dispatch({ type: 'setStyle', style: BAR });
    expect(stylesOf(editor.tap(200, 400))).toEqual(['blur', 'bar', 'bar']);
    range(3).forEach(() => editor.dispatch({ type: 'undo' }));
    expect(stylesOf(editor.tap(200, 400))).toEqual(['blur', 'blur', 'blur']);
});

test('a shape of any size and angle is moved by its middle, and each handle takes its own touch', () => {
    const view = { scale: 1, x: 0, y: 0 };
    fc.assert(
        fc.property(any.bounds(STAGE), any.number(-6, 6), (bounds, angle) => {
            const shape = { kind: 'rect', bounds, angle };
            expect(gripAt(shape, centreOf(bounds), bounds, view, STAGE)).toBe(MOVE);
            for (const { grip, at } of handlesOf(shape, view, STAGE)) {
                expect(gripAt(shape, at, centreOf(bounds), view, STAGE)).toEqual(grip);
            }
        }),
    );
});

test('a turn follows the finger, and snaps to level', () => {
    const editor = brush();
    editor.drag(150, 220, 250, 280);
    editor.tap(200, 250);
    const turnTo = (x, y) => {
        const { at } = handlesOf(newest(editor.state), editor.view, STAGE).find(
            ({ grip }) => grip === TURN,
        );
        return newest(editor.drag(at.x, at.y, x, y)).angle;
    };
    expect(turnTo(300, 150)).toBeCloseTo(Math.PI / 4);
    expect(turnTo(203, 150)).toBe(0);
});

test('a box that is dragged partly off the photo and back is the same box', () => {
    const editor = brush();
    const { bounds } = newest(editor.drag(100, 100, 200, 160));
    editor.tap(150, 130);
    editor.drag(150, 130, 5, 130);
    expect(newest(editor.drag(5, 130, 150, 130)).bounds).toEqual(bounds);
});

test('a drag to the edge of a zoomed view pans it as far as the photo goes, and a fitted view not at all', () => {
    const editor = brush();
    const fitted = editor.view;
    editor.drag(100, 100, 398, 200, { restFrames: 20 });
    expect(editor.view).toBe(fitted);

    editor.view = { scale: 1, x: 0, y: 0 };
    const { bounds } = newest(editor.drag(100, 100, 398, 200, { restFrames: 400 }));
    expect(bounds).toEqual({ x: 100, y: 100, w: 1498, h: 100 });
    expect(toScreen({ x: 1600, y: 0 }, editor.view).x).toBeCloseTo(400);
});

test('a region past the limit is refused with a message', () => {
    const one = addRegion(editWith(), { kind: 'rect', bounds: { x: 0, y: 0, w: 9, h: 9 } });
    const full = { ...one, regions: Array(MAX_REGIONS).fill(one.regions[0]) };
    const state = openEditor(full, 'brush').tap(200, 200);
    expect(state.edit).toBe(full);
    expect(state.refusal.message).toContain(`${MAX_REGIONS} regions`);
});

test('a swipe along the next line hides it, though the line above is selected', () => {
    fc.assert(
        fc.property(
            any.number(-15, 15),
            any.number(25, 60),
            fc.constantFrom(-1, 1),
            (dx, dy, side) => {
                const editor = brush();
                const first = newest(editor.drag(100, 200, 300, 200));
                editor.tap(200, 200);
                const { edit } = editor.drag(
                    200 - side * 100 + dx,
                    200 + dy,
                    200 + side * 80,
                    200 + dy,
                );
                expect(edit.regions).toEqual([first, expect.anything()]);
            },
        ),
    );
});

test('a handle that is missed a little still enlarges its cover', () => {
    const editor = brush();
    editor.drag(100, 200, 200, 260);
    editor.tap(150, 230);
    expect(editor.drag(212, 272, 242, 282).edit.regions).toMatchObject([
        { bounds: { w: 520, h: 280 } },
    ]);
});

test('a long swipe that drifts covers both its ends, and a sliver is never used for a tap', () => {
    const editor = brush();
    expect(newest(editor.drag(50, 100, 250, 116)).bounds).toMatchObject({ y: 368, h: 128 });
    editor.dispatch({ type: 'grow', id: 'region-1', dy: -29 });
    expect(newest(editor.tap(200, 300)).bounds).toMatchObject({ w: 256, h: 128 });
});
