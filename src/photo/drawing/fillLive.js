'worklet';
import { imagePaint, scoped, skRect } from '../../api/skia';
import skiaPen from '../../api/skiaPen';
import { reachOf } from '../../editing/covers';
import { intersect, rectOf, roundOut, union } from '../../editing/geometry';
import { outlineOf } from '../../editing/shapes';
import { fillShapes } from './paths';
import { BLACK, frameOn, paintImage } from './pictures';

// The regions that a draft joins change colour in every frame, but not shape. Filling a hundred strokes
// each time would be slow, so past this many points their shapes are kept in a picture: a stencil.
const MOST_POINTS_A_FRAME = 200;

// A stencil need not be sharp, since the layers under it already hide the same shapes.
const MOST_PIXELS = 500000;

// Kept on the thread that draws. A worklet cannot change its module's variables.
function keptStencils() {
    globalThis.draftStencils = globalThis.draftStencils ?? new Map();
    return globalThis.draftStencils;
}

export function forgetStencils() {
    keptStencils().forEach(({ image }) => image.dispose());
    keptStencils().clear();
}

function stencilOf(covers, source) {
    const reach = roundOut(union(covers.map((cover) => reachOf(cover))));
    const area = intersect(reach, rectOf(source)) ?? reach;
    const scale = Math.min(1, Math.sqrt(MOST_PIXELS / (area.w * area.h)));
    const size = { width: Math.ceil(area.w * scale), height: Math.ceil(area.h * scale) };
    const image = paintImage(size, (canvas) => {
        frameOn(canvas, area, size);
        fillShapes(skiaPen(canvas), covers, { colour: BLACK });
    });
    return { covers: new Set(covers), image, area, isSmooth: true };
}

// A stencil of nearly all of these covers and no others, or null when they are quick to fill without.
function stencilFor(covers, source, slot) {
    const kept = keptStencils().get(slot);
    const left = covers.filter((cover) => !kept?.covers.has(cover));
    const fits = kept?.covers.size === covers.length - left.length;
    const points = (fits ? left : covers).reduce(
        (sum, cover) => sum + outlineOf(cover).points.length,
        0,
    );
    if (points <= MOST_POINTS_A_FRAME) {
        return fits ? kept : null;
    }
    const stencil = stencilOf(covers, source);
    kept?.image.dispose();
    keptStencils().set(slot, stencil);
    return stencil;
}

// Fills a patch of the draft's group. `slot` tells that group's patches apart from frame to frame.
export default function fillLive(canvas, source, { covers }, ink, { draft, slot }) {
    const standing = covers.filter((cover) => cover !== draft);
    const stencil = stencilFor(standing, source, slot);
    if (stencil) {
        scoped((own) => canvas.drawRect(skRect(stencil.area), own(imagePaint(ink, stencil))));
    }
    const rest = covers.filter((cover) => !stencil?.covers.has(cover));
    fillShapes(skiaPen(canvas), rest, ink);
}
