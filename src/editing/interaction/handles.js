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
const SMALLEST_FRAME = 32;
const TURN_HANDLE_GAP = 32;

// A handle takes a finger from this far. The dot that shows it is smaller.
const REACH = 22;
const DOT = 8;
const TURN_REACH = 16;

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
    const isOffStage = distanceToRect(above.at, inflate(rectOf(stage), -TURN_REACH)) > 0;
    return [...handles, isOffStage ? below : above];
}

// Whether a drag in this direction, given in the shape's own frame, pulls the grip's sides outwards.
function enlarges(grip, { x, y }) {
    const slack = -0.3 * Math.hypot(x, y);
    return grip.x * x >= slack && grip.y * y >= slack && grip.x * x + grip.y * y > -slack;
}

// The grip that a finger takes on the selected shape by moving from `start` towards `next`, or null.
// A finger that starts on bare photo beside a handle may mean to hide something new, so from there it
// can only enlarge the shape.
export function gripAt(shape, start, next, view, stage) {
    const frame = frameOf(shape, view);
    const centre = centreOf(frame);
    const from = turnPoint(start, centre, -shape.angle);
    const to = turnPoint(next, centre, -shape.angle);
    const isInFrame = !distanceToRect(from, frame);
    const [{ grip, away }] = handlesOf(shape, view, stage)
        .map((handle) => ({ grip: handle.grip, away: distance(start, handle.at) }))
        .sort((a, b) => a.away - b.away);

    const isMeant =
        grip === TURN
            ? away <= TURN_REACH
            : isInFrame || away <= DOT || enlarges(grip, { x: to.x - from.x, y: to.y - from.y });
    if (isMeant && away <= REACH && away < distance(start, centre)) {
        return grip;
    }
    const fromShape = distanceTo(shape, toPhoto(start, view)) * view.scale;
    return isInFrame && fromShape <= REACH ? MOVE : null;
}

// The shape turned clockwise by `radians`.
export function turnBy(shape, radians) {
    const angle = (shape.angle + radians) % (2 * Math.PI);
    const square = (Math.round((2 * angle) / Math.PI) * Math.PI) / 2;
    return { ...shape, angle: Math.abs(angle - square) < SNAP ? square % Math.PI || 0 : angle };
}
