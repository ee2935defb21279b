import { Skia } from '@shopify/react-native-skia';
import skiaPen from '../../api/skiaPen';
import { rectOf } from '../../editing/geometry';
import drawCovers from './drawCovers';
import { BACKDROP, drawSource, drawWhole, frameOn, paintImage } from './pictures';

// A new image of the part `rect` of a photo with its covers. It has `scale` pixels for each source
// pixel, or as many as the source's copy has.
export default function paintPart(source, covers, rect, scale) {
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
