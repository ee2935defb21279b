// A canvas in main memory, which has no GPU's size limit and is quick to read back.
export function makeContext({ width, height }) {
    const context = new OffscreenCanvas(width, height).getContext('2d', {
        willReadFrequently: true,
    });
    context.imageSmoothingQuality = 'high';
    return context;
}

export async function withContext(size, work) {
    const context = makeContext(size);
    try {
        return await work(context);
    } finally {
        // Frees the pixels at once, where the garbage collector would take its time.
        context.canvas.width = 0;
    }
}
