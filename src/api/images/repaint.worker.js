// The browser's side of painter.js: it draws the fills that it is sent on a picture, and encodes that.
import { expose } from 'comlink';
import files from '../files.web';
import { bytesOf, withContext } from './canvas';
import drawFills from './drawFills';
import requireSize from './requireSize';

const decode = async (name) => createImageBitmap(await files.blob(name));

// A worker's first use of a canvas can wait for the page's thread, which is busy during an export.
withContext({ width: 1, height: 1 }, (context) => {
    context.putImageData(new ImageData(1, 1), 0, 0);
    return context.canvas.convertToBlob({ type: 'image/jpeg' });
});

expose({
    repaint: (name, fillsPort, options) =>
        withContext(options.size, async (context) => {
            const bitmap = await decode(name);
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
            const bitmap = await decode(name);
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
