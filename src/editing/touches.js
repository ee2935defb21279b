'worklet';
import { regionCover } from './covers';
import { boundsOf, distance } from './geometry';
import { gripAt } from './hitTest';
import { MIN_SIDE, placeOnPhoto, reshape } from './regions';
import { extendTrail, inkOf, startTrail } from './trail';
import { moveView, pinchView, toPhoto } from './viewport';

// Turns raw fingers into pans, pinches, taps and drafts. Each function takes the state
// { view, touch } and returns the next one, with an `outcome` when the rest of the app must act.
//
// `touch.phase` goes from idle to pressed, and from there to panning, drawing, shaping or pinching.
// While drawing or shaping, `touch.draft` is the cover to show and `touch.loupe` the source point
// to magnify. `tools` is { stage, tool, brushWidth, style, selected }, where tool is pan, rect or stroke.

export const IDLE = { phase: 'idle' };

// A finger that strays less than this many points is tapping.
const TAP_SLOP = 6;

// A stroke's line may stray from the finger by this many points, which hides a screen's jitter.
const STROKE_SLACK = 0.4;

export function inkWidth(brushWidth, view) {
    return Math.max(MIN_SIDE, brushWidth / view.scale);
}

function startPinch(view, fingers) {
    return { phase: 'pinching', fingers: fingers.slice(0, 2), from: view };
}

// `fingers` is always every finger that is still down, as { id, x, y }.
export function fingerDown({ view, touch }, fingers) {
    if (fingers.length === 1) {
        return { view, touch: { phase: 'pressed', start: fingers[0], from: view } };
    }
    const outcome = touch.phase === 'shaping' ? { type: 'settle', view } : undefined;
    return { view, touch: startPinch(view, fingers), outcome };
}

function draw(touch, finger, { tool, brushWidth, style, stage }) {
    const start = toPhoto(touch.start, touch.from);
    const loupe = toPhoto(finger, touch.from);
    if (tool === 'rect') {
        const region = placeOnPhoto(
            { kind: 'rect', bounds: boundsOf([start, loupe]) },
            stage.photo,
        );
        return { ...touch, phase: 'drawing', loupe, draft: region && regionCover(region, style) };
    }
    const trail = extendTrail(
        touch.trail ??
            startTrail(start, inkWidth(brushWidth, touch.from), STROKE_SLACK / touch.from.scale),
        loupe,
    );
    const draft = { shape: 'stroke', ...inkOf(trail), style };
    return { ...touch, phase: 'drawing', trail, loupe, draft };
}

function shape(touch, finger, { stage, style }) {
    const { grip, original, start, from } = touch;
    const moved = reshape(
        original,
        grip,
        (finger.x - start.x) / from.scale,
        (finger.y - start.y) / from.scale,
    );
    const region = placeOnPhoto(moved, stage.photo);
    const { x, y, w, h } = moved.bounds;
    const spot = toPhoto(finger, from);
    const edge = (side, low, length, free) => (side ? low + (side > 0 ? length : 0) : free);
    const loupe =
        grip.x || grip.y ? { x: edge(grip.x, x, w, spot.x), y: edge(grip.y, y, h, spot.y) } : null;
    return { ...touch, region, loupe, draft: region && regionCover(region, style) };
}

function startDrag({ view, touch }, finger, tools) {
    if (tools.tool === 'pan') {
        const panned = moveView(touch.from, touch.start, finger, 1, tools.stage);
        return { view: panned, touch: { ...touch, phase: 'panning' } };
    }
    const original = tools.selected;
    const grip = original && gripAt(original.bounds, touch.start, view);
    if (!grip) {
        return { view, touch: draw(touch, finger, tools) };
    }
    return {
        view,
        touch: shape({ ...touch, phase: 'shaping', grip, original }, finger, tools),
        outcome: { type: 'lift', id: original.id },
    };
}

export function fingersMove(state, fingers, tools) {
    const { view, touch } = state;
    const finger = fingers[0];
    switch (touch.phase) {
        case 'pressed':
            return distance(finger, touch.start) < TAP_SLOP
                ? { view, touch }
                : startDrag(state, finger, tools);
        case 'panning':
            return { view: moveView(touch.from, touch.start, finger, 1, tools.stage), touch };
        case 'drawing':
            return { view, touch: draw(touch, finger, tools) };
        case 'shaping':
            return { view, touch: shape(touch, finger, tools) };
        case 'pinching': {
            const now = touch.fingers.map(({ id }) => fingers.find((each) => each.id === id));
            return { view: pinchView(touch.from, touch.fingers, now, tools.stage), touch };
        }
        default:
            return { view, touch };
    }
}

// A press that has lasted is a long press, and lifting it is then no tap.
export function fingerHeld({ view, touch }, tools) {
    if (touch.phase !== 'pressed' || tools.tool !== 'pan') {
        return { view, touch };
    }
    return {
        view,
        touch: { ...touch, held: true },
        outcome: { type: 'hold', at: touch.start, view },
    };
}

export function fingerUp({ view, touch }, fingers) {
    if (fingers.length > 1) {
        return { view, touch: startPinch(view, fingers) };
    }
    if (fingers.length === 1) {
        // The finger left from a pinch pans. It never draws or taps.
        return { view, touch: { phase: 'panning', start: fingers[0], from: view } };
    }
    let outcome = { type: 'settle', view };
    if (touch.phase === 'pressed' && !touch.held) {
        outcome = { type: 'tap', at: touch.start, view };
    } else if (touch.phase === 'drawing') {
        outcome = { type: 'draw', draft: touch.draft };
    } else if (touch.phase === 'shaping') {
        outcome = { type: 'shape', region: touch.region };
    }
    return { view, touch: IDLE, outcome };
}

// The system took the touch away: whatever was in progress leaves nothing behind.
export function fingersLost({ view, touch }) {
    const outcome = touch.phase === 'idle' ? undefined : { type: 'settle', view };
    return { view, touch: IDLE, outcome };
}
