import { Skia } from '@shopify/react-native-skia';
import skiaPen from '../../api/skiaPen';
import { rectOf } from '../../editing/geometry';
import drawCovers from './drawCovers';
import { BACKDROP, drawSource, drawWhole, frameOn, paintImage } from './pictures';

const sharpestScale = (source) => source.image.width() / source.width;

// The size of the part `rect` at `scale` pixels for each source pixel, or as many as the copy has.
export function sizeOfPart(source, rect, scale) {
    const length = (side) => Math.max(1, Math.round(side * Math.min(scale, sharpestScale(source))));
    return { width: length(rect.w), height: length(rect.h) };
}

// A new image of that part of a photo, with its covers.
export default function paintPart(source, covers, rect, scale) {
    const size = sizeOfPart(source, rect, scale);
    return paintImage(size, (canvas) => {
        canvas.drawColor(Skia.Color(BACKDROP));
        frameOn(canvas, rect, size);
        if (scale < sharpestScale(source)) {
            drawSource(canvas, source, rect);
        } else {
            drawWhole(canvas, source.image, rectOf(source));
        }
        drawCovers(skiaPen(canvas), source, covers, rect);
    });
}
