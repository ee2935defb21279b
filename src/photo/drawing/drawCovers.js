'worklet';
import { scoped } from '../../api/skia';
import { inflate, intersect, overlaps, rectOf } from '../../editing/geometry';
import { patchesOf } from '../../editing/patches';
import drawEmoji from './drawEmoji';
import drawFade, { hasFade } from './drawFade';
import inkFor from './inkFor';
import { fillShapes } from './paths';

// A grid overhangs its patch, and the masks on it are wider than their shapes, by less than this many
// cells together.
const CELLS_READ_BEYOND = 4;

// The box around everything that can change a patch's colours.
export function readAreaOf(patch) {
    return inflate(patch.reach, CELLS_READ_BEYOND * (patch.cell ?? 0));
}

// The covers that hide more than this patch does. It must not give away what lies under them.
export function masksOf(patch, patches) {
    const read = readAreaOf(patch);
    return patches
        .filter(
            ({ type, strength, reach }) =>
                strength > patch.strength && type !== 'emoji' && overlaps(reach, read),
        )
        .flatMap(({ covers }) => covers);
}

// Paints those of the patches, given in painting order, that reach into `area`.
export function drawPatches(pen, source, patches, area) {
    const wanted = intersect(area, rectOf(source));
    for (const patch of patches.filter(({ reach }) => wanted && overlaps(reach, wanted))) {
        if (patch.type === 'emoji') {
            drawEmoji(pen, patch);
        } else {
            scoped((own) => {
                const ink = inkFor(own, source, patch, masksOf(patch, patches));
                if (hasFade(patch)) {
                    drawFade(pen, source, patch, ink);
                }
                fillShapes(pen, patch.covers, ink);
            });
        }
    }
}

// Hides things, for thumbnails, the preview and the export. The pen works in source pixels, and `source`
// comes from loadSource. With `area`, only what reaches into it is drawn.
export default function drawCovers(pen, source, covers, area) {
    drawPatches(pen, source, patchesOf(covers, source), area ?? rectOf(source));
}
