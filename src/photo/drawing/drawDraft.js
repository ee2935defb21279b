'worklet';
import { ClipOp } from '@shopify/react-native-skia';
import { scoped, skRect } from '../../api/skia';
import skiaPen, { HARD_ERASER } from '../../api/skiaPen';
import { overlaps, union } from '../../editing/geometry';
import { join } from '../../editing/groups';
import { inPaintingOrder, patchesOfGroup } from '../../editing/patches';
import { masksOf, readAreaOf } from './drawCovers';
import drawEmoji from './drawEmoji';
import fillLive from './fillLive';
import inkFor from './inkFor';
import { fillShapes } from './paths';

// Draws the cover under the finger, and the regions that it joins, over layers that hold `groups`.
// It has no fade until it is let go, so its edge shows exactly what will be opaque.
export default function drawDraft(canvas, source, groups, draft) {
    const { apart, joined } = join(groups, draft, source);
    const fresh = patchesOfGroup(joined, source);
    const reach = union(fresh.map((patch) => patch.reach));
    const read = union(fresh.map((patch) => readAreaOf(patch)));
    const standing = apart
        .filter(({ extent }) => overlaps(extent, read))
        .flatMap((group) => patchesOfGroup(group, source));
    const patches = inPaintingOrder([...standing, ...fresh]);
    const shown = patches
        .slice(patches.findIndex((patch) => fresh.includes(patch)))
        .filter((patch) => overlaps(patch.reach, reach));

    // The layers have the stronger patches already, so those are cut out of the draft.
    const isCutOut = (patch) => patch.type !== 'emoji' && !fresh.includes(patch);
    const pen = skiaPen(canvas);
    const depth = canvas.save();
    if (shown.some(isCutOut)) {
        // A phone's saveLayer reads a plain rectangle after freeing it, so the clip bounds the layer.
        canvas.clipRect(skRect(reach), ClipOp.Intersect, false);
        canvas.saveLayer();
    }
    for (const patch of shown) {
        if (patch.type === 'emoji') {
            drawEmoji(pen, patch);
        } else if (isCutOut(patch)) {
            fillShapes(pen, patch.covers, HARD_ERASER);
        } else {
            scoped((own) => {
                const ink = inkFor(own, source, patch, masksOf(patch, patches));
                fillLive(canvas, source, patch, ink, { draft, slot: fresh.indexOf(patch) });
            });
        }
    }
    canvas.restoreToCount(depth);
}
