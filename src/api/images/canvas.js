import { transfer } from 'comlink';

// Lends `work` a canvas in main memory, which has no GPU's size limit and is quick to read back.
export async function withContext({ width, height }, work) {
    const context = new OffscreenCanvas(width, height).getContext('2d', {
        willReadFrequently: true,
    });
    context.imageSmoothingQuality = 'high';
    try {
        return await work(context);
    } finally {
        // Frees the pixels at once, where the garbage collector would take its time.
        context.canvas.width = 0;
    }
}

export async function bytesOf(context, { mimeType, quality }) {
    const blob = await context.canvas.convertToBlob({ type: mimeType, quality });
    const bytes = new Uint8Array(await blob.arrayBuffer());
    return transfer(bytes, [bytes.buffer]);
}

export const wholeOf = ({ width, height }) => ({ x: 0, y: 0, w: width, h: height });

// The part `rect` of a bitmap at half its size. A canvas's quick filter averages properly by halves
// and no more. Its better ones are slower, and leave copies in a cache that cannot be emptied.
export function halve(bitmap, { x, y, w, h } = wholeOf(bitmap)) {
    const [width, height] = [Math.ceil(w / 2), Math.ceil(h / 2)];
    return withContext({ width, height }, (context) => {
        context.imageSmoothingQuality = 'low';
        context.drawImage(bitmap, x, y, w, h, 0, 0, width, height);
        return context.canvas.transferToImageBitmap();
    });
}

// Frees an array of pixels at once, by giving it away to a port that nobody reads. Detaching it
// with `transfer(0)` will not do: Chromium then keeps an ImageData's pixels even longer.
export function free({ buffer }) {
    const { port1, port2 } = new MessageChannel();
    port1.postMessage(null, [buffer]);
    port2.close();
    port1.close();
}
