'worklet';
import { fadeOf, reachOf } from './covers';
import { boundsOf, cornersOf, union } from './geometry';
import { groupsOf } from './groups';
import { emojiSquaresOf } from './shapes';
import { cellSize, fillOf } from './strength';

// A patch is what is painted in one go: { type, covers, reach, strength }. Its type is a fill, or
// 'emoji' for the pictures that lie on one, in its `squares`. A blur or a pixelation adds its `cell`,
// and the `bounds` and `angle` of its grid. Stronger patches are painted over weaker ones.

// A blur's or a pixelation's strength is its cell.
const EMOJI_STRENGTH = Number.MAX_VALUE / 2;
const BAR_STRENGTH = Number.MAX_VALUE;

function patchOf(type, covers, strength) {
    return { type, covers, strength, reach: union(covers.map((cover) => reachOf(cover))) };
}

// An emoji grows over the fade, so that less of the blur shows, unless a Visible face is there.
function emojiPatchOf(cover) {
    const squares = emojiSquaresOf(cover, cover.keepOff ? 0 : fadeOf(cover));
    const reach = boundsOf(squares.flatMap((square) => cornersOf(square, cover.angle)));
    return { type: 'emoji', covers: [cover], strength: EMOJI_STRENGTH, reach, squares };
}

// A group has one fill for each intensity in it, all sized by its joint bounds.
export function patchesOfGroup({ covers, extent, leastCell }, size) {
    const type = fillOf(covers[0].style);
    if (type === 'bar') {
        return [patchOf(type, covers, BAR_STRENGTH)];
    }
    const { bounds, angle = 0 } = covers.length === 1 ? covers[0] : { bounds: extent };
    const cells = covers.map((cover) => Math.max(leastCell, cellSize(cover, size, bounds)));
    const fills = Array.from(new Set(cells), (cell) => {
        const members = covers.filter((_, index) => cells[index] === cell);
        return { ...patchOf(type, members, cell), cell, bounds, angle };
    });
    const emoji = covers
        .filter((cover) => cover.style.type === 'emoji')
        .map((cover) => emojiPatchOf(cover));
    return [...fills, ...emoji];
}

// Weakest first. Ties go by what the patches are and where, so the order of editing does not matter.
export function inPaintingOrder(patches) {
    return [...patches].sort(
        (a, b) =>
            a.strength - b.strength ||
            a.covers[0].isFace - b.covers[0].isFace ||
            (a.type === 'pixelate') - (b.type === 'pixelate') ||
            a.reach.y - b.reach.y ||
            a.reach.x - b.reach.x,
    );
}

export function patchesOfGroups(groups, size) {
    return inPaintingOrder(groups.flatMap((group) => patchesOfGroup(group, size)));
}

export function patchesOf(covers, size) {
    return patchesOfGroups(groupsOf(covers, size), size);
}
