'worklet';
import { Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import { scoped } from '../../api/skia';
import { cornersOf, roundOut } from '../../editing/geometry';
import { extentOf, fillsExtent, outlineOf } from '../../editing/shapes';

// A pixel whose centre is inside a shape reaches up to half its diagonal beyond, rounded up here.
const HALF_DIAGONAL = 0.8;

// A line's round ends and joins are drawn as chords, which fall short by up to this many pixels.
const CURVE_ERROR = 0.7;

// In a browser this is several times as fast as the builder's own addPoly.
function addLine(builder, points) {
    builder.moveTo(points[0].x, points[0].y);
    for (let i = 1; i < points.length; i++) {
        builder.lineTo(points[i].x, points[i].y);
    }
    return builder;
}

// The one place where outlines become a path to fill. Shapes run clockwise, so overlaps add up.
export function pathFrom(outlines) {
    return scoped((own) => {
        const builder = own(Skia.PathBuilder.Make());
        for (const { points, width } of outlines) {
            if (width) {
                const line = own(addLine(own(Skia.PathBuilder.Make()), points).build());
                const round = { width, cap: StrokeCap.Round, join: StrokeJoin.Round };
                builder.addPath(own(Skia.Path.Stroke(line, round)));
            } else {
                addLine(builder, points).close();
            }
        }
        return builder.build();
    });
}

// A shape as a path in source pixels, for the caller to dispose. A stroke's path crosses itself.
export function pathOf(shape) {
    return pathFrom([outlineOf(shape)]);
}

export function boxOutline(rect, angle) {
    return { points: cornersOf(rect, angle), width: 0 };
}

// The outline that is filled to hide a shape, which takes in the whole of every pixel inside it. `inset`
// pulls a smoothed edge back by that many pixels.
export function coveredOutline(shape, inset = 0) {
    if (fillsExtent(shape)) {
        return boxOutline(roundOut(extentOf(shape)));
    }
    const { points, width } = outlineOf(shape, HALF_DIAGONAL - inset);
    return { points, width: width && width + 2 * CURVE_ERROR };
}

export function fillOutlines(pen, outlines, ink) {
    if (outlines.length) {
        scoped((own) => pen(own(pathFrom(outlines)), ink));
    }
}

export function fillShapes(pen, shapes, ink) {
    const outlines = shapes.map((shape) => coveredOutline(shape));
    fillOutlines(pen, outlines, ink);
}
