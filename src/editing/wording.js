import plural from '../utilities/plural';
import { isFace } from './covers';
import { findTarget } from './edit';
import { centreOf, clamp } from './geometry';
import { idsIn } from './history';
import { shapeName } from './shapes';

// How an edit is put into words, on screen and for screen readers.

const PLACES = [
    ['top left', 'top', 'top right'],
    ['left', 'centre', 'right'],
    ['bottom left', 'bottom', 'bottom right'],
];

const STEP_NAMES = {
    toggleFace: 'face switch',
    addFace: 'new face',
    dismissFace: 'not a face',
    showOnly: 'only this one',
    addRegion: 'new region',
    moveRegion: 'move',
    deleteRegion: 'region deletion',
    setStyle: 'style change',
    allOn: 'all on',
    allOff: 'all off',
};

export const WEAK_STYLE = 'At this intensity the subject may stay recognisable';

export function placeOf(bounds, size) {
    const { x, y } = centreOf(bounds);
    const third = (at, side) => clamp(Math.floor((3 * at) / side), 0, 2);
    return PLACES[third(y, size.height)][third(x, size.width)];
}

export function nameOf(edit, id) {
    const target = findTarget(edit, id);
    return isFace(target)
        ? `Face ${edit.faces.indexOf(target) + 1}`
        : `${shapeName(target)} ${target.number}`;
}

export const stateOf = (face) => (face.enabled ? 'Hidden' : 'Visible');

export function faceCount({ faces, regions }) {
    if (!faces.length) {
        return regions.length ? `${plural(regions.length, 'region')} hidden` : 'Nothing hidden';
    }
    const hidden = faces.filter((face) => face.enabled).length;
    return `${hidden} hidden · ${faces.length - hidden} visible`;
}

// `covered` is what coveredFaces gives, and is not empty.
export function coveredNote(edit, covered) {
    const [{ face, cover }, ...others] = covered;
    const more = others.length ? ` (and ${others.length} more)` : '';
    return `${nameOf(edit, face.id)} is still covered by ${nameOf(edit, cover.id)}${more}`;
}

function describePlace({ bounds, angle }, size) {
    const degrees = Math.round((angle * 180) / Math.PI);
    const sides = `${Math.round(bounds.w)} by ${Math.round(bounds.h)} pixels`;
    return `${placeOf(bounds, size)}, ${sides}${degrees ? `, turned ${degrees} degrees` : ''}`;
}

// What a screen reader says when the user's action turns the edit `before` into `after`. It is
// nothing where the control speaks for itself.
export function describeChange(before, after, size) {
    const step = after.undoStack.at(-1);
    if (after.redoStack.length > before.redoStack.length) {
        return `Undid ${STEP_NAMES[after.redoStack.at(-1).type]}`;
    }
    if (step === before.redoStack.at(-1)) {
        return `Redid ${STEP_NAMES[step.type]}`;
    }
    const [id] = idsIn(step);
    switch (step.type) {
        case 'addFace':
        case 'addRegion':
            return `Added ${nameOf(after, id)}`;
        case 'dismissFace':
        case 'deleteRegion':
            return `Deleted ${nameOf(before, id)}`;
        case 'moveRegion':
            return describePlace(findTarget(after, id), size);
        case 'allOn':
        case 'allOff':
        case 'showOnly':
            return faceCount(after);
        default:
            return null;
    }
}
