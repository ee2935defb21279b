import { addFace, dismissFace, setAllFaces, showOnly, toggleFace } from '../edit';
import { idsIn } from '../history';
import { toPhoto } from '../viewport';
import { faceAt } from './hitTest';
import { guessFaceBounds, middleOfView, stepAside } from './newShapes';
import { deselected, selected, withoutHandles } from './selection';

function withFaceAdded(state, bounds) {
    const edit = addFace(state.edit, bounds);
    const [id] = idsIn(edit.undoStack.at(-1));
    return { ...withoutHandles(state, id), edit, currentId: id };
}

const acceptOffer = (state) => (state.offer ? withFaceAdded(state, state.offer.bounds) : state);

// The reducer's actions on faces.
export default {
    toggleFace: (state, { id }) => ({
        ...(id === state.selectedId ? state : { ...deselected(state), isStyling: false }),
        edit: toggleFace(state.edit, id),
        currentId: id,
    }),

    setAllFaces: (state, { enabled }) => ({ ...state, edit: setAllFaces(state.edit, enabled) }),

    showOnly: (state, { id }) => ({
        ...deselected(state),
        isStyling: false,
        edit: showOnly(state.edit, id),
    }),

    // The strip stays where it was, so that Next face goes on from there.
    dismissFace(state, { id }) {
        const { faces } = state.edit;
        const previous = faces[faces.findIndex((face) => face.id === id) - 1];
        return { ...state, edit: dismissFace(state.edit, id), currentId: previous?.id ?? null };
    },

    hold(state, { at, view }) {
        const hit = faceAt(state.edit.faces, at, view);
        return hit ? selected(state, hit.face.id) : state;
    },

    offerFace: (state, { at, view }) => ({
        ...deselected(state),
        offer: { bounds: guessFaceBounds(state.edit.faces, toPhoto(at, view), view), angle: 0 },
    }),

    acceptOffer,

    startAddingFaces: (state) => ({ ...acceptOffer(state), mode: 'addFaces' }),

    addFace: (state, { at, view }) =>
        withFaceAdded(state, guessFaceBounds(state.edit.faces, toPhoto(at, view), view)),

    // For keyboards and screen readers, which then move the new face to its place.
    addFaceInView(state, { view, stage }) {
        const { faces } = state.edit;
        const guess = {
            kind: 'ellipse',
            bounds: guessFaceBounds(faces, middleOfView(view, stage), view),
        };
        const added = withFaceAdded(state, stepAside(guess, faces, view, stage.photo).bounds);
        return selected(added, added.currentId);
    },
};
