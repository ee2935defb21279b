// Decodes its share of a HEIC's rows of tiles, as strips of the upright sRGB picture.
import { expose, transfer } from 'comlink';
import createLibheif from 'libheif-js/libheif-wasm/libheif';
import { withContext } from './canvas';
import readHeif from './heifReader';

function decodeRow(picture, row, size) {
    const [top, bottom] = [picture.rowStart(row), picture.rowStart(row + 1)];
    return withContext({ width: picture.width, height: bottom - top }, (context) => {
        for (let column = 0; column < picture.columns; column++) {
            const { pixels, x, y } = picture.tile(column, row);
            context.putImageData(pixels, x, y - top);
        }
        return withContext(size, (scaled) => {
            scaled.drawImage(context.canvas, 0, 0, size.width, size.height);
            return scaled.canvas.transferToImageBitmap();
        });
    });
}

expose({
    async decode(blob, { wasm, reduceTo, lane, lanes }) {
        const wasmBinary = await (await fetch(wasm)).arrayBuffer();
        const heif = createLibheif({ wasmBinary });
        const picture = readHeif(heif, new Uint8Array(await blob.arrayBuffer()));

        const scale = Math.min(1, (reduceTo || Infinity) / Math.max(picture.width, picture.height));
        const scaled = (length) => Math.round(length * scale);
        const [width, height] = [scaled(picture.width), scaled(picture.height)];

        const strips = [];
        for (let row = lane; row < picture.rows; row += lanes) {
            const [y, end] = [scaled(picture.rowStart(row)), scaled(picture.rowStart(row + 1))];
            if (end > y) {
                strips.push({
                    y,
                    bitmap: await decodeRow(picture, row, { width, height: end - y }),
                });
            }
        }
        return transfer(
            { width, height, strips },
            strips.map(({ bitmap }) => bitmap),
        );
    },
});
