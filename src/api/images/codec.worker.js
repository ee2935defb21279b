// Decodes, scales and encodes with the browser's codecs. Every canvas is sRGB.
import { expose, transfer } from 'comlink';
import { bytesOf, halve, wholeOf, withContext } from './canvas';

const opened = new Map();
let lastKey = 0;

// A canvas hands over straight alpha, and Skia works in premultiplied.
function premultiply(pixels) {
    for (let at = 0; at < pixels.length; at += 4) {
        if (pixels[at + 3] < 255) {
            const factor = pixels[at + 3] / 255;
            pixels[at] *= factor;
            pixels[at + 1] *= factor;
            pixels[at + 2] *= factor;
        }
    }
    return pixels;
}

async function withDrawn(bitmap, rect, size, work) {
    const { x, y, w, h } = rect ?? wholeOf(bitmap);
    if (w > 2 * size.width || h > 2 * size.height) {
        const half = await halve(bitmap, { x, y, w, h });
        return withDrawn(half, null, size, work).finally(() => half.close());
    }
    return withContext(size, (context) => {
        context.imageSmoothingQuality = 'low';
        context.drawImage(bitmap, x, y, w, h, 0, 0, size.width, size.height);
        return work(context);
    });
}

const pixelsOf = (context) =>
    context.getImageData(0, 0, context.canvas.width, context.canvas.height).data;

function turned(bitmap, { mirror, degrees }) {
    const { width, height } = bitmap;
    const size = degrees % 180 ? { width: height, height: width } : { width, height };
    return withContext(size, (context) => {
        context.translate(size.width / 2, size.height / 2);
        context.rotate((degrees * Math.PI) / 180);
        context.scale(mirror ? -1 : 1, 1);
        context.imageSmoothingEnabled = false;
        context.drawImage(bitmap, -width / 2, -height / 2);
        bitmap.close();
        return context.canvas.transferToImageBitmap();
    });
}

function joinStrips({ strips, ...size }) {
    return withContext(size, (context) => {
        for (const { bitmap, y } of strips) {
            context.drawImage(bitmap, 0, y);
            bitmap.close();
        }
        return context.canvas.transferToImageBitmap();
    });
}

expose({
    // `source` is a file, or the strips of a decoded HEIC.
    async open(source, turn) {
        const decoded = await (source.strips ? joinStrips(source) : createImageBitmap(source));
        const bitmap = turn ? await turned(decoded, turn) : decoded;
        opened.set(++lastKey, bitmap);
        return { key: lastKey, width: bitmap.width, height: bitmap.height };
    },

    hasTransparency: (key, size) =>
        withDrawn(opened.get(key), null, size, (context) =>
            pixelsOf(context).some((value, at) => at % 4 === 3 && value < 255),
        ),

    encodeCopy: (key, options) =>
        withDrawn(opened.get(key), options.rect, options.size, (context) =>
            bytesOf(context, options),
        ),

    close(key) {
        opened.get(key)?.close();
        opened.delete(key);
    },

    async decode(blob, rect, size) {
        const bitmap = await createImageBitmap(blob);
        const { width, height } = size ?? bitmap;
        try {
            const pixels = await withDrawn(bitmap, rect, { width, height }, pixelsOf);
            return transfer({ pixels: premultiply(pixels), width, height }, [pixels.buffer]);
        } finally {
            bitmap.close();
        }
    },
});
