'worklet';
import { AlphaType, BlendMode, Skia } from '@shopify/react-native-skia';
import { centreOf, rectAround } from '../../editing/geometry';
import fillShape from './fillShape';
import { drawPart, frameOn, paintImage, pixelFormat, resized, scoped } from './skia';

// The smallest copy of the photo is used in which a cell is still this many pixels wide.
const LEAST_PIXELS_A_CELL = 8;

// A cell with less than this share of its pixels to go on takes the whole region's colour.
const LEAST_WEIGHT = 0.05;
const NEUTRAL_GREY = 128;

// Cells of this size, centred on the crop. One that is larger than the crop shrinks to it.
export function gridOver(crop, cell) {
    const count = (side) => Math.max(1, Math.ceil(side / cell - 1e-6));
    const width = count(crop.w);
    const height = count(crop.h);
    const span = (cells, side) => (cells === 1 ? side : cells * cell);
    const area = rectAround(centreOf(crop), span(width, crop.w), span(height, crop.h));
    return { width, height, cell, crop, area };
}

// Bilinear sampling reads every pixel only down to half size. So a cell `pixels` wide is first drawn
// at `last` × 2^halvings pixels, just over half of that, and then halved. The rest is summed.
function shrinkPlan(pixels, finest) {
    const halvings = Math.max(0, Math.floor(Math.log2(pixels / 2 / finest)));
    return { halvings, last: Math.ceil(pixels / 2 / 2 ** halvings) };
}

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
export default function averageCells(source, grid, masks) {
    const { crop, area } = grid;
    const sharpEnough = source.images.filter(
        (copy) => (grid.cell * copy.width()) / source.width >= LEAST_PIXELS_A_CELL,
    );
    const image = sharpEnough[sharpEnough.length - 1] ?? source.images[0];
    const scaleX = image.width() / source.width;
    const scaleY = image.height() / source.height;

    // Summing is slow without a JIT, so Skia takes a large grid nearly all the way.
    const finest = grid.width * grid.height > 400 ? 1 : 4;
    const across = shrinkPlan((area.w / grid.width) * scaleX, finest);
    const down = shrinkPlan((area.h / grid.height) * scaleY, finest);
    const sizeAfter = (step) => ({
        width: grid.width * across.last * 2 ** Math.max(0, across.halvings - step),
        height: grid.height * down.last * 2 ** Math.max(0, down.halvings - step),
    });
    const steps = Math.max(across.halvings, down.halvings);

    return scoped((own) => {
        let shrunk = own(
            paintImage(sizeAfter(0), (canvas) => {
                frameOn(canvas, area, sizeAfter(0));
                const { x, y, w, h } = crop;
                const part = { x: x * scaleX, y: y * scaleY, w: w * scaleX, h: h * scaleY };
                drawPart(canvas, image, part, crop);
                const eraser = own(Skia.Paint());
                eraser.setAntiAlias(false);
                eraser.setBlendMode(BlendMode.Clear);
                masks.forEach((mask) => fillShape(canvas, mask, eraser, 2 / scaleX));
            }),
        );
        for (let step = 1; step <= steps; step++) {
            shrunk = own(resized(shrunk, sizeAfter(step)));
        }
        const pixels = shrunk.readPixels(0, 0, pixelFormat(sizeAfter(steps)));
        const data = own(Skia.Data.fromBytes(sumCells(pixels, grid, across.last, down.last)));
        const format = { ...pixelFormat(grid), alphaType: AlphaType.Opaque };
        return Skia.Image.MakeImage(format, data, grid.width * 4);
    });
}
