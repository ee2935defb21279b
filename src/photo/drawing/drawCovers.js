'worklet';
import { Skia, TileMode } from '@shopify/react-native-skia';
import { imagePaint, scoped } from '../../api/skia';
import { cellSize, strengthOf } from '../../editing/covers';
import { intersect, overlaps, rectOf, roundOut } from '../../editing/geometry';
import averageCells, { gridOver } from './averageCells';
import drawEmoji from './drawEmoji';
import outlineOf, { reachOf } from './outlineOf';
import { paintImage } from './pictures';

const BLACK = '#000000';

// A blur is worked out at this many pixels a cell, within what any GPU takes as a texture.
const BLUR_PIXELS_A_CELL = 6;
const LARGEST_TEXTURE = 4096;

// A flat block shows its mean, so that has to be closer than a blur needs.
const SAMPLES_A_CELL = { blur: 8, pixelate: 32 };

// Enlarges the cells smoothly, then blurs them with a sigma of a third of a cell.
function blurCells(own, cells, grid) {
    const zoom = Math.min(
        BLUR_PIXELS_A_CELL,
        Math.floor(LARGEST_TEXTURE / Math.max(grid.width, grid.height)),
    );
    const size = { width: grid.width * zoom, height: grid.height * zoom };
    const paint = own(imagePaint({ image: cells, area: rectOf(size), isSmooth: true }));
    paint.setImageFilter(own(Skia.ImageFilter.MakeBlur(zoom / 3, zoom / 3, TileMode.Clamp, null)));
    return paintImage(size, (canvas) => {
        // Over black, so that rounding in the blur can leave nothing translucent.
        canvas.drawColor(Skia.Color(BLACK));
        canvas.drawPaint(paint);
    });
}

// Draws one cover, which reads nothing that the covers `above` it hide.
export function drawCover(pen, source, cover, above) {
    const { type } = cover.style;
    const crop = intersect(roundOut(cover.bounds), rectOf(source));
    if (!crop) {
        return;
    }
    if (type === 'bar') {
        pen(outlineOf(cover), { colour: BLACK });
    } else if (type === 'emoji') {
        drawEmoji(pen, cover);
    } else {
        scoped((own) => {
            const grid = gridOver(crop, cellSize(cover, source));
            const isSmooth = type === 'blur';
            const cells = own(averageCells(source, grid, above, SAMPLES_A_CELL[type]));
            const image = isSmooth ? own(blurCells(own, cells, grid)) : cells;
            pen(outlineOf(cover), { image, area: grid.area, isSmooth });
        });
    }
}

// The one function that hides things, for the Editor, thumbnails, the preview and the export.
//
// The pen works in source pixels, and `source` comes from loadSource. With `area`, only covers that
// reach into it are drawn. Every cover is opaque, and stronger ones go on top.
export default function drawCovers(pen, source, covers, area) {
    const stack = covers
        .map((cover, index) => ({ cover, index, strength: strengthOf(cover, source) }))
        .sort((a, b) => a.strength - b.strength || a.index - b.index)
        .map(({ cover }) => cover);

    stack.forEach((cover, index) => {
        if (!area || overlaps(reachOf(cover), area)) {
            drawCover(pen, source, cover, stack.slice(index + 1));
        }
    });
}
