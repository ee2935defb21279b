// Fills finished paths with finished pictures on a browser's own canvas, which does that ten times as
// fast as Skia's WebAssembly build. Skia has worked out both, so nothing here knows of shapes or styles.
import memoize from 'lodash/memoize';
import toPath2D from './toPath2D';

// A pattern cannot repeat its edge. A tile of four mirror images comes to the same for the pixel or
// two by which a path overhangs its image, and is as opaque everywhere.
function mirroredTile({ data, width, height }) {
    const tile = new ImageData(2 * width, 2 * height);
    const [from, to] = [data, tile.data].map(({ buffer }) => new Uint32Array(buffer));
    for (let y = 0; y < height; y++) {
        const row = from.subarray(y * width, (y + 1) * width);
        const mirrored = row.slice().reverse();
        for (const line of [y, tile.height - 1 - y]) {
            to.set(row, line * tile.width);
            to.set(mirrored, line * tile.width + width);
        }
    }
    return createImageBitmap(tile);
}

function patternOf(context, tile, { matrix, isSmooth }) {
    const pattern = context.createPattern(tile, 'repeat');
    pattern.setTransform(matrix);
    context.imageSmoothingEnabled = isSmooth;
    // The better filter is needed only to shrink, and takes twice as long.
    context.imageSmoothingQuality = Math.hypot(matrix.a, matrix.b) < 1 ? 'medium' : 'low';
    return pattern;
}

// A fill is { commands, ink }. The ink is { colour }, or { image, matrix, isSmooth } with an ImageData.
export default async function drawFills(context, fills) {
    const tileOf = memoize(mirroredTile);
    const tiles = await Promise.all(fills.map(({ ink }) => ink.image && tileOf(ink.image)));
    fills.forEach(({ commands, ink }, index) => {
        context.fillStyle = ink.image ? patternOf(context, tiles[index], ink) : ink.colour;
        context.fill(toPath2D(commands));
    });
    tiles.forEach((tile) => tile?.close());
}
