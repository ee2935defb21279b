import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import { intersect } from './geometry';
import { amendAddedFace, idsIn, stepsOf } from './history';
import orderFaces from './orderFaces';

// How the results of a search for faces enter an edit. They are not the user's doing, so they make
// no undo step, and they never change what the user has decided.

// Two boxes are the same face when they share this much of the area that they span together.
const SAME_FACE_OVERLAP = 0.35;

function overlapOf(a, b) {
    const shared = intersect(a, b);
    const area = shared ? shared.w * shared.h : 0;
    return area / (a.w * a.h + b.w * b.h - area);
}

// Returns a function that gives ids which nothing in the edit uses, its undo and redo steps included.
export function unusedFaceIds(edit) {
    const ids = [
        ...[...edit.faces, ...edit.dismissed].map((face) => face.id),
        ...stepsOf(edit).flatMap((step) => Object.keys(step.after.faces ?? {})),
    ];
    let last = max(ids.map((id) => Number(id.slice('face-'.length)))) ?? 0;
    return () => `face-${++last}`;
}

export function newFace(id, { bounds, angle = 0, confidence }, foundAt) {
    return {
        id,
        kind: 'ellipse',
        bounds,
        angle,
        confidence,
        enabled: true,
        styleOverride: null,
        foundAt,
    };
}

// Maps each result to the known face that it finds again, if any. The closest pairs choose first.
function matchResults(results, known) {
    const pairs = results.flatMap((result) =>
        known
            .map((face) => ({
                result,
                face,
                overlap: overlapOf(result.bounds, face.foundAt ?? face.bounds),
            }))
            .filter(({ overlap }) => overlap >= SAME_FACE_OVERLAP),
    );
    const matches = new Map();
    const taken = new Set();
    for (const { result, face } of sortBy(pairs, ({ overlap }) => -overlap)) {
        if (!matches.has(result) && !taken.has(face)) {
            matches.set(result, face);
            taken.add(face);
        }
    }
    return matches;
}

// Takes in everything that the search has found so far, in place of its earlier results.
export function withFaces(edit, results) {
    const inHistory = new Set(stepsOf(edit).flatMap(idsIn));
    const isDecided = (face) =>
        edit.dismissed.includes(face) ||
        inHistory.has(face.id) ||
        !face.enabled ||
        face.styleOverride !== null ||
        !isEqual(face.bounds, face.foundAt);

    const matches = matchResults(results, [...edit.faces, ...edit.dismissed]);
    const nextId = unusedFaceIds(edit);
    const found = orderFaces(results)
        .filter((result) => !matches.has(result) || !isDecided(matches.get(result)))
        .map((result) => newFace(matches.get(result)?.id ?? nextId(), result, result.bounds));
    return { ...edit, faces: orderFaces([...edit.faces.filter(isDecided), ...found]) };
}

// Fits a face that was added by hand to what a close look found there. It stays as it is when the
// user has changed it since, or when the result is a face that the edit already has.
export function fitAddedFace(edit, id, { bounds, angle, confidence }) {
    const face = edit.faces.find((each) => each.id === id);
    const steps = stepsOf(edit).filter((step) => idsIn(step).includes(id));
    const isNeighbour = edit.faces.some(
        (other) => other !== face && overlapOf(other.bounds, bounds) >= SAME_FACE_OVERLAP,
    );
    if (!face || isNeighbour || steps.length !== 1 || steps[0].type !== 'addFace') {
        return edit;
    }
    return amendAddedFace(edit, steps[0], { ...face, bounds, angle, confidence });
}
