import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';
import { centreOf, clamp, distance, rectAround, roundEdges } from '../geometry';
import { canTurn, MIN_SIDE, moveBy, strokeAlong } from '../shapes';
import { stageCentre, toPhoto } from '../viewport';
import { inkWidth } from './drafts';

// The size and place of a cover that is made without a drag. Constants are in screen points.

// With no face to go by, a tap covers about a word of text, or a head as wide as a fingertip.
const WORD = { w: 64, h: 32 };
const HEAD = { w: 48, h: 60 };

// A finger lands a few points off, so an added face starts no narrower than this.
const NARROWEST_GUESS = 14;

// A tap drops nothing larger than this just because the photo's faces are large.
const LARGEST_DROP = 120;

// The last size is not used again when it is thinner than this, which would hide no line of text.
const THINNEST_REUSED = 12;

// How far a cover steps aside from one that it would otherwise lie exactly on.
const STEP_ASIDE = 20;

const scaled = ({ w, h }, factor) => ({ w: w * factor, h: h * factor });

// The middle size of the three nearest faces, so that one false face does not decide it.
function sizeOfFacesNear(faces, spot) {
    const sizes = sortBy(faces, (face) => distance(centreOf(face.bounds), spot))
        .slice(0, 3)
        .map((face) => face.bounds);
    return sortBy(sizes, 'h')[Math.floor(sizes.length / 2)];
}

function boundsAround(spot, { w, h }) {
    return roundEdges(rectAround(spot, Math.max(MIN_SIDE, w), Math.max(MIN_SIDE, h)));
}

export function guessFaceBounds(faces, spot, view) {
    const size = sizeOfFacesNear(faces, spot) ?? scaled(HEAD, 1 / view.scale);
    return boundsAround(spot, scaled(size, Math.max(1, NARROWEST_GUESS / (size.w * view.scale))));
}

// The rectangle or oval that was made or adjusted last.
function lastBox({ regions, undoStack }) {
    const boxes = regions.filter(canTurn);
    const isShapedIn = (step) => (box) => step?.after.regions?.[box.id]?.bounds;
    const step = findLast(undoStack, (each) => boxes.some(isShapedIn(each)));
    return boxes.find(isShapedIn(step)) ?? boxes.at(-1);
}

function suitsView(bounds, view, stage) {
    const { w, h } = scaled(bounds, view.scale);
    return Math.min(w, h) >= THINNEST_REUSED && (w < stage.width || h < stage.height / 2);
}

// The shape that a tap on `spot` drops.
export function droppedShape({ edit, tool, brushWidth }, spot, view, stage) {
    if (tool === 'stroke') {
        return strokeAlong([spot], inkWidth(brushWidth, view.scale));
    }
    const last = lastBox(edit);
    if (last && suitsView(last.bounds, view, stage)) {
        return { kind: tool, bounds: boundsAround(spot, last.bounds), angle: last.angle };
    }
    const face = sizeOfFacesNear(edit.faces, spot);
    const size = face
        ? scaled(face, Math.min(1, LARGEST_DROP / (face.h * view.scale)))
        : scaled(tool === 'rect' ? WORD : HEAD, 1 / view.scale);
    return { kind: tool, bounds: boundsAround(spot, size), angle: 0 };
}

// The point of the photo that is nearest to the middle of the view.
export function middleOfView(view, stage) {
    const { x, y } = toPhoto(stageCentre(stage), view);
    return { x: clamp(x, 0, stage.photo.width), y: clamp(y, 0, stage.photo.height) };
}

// The shape, moved diagonally towards the photo's far corner until it is centred on none of `others`.
export function stepAside(shape, others, view, photo) {
    const start = centreOf(shape.bounds);
    const step = Math.ceil(STEP_ASIDE / view.scale);
    const dx = start.x > 0.6 * photo.width ? -step : step;
    const dy = start.y > 0.6 * photo.height ? -step : step;
    const isTaken = ({ bounds }) =>
        others.some((other) => distance(centreOf(other.bounds), centreOf(bounds)) < step / 2);
    let moved = shape;
    while (isTaken(moved)) {
        moved = moveBy(moved, dx, dy);
    }
    return moved;
}
