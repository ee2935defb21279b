'worklet';
import { BlendMode, BlurStyle, Skia } from '@shopify/react-native-skia';
import { imagePaint, scoped } from '../../api/skia';
import skiaPen, { ERASER } from '../../api/skiaPen';
import { EDGE, fadeOf } from '../../editing/covers';
import { intersect, rectOf, roundOut } from '../../editing/geometry';
import { outlineOf } from '../../editing/shapes';
import { fillOutlines, pathFrom } from './paths';
import { frameOn, paintImage } from './pictures';

// A fade is smooth, so it is painted small and stretched: three pixels across its width, or four once
// it is wide enough for their steps to show, and a limited number in all.
const WIDE_FADE = 24;
const MOST_PIXELS = 65536;

// A blurred edge goes from opaque to clear over this many sigmas.
const SIGMAS_ACROSS = 6;

// Smoothing and stretching spread a pixel of the small picture by up to this many pixels.
const SPREAD = 2.2;

// The side of a pixel of a patch's fade, in source pixels.
function pixelSide({ covers, reach }, source) {
    const { w, h } = intersect(reach, rectOf(source)) ?? reach;
    const narrowest = Math.min(...covers.map((cover) => fadeOf(cover) || Infinity));
    const across = narrowest < WIDE_FADE ? 3 : 4;
    return Math.max(narrowest / across, Math.sqrt((w * h) / MOST_PIXELS), 1);
}

export function hasFade(patch) {
    return patch.type === 'blur' && patch.covers.some((cover) => fadeOf(cover) > 0);
}

// How far stretching can carry a cover's fade beyond that cover's reach, though not beyond the patch's.
export function spreadOf(patch, source) {
    return hasFade(patch) ? SPREAD * pixelSide(patch, source) : 0;
}

// Covers with fades of about the same width are blurred together.
function drawSoftShapes(canvas, covers) {
    const widths = covers.map((cover) => 2 ** (Math.floor(8 * Math.log2(fadeOf(cover))) / 8));
    for (const width of new Set(widths)) {
        const outlines = covers
            .filter((_, index) => widths[index] === width)
            .map((cover) => outlineOf(cover, EDGE + fadeOf(cover) / 2));
        scoped((own) => {
            const paint = own(Skia.Paint());
            const sigma = width / SIGMAS_ACROSS;
            paint.setMaskFilter(own(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, sigma, true)));
            canvas.drawPath(own(pathFrom(outlines)), paint);
        });
    }
}

// Outlines around all of a cover's fade. A polygon's inside is left out, by an outline that runs the
// other way, since the opaque fill would only paint over it.
function fadeOutlines(cover) {
    const outer = outlineOf(cover, EDGE + fadeOf(cover));
    if (outer.width) {
        return [outer];
    }
    const corners = outlineOf(cover).points.filter((_, index) => index % 4 === 0);
    return [outer, { points: corners.reverse(), width: 0 }];
}

// Carries a patch's ink on beyond its outlines, ever more transparent, and not onto Visible faces.
// This is only for looks: the opaque fill is painted over it.
export default function drawFade(pen, source, patch, ink) {
    const covers = patch.covers.filter((cover) => fadeOf(cover) > 0);
    const area = intersect(roundOut(patch.reach), rectOf(source));
    const side = pixelSide(patch, source);
    const size = { width: Math.ceil(area.w / side), height: Math.ceil(area.h / side) };
    const spared = Array.from(new Set(covers.flatMap((cover) => cover.keepOff ?? [])), (face) =>
        outlineOf(face, SPREAD * side),
    );

    scoped((own) => {
        const colours = own(imagePaint(ink));
        colours.setBlendMode(BlendMode.SrcIn);
        const image = own(
            paintImage(size, (canvas) => {
                frameOn(canvas, area, size);
                drawSoftShapes(canvas, covers);
                fillOutlines(skiaPen(canvas), spared, ERASER);
                canvas.drawPaint(colours);
            }),
        );
        fillOutlines(
            pen,
            covers.flatMap((cover) => fadeOutlines(cover)),
            { image, area, isSmooth: true },
        );
    });
}
