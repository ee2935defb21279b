'worklet';
import { FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';
import { cellSize, strengthOf } from '../../editing/covers';
import { inflate, intersect, overlaps, rectOf, roundOut } from '../../editing/geometry';
import averageCells, { gridOver } from './averageCells';
import drawEmoji from './drawEmoji';
import fillShape, { EDGE } from './fillShape';
import { colourPaint, paintImage, scoped } from './skia';

// A blur is worked out at this many pixels a cell, within what any GPU takes as a texture.
const BLUR_PIXELS_A_CELL = 9;
const LARGEST_TEXTURE = 4096;

// Everything that a cover can touch.
export function reachOf(cover) {
    return inflate(cover.bounds, EDGE);
}

// A paint that stretches an image over `area`, and repeats its edge beyond.
function imagePaint(own, image, area, filter) {
    const matrix = own(Skia.Matrix());
    matrix.translate(area.x, area.y);
    matrix.scale(area.w / image.width(), area.h / image.height());
    const paint = own(Skia.Paint());
    paint.setShader(
        own(
            image.makeShaderOptions(
                TileMode.Clamp,
                TileMode.Clamp,
                filter,
                MipmapMode.None,
                matrix,
            ),
        ),
    );
    return paint;
}

// Enlarges the cells smoothly, then blurs them with a sigma of a third of a cell.
function blurCells(own, cells, grid) {
    const zoom = Math.min(
        BLUR_PIXELS_A_CELL,
        Math.floor(LARGEST_TEXTURE / Math.max(grid.width, grid.height)),
    );
    const size = { width: grid.width * zoom, height: grid.height * zoom };
    const paint = imagePaint(own, cells, rectOf(size), FilterMode.Linear);
    paint.setImageFilter(own(Skia.ImageFilter.MakeBlur(zoom / 3, zoom / 3, TileMode.Clamp, null)));
    return paintImage(size, (canvas) => {
        // Over opaque cells, so that rounding in the blur can leave nothing translucent.
        canvas.drawPaint(imagePaint(own, cells, rectOf(size), FilterMode.Nearest));
        canvas.drawPaint(paint);
    });
}

function coverPaint(own, source, cover, stronger) {
    if (cover.style.type === 'bar') {
        return own(colourPaint('#000000'));
    }
    const crop = intersect(roundOut(cover.bounds), rectOf(source));
    const grid = gridOver(crop, cellSize(cover, source));
    const masks = stronger.filter((other) => overlaps(reachOf(other), reachOf(cover)));
    const cells = own(averageCells(source, grid, masks));
    return cover.style.type === 'pixelate'
        ? imagePaint(own, cells, grid.area, FilterMode.Nearest)
        : imagePaint(own, own(blurCells(own, cells, grid)), grid.area, FilterMode.Linear);
}

// The one function that hides things, for the Editor, thumbnails, the preview and the export.
//
// The canvas is in source pixels. `source` is { width, height, images }: the photo's size, and copies
// of it from the largest down. With `area`, only covers that reach into it are drawn.
//
// Every cover is opaque. Stronger ones go on top, and a weaker one never reads what they hide.
export default function drawCovers(canvas, source, covers, area) {
    const stack = covers
        .filter((cover) => overlaps(cover.bounds, rectOf(source)))
        .map((cover, index) => ({ cover, index, strength: strengthOf(cover, source) }))
        .sort((a, b) => a.strength - b.strength || a.index - b.index)
        .map(({ cover }) => cover);

    stack.forEach((cover, index) => {
        if (area && !overlaps(reachOf(cover), area)) {
            return;
        }
        if (cover.style.type === 'emoji') {
            drawEmoji(canvas, cover);
            return;
        }
        scoped((own) => {
            fillShape(canvas, cover, coverPaint(own, source, cover, stack.slice(index + 1)), 0);
        });
    });
}
