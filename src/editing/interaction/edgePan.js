'worklet';
import { clamp } from '../geometry';

// A finger that drags to within this many points of the stage's edge pans the view.
const EDGE = 32;

// It must have come this far towards that edge, so that a swipe along an edge pans nothing.
const LEAST_APPROACH = 20;

// In points a step, with the finger on the very edge.
const FASTEST = 7;

// How far the photo moves along one axis. It stops once its own edge is in view.
function stepAlong(finger, start, room, offset, length) {
    const speed = (fromEdge) => FASTEST * clamp(1 - fromEdge / EDGE, 0, 1);
    if (start - finger > LEAST_APPROACH) {
        return clamp(-offset, 0, speed(finger));
    }
    if (finger - start > LEAST_APPROACH) {
        return -clamp(offset + length - room, 0, speed(room - finger));
    }
    return 0;
}

// The view after one step of panning, or the same view when the finger asks for none.
export default function edgePan(view, start, finger, { width, height, photo }) {
    const dx = stepAlong(finger.x, start.x, width, view.x, photo.width * view.scale);
    const dy = stepAlong(finger.y, start.y, height, view.y, photo.height * view.scale);
    return Math.hypot(dx, dy) > 0.01 ? { ...view, x: view.x + dx, y: view.y + dy } : view;
}
