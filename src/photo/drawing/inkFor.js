'worklet';
import { Skia, TileMode } from '@shopify/react-native-skia';
import { imagePaint } from '../../api/skia';
import { rectOf } from '../../editing/geometry';
import averageCells from './averageCells';
import gridOf from './gridOf';
import { BLACK, paintImage } from './pictures';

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

// The opaque ink that fills a patch. It takes no colour from under the `masks` shapes. Its picture is
// passed through `own`.
export default function inkFor(own, source, patch, masks) {
    if (patch.type === 'bar') {
        return { colour: BLACK };
    }
    const grid = gridOf(patch, source);
    const isSmooth = patch.type === 'blur';
    const cells = own(averageCells(source, grid, masks, SAMPLES_A_CELL[patch.type]));
    const image = isSmooth ? own(blurCells(own, cells, grid)) : cells;
    return { image, area: grid.area, angle: grid.angle, isSmooth };
}
