import { distance, distanceToRect, rectOf } from '../geometry';
import { toPhoto } from '../viewport';
import { faceAt, faceCentredAt, regionAt } from './hitTest';

// What a tap on the photo means. Each function returns one of the reducer's other actions, or null.

const DOUBLE_TAP_MS = 320;
const DOUBLE_TAP_SLOP = 24;
const SAME_SPOT = 9;

// The actions that make a cover.
const COVER_MAKERS = ['drop', 'addFace', 'acceptOffer'];

// A tap on bare photo always hides something, whatever is selected.
function withBrush({ edit, selectedId }, { spot, isOnPhoto }) {
    const region = regionAt(edit.regions, spot, selectedId);
    if (region) {
        return { type: 'select', id: region.id };
    }
    return { type: isOnPhoto ? 'drop' : 'deselect' };
}

// While the user looks for missed faces, no tap uncovers anybody.
function whileAddingFaces({ edit }, { spot, isOnPhoto }) {
    const face = faceCentredAt(edit.faces, spot);
    if (face) {
        return { type: face.enabled ? 'select' : 'toggleFace', id: face.id };
    }
    return { type: isOnPhoto ? 'addFace' : 'deselect' };
}

function amongFaces(
    { edit, selectedId, currentId, isStyling, offer, lastTap },
    { at, view, spot, isOnPhoto, firstTapType },
) {
    if (firstTapType === 'offerFace') {
        return { type: 'zoom' };
    }
    // A double tap switches one face twice, though in a crowd its halves may land on two.
    if (firstTapType === 'toggleFace' && distance(at, lastTap.at) < SAME_SPOT) {
        return { type: 'toggleFace', id: currentId };
    }
    const hit = faceAt(edit.faces, at, view);
    if (hit) {
        const type = hit.isCertain && !isStyling ? 'toggleFace' : 'select';
        return { type, id: hit.face.id };
    }
    const region = regionAt(edit.regions, spot, selectedId);
    if (region) {
        return { type: 'select', id: region.id };
    }
    // A near miss must not turn the style sheet from one face to all of them.
    if (isStyling) {
        return null;
    }
    if (offer && faceCentredAt([offer], spot)) {
        return { type: 'acceptOffer' };
    }
    return { type: isOnPhoto ? 'offerFace' : 'deselect' };
}

const BY_MODE = {
    faces: amongFaces,
    addFaces: whileAddingFaces,
    check: whileAddingFaces,
    brush: withBrush,
};

// The modes get `firstTapType`: for the second tap of a double tap, the type of the first one's action.
export default function meaningOfTap(state, { at, time, view, stage }) {
    const { lastTap } = state;
    const isSecond =
        lastTap &&
        time - lastTap.time < DOUBLE_TAP_MS &&
        distance(at, lastTap.at) < DOUBLE_TAP_SLOP;
    const firstTapType = isSecond ? lastTap.type : null;
    const spot = toPhoto(at, view);
    const isOnPhoto = !distanceToRect(spot, rectOf(stage.photo));
    const action = BY_MODE[state.mode](state, { at, view, spot, isOnPhoto, firstTapType });

    // The second half of a double tap is no deliberate tap on the cover that the first half made.
    return action?.id && COVER_MAKERS.includes(firstTapType) ? null : action;
}
