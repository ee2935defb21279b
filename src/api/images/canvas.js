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
