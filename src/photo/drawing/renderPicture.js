import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { scoped } from '../../api/skia';
import skiaPen from '../../api/skiaPen';
import { rectOf } from '../../editing/geometry';
import drawCovers from './drawCovers';
import { withSource } from './loadSource';
import { BACKDROP, drawSource, drawWhole, frameOn, paintImage } from './pictures';

const QUALITY = 88;

// A new image of the part `rect` of a photo with its covers. It has `scale` pixels for each source
// pixel, or as many as the source's copy has.
export function paintPart(source, covers, rect, scale) {
    const sharpest = source.image.width() / source.width;
    const length = (side) => Math.max(1, Math.round(side * Math.min(scale, sharpest)));
    const size = { width: length(rect.w), height: length(rect.h) };
    return paintImage(size, (canvas) => {
        canvas.drawColor(Skia.Color(BACKDROP));
        frameOn(canvas, rect, size);
        if (scale < sharpest) {
            drawSource(canvas, source, rect);
        } else {
            drawWhole(canvas, source.image, rectOf(source));
        }
        drawCovers(skiaPen(canvas), source, covers, rect);
    });
}

// The same as a data URI, at most `longest` pixels on a side. Pictures for the screen stay in memory,
// so no file has to be cleaned up after them.
export function renderPart(source, covers, rect, longest) {
    const scale = longest / Math.max(rect.w, rect.h);
    const jpeg = scoped((own) =>
        own(paintPart(source, covers, rect, scale)).encodeToBase64(ImageFormat.JPEG, QUALITY),
    );
    return `data:image/jpeg;base64,${jpeg}`;
}

export function renderPhoto(photo, covers, longest) {
    return withSource(photo, (source) => renderPart(source, covers, rectOf(source), longest));
}
