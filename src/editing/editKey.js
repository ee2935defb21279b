import MurmurHash from 'imurmurhash';
import memoizeByObject from '../utilities/memoizeByObject';
import { packPoints } from './packedPoints';

// Keys are stored, to mark the edits that are saved or paid for, so their formula must not change.
// That is why it reads an edit's own fields, and uses nothing that draws or describes one.

export const hashOf = (text) => MurmurHash(text).result().toString(36);

// Each face that is hidden and each manual region, as { target, style }.
export function hiddenIn({ faces, regions, globalStyle }) {
    return [...faces.filter((face) => face.enabled), ...regions].map((target) => ({
        target,
        style: target.styleOverride ?? globalStyle,
    }));
}

const hashOfPoints = memoizeByObject((points) => hashOf(String(packPoints(points))));

function describe({ target, style: { type, intensity, emoji } }) {
    const { kind, bounds, angle, strokeWidth, points } = target;
    const shape = [kind, bounds.x, bounds.y, bounds.w, bounds.h, angle, strokeWidth];
    const setting = { blur: intensity, pixelate: intensity, emoji }[type];
    return [...shape, points && hashOfPoints(points), type, setting].join();
}

// Names a distinct edit: the photo, and what is drawn on it. Two edits that give the same picture
// have the same key, however they were reached.
export default memoizeByObject(
    (edit) => `${edit.photoId}:${hashOf(hiddenIn(edit).map(describe).sort().join(';'))}`,
);
