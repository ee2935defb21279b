'worklet';
import { BlendMode, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import { colourPaint, imagePaint, scoped, skRect } from './skia';

// A pen is a function (outline, ink) that fills the outline. Covers are drawn with nothing else.
//
// An outline is { rect }, { oval } or { line, width }, where a line has round ends and two points or
// more. An ink is { colour }, or { image, area, isSmooth } as for `imagePaint`.

// An ink, for this pen only, that leaves its outline transparent.
export const ERASER = { erases: true };

function paintFor(ink) {
    if (ink.erases) {
        const paint = Skia.Paint();
        paint.setAntiAlias(false);
        paint.setBlendMode(BlendMode.Clear);
        return paint;
    }
    return ink.image ? imagePaint(ink) : colourPaint(ink.colour);
}

export default function skiaPen(canvas) {
    return ({ rect, oval, line, width }, ink) =>
        scoped((own) => {
            const paint = own(paintFor(ink));
            if (rect) {
                canvas.drawRect(skRect(rect), paint);
            } else if (oval) {
                canvas.drawOval(skRect(oval), paint);
            } else {
                paint.setStyle(PaintStyle.Stroke);
                paint.setStrokeCap(StrokeCap.Round);
                paint.setStrokeJoin(StrokeJoin.Round);
                paint.setStrokeWidth(width);
                const path = own(Skia.PathBuilder.Make()).addPoly(line, false);
                canvas.drawPath(own(path.build()), paint);
            }
        });
}
