// The Editor without its screen: fingers go through touches.js, and their outcomes through the reducer.
import { newEdit } from '../../../src/editing/edit';
import { withFaces } from '../../../src/editing/foundFaces';
import reduceEditor, { INITIAL_CONTROLS, toolsOf } from '../../../src/editing/interaction/reducer';
import * as touches from '../../../src/editing/interaction/touches';
import { DEFAULT_STYLE } from '../../../src/editing/styles';
import { fitView } from '../../../src/editing/viewport';

// When fitted, a point is 4 pixels.
export const PHOTO = { width: 1600, height: 2000 };
export const STAGE = { width: 400, height: 500, photo: PHOTO };

export const head = (x, y, w = 160) => ({
    bounds: { x: x - w / 2, y: y - 0.6 * w, w, h: 1.2 * w },
    angle: 0,
    confidence: 1,
});

export const editWith = (...heads) => withFaces(newEdit('p', DEFAULT_STYLE), heads);

export function openEditor(edit = editWith(), mode = 'faces') {
    let time = 0;
    const editor = {
        state: { ...INITIAL_CONTROLS, edit, mode },
        view: fitView(STAGE),

        // `after` is the time since the last action.
        dispatch(action, after = 1000) {
            time += after;
            editor.state = reduceEditor(editor.state, {
                view: editor.view,
                stage: STAGE,
                time,
                ...action,
            });
            return editor.state;
        },

        // One finger follows `path`, and rests at its end for some frames.
        swipe(path, { after, restFrames = 0 } = {}) {
            const tools = toolsOf(editor.state, STAGE);
            let live = touches.fingerDown({ view: editor.view, touch: touches.IDLE }, [path[0]]);
            path.forEach((point) => (live = touches.fingersMove(live, [point], tools)));
            for (let frame = 0; frame < restFrames; frame++) {
                live = touches.fingerRests(live, tools);
            }
            const { view, outcome } = touches.fingerUp(live, []);
            editor.view = view;
            return outcome ? editor.dispatch(outcome, after) : editor.state;
        },

        tap: (x, y, after) => editor.swipe([{ x, y }], { after }),
        drag: (x, y, toX, toY, options) =>
            editor.swipe(
                [
                    { x, y },
                    { x: toX, y: toY },
                ],
                options,
            ),
    };
    return editor;
}
