import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import orderFaces from './orderFaces';

// An undo step is { type, before, after }. Each side holds only what differs: any of the STYLES, and
// for each of the LISTS { id: the item's changed fields, or null when the item is absent }.

const MAX_STEPS = 100;
const STYLES = ['globalStyle', 'brushStyle'];

// Each list, with the order that it is kept in.
const LISTS = {
    faces: orderFaces,
    dismissed: (faces) => sortBy(faces, 'id'),
    regions: (regions) => sortBy(regions, 'number'),
};

// What must be applied to the list `from` to reach `to`.
function listChanges(from, to) {
    const old = keyBy(from, 'id');
    const changes = {};
    for (const item of to) {
        const was = old[item.id];
        delete old[item.id];
        const fields =
            was === item ? [] : Object.keys(item).filter((key) => !isEqual(was?.[key], item[key]));
        if (fields.length) {
            changes[item.id] = pick(item, fields);
        }
    }
    Object.keys(old).forEach((id) => (changes[id] = null));
    return changes;
}

function changesBetween(from, to) {
    const changes = pick(
        to,
        STYLES.filter((name) => !isEqual(from[name], to[name])),
    );
    for (const list of Object.keys(LISTS).filter((name) => from[name] !== to[name])) {
        const changed = listChanges(from[list], to[list]);
        if (!isEmpty(changed)) {
            changes[list] = changed;
        }
    }
    return changes;
}

function applyChanges(edit, changes) {
    const next = { ...edit, ...pick(changes, STYLES) };
    for (const list of Object.keys(LISTS).filter((name) => changes[name])) {
        const items = keyBy(edit[list], 'id');
        for (const [id, fields] of Object.entries(changes[list])) {
            items[id] = fields && { ...items[id], ...fields };
        }
        next[list] = LISTS[list](Object.values(items).filter(Boolean));
    }
    return next;
}

// Applies `fields` to the edit as one undo step. What changes nothing is no step.
export function record(edit, type, fields) {
    const next = { ...edit, ...fields };
    const after = changesBetween(edit, next);
    if (isEmpty(after)) {
        return edit;
    }
    const step = { type, before: changesBetween(next, edit), after };
    const undoStack = [...edit.undoStack, step].slice(-MAX_STEPS);
    return { ...applyChanges(edit, after), undoStack, redoStack: [] };
}

// The ids of the faces and regions that a step changes.
export const idsIn = (step) => Object.keys({ ...step.after.faces, ...step.after.regions });

export const stepsOf = (edit) => [...edit.undoStack, ...edit.redoStack];

// Changes a face that `step` added, as though it had been added that way. Undoing the step then leaves
// `replacement` in its place, or with none no face.
export function amendAddedFace(edit, step, fields, replacement = null) {
    const [id] = idsIn(step);
    const amended = {
        ...step,
        before: { faces: { [id]: replacement } },
        after: { faces: { [id]: { ...step.after.faces[id], ...fields } } },
    };
    const undoStack = edit.undoStack.map((each) => (each === step ? amended : each));
    return { ...applyChanges(edit, { faces: { [id]: fields } }), undoStack };
}

// Applies one side of the newest step on the stack `from`, and moves the step to the stack `to`.
function replayStep(edit, from, to, side) {
    const step = edit[from].at(-1);
    if (!step) {
        return edit;
    }
    return {
        ...applyChanges(edit, step[side]),
        [from]: edit[from].slice(0, -1),
        [to]: [...edit[to], step],
    };
}

export const undo = (edit) => replayStep(edit, 'undoStack', 'redoStack', 'before');

export const redo = (edit) => replayStep(edit, 'redoStack', 'undoStack', 'after');
