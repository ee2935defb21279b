'worklet';
import { PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import { colourPaint } from '../../../api/skia';
import { palette } from '../../../styles/theme';

// The paints and paths of one frame. Each is made once, however many faces use it, and is disposed
// with the scope that `own` belongs to.
export default function createPens(own) {
    const made = {};
    const once = (key, make) => {
        made[key] = made[key] ?? own(make());
        return made[key];
    };

    const line = (colour, width, dash = 0) =>
        once(`${colour} ${width} ${dash}`, () => {
            const paint = colourPaint(colour);
            paint.setStyle(PaintStyle.Stroke);
            paint.setStrokeWidth(width);
            if (dash) {
                paint.setPathEffect(own(Skia.PathEffect.MakeDash([dash, dash / 2], 0)));
            }
            return paint;
        });

    return {
        line,
        fill: (colour) => once(colour, () => colourPaint(colour)),
        path: (svg) => once(svg, () => Skia.Path.MakeFromSVGString(svg)),

        lettering: (colour) =>
            once(`lettering ${colour}`, () => {
                const paint = line(colour, 1.3).copy();
                paint.setStrokeCap(StrokeCap.Round);
                paint.setStrokeJoin(StrokeJoin.Round);
                return paint;
            }),

        // A dark paint and a light one. Drawn in turn, they make a line that reads on any photo.
        twoTone: (width, colour, dash) => [
            line(palette.charcoal, width + 1.5),
            line(colour ?? palette.white, width, dash),
        ],
    };
}
