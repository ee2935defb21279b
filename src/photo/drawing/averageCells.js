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
function sumCells(pixels, grid, across) {
    const sums = new Float64Array(grid.width * grid.height * 4);
    const total = [0, 0, 0, 0];
    let at = 0;
    for (let y = 0; y < grid.height * across; y++) {
        for (let column = 0; column < grid.width; column++) {
            const cell = (Math.floor(y / across) * grid.width + column) * 4;
            for (let byte = 0; byte < across * 4; byte++) {
                sums[cell + (byte & 3)] += pixels[at];
                total[byte & 3] += pixels[at++];
            }
        }
    }
    const colours = new Uint8Array(sums.length).fill(255);
    for (let cell = 0; cell < sums.length; cell += 4) {
        const isEmpty = sums[cell + 3] < LEAST_WEIGHT * 255 * across ** 2;
        const weight = isEmpty ? total[3] : sums[cell + 3];
        for (let channel = 0; channel < 3; channel++) {
            const sum = isEmpty ? total[channel] : sums[cell + channel];
            colours[cell + channel] = weight ? Math.round((255 * sum) / weight) : NEUTRAL_GREY;
        }
    }
    return colours;
}

// How many samples to take along a cell that is `side` pixels of the source's copy wide.
function samplesAcross(side, cells, finest) {
    const limit = clamp(2 ** Math.floor(Math.log2(MOST_SAMPLES / cells) / 2), 4, finest);
    const count = clamp(2 ** Math.ceil(Math.log2(side)), 1, limit);
    // Skia samples the halved copy in which the samples are one to two pixels apart. Near two, they all
    // land on the same colour of a fine pattern, so a quarter fewer move them on to the next copy.
    let apart = side / count;
    while (apart > 2.001) {
        apart /= 2;
    }
    return apart > 1.501 ? 0.75 * count : count;
}

// An image with one pixel for each cell of the grid. What lies under the `masks` covers is left out.
// A cell is sampled up to `finest` times along a side.
export default function averageCells(source, grid, masks, finest) {
    const { crop, area, angle, cell } = grid;
    const cells = grid.width * grid.height;
    const pixel = source.width / source.image.width();

    let across = samplesAcross(cell / pixel, cells, finest);
    let size = { width: grid.width * across, height: grid.height * across };
    const margin = 1 + SPREAD * Math.max(pixel, cell / across);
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
        while (across % 2 === 0 && cells * across ** 2 > MOST_SUMMED) {
            across /= 2;
            size = { width: grid.width * across, height: grid.height * across };
            samples = own(paintImage(size, (canvas) => drawWhole(canvas, samples, rectOf(size))));
        }
        const pixels = samples.readPixels(0, 0, pixelFormat(size));
        const data = own(Skia.Data.fromBytes(sumCells(pixels, grid, across)));
        const format = { ...pixelFormat(grid), alphaType: AlphaType.Opaque };
        return Skia.Image.MakeImage(format, data, grid.width * 4);
    });
}
