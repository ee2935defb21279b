'worklet';
import {
    atLeast,
    centreOf,
    distance,
    distanceToRect,
    inflate,
    rectOf,
    turnPoint,
} from '../geometry';
import { canTurn, distanceTo } from '../shapes';
import { rectToScreen, toPhoto } from '../viewport';

// The handles of the selected face or region. Distances are in screen points.
//
// A grip is what a finger holds: MOVE, TURN, or { x, y } for the sides that it resizes, where -1 is
// the left or top side, 1 the right or bottom one, and 0 neither.

export const MOVE = 'move';
export const TURN = 'turn';

// Around a smaller shape than this the handles stand off, to leave it in sight.
const SMALLEST_FRAME = 44;
const TURN_HANDLE_GAP = 32;

// A handle takes a finger from this far, but from less far outside the frame, where the finger may
// be starting a new cover.
const REACH = 22;
const OUTER_REACH = 16;

// A turn this close to level or upright snaps to it.
const SNAP = (3 * Math.PI) / 180;

export function frameOf(shape, view) {
    return atLeast(rectToScreen(shape.bounds, view), SMALLEST_FRAME);
}

// Every handle as { grip, at }. The turn handle also has `stem`, the point where it joins the frame.
export function handlesOf(shape, view, stage) {
    const frame = frameOf(shape, view);
    const centre = centreOf(frame);
    const place = (x, y) => turnPoint({ x: centre.x + x, y: centre.y + y }, centre, shape.angle);
    const handles = [-1, 0, 1]
        .flatMap((x) => [-1, 0, 1].map((y) => ({ x, y })))
        .filter(({ x, y }) => x || y)
        .map((grip) => ({ grip, at: place((grip.x * frame.w) / 2, (grip.y * frame.h) / 2) }));
    if (!canTurn(shape)) {
        return handles;
    }
    const [above, below] = [-1, 1].map((side) => ({
        grip: TURN,
        at: place(0, side * (frame.h / 2 + TURN_HANDLE_GAP)),
        stem: place(0, (side * frame.h) / 2),
    }));
    const isOffStage = distanceToRect(above.at, inflate(rectOf(stage), -OUTER_REACH)) > 0;
    return [...handles, isOffStage ? below : above];
}

// The grip that a finger takes on the selected shape, or null when it misses.
export function gripAt(shape, point, view, stage) {
    const frame = frameOf(shape, view);
    const centre = centreOf(frame);
    const outside = distanceToRect(turnPoint(point, centre, -shape.angle), frame);
    const [nearest] = handlesOf(shape, view, stage)
        .map(({ grip, at }) => ({ grip, away: distance(point, at) }))
        .sort((a, b) => a.away - b.away);
    const isInReach = nearest.away <= REACH && (nearest.grip === TURN || outside <= OUTER_REACH);
    if (isInReach && nearest.away < distance(point, centre)) {
        return nearest.grip;
    }
    const fromShape = distanceTo(shape, toPhoto(point, view)) * view.scale;
    return !outside && fromShape <= REACH ? MOVE : null;
}

// The shape turned clockwise by `radians`.
export function turnBy(shape, radians) {
    const angle = (shape.angle + radians) % (2 * Math.PI);
    const square = (Math.round((2 * angle) / Math.PI) * Math.PI) / 2;
    return { ...shape, angle: Math.abs(angle - square) < SNAP ? square % Math.PI || 0 : angle };
}
