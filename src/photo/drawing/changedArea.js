import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import { reachOf } from '../../editing/covers';
import { inflate, overlaps, union } from '../../editing/geometry';
import { readAreaOf } from './drawCovers';
import { spreadOf } from './drawFade';

// Each cover of each patch, with everything about the patch that shows in that cover.
function partsOf(patches, source) {
    return patches.flatMap((patch) => {
        const { covers, ...look } = patch;
        const spread = spreadOf(patch, source);
        return covers.map((cover) => ({ key: `${look.type} ${cover.id}`, cover, look, spread }));
    });
}

// The box around all that looks different between two lists of patches, or null when nothing does.
export default function changedArea(before, after, source) {
    const [was, now] = [before, after].map((patches) => partsOf(patches, source));
    const missingFrom = (parts) => {
        const byKey = keyBy(parts, 'key');
        return (part) => !isEqual(byKey[part.key], part);
    };
    const changed = [...was.filter(missingFrom(now)), ...now.filter(missingFrom(was))].map(
        ({ cover, look, spread }) => ({ ...look, reach: inflate(reachOf(cover), spread) }),
    );
    // A weaker patch leaves out what a stronger one hides, so its colours change with it.
    const recoloured = after.filter((patch) => {
        const read = readAreaOf(patch);
        return changed.some(
            ({ strength, reach }) => strength > patch.cell && overlaps(reach, read),
        );
    });
    return changed.length ? union([...changed, ...recoloured].map(({ reach }) => reach)) : null;
}
