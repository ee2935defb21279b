import { record } from './history';
import orderFaces from './orderFaces';
import { describeStyle } from './styles';

// An edit is one photo's EditSession together with its faces and manual regions.
// Every function here returns a new edit, and each operation is one undo step.

export function newEdit(photoId, globalStyle) {
    return { photoId, globalStyle, faces: [], regions: [], undoStack: [], redoStack: [] };
}

// Takes in what detection found. That is not the user's doing, so it cannot be undone.
export function withFaces(edit, found) {
    const faces = orderFaces(found).map(({ bounds, confidence }, index) => ({
        id: `face-${index + 1}`,
        photoId: edit.photoId,
        number: index + 1,
        bounds,
        confidence,
        enabled: true,
        styleOverride: null,
    }));
    return { ...edit, faces };
}

export function findTarget(edit, id) {
    const hasId = (item) => item.id === id;
    return edit.faces.find(hasId) ?? edit.regions.find(hasId) ?? null;
}

const changeAll = (items, fields) => items.map((item) => ({ ...item, ...fields }));

const changeOne = (items, id, fields) =>
    items.map((item) => (item.id === id ? { ...item, ...fields } : item));

export function toggleFace(edit, id) {
    const enabled = !findTarget(edit, id).enabled;
    return record(edit, 'toggleFace', { faces: changeOne(edit.faces, id, { enabled }) });
}

// An earlier edit of the same photo, with the faces that the search has found since.
export function withFacesOf(edit, later) {
    const faces = changeAll(later.faces, { enabled: true, styleOverride: null });
    return edit.faces.length ? edit : { ...edit, faces };
}

export function setAllFaces(edit, enabled) {
    const faces = changeAll(edit.faces, { enabled });
    return record(edit, enabled ? 'allOn' : 'allOff', { faces });
}

// Switches every face on in the given style, and leaves manual regions as they look.
export function hideAllFaces(edit, style) {
    const styleOverride = describeStyle(style) === describeStyle(edit.globalStyle) ? null : style;
    const faces = changeAll(edit.faces, { enabled: true, styleOverride });
    return record(edit, 'allOn', { faces });
}

// `shape` is { kind, bounds }, with points and strokeWidth for a stroke. It goes last in `regions`.
export function addRegion(edit, shape) {
    const number = (edit.regions.at(-1)?.number ?? 0) + 1;
    const id = `region-${number}`;
    const region = { ...shape, id, photoId: edit.photoId, number, styleOverride: null };
    return record(edit, 'addRegion', { regions: [...edit.regions, region] });
}

export function moveRegion(edit, { id, bounds, strokeWidth }) {
    const fields = strokeWidth ? { bounds, strokeWidth } : { bounds };
    return record(edit, 'moveRegion', { regions: changeOne(edit.regions, id, fields) });
}

export function deleteRegion(edit, id) {
    const regions = edit.regions.filter((region) => region.id !== id);
    return record(edit, 'deleteRegion', { regions });
}

// Styles the face or region with this id, or with no id everything.
export function setStyle(edit, style, id) {
    const restyle = (items) =>
        id
            ? changeOne(items, id, { styleOverride: style })
            : changeAll(items, { styleOverride: null });
    return record(edit, 'setStyle', {
        globalStyle: id ? edit.globalStyle : style,
        faces: restyle(edit.faces),
        regions: restyle(edit.regions),
    });
}
