// Lends a canvas in main memory, which has no GPU's size limit and is quick to read back. Its pixels
// are freed at once afterwards, where the garbage collector would take its time.
export async function withContext({ width, height }, work) {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.imageSmoothingQuality = 'high';
    try {
        return await work(context);
    } finally {
        canvas.width = 0;
    }
}
