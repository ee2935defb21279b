import * as fc from 'fast-check';
import { centreOf, distance, distanceToRect, rectOf } from '../../../src/editing/geometry';
import { faceAt, gripAt, regionAt } from '../../../src/editing/hitTest';
import { placeOnPhoto } from '../../../src/editing/regions';
import { strokeAlong } from '../../../src/editing/strokes';
import { fitView, moveView, stageCentre, toPhoto, toScreen } from '../../../src/editing/viewport';
import * as any from '../../support/arbitraries';

const PHOTO = { width: 4000, height: 3000 };
const STAGE = { width: 390, height: 560, photo: PHOTO };
const PLAIN = { scale: 1, x: 0, y: 0 };

test('a placed rectangle lies on the photo and is at least 4 px', () => {
    fc.assert(
        fc.property(any.bounds(PHOTO), (bounds) => {
            const placed = placeOnPhoto({ kind: 'rect', bounds }, PHOTO);
            fc.pre(placed !== null);
            const { x, y, w, h } = placed.bounds;
            expect(Math.min(x, y, 4000 - x - w, 3000 - y - h, w - 4, h - 4)).toBeGreaterThanOrEqual(
                0,
            );
        }),
    );
    expect(
        placeOnPhoto({ kind: 'rect', bounds: { x: -10, y: 0, w: 13, h: 50 } }, PHOTO),
    ).toBeNull();
});

test('no run of pans and zooms loses the photo', () => {
    const step = fc.tuple(any.point(STAGE), any.point(STAGE, 3000), any.number(0.1, 8));
    fc.assert(
        fc.property(fc.array(step), (steps) => {
            const view = steps.reduce(
                (current, args) => moveView(current, ...args, STAGE),
                fitView(STAGE),
            );
            expect(distanceToRect(toPhoto(stageCentre(STAGE), view), rectOf(PHOTO))).toBeLessThan(
                1e-6,
            );
        }),
    );
});

test('a zoom keeps the spot under the fingers in place', () => {
    fc.assert(
        fc.property(any.point(PHOTO), any.number(1, 50), (spot, factor) => {
            const at = toScreen(spot, fitView(STAGE));
            const view = moveView(fitView(STAGE), at, at, factor, STAGE);
            expect(distance(toScreen(spot, view), at)).toBeLessThan(1e-6);
        }),
    );
});

test('a region of any size can be moved by its middle and resized by its corner', () => {
    fc.assert(
        fc.property(any.number(1, 300), any.number(1, 300), (w, h) => {
            const bounds = { x: 50, y: 50, w, h };
            const { x, y } = centreOf(bounds);
            expect(gripAt(bounds, { x, y }, PLAIN)).toEqual({ x: 0, y: 0 });
            const corner = { x: x + Math.max(w, 44) / 2 + 20, y: y + Math.max(h, 44) / 2 + 20 };
            expect(gripAt(bounds, corner, PLAIN)).toEqual({ x: 1, y: 1 });
        }),
    );
});

test('small faces have 44-point targets, and the nearest centre wins', () => {
    const faces = [96, 116].map((x) => ({ bounds: { x, y: 96, w: 8, h: 8 } }));
    const hits = [77, 79, 109, 111].map((x) => faces.indexOf(faceAt(faces, { x, y: 121 }, PLAIN)));
    expect(hits).toEqual([-1, 0, 0, 1]);
});

test('a stroke is hit on its ink, and repeated taps cycle through overlapping regions', () => {
    const stroke = {
        ...strokeAlong(
            [
                { x: 0, y: 0 },
                { x: 300, y: 300 },
            ],
            20,
        ),
        id: 'a',
        number: 1,
    };
    const box = { kind: 'rect', bounds: { x: 100, y: 100, w: 60, h: 60 }, id: 'b', number: 2 };
    const tap = (x, y, selectedId) => regionAt([stroke, box], { x, y }, PLAIN, selectedId)?.id;
    expect(tap(280, 20)).toBeUndefined();
    expect([undefined, 'b', 'a'].map((id) => tap(130, 130, id))).toEqual(['b', 'a', 'b']);
});
