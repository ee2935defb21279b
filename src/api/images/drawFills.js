// Does what the pen of skiaPen.js would on a browser's own canvas, which fills with a picture ten times
// as fast as Skia's WebAssembly build.
import memoize from 'lodash/memoize';

// A pattern cannot repeat its edge. A tile of four mirror images comes to the same for the pixel or
// two by which an outline overhangs its image, and is as opaque everywhere.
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

function stretched(context, tile, { image, area, isSmooth }) {
    const pattern = context.createPattern(tile, 'repeat');
    pattern.setTransform({
        a: area.w / image.width,
        d: area.h / image.height,
        e: area.x,
        f: area.y,
    });
    context.imageSmoothingEnabled = isSmooth;
    // The better filter is needed only to shrink, and takes twice as long.
    context.imageSmoothingQuality = area.w < image.width ? 'medium' : 'low';
    return pattern;
}

function fill(context, { rect, oval, line, width }, style) {
    context.fillStyle = context.strokeStyle = style;
    context.beginPath();
    if (rect) {
        context.fillRect(rect.x, rect.y, rect.w, rect.h);
    } else if (oval) {
        const { x, y, w, h } = oval;
        context.ellipse(x + w / 2, y + h / 2, w / 2, h / 2, 0, 0, 2 * Math.PI);
        context.fill();
    } else {
        context.lineCap = context.lineJoin = 'round';
        context.lineWidth = width;
        line.forEach(({ x, y }) => context.lineTo(x, y));
        context.stroke();
    }
}

// A fill is a pen's { outline, ink }, with an ImageData for the ink's image.
export default async function drawFills(context, fills) {
    const tileOf = memoize(mirroredTile);
    const tiles = await Promise.all(fills.map(({ ink }) => ink.image && tileOf(ink.image)));
    fills.forEach(({ outline, ink }, index) =>
        fill(context, outline, ink.image ? stretched(context, tiles[index], ink) : ink.colour),
    );
    tiles.forEach((tile) => tile?.close());
}
