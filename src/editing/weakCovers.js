import { intersect, rectOf, shorterSide } from './geometry';
import { patchesOf } from './patches';
import { isWeak } from './styles';

const MOST_SAFE_BLOCKS = 8;

function hidesTooLittle({ style }, { bounds, reach, cell }, size) {
    if (style.type === 'pixelate') {
        const onPhoto = intersect(reach, rectOf(size)) ?? bounds;
        return Math.min(shorterSide(bounds), shorterSide(onPhoto)) / cell > MOST_SAFE_BLOCKS + 1e-6;
    }
    return isWeak(style);
}

// Whether a subject may stay recognisable on a photo of this size: under any of the covers, or under
// the one with this id. Pass every cover either way, since those that touch are hidden as one.
export function hasWeakCover(covers, size, id) {
    return patchesOf(covers, size).some((patch) =>
        patch.covers.some(
            (cover) => (!id || cover.id === id) && hidesTooLittle(cover, patch, size),
        ),
    );
}
