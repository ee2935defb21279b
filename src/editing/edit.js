import pick from 'lodash/pick';
import { newFace, unusedFaceIds } from './foundFaces';
import hasLeftItsFace from './hasLeftItsFace';
import { record } from './history';
import { describeStyle } from './styles';

// An edit is one photo's faces and manual regions, with their styles and undo steps.
// Every operation here returns a new edit, and is one undo step.
//
// `faces` is in reading order. `dismissed` holds what "Not a face" took away, so that a later search
// does not bring it back. `brushStyle` is the style that new regions get in place of `globalStyle`.
export function newEdit(photoId, globalStyle) {
    return {
        photoId,
        globalStyle,
        brushStyle: null,
        faces: [],
        dismissed: [],
        regions: [],
        undoStack: [],
        redoStack: [],
    };
}

// A target is a face or a manual region.
export function findTarget(edit, id) {
    const hasId = (item) => item.id === id;
    return edit.faces.find(hasId) ?? edit.regions.find(hasId) ?? null;
}

// The style of the target with this id, or with no id the style of everything.
export const styleOf = (edit, id) => findTarget(edit, id)?.styleOverride ?? edit.globalStyle;

const isSameStyle = (a, b) => describeStyle(a) === describeStyle(b);

const changeAll = (items, fields) => items.map((item) => ({ ...item, ...fields }));

const changeOne = (items, id, fields) =>
    items.map((item) => (item.id === id ? { ...item, ...fields } : item));

const without = (items, id) => items.filter((item) => item.id !== id);

export function toggleFace(edit, id) {
    const enabled = !findTarget(edit, id).enabled;
    return record(edit, 'toggleFace', { faces: changeOne(edit.faces, id, { enabled }) });
}

export function setAllFaces(edit, enabled) {
    const faces = changeAll(edit.faces, { enabled });
    return record(edit, enabled ? 'allOn' : 'allOff', { faces });
}

// Leaves one face visible, and hides the rest.
export function showOnly(edit, id) {
    const faces = edit.faces.map((face) => ({ ...face, enabled: face.id !== id }));
    return record(edit, 'showOnly', { faces });
}

// Hides every face in the given style, and brings back any cover that has left its face. Manual
// regions stay as they look.
export function hideAllFaces(edit, style) {
    const styleOverride = isSameStyle(style, edit.globalStyle) ? null : style;
    const faces = edit.faces.map((face) => ({
        ...face,
        enabled: true,
        styleOverride,
        bounds: hasLeftItsFace(face) ? face.foundAt : face.bounds,
    }));
    return record(edit, 'allOn', { faces });
}

export function addFace(edit, bounds) {
    const face = newFace(unusedFaceIds(edit)(), { bounds, confidence: 1 }, null);
    return record(edit, 'addFace', { faces: [...edit.faces, face] });
}

// The region goes last in `regions`.
export function addRegion(edit, shape, styleOverride = edit.brushStyle) {
    const number = (edit.regions.at(-1)?.number ?? 0) + 1;
    const region = { angle: 0, ...shape, id: `region-${number}`, number, styleOverride };
    return record(edit, 'addRegion', { regions: [...edit.regions, region] });
}

// Gives a face or region the place, size and angle of `moved`, which is a changed copy of it.
export function moveRegion(edit, moved) {
    const fields = pick(moved, 'bounds', 'angle', 'strokeWidth');
    return record(edit, 'moveRegion', {
        faces: changeOne(edit.faces, moved.id, fields),
        regions: changeOne(edit.regions, moved.id, fields),
    });
}

export function deleteRegion(edit, id) {
    return record(edit, 'deleteRegion', { regions: without(edit.regions, id) });
}

export function dismissFace(edit, id) {
    const face = findTarget(edit, id);
    return record(edit, 'dismissFace', {
        faces: without(edit.faces, id),
        dismissed: face.foundAt ? [...edit.dismissed, face] : edit.dismissed,
    });
}

// Whether new regions get the style of the region with this id.
export function hasBrushStyle(edit, id) {
    const isRegion = edit.regions.some((region) => region.id === id);
    return isRegion && edit.brushStyle !== null && isSameStyle(edit.brushStyle, styleOf(edit, id));
}

export function setBrushStyle(edit, brushStyle) {
    return record(edit, 'setStyle', { brushStyle });
}

// Styles the target with this id, or with no id everything. A face that is styled alone is hidden too.
export function setStyle(edit, style, id) {
    if (!id) {
        return record(edit, 'setStyle', {
            globalStyle: style,
            brushStyle: null,
            faces: changeAll(edit.faces, { styleOverride: null }),
            regions: changeAll(edit.regions, { styleOverride: null }),
        });
    }
    return record(edit, 'setStyle', {
        brushStyle: hasBrushStyle(edit, id) ? style : edit.brushStyle,
        faces: changeOne(edit.faces, id, { styleOverride: style, enabled: true }),
        regions: changeOne(edit.regions, id, { styleOverride: style }),
    });
}
