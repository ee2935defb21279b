// Random runs of everything that the Editor can do to an edit, and what must hold for the saved file.
import * as fc from 'fast-check';
import { range } from 'lodash';
import { isFace } from '../../src/editing/covers';
import * as edits from '../../src/editing/edit';
import { intersect, rectOf, roundOut } from '../../src/editing/geometry';
import { redo, undo } from '../../src/editing/history';
import * as shapes from '../../src/editing/shapes';
import { DEFAULT_STYLE } from '../../src/editing/styles';
import * as any from './arbitraries';
import { pngOf } from './pixels';

export const SIZE = { width: 390, height: 260 };

// Dots, exactly level lines and exactly upright ones.
const straightStroke = fc
    .tuple(any.point(SIZE), fc.constantFrom([0, 0], [90, 0], [0, -70]), any.number(4, 30))
    .map(([{ x, y }, [dx, dy], width]) =>
        shapes.strokeAlong(
            [
                { x, y },
                { x: x + dx, y: y + dy },
            ],
            width,
        ),
    );

const side = fc.constantFrom(-1, 0, 1);
const pull = fc.oneof(any.number(-80, 80), any.number(-80, 80), any.number(-2000, 2000));
const shift = any.number(-200, 200);

const operation = (values, change) =>
    fc.tuple(...values).map((chosen) => (edit) => change(edit, ...chosen));

// An operation on one of the edit's faces or regions.
const onTarget = (values, change) =>
    operation([fc.nat(), ...values], (edit, index, ...chosen) => {
        const targets = [...edit.faces, ...edit.regions];
        return targets.length ? change(edit, targets[index % targets.length], ...chosen) : edit;
    });

const ifOnPhoto = (change) => (edit, shape) =>
    shapes.paintsOn(shape, SIZE) ? change(edit, shape) : edit;
const add = ifOnPhoto(edits.addRegion);
const place = ifOnPhoto(edits.moveRegion);

const WEIGHTED_OPERATIONS = [
    [3, operation([any.region(SIZE)], add)],
    [3, operation([straightStroke], add)],
    [
        2,
        operation(
            [any.face(SIZE)],
            ifOnPhoto((edit, face) => edits.addFace(edit, face.bounds)),
        ),
    ],
    [
        6,
        onTarget([fc.record({ x: side, y: side }), pull, pull], (edit, target, ...drag) =>
            place(edit, shapes.resize(target, ...drag)),
        ),
    ],
    [
        3,
        onTarget([shift, shift], (edit, target, dx, dy) =>
            place(edit, shapes.moveBy(target, dx, dy)),
        ),
    ],
    [
        2,
        onTarget([any.angle], (edit, target, angle) =>
            shapes.canTurn(target) ? place(edit, { ...target, angle }) : edit,
        ),
    ],
    [
        2,
        onTarget([], (edit, target) =>
            isFace(target)
                ? edits.toggleFace(edit, target.id)
                : add(edit, shapes.moveBy(target, 12, 12)),
        ),
    ],
    [
        1,
        onTarget([], (edit, target) =>
            (isFace(target) ? edits.dismissFace : edits.deleteRegion)(edit, target.id),
        ),
    ],
    [4, onTarget([any.style], (edit, target, style) => edits.setStyle(edit, style, target.id))],
    [1, operation([any.style], edits.setStyle)],
    [1, operation([fc.boolean()], edits.setAllFaces)],
    [1, operation([], undo)],
    [1, operation([], (edit) => redo(undo(undo(edit))))],
];

// The edits that `count` seeded runs end in.
export function sampleEdits(seed, count) {
    const step = fc.oneof(
        ...WEIGHTED_OPERATIONS.map(([weight, arbitrary]) => ({ weight, arbitrary })),
    );
    return fc
        .sample(fc.array(step, { minLength: 20, maxLength: 40 }), {
            seed,
            numRuns: count,
            unbiased: true,
        })
        .map((steps) =>
            steps.reduce((edit, next) => next(edit), edits.newEdit('a', DEFAULT_STYLE)),
        );
}

// Red changes smoothly, so a cover with the wrong cells shows. Green and blue are opposite checkerboards
// of single pixels, and no fill or emoji comes near their colours. The left edge is transparent.
const CLEAR_WIDTH = 24;
export const testPhoto = () =>
    pngOf(SIZE, (x, y) => [
        80 + 40 * (Math.sin(x / 17) + Math.sin(y / 13)),
        ...((x + y) % 2 ? [255, 0] : [0, 255]),
        x < CLEAR_WIDTH ? 0 : 255,
    ]);

export function pixelsInside(covers) {
    return covers.flatMap((cover) => {
        const { x, y, w, h } = intersect(roundOut(shapes.extentOf(cover)), rectOf(SIZE));
        return range(w * h)
            .map((index) => [x + (index % w), y + Math.floor(index / w)])
            .filter(([left, top]) => !shapes.distanceTo(cover, { x: left + 0.5, y: top + 0.5 }));
    });
}

// The pixels that are not opaque, or still have nearly the test photo's colour.
export function survivors(saved, source, pixels) {
    return pixels.filter((spot) => {
        const [now, was] = [saved.at(...spot), source.at(...spot)];
        return (
            now[3] < 255 || range(3).every((channel) => Math.abs(now[channel] - was[channel]) < 60)
        );
    });
}

// The squares of 4 by 4 pixels, off the transparent edge, in which two pictures differ at every pixel.
// A smoothed edge is narrower than that, and no cover is.
export function disagreements(one, other) {
    const differs = (x, y) =>
        range(3).some((channel) => {
            const at = (y * SIZE.width + x) * 4 + channel;
            return Math.abs(one.data[at] - other.data[at]) > 12;
        });
    const square = range(16);
    return range(SIZE.height - 3).flatMap((y) =>
        range(CLEAR_WIDTH, SIZE.width - 3)
            .filter((x) => square.every((index) => differs(x + (index % 4), y + (index >> 2))))
            .map((x) => [x, y]),
    );
}
