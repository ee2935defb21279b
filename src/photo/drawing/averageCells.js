'worklet';
import { AlphaType, ClipOp, Skia } from '@shopify/react-native-skia';
import { pixelFormat, scoped, skRect } from '../../api/skia';
import skiaPen, { HARD_ERASER } from '../../api/skiaPen';
import {
    boundsOf,
    centreOf,
    clamp,
    cornersOf,
    inflate,
    overlaps,
    rectOf,
} from '../../editing/geometry';
import { extentOf, outlineOf } from '../../editing/shapes';
import { fillOutlines } from './paths';
import { drawSource, drawWhole, frameOn, paintImage } from './pictures';

// Summing is slow without a JIT, so Skia halves the samples until there are at most this many.
const MOST_SUMMED = 4096;

// A grid of many cells takes fewer samples of each, to stay near this many.
const MOST_SAMPLES = 65536;

// Scaling spreads a pixel by up to this many samples, so a mask is that much wider than its cover.
const SPREAD = 2.5;

// A cell with less than this share of its pixels to go on takes the whole region's colour.
const LEAST_WEIGHT = 0.05;
const NEUTRAL_GREY = 128;

// Each cell's mean colour, opaque. Pixels count by their alpha, so what is transparent, off the
// photo or masked adds nothing.
function sumCells(pixels, grid, across, down) {
    const sums = new Float64Array(grid.width * grid.height * 4);
    const total = [0, 0, 0, 0];
    let at = 0;
    for (let y = 0; y < grid.height * down; y++) {
        for (let column = 0; column < grid.width; column++) {
            const cell = (Math.floor(y / down) * grid.width + column) * 4;
            for (let byte = 0; byte < across * 4; byte++) {
                sums[cell + (byte & 3)] += pixels[at];
                total[byte & 3] += pixels[at++];
            }
        }
    }
    const colours = new Uint8Array(sums.length).fill(255);
    for (let cell = 0; cell < sums.length; cell += 4) {
        const isEmpty = sums[cell + 3] < LEAST_WEIGHT * 255 * across * down;
        const weight = isEmpty ? total[3] : sums[cell + 3];
        for (let channel = 0; channel < 3; channel++) {
            const sum = isEmpty ? total[channel] : sums[cell + channel];
            colours[cell + channel] = weight ? Math.round((255 * sum) / weight) : NEUTRAL_GREY;
        }
    }
    return colours;
}

// An image with one pixel for each cell of the grid. What lies under the `masks` covers is left out.
// A cell is sampled up to `finest` times along a side.
export default function averageCells(source, grid, masks, finest) {
    const { crop, area, angle } = grid;
    const cells = grid.width * grid.height;
    const pixel = source.width / source.image.width();

    // A power of two along each side of a cell, and up to the limit one for each pixel, so none is skipped.
    const limit = clamp(2 ** Math.floor(Math.log2(MOST_SAMPLES / cells) / 2), 4, finest);
    const samplesAlong = (side) => clamp(2 ** Math.ceil(Math.log2(side / pixel)), 1, limit);
    let across = samplesAlong(area.w / grid.width);
    let down = samplesAlong(area.h / grid.height);
    let size = { width: grid.width * across, height: grid.height * down };
    const margin = 1 + SPREAD * Math.max(pixel, area.w / size.width, area.h / size.height);
    const read = inflate(boundsOf(cornersOf(crop, angle)), margin);
    const near = masks.filter((mask) => overlaps(extentOf(mask), read));
    const centre = centreOf(area);

    return scoped((own) => {
        let samples = own(
            paintImage(size, (canvas) => {
                frameOn(canvas, area, size);
                canvas.rotate((-angle * 180) / Math.PI, centre.x, centre.y);
                canvas.save();
                canvas.clipRect(skRect(rectOf(source)), ClipOp.Intersect, true);
                drawSource(canvas, source, crop, angle);
                canvas.restore();
                fillOutlines(
                    skiaPen(canvas),
                    near.map((mask) => outlineOf(mask, margin)),
                    HARD_ERASER,
                );
            }),
        );
        while (across * down > 1 && cells * across * down > MOST_SUMMED) {
            across = Math.ceil(across / 2);
            down = Math.ceil(down / 2);
            size = { width: grid.width * across, height: grid.height * down };
            samples = own(paintImage(size, (canvas) => drawWhole(canvas, samples, rectOf(size))));
        }
        const pixels = samples.readPixels(0, 0, pixelFormat(size));
        const data = own(Skia.Data.fromBytes(sumCells(pixels, grid, across, down)));
        const format = { ...pixelFormat(grid), alphaType: AlphaType.Opaque };
        return Skia.Image.MakeImage(format, data, grid.width * 4);
    });
}
