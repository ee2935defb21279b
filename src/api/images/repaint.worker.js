// The browser's side of painter.js: it draws the fills that it is sent on a picture, and encodes that.
import { expose } from 'comlink';
import { bytesOf, withContext } from './canvas';
import drawFills from './drawFills';
import requireSize from './requireSize';

expose({
    repaint: (blob, fillsPort, options) =>
        withContext(options.size, async (context) => {
            const decoding = createImageBitmap(blob);
            // A canvas's first use can wait for the page's thread, which is about to be busy.
            context.putImageData(new ImageData(1, 1), 0, 0);
            const bitmap = await decoding;
            try {
                requireSize(bitmap, options.size);
                context.drawImage(bitmap, 0, 0);
            } finally {
                bitmap.close();
            }
            // A canvas puts off its drawing, which would then wait for the fills.
            context.getImageData(0, 0, 1, 1);
            await drawFills(context, fillsPort);
            return bytesOf(context, options);
        }),

    paintOver: (pixels, fillsPort, { span, quality }) =>
        withContext(pixels, async (context) => {
            context.putImageData(pixels, 0, 0);
            context.scale(pixels.width / span.width, pixels.height / span.height);
            await drawFills(context, fillsPort);
            const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality });
            return new globalThis.FileReaderSync().readAsDataURL(blob);
        }),
});
