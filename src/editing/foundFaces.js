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

// A face that was added by hand stands for a result only if it hides this much of the result's box.
const HIDES_RESULT = 0.7;

// A close look that is less sure than this may enlarge a cover, but not shrink it.
const SURE = 0.5;

const areaOf = (box) => (box ? box.w * box.h : 0);

function overlapOf(a, b) {
    const shared = areaOf(intersect(a, b));
    return shared / (areaOf(a) + areaOf(b) - shared);
}

const hides = (face, { bounds }) =>
    areaOf(intersect(face.bounds, bounds)) >= HIDES_RESULT * areaOf(bounds);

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
            .filter((face) => face.foundAt || hides(face, result))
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

// The search has found a face that the user had added. It stays as it is, but undoing its step or
// discarding the edit must now leave the search's face behind.
function withResultBehind(edit, [result, { id, foundAt }]) {
    const step = edit.undoStack.find((each) => each.type === 'addFace' && idsIn(each)[0] === id);
    return foundAt || !step
        ? edit
        : amendAddedFace(
              edit,
              step,
              { foundAt: result.bounds },
              newFace(id, result, result.bounds),
          );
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
    const faces = orderFaces([...edit.faces.filter(isDecided), ...found]);
    return [...matches].reduce(withResultBehind, { ...edit, faces });
}

// Fits the face that `step` added to what a close look found there. It stays as it is when the user has
// changed it since, or when the result is a face that the edit already has.
export function fitAddedFace(edit, step, { bounds, angle, confidence }) {
    const [id] = idsIn(step);
    const isAsAdded =
        edit.undoStack.includes(step) &&
        stepsOf(edit).every((each) => each === step || !idsIn(each).includes(id));
    const isNeighbour = edit.faces.some(
        (other) => other.id !== id && overlapOf(other.bounds, bounds) >= SAME_FACE_OVERLAP,
    );
    const isSafe = confidence >= SURE || areaOf(bounds) >= areaOf(step.after.faces[id].bounds);
    return isAsAdded && isSafe && !isNeighbour
        ? amendAddedFace(edit, step, { bounds, angle, confidence })
        : edit;
}
