import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import memoizeByObject from '../utilities/memoizeByObject';
import { centreOf, overlaps, turnPoint } from './geometry';
import { distanceTo, extentOf } from './shapes';

const NOTICEABLE_SHARE = 0.1;

// A face's bounds are padded by 15% on each side. The face itself is the rest.
const UNPADDED = 1 / 1.3;

// Points spread evenly over a circle of diameter 1.
const STEPS = range(12).map((step) => (step + 0.5) / 12 - 0.5);
const SAMPLES = STEPS.flatMap((x) => STEPS.map((y) => ({ x, y }))).filter(
    ({ x, y }) => Math.hypot(x, y) <= 0.5,
);

function samplesOf({ bounds, angle }) {
    const centre = centreOf(bounds);
    return SAMPLES.map(({ x, y }) => {
        const upright = {
            x: centre.x + x * bounds.w * UNPADDED,
            y: centre.y + y * bounds.h * UNPADDED,
        };
        return turnPoint(upright, centre, angle);
    });
}

// The visible faces of which a tenth or more lies under covers, as { face, cover }. `cover` is the
// hidden face or the region that takes the most.
function coveredFaces({ faces, regions }) {
    const covers = [...faces.filter((face) => face.enabled), ...regions];
    const extents = covers.map(extentOf);
    return faces
        .filter((face) => !face.enabled)
        .flatMap((face) => {
            const extent = extentOf(face);
            const near = covers.filter((_, index) => overlaps(extents[index], extent));
            const samples = near.length ? samplesOf(face) : [];
            const countUnder = (...shapes) =>
                samples.filter((spot) => shapes.some((shape) => !distanceTo(shape, spot))).length;
            return countUnder(...near) >= NOTICEABLE_SHARE * SAMPLES.length
                ? [{ face, cover: maxBy(near, (cover) => countUnder(cover)) }]
                : [];
        });
}

export default memoizeByObject(coveredFaces);
