import groupBy from 'lodash/groupBy';
import { centreOf } from '../../editing/geometry';
import { isSameFace } from './boxes';
import scanPasses from './scanPasses';

// A square of `side` that shows the box upright, with a length of `face`.
const passAround = (box, { side, face, ...rest }) => ({
    centre: centreOf(box),
    zoom: face / Math.max(box.w, box.h),
    angle: box.angle,
    width: side,
    height: side,
    ...rest,
});

// Maps each box to the box that a close-up shows in its place, if any. `advance` is called with each
// further share that is done.
export default async function lookClosely(photo, boxes, closeUp, advance) {
    const seen = new Map();
    for (const group of Object.values(groupBy(boxes, 'copy.name'))) {
        const passes = group.map((box) => passAround(box, closeUp));
        const results = await scanPasses(photo, group[0].copy, passes, () =>
            advance(1 / boxes.length),
        );
        group.forEach((box, index) =>
            seen.set(
                box,
                results[index].find((result) => isSameFace(box, result)),
            ),
        );
    }
    return seen;
}
