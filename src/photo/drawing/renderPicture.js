import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { rectOf } from '../../editing/geometry';
import drawCovers from './drawCovers';
import loadSource, { copyFor } from './loadSource';
import { BACKDROP, drawWhole, frameOn, paintImage, scoped } from './skia';

const QUALITY = 88;

// The part `rect` of a photo with its covers, as a data URI at most `longest` pixels on a side.
// Pictures for the screen stay in memory, so no file has to be cleaned up after them.
export function renderPart(source, covers, rect, longest) {
    const sharpest = source.images[0].width() / source.width;
    const scale = Math.min(sharpest, longest / Math.max(rect.w, rect.h));
    const size = { width: Math.ceil(rect.w * scale), height: Math.ceil(rect.h * scale) };
    const draw = (canvas) => {
        canvas.drawColor(Skia.Color(BACKDROP));
        frameOn(canvas, rect, size);
        drawWhole(canvas, copyFor(source, scale), rectOf(source));
        drawCovers(canvas, source, covers, rect);
    };
    const jpeg = scoped((own) =>
        own(paintImage(size, draw)).encodeToBase64(ImageFormat.JPEG, QUALITY),
    );
    return `data:image/jpeg;base64,${jpeg}`;
}

export async function renderPhoto(photo, covers, longest) {
    const source = await loadSource(photo);
    return scoped((own) => {
        source.images.forEach(own);
        return renderPart(source, covers, rectOf(source), longest);
    });
}
