'worklet';
import { distance, midpoint } from '../geometry';
import hasLeftItsFace from '../hasLeftItsFace';
import { extendTrail, strokeOf, startTrail } from '../trail';
import { moveView, pinchView, toPhoto } from '../viewport';
import { boxBetween, dragGrip, heldEdge, inkWidth } from './drafts';
import edgePan from './edgePan';
import { gripAt, MOVE } from './handles';

// Turns raw fingers into pans, pinches, taps and drafts. Each function takes the state
// { view, touch } and returns the next one. When the rest of the app must act, it adds an `outcome`,
// which is an action for the Editor's reducer.
//
// `touch.phase` goes from idle to pressed, and from there to panning, drawing, shaping or pinching.
// While drawing or shaping, `touch.draft` is the shape to show and `touch.loupe` the source point
// to magnify. `tools` is { stage, tool, brushWidth, adjustable }: tool is pan, stroke, or the kind
// of shape to drag out, and `adjustable` is the shape that has handles, if any.

export const IDLE = { phase: 'idle' };

// A finger that strays less than this many points is tapping.
const TAP_SLOP = 6;

// A stroke's line may stray from the finger by this many points, which hides a screen's jitter.
const STROKE_SLACK = 0.4;

// A drag of this many points that carries a cover off its face is a swipe, and pans instead.
const SWIPE = 70;

function startPinch(view, fingers) {
    return { phase: 'pinching', fingers: fingers.slice(0, 2), from: view };
}

// `fingers` is always every finger that is still down, as { id, x, y }.
export function fingerDown({ view }, fingers) {
    if (fingers.length === 1) {
        return { view, touch: { phase: 'pressed', start: fingers[0], from: view } };
    }
    return { view, touch: startPinch(view, fingers) };
}

function draw({ view, touch }, finger, { tool, brushWidth }) {
    const start = toPhoto(touch.start, touch.from);
    const loupe = toPhoto(finger, view);
    if (tool !== 'stroke') {
        const bounds = boxBetween(start, loupe, view.scale);
        const draft = bounds && { kind: tool, bounds, angle: 0 };
        return { view, touch: { ...touch, finger, loupe, draft } };
    }
    const trail = extendTrail(
        touch.trail ??
            startTrail(start, inkWidth(brushWidth, view.scale), STROKE_SLACK / view.scale),
        loupe,
    );
    return { view, touch: { ...touch, finger, loupe, trail, draft: strokeOf(trail) } };
}

function pan({ start, from }, finger, stage) {
    return {
        view: moveView(from, start, finger, 1, stage),
        touch: { phase: 'panning', start, from },
    };
}

function reshape({ view, touch }, finger, stage) {
    const { grip, original, start, from } = touch;
    const spot = toPhoto(finger, view);
    const draft = dragGrip(original, grip, toPhoto(start, from), spot);
    if (grip === MOVE && distance(start, finger) > SWIPE && hasLeftItsFace(draft)) {
        return pan(touch, finger, stage);
    }
    return { view, touch: { ...touch, finger, draft, loupe: heldEdge(draft, grip, spot) } };
}

// What a press turns into once it moves. A finger that drifts after a long press only pans.
function startDrag({ view, touch }, finger, { tool, adjustable, stage }) {
    const grip =
        adjustable && !touch.isHeld && gripAt(adjustable, touch.start, finger, view, stage);
    if (grip) {
        return { ...touch, phase: 'shaping', grip, original: adjustable };
    }
    return { ...touch, phase: tool === 'pan' ? 'panning' : 'drawing' };
}

export function fingersMove(state, fingers, tools) {
    const { view } = state;
    const finger = fingers[0];
    const isDragStarting =
        state.touch.phase === 'pressed' && distance(finger, state.touch.start) >= TAP_SLOP;
    const touch = isDragStarting ? startDrag(state, finger, tools) : state.touch;
    switch (touch.phase) {
        case 'panning':
            return pan(touch, finger, tools.stage);
        case 'drawing':
            return draw({ view, touch }, finger, tools);
        case 'shaping':
            return reshape({ view, touch }, finger, tools.stage);
        case 'pinching': {
            const now = touch.fingers.map(({ id }) => fingers.find((each) => each.id === id));
            return { view: pinchView(touch.from, touch.fingers, now, tools.stage), touch };
        }
        default:
            return { view, touch };
    }
}

// Called in every frame of a touch: a draft that is held at the stage's edge pans the view.
export function fingerRests({ view, touch }, tools) {
    const panned = touch.finger ? edgePan(view, touch.start, touch.finger, tools.stage) : view;
    return panned === view
        ? { view, touch }
        : fingersMove({ view: panned, touch }, [touch.finger], tools);
}

// A press that has lasted is a long press, and lifting it is then no tap.
export function fingerHeld({ view, touch }, tools) {
    if (touch.phase !== 'pressed' || tools.tool !== 'pan') {
        return { view, touch };
    }
    return { view, touch: { ...touch, isHeld: true }, outcome: { type: 'hold', at: touch.start } };
}

function outcomeOf({ phase, start, finger, draft, isHeld }) {
    if (phase === 'pressed' && !isHeld) {
        return { type: 'tap', at: start };
    }
    if (phase === 'drawing') {
        return draft
            ? { type: 'draw', shape: draft }
            : { type: 'drop', at: midpoint(start, finger) };
    }
    return phase === 'shaping' ? { type: 'place', shape: draft } : undefined;
}

export function fingerUp({ view, touch }, fingers) {
    if (fingers.length > 1) {
        return { view, touch: startPinch(view, fingers) };
    }
    if (fingers.length === 1) {
        // The finger left from a pinch pans. It never draws or taps.
        return { view, touch: { phase: 'panning', start: fingers[0], from: view } };
    }
    return { view, touch: IDLE, outcome: outcomeOf(touch) };
}

// The system took the touch away: whatever was in progress leaves nothing behind.
export function fingersLost({ view }) {
    return { view, touch: IDLE };
}
