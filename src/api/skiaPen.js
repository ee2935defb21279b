'worklet';
import { BlendMode, Skia } from '@shopify/react-native-skia';
import { colourPaint, imagePaint, scoped } from './skia';

// A pen is a function (path, ink) that fills an SkPath. Covers are drawn with nothing else.
// An ink is { colour }, or { image, area, angle, isSmooth } as for `imagePaint`.

// Inks, for this pen only, that leave their path transparent. The hard one takes whole pixels.
export const ERASER = { erases: true, isSmooth: true };
export const HARD_ERASER = { erases: true, isSmooth: false };

function paintFor(ink) {
    if (ink.erases) {
        const paint = Skia.Paint();
        paint.setAntiAlias(ink.isSmooth);
        paint.setBlendMode(BlendMode.Clear);
        return paint;
    }
    return ink.image ? imagePaint(ink) : colourPaint(ink.colour);
}

// With a `colourFilter`, every ink passes through it.
export default function skiaPen(canvas, colourFilter) {
    return (path, ink) =>
        scoped((own) => {
            const paint = own(paintFor(ink));
            if (colourFilter) {
                paint.setColorFilter(colourFilter);
            }
            canvas.drawPath(path, paint);
        });
}
