import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { hashOf, hiddenIn } from '../../editing/editKey';
import orderFaces from '../../editing/orderFaces';
import memoizeByObject from '../../utilities/memoizeByObject';

// What is needed to go on with a photo that the first release stored.

function editFromFormat1(edit) {
    // Format 1 repeated a stroke's points in its undo steps. Equal lists become one.
    const shared = memoize((points) => points, JSON.stringify);

    const face = ({ photoId, number, ...fields }) => ({
        ...fields,
        kind: 'ellipse',
        angle: 0,
        foundAt: fields.bounds,
    });

    const region = ({ photoId, points, ...fields }) => ({
        ...fields,
        ...(points && { points: shared(points) }),
        angle: 0,
    });

    // A step holds a whole region where it adds or deletes one, and otherwise only changed fields.
    const side = ({ regions, ...changes }) => ({
        ...changes,
        ...(regions && {
            regions: mapValues(regions, (fields) => (fields?.kind ? region(fields) : fields)),
        }),
    });

    const step = ({ type, before, after }) => ({ type, before: side(before), after: side(after) });

    return {
        ...edit,
        brushStyle: null,
        faces: orderFaces(edit.faces.map(face)),
        dismissed: [],
        regions: edit.regions.map(region),
        undoStack: edit.undoStack.map(step),
        redoStack: edit.redoStack.map(step),
    };
}

export function fromFormat1({ status, savedKey, firstLook, ...photo }) {
    return {
        ...photo,
        ...(photo.step === 'undetected' && { step: 'searchFailed', errorMessage: null }),
        importAttempts: photo.step === 'picked' ? 0 : 1,
        fileName: null,
        edit: editFromFormat1(photo.edit),
        keyFormat: 1,
        reachedExport: false,
        stripMetadata: null,
        // Format 1 did not record whether the file kept its metadata.
        saved: savedKey ? { editKey: savedKey, stripMetadata: null } : null,
    };
}

function centreLineOf({ bounds, strokeWidth, points }) {
    const [left, top] = [bounds.x + strokeWidth / 2, bounds.y + strokeWidth / 2];
    const [width, height] = [bounds.w - strokeWidth, bounds.h - strokeWidth];
    return points.map(({ x, y }) => ({ x: left + x * width, y: top + y * height }));
}

function describe({ target, style: { type, intensity, emoji } }) {
    const { x, y, w, h } = target.bounds;
    const line = target.points && centreLineOf(target);
    const style = {
        blur: `Blur ${intensity}`,
        pixelate: `Pixelate ${intensity}`,
        bar: 'Black bar',
        emoji: `Emoji cover ${emoji}`,
    }[type];
    return JSON.stringify([target.kind, x, y, w, h, line, style]) + (target.angle || '');
}

// The first release's edit key. The quota holds only keys, and a key cannot be turned back into its
// edit, so a photo from that release keeps this formula: whatever was paid for then stays paid.
export const format1Key = memoizeByObject(
    (edit) => `${edit.photoId}:${hashOf(hiddenIn(edit).map(describe).sort().join())}`,
);
