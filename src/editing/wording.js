import plural from '../utilities/plural';
import { centreOf, clamp } from './geometry';

// How an edit is put into words, on screen and for screen readers.

const PLACES = [
    ['top left', 'top', 'top right'],
    ['left', 'centre', 'right'],
    ['bottom left', 'bottom', 'bottom right'],
];

const STEP_NAMES = {
    toggleFace: 'face switch',
    addRegion: 'new region',
    moveRegion: 'region move',
    deleteRegion: 'region deletion',
    setStyle: 'style change',
    allOn: 'all on',
    allOff: 'all off',
};

export const WEAK_STYLE = 'Below 5, the subject may stay recognisable';

export function placeOf(bounds, size) {
    const { x, y } = centreOf(bounds);
    const third = (at, side) => clamp(Math.floor((3 * at) / side), 0, 2);
    return PLACES[third(y, size.height)][third(x, size.width)];
}

export function nameOf(target) {
    const kind = { rect: 'Region', stroke: 'Stroke' }[target.kind] ?? 'Face';
    return `${kind} ${target.number}`;
}

export const stateOf = (face) => (face.enabled ? 'Hidden' : 'Visible');

export const stepName = (op) => STEP_NAMES[op.type];

export function faceCount({ faces, regions }) {
    if (!faces.length) {
        return regions.length ? `${plural(regions.length, 'region')} hidden` : 'Nothing hidden';
    }
    const hidden = faces.filter((face) => face.enabled).length;
    return `${hidden} hidden · ${faces.length - hidden} visible`;
}

export function stillCoveredNote(faces) {
    return faces.length === 1
        ? 'A face is off, but still covered'
        : `${plural(faces.length, 'face')} are off, but still covered`;
}
