'worklet';
import { inflate, overlaps, union } from './geometry';
import { extentOf, nearnessTo, thicknessOf } from './shapes';
import { cellSize, fillOf } from './strength';

// Manual regions that touch and have the same fill are hidden as one, since each thin stroke alone
// would get a blur too fine to hide what they colour in together.
//
// A group is { covers, extent, leastCell }. `leastCell` is the cell of the most strongly hidden face
// that it lies on. Each face and each bar is a group of its own.

function canJoin(cover, other) {
    const fill = fillOf(cover.style);
    return !cover.isFace && !other.isFace && fill !== 'bar' && fill === fillOf(other.style);
}

// Adds a cover. Returns the group that it ends up in as `joined`, and the others as `apart`.
export function join(groups, cover, size) {
    const extent = extentOf(cover);
    if (!canJoin(cover, cover)) {
        return { apart: groups, joined: { covers: [cover], extent, leastCell: 0 } };
    }
    const isNear = nearnessTo(cover);
    const thickness = thicknessOf(cover);
    const around = inflate(extent, thickness);
    // A gap thinner than the thinner of the two counts as touching.
    const touches = (other) => isNear(other, Math.min(thickness, thicknessOf(other)));

    const apart = [];
    const touched = [];
    let leastCell = 0;
    for (const group of groups) {
        const first = group.covers[0];
        const isClose = overlaps(group.extent, around);
        if (isClose && canJoin(cover, first) && group.covers.some(touches)) {
            touched.push(group);
            leastCell = Math.max(leastCell, group.leastCell);
        } else {
            apart.push(group);
        }
        if (isClose && first.isFace && cellSize(first, size) > leastCell && isNear(first, 0)) {
            leastCell = cellSize(first, size);
        }
    }
    const joined = {
        covers: [...touched.flatMap((group) => group.covers), cover],
        extent: union([...touched.map((group) => group.extent), extent]),
        leastCell,
    };
    return { apart, joined };
}

// Faces go first, so that each region finds those that it lies on.
export function groupsOf(covers, size) {
    const faces = covers.filter((cover) => cover.isFace);
    const regions = covers.filter((cover) => !cover.isFace);
    return [...faces, ...regions].reduce((groups, cover) => {
        const { apart, joined } = join(groups, cover, size);
        return [...apart, joined];
    }, []);
}
