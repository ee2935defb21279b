'worklet';
import {
    atLeast,
    boundsOf,
    centreOf,
    cornersOf,
    intersect,
    rectAround,
    rectOf,
    roundOut,
    turnPoint,
} from '../../editing/geometry';

// The cells of a blur or a pixelation: `width` by `height` of them fill `area`, centred on the part of
// the patch that lies on the photo. They average what lies in `crop`. Both boxes are turned by `angle`.
export default function gridOf({ type, bounds, angle, cell: wanted }, size) {
    const pivot = centreOf(bounds);
    const photo = boundsOf(cornersOf(rectOf(size)).map((at) => turnPoint(at, pivot, -angle)));
    const part = intersect(roundOut(bounds), photo) ?? bounds;
    const centre = turnPoint(centreOf(part), pivot, angle);

    const cell = Math.min(wanted, Math.max(photo.w, photo.h));
    const count = (side) => Math.max(1, Math.ceil(side / cell - 1e-6));
    const width = count(part.w);
    const height = count(part.h);
    const area = rectAround(centre, width * cell, height * cell);

    // A block is always whole. A blur keeps to its region, so that the surroundings do not tint it.
    const crop = type === 'pixelate' ? area : atLeast(rectAround(centre, part.w, part.h), cell);
    return { width, height, cell, area, crop, angle };
}
