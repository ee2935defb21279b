'worklet';
import { PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import { inflate, roundOut } from '../../editing/geometry';
import { scoped, skRect } from './skia';

// A curved edge is smoothed outside the shape, so every pixel inside it is fully covered.
export const EDGE = 1.5;

// Fills a cover's shape with `paint`, grown on every side by `margin` source pixels.
export default function fillShape(canvas, cover, paint, margin) {
    const { shape, bounds, line, strokeWidth } = cover;
    if (shape === 'rect') {
        canvas.drawRect(skRect(inflate(roundOut(bounds), margin)), paint);
    } else if (shape === 'ellipse') {
        canvas.drawOval(skRect(inflate(bounds, margin + EDGE)), paint);
    } else {
        scoped((own) => {
            const ink = own(paint.copy());
            ink.setStyle(PaintStyle.Stroke);
            ink.setStrokeCap(StrokeCap.Round);
            ink.setStrokeJoin(StrokeJoin.Round);
            ink.setStrokeWidth(strokeWidth + 2 * (margin + EDGE));
            // The first point goes in twice, so that a single one still makes a dot.
            const path = own(Skia.PathBuilder.Make()).addPoly([line[0], ...line], false);
            canvas.drawPath(own(path.build()), ink);
        });
    }
}
