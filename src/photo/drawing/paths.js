'worklet';
import { Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import { scoped } from '../../api/skia';
import { EDGE } from '../../editing/covers';
import { cornersOf, roundOut } from '../../editing/geometry';
import { extentOf, fillsExtent, outlineOf } from '../../editing/shapes';

// In a browser this is several times as fast as the builder's own addPoly.
function addLine(builder, points) {
    builder.moveTo(points[0].x, points[0].y);
    for (let i = 1; i < points.length; i++) {
        builder.lineTo(points[i].x, points[i].y);
    }
    return builder;
}

// The one place where outlines become a path to fill. They all run clockwise, so overlaps add up.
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

// The outline that is filled to hide a shape. It takes in the whole of every pixel inside.
export function coveredOutline(shape, edge) {
    return fillsExtent(shape)
        ? boxOutline(roundOut(extentOf(shape)))
        : outlineOf(shape, edge ?? EDGE);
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
