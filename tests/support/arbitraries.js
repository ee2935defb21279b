import * as fc from 'fast-check';
import { coverOf } from '../../src/editing/covers';
import { strokeAlong } from '../../src/editing/shapes';

// Hundredths, spread evenly. fast-check's own doubles crowd around zero.
export const number = (min, max) =>
    fc.integer({ min: Math.round(min * 100), max: Math.round(max * 100) }).map((n) => n / 100);

export const point = ({ width, height }, margin = 0) =>
    fc.record({ x: number(-margin, width + margin), y: number(-margin, height + margin) });

export const style = fc.record({
    type: fc.constantFrom('blur', 'pixelate', 'bar', 'emoji'),
    intensity: fc.integer({ min: 1, max: 10 }),
    emoji: fc.constantFrom('🙂', '🐱'),
});

// A rectangle that may hang over the photo's edges.
export const bounds = (size) =>
    fc
        .tuple(point(size), number(4, size.width / 2), number(4, size.height / 2))
        .map(([{ x, y }, w, h]) => ({ x: x - w / 2, y: y - h / 2, w, h }));

export const stroke = (size) =>
    fc
        .tuple(fc.array(point(size), { minLength: 1, maxLength: 6 }), number(4, 30))
        .map(([line, width]) => strokeAlong(line, width));

export const angle = fc.oneof(fc.constant(0), number(-Math.PI, Math.PI));

export const boxed = (size) =>
    fc.record({ kind: fc.constantFrom('rect', 'ellipse'), bounds: bounds(size), angle });

export const region = (size) => fc.oneof(boxed(size), boxed(size), stroke(size));

export const face = (size) =>
    boxed(size).map((shape) => ({ ...shape, kind: 'ellipse', enabled: true }));

export const cover = (size) =>
    fc
        .tuple(fc.oneof(region(size), region(size), face(size)), style)
        .map(([shape, look]) => coverOf(shape, look));
