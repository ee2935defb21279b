// The browser's side of painter.js: it draws the fills that it is sent on a picture, and encodes that.
import { expose } from 'comlink';
import files from '../files.web';
import { bytesOf, withContext } from './canvas';
import drawFills from './drawFills';
import requireSize from './requireSize';

expose({
    repaint: (name, fillsPort, onReady, options) =>
        withContext(options.size, async (context) => {
            const decoding = createImageBitmap(await files.blob(name));
            // A canvas's first use waits for the page's thread, which is busy once the fills begin.
            context.putImageData(new ImageData(1, 1), 0, 0);
            onReady();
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

    paintOver: (name, fillsPort, { size, span, backdrop, quality }) =>
        withContext(size, async (context) => {
            const bitmap = await createImageBitmap(await files.blob(name));
            context.fillStyle = backdrop;
            context.fillRect(0, 0, size.width, size.height);
            context.drawImage(bitmap, 0, 0, size.width, size.height);
            bitmap.close();
            context.scale(size.width / span.width, size.height / span.height);
            await drawFills(context, fillsPort);
            const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality });
            return new globalThis.FileReaderSync().readAsDataURL(blob);
        }),
});
