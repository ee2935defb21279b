'worklet';
import { centreOf } from './geometry';
import { distanceTo } from './shapes';

// Whether a cover no longer lies on the middle of the face that the search found for it.
export default function hasLeftItsFace(shape) {
    return Boolean(shape.foundAt) && distanceTo(shape, centreOf(shape.foundAt)) > 0;
}
