// Makes an export. It has a worker to itself, so that no picture for the screen waits behind it.
import { expose } from 'comlink';
import { bytesOf, withContext } from './canvas';
import drawFills from './drawFills';
import requireSize from './requireSize';

expose({
    repaint: (blob, getFills, options) =>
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
            await drawFills(context, await getFills());
            return bytesOf(context, options);
        }),
});
