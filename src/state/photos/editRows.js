import flatMap from 'lodash/flatMap';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import { nanoid } from 'nanoid/non-secure';
import { packPoints, unpackPoints } from '../../editing/packedPoints';
import memoizeByObject from '../../utilities/memoizeByObject';

// Cuts an edit's lists into rows of storage, so that a change rewrites only the few rows that it
// touches. A row is { id, items }, and never changes: other items make another row, with a new id.
// A layout is { list name: its rows }.
//
// `lines` is not a list of the edit. It holds each stroke's points once, however many regions and
// undo steps share them, and those name them by an id.
const ITEMS_IN_A_ROW = {
    faces: 50,
    dismissed: 50,
    regions: 25,
    undoStack: 10,
    redoStack: 10,
    lines: 10,
};

export const EMPTY_LAYOUT = mapValues(ITEMS_IN_A_ROW, () => []);

const newId = () => nanoid(8);

const lineOf = memoizeByObject((points) => ({ id: newId(), packed: packPoints(points) }));

const linesOf = (regions) =>
    regions.filter((region) => region?.points).map(({ points }) => lineOf(points));

const linesOfStep = memoizeByObject(({ before, after }) =>
    [before, after].flatMap(({ regions = {} }) => linesOf(Object.values(regions))),
);

// The lines that the edit uses. Those that are already stored keep their order, and so their rows.
function linesInUse({ regions, undoStack, redoStack }, storedRows) {
    const used = new Set([
        ...linesOf(regions),
        ...[...undoStack, ...redoStack].flatMap(linesOfStep),
    ]);
    const kept = flatMap(storedRows, 'items').filter((line) => used.has(line));
    return [...new Set([...kept, ...used])];
}

function cutIntoRows(list, rowLength, storedRows) {
    const byFirstItem = new Map(storedRows.map((row) => [row.items[0], row]));
    const rows = [];
    for (let start = 0; start < list.length;) {
        // A row ends where a stored one begins, so that one removal does not shift all later rows.
        const limit = Math.min(start + rowLength, list.length);
        let end = start + 1;
        while (end < limit && !byFirstItem.has(list[end])) {
            end += 1;
        }
        const items = list.slice(start, end);
        const stored = byFirstItem.get(items[0]);
        const isUnchanged =
            stored?.items.length === items.length &&
            items.every((item, index) => item === stored.items[index]);
        rows.push(isUnchanged ? stored : { id: newId(), items });
        start = end;
    }
    return rows;
}

// The layout of an edit, which reuses what it can of the `stored` one. `head` is the rest of the edit,
// with the ids of its rows.
export function splitEdit(edit, stored) {
    const lists = { ...edit, lines: linesInUse(edit, stored.lines) };
    const layout = mapValues(ITEMS_IN_A_ROW, (rowLength, name) =>
        cutIntoRows(lists[name], rowLength, stored[name]),
    );
    const rows = mapValues(layout, (list) => list.map((row) => row.id));
    return { layout, head: { ...omit(edit, Object.keys(ITEMS_IN_A_ROW)), rows } };
}

export const textOf = (row) =>
    JSON.stringify(row.items, (name, value) => (name === 'points' ? lineOf(value).id : value));

// The reverse of splitEdit, as { edit, layout }. Throws if a row or a line is missing or damaged.
export function joinEdit({ rows, ...head }, textOfRow) {
    const pointsById = new Map();
    const revive = (name, value) => {
        if (name === 'points' && !pointsById.has(value)) {
            throw new Error('The points of a stroke are missing');
        }
        return name === 'points' ? pointsById.get(value) : value;
    };
    const read = (name) =>
        rows[name].map((id) => ({ id, items: [...JSON.parse(textOfRow(id), revive)] }));

    const lines = read('lines');
    for (const line of flatMap(lines, 'items')) {
        const points = unpackPoints(line.packed);
        pointsById.set(line.id, points);
        lineOf.cache.set(points, line);
    }
    const lists = mapValues(omit(rows, 'lines'), (_, name) => read(name));
    return {
        edit: { ...head, ...mapValues(lists, (list) => flatMap(list, 'items')) },
        layout: { ...lists, lines },
    };
}
