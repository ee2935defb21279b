import { isFace } from '../covers';
import { findTarget, setBrushStyle, setStyle, styleOf } from '../edit';
import { idsIn, redo, undo } from '../history';
import faceActions from './faceActions';
import regionActions from './regionActions';
import { deselected, selected } from './selection';
import meaningOfTap from './taps';

// Everything that the user does in the Editor is an action of this reducer. Its state is the photo's
// `edit` and the controls below. Every action carries the `view`, `stage` and `time` that it had.

export const INITIAL_CONTROLS = {
    // faces, addFaces, check or brush.
    mode: 'faces',
    // The Brush's tool: rect, ellipse or stroke.
    tool: 'rect',
    // In screen points.
    brushWidth: 32,
    selectedId: null,
    // Only what the user selected on purpose can be moved and resized.
    hasHandles: false,
    // What was switched, added or selected last.
    currentId: null,
    isStyling: false,
    // The style on screen while its slider is dragged. It is not yet part of the edit.
    trialStyle: null,
    // The face that a tap on bare photo offers to add. The next action withdraws it.
    offer: null,
    lastTap: null,
    // The part that the check for missed faces has come to.
    checkPart: 1,
    // Whether the user has done anything yet.
    hasBegun: false,
    // Each of these is replaced by a new object to ask for its effect.
    cameraMove: null,
    refusal: null,
};

const closeStyles = (state) => ({
    ...(state.hasHandles ? state : deselected(state)),
    isStyling: false,
});

const setMode = (state, { mode }) => ({
    ...closeStyles(mode === state.mode ? state : deselected(state)),
    mode,
});

// Undoes or redoes `step`, and brings what it changes into view.
function replay(state, step, change) {
    if (!step) {
        return state;
    }
    const edit = change(state.edit);
    const targets = idsIn(step).map((id) => findTarget(edit, id) ?? findTarget(state.edit, id));
    return {
        ...state,
        edit,
        currentId: targets.length === 1 ? targets[0].id : state.currentId,
        cameraMove: { type: 'reveal', places: targets.map((target) => target.bounds) },
    };
}

// Whether the action `leave` has something to close.
export const canLeave = ({ isStyling, selectedId, offer, mode }) =>
    Boolean(isStyling || selectedId || offer) || mode === 'addFaces' || mode === 'check';

const ACTIONS = {
    ...faceActions,
    ...regionActions,
    setMode,
    closeStyles,

    select: (state, { id }) => selected(state, id),

    // Selects a face or region, and shows it close up.
    goTo(state, { id }) {
        const target = findTarget(state.edit, id);
        return {
            ...selected(setMode(state, { mode: isFace(target) ? 'faces' : 'brush' }), id),
            cameraMove: { type: 'focus', bounds: target.bounds },
        };
    },

    deselect: (state) => (state.selectedId ? closeStyles(deselected(state)) : state),

    // Closes the innermost thing that is open.
    leave(state) {
        if (state.isStyling) {
            return closeStyles(state);
        }
        const staysInMode = state.selectedId || state.offer || state.mode === 'brush';
        return staysInMode ? deselected(state) : setMode(state, { mode: 'faces' });
    },

    tap(state, tap) {
        const action = meaningOfTap(state, tap);
        const next = action ? reduceEditor(state, { ...tap, ...action }) : state;
        return {
            ...next,
            lastTap: { at: tap.at, time: tap.time, type: (action ?? state.lastTap)?.type },
        };
    },

    goToPart: (state, { part }) => ({ ...deselected(state), checkPart: part }),

    endCheck: (state) => ({
        ...setMode(state, { mode: 'faces' }),
        checkPart: 1,
        cameraMove: { type: 'open' },
    }),

    zoom: (state, { at }) => ({ ...state, cameraMove: { type: 'zoom', at } }),

    openStyles: (state, { id }) => ({ ...(id ? selected(state, id) : state), isStyling: true }),

    tryStyle: (state, { style }) => ({ ...state, trialStyle: style }),

    setStyle: (state, { style }) => ({
        ...state,
        edit: setStyle(state.edit, style, state.selectedId),
    }),

    giveStyleToAll: (state) => ({
        ...deselected(state),
        edit: setStyle(state.edit, styleOf(state.edit, state.selectedId)),
    }),

    setBrushStyle: (state, { style }) => ({ ...state, edit: setBrushStyle(state.edit, style) }),

    undo: (state) => replay(state, state.edit.undoStack.at(-1), undo),

    redo: (state) => replay(state, state.edit.redoStack.at(-1), redo),

    // A photo with no faces opens in Brush, unless the user has started on something else.
    searchEnded: (state) =>
        state.hasBegun ? state : { ...state, mode: state.edit.faces.length ? 'faces' : 'brush' },
};

// A selection whose face or region has gone closes its style sheet, which would otherwise turn to
// everything.
const withLiveSelection = (state) =>
    findTarget(state.edit, state.selectedId) ? state : ACTIONS.deselect(state);

export default function reduceEditor(previous, action) {
    const state = withLiveSelection(previous);
    // A search that is still running can withdraw a face just as it is tapped.
    if (action.id && !findTarget(state.edit, action.id)) {
        return state;
    }
    const next = ACTIONS[action.type](state, action);
    const ifNew = (field) => (next[field] === state[field] ? null : next[field]);
    return withLiveSelection({
        ...next,
        offer: ifNew('offer'),
        trialStyle: ifNew('trialStyle'),
        lastTap: ifNew('lastTap'),
        hasBegun: state.hasBegun || action.type !== 'searchEnded',
    });
}

// What touches.js needs to know of the state.
export function toolsOf({ edit, mode, tool, brushWidth, selectedId, hasHandles }, stage) {
    return {
        stage,
        tool: mode === 'brush' ? tool : 'pan',
        brushWidth,
        adjustable: hasHandles ? findTarget(edit, selectedId) : null,
    };
}
