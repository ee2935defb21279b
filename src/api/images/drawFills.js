// Fills finished paths with finished pictures on a browser's own canvas, which does that ten times as
// fast as Skia's WebAssembly build. Skia has worked out both, so nothing here knows of shapes or styles.
import toPath2D from './toPath2D';

// A pattern cannot repeat its edge. A tile of four mirror images comes to the same for the pixel or
// two by which a path overhangs its image, and is as opaque everywhere.
function mirroredTile({ data, width, height }) {
    const tile = new ImageData(2 * width, 2 * height);
    const [from, to] = [data, tile.data].map(({ buffer }) => new Uint32Array(buffer));
    for (let y = 0; y < height; y++) {
        const top = y * 2 * width;
        const bottom = (2 * height - 1 - y) * 2 * width;
        for (let left = 0, right = 2 * width - 1; left < width; left++, right--) {
            const pixel = from[y * width + left];
            to[top + left] = to[top + right] = to[bottom + left] = to[bottom + right] = pixel;
        }
    }
    return createImageBitmap(tile);
}

function patternOf(context, tile, { matrix, isSmooth }) {
    const pattern = context.createPattern(tile, 'repeat');
    pattern.setTransform(matrix);
    context.imageSmoothingEnabled = isSmooth;
    // The better filter is needed only to shrink, and takes twice as long.
    const scale = Math.hypot(matrix.a, matrix.b) * context.getTransform().a;
    context.imageSmoothingQuality = scale < 1 ? 'medium' : 'low';
    return pattern;
}

// Returns a function that resolves with the port's next message.
function readerOf(port) {
    const reader = new ReadableStream({
        start(stream) {
            port.onmessage = ({ data }) => stream.enqueue(data);
            port.onmessageerror = () => stream.error(new Error('A fill was lost on its way'));
        },
    }).getReader();
    return async () => (await reader.read()).value;
}

// Draws the fills that come through `port`, until a null. A fill is { commands, ink }, and an ink is
// { colour } or { picture, pixels, matrix, isSmooth }. Pictures are numbered, and their `pixels` come once.
export default async function drawFills(context, port) {
    const next = readerOf(port);
    const tiles = [];
    try {
        for (let fill = await next(); fill; fill = await next()) {
            const { commands, ink } = fill;
            if (ink.pixels) {
                tiles[ink.picture] = await mirroredTile(ink.pixels);
            }
            context.fillStyle = ink.colour ?? patternOf(context, tiles[ink.picture], ink);
            context.fill(toPath2D(commands));
            // A canvas puts off its drawing until it is read, and would then do it all at the end.
            context.getImageData(0, 0, 1, 1);
        }
    } finally {
        tiles.forEach((tile) => tile.close());
        port.close();
    }
}
