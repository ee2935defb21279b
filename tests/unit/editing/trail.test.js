import * as fc from 'fast-check';
import { range } from 'lodash';
import { distanceTo, outlineOf, strokeAlong } from '../../../src/editing/shapes';
import { extendTrail, startTrail, strokeOf } from '../../../src/editing/trail';
import * as any from '../../support/arbitraries';

const SLACK = 0.4;

// The stroke that is stored for a finger's path.
function painted([start, ...path], width) {
    return strokeOf(path.reduce(extendTrail, startTrail(start, width, SLACK)));
}

// Slow and fast fingers, which may stop and double back.
const walk = fc
    .tuple(
        any.number(0.1, 40),
        fc.array(any.point({ width: 0, height: 0 }, 1), { minLength: 1, maxLength: 150 }),
    )
    .map(([speed, steps]) =>
        steps.reduce(
            (path, { x, y }) => [
                ...path,
                { x: path.at(-1).x + x * speed, y: path.at(-1).y + y * speed },
            ],
            [{ x: 0, y: 0 }],
        ),
    );

test('everything that the brush passed over is covered', () => {
    fc.assert(
        fc.property(walk, any.number(4, 60), (path, width) => {
            const cover = painted(path, width);
            const rim = path.flatMap(({ x, y }) =>
                range(8).map((turn) => ({
                    x: x + (Math.cos(turn) * width) / 2,
                    y: y + (Math.sin(turn) * width) / 2,
                })),
            );
            expect(Math.max(...rim.map((spot) => distanceTo(cover, spot)))).toBeLessThan(0.01);
        }),
    );
});

test('a slow finger is followed to within the slack', () => {
    const path = range(2000).map((i) => ({ x: i / 6, y: 60 * Math.sin(i / 8) }));
    const { points: line, width } = outlineOf(painted(path, 32));
    const finger = strokeAlong(path, 0);
    const middles = line.slice(1).map((b, i) => ({
        x: (line[i].x + b.x) / 2,
        y: (line[i].y + b.y) / 2,
    }));
    expect(Math.max(...middles.map((spot) => distanceTo(finger, spot)))).toBeLessThan(SLACK + 0.1);
    expect(width).toBeCloseTo(32 + 2 * SLACK, 0);
    expect(line.length).toBeLessThan(250);
});

test('a fast finger paints a curve, not a polygon', () => {
    const path = range(13).map((i) => ({ x: 100 * Math.cos(i / 2), y: 100 * Math.sin(i / 2) }));
    const centreLine = strokeAlong(outlineOf(painted(path, 8)).points, 0);
    // A chord would pass 3.1 from the circle's rim.
    const between = range(1.5, 11).map((i) => ({
        x: 100 * Math.cos(i / 2),
        y: 100 * Math.sin(i / 2),
    }));
    expect(Math.max(...between.map((spot) => distanceTo(centreLine, spot)))).toBeLessThan(0.5);
});
