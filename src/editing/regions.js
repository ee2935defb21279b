'worklet';
import { paintsOn } from './shapes';

export { MIN_SIDE, resize as reshape } from './shapes';

export function placeOnPhoto(region, size) {
    return paintsOn(region, size) ? region : null;
}
