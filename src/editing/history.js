import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

// An EditOp is { type, before, after }. Each side holds only what differs:
// { globalStyle?, faces?: { id: fields }, regions?: { id: fields, or null when absent } }.

const MAX_STEPS = 100;
const LISTS = ['faces', 'regions'];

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
    const changes = isEqual(from.globalStyle, to.globalStyle) ? {} : pick(to, 'globalStyle');
    for (const list of LISTS) {
        const changed = listChanges(from[list], to[list]);
        if (!isEmpty(changed)) {
            changes[list] = changed;
        }
    }
    return changes;
}

function applyChanges(edit, changes) {
    const next = { ...edit, ...pick(changes, 'globalStyle') };
    for (const list of LISTS.filter((name) => changes[name])) {
        const items = keyBy(edit[list], 'id');
        for (const [id, fields] of Object.entries(changes[list])) {
            items[id] = fields && { ...items[id], ...fields };
        }
        next[list] = sortBy(Object.values(items).filter(Boolean), 'number');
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
    const op = { type, before: changesBetween(next, edit), after };
    const undoStack = [...edit.undoStack, op].slice(-MAX_STEPS);
    return { ...applyChanges(edit, after), undoStack, redoStack: [] };
}

function travel(edit, from, to, side) {
    const op = edit[from].at(-1);
    if (!op) {
        return edit;
    }
    return {
        ...applyChanges(edit, op[side]),
        [from]: edit[from].slice(0, -1),
        [to]: [...edit[to], op],
    };
}

export const undo = (edit) => travel(edit, 'undoStack', 'redoStack', 'before');

export const redo = (edit) => travel(edit, 'redoStack', 'undoStack', 'after');
