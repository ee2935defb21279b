import * as fc from 'fast-check';
import checkParts from '../../../src/editing/checkParts';
import { distance, distanceToRect, rectOf } from '../../../src/editing/geometry';
import * as viewport from '../../../src/editing/viewport';
import * as any from '../../support/arbitraries';

const { fitView, moveView, openingView, stageCentre, toPhoto, toScreen, visibleRect } = viewport;
const PHOTO = { width: 4000, height: 3000 };
const STAGE = { width: 390, height: 560, photo: PHOTO };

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

test('a long photo opens at its start, as wide as the stage, and scrolls straight', () => {
    const stage = { ...STAGE, photo: { width: 1080, height: 12000 } };
    const view = openingView(stage);
    expect(view).toEqual({ scale: 390 / 1080, x: 0, y: 0 });
    const scrolled = moveView(view, { x: 200, y: 500 }, { x: 230, y: 100 }, 1, stage);
    expect(scrolled).toEqual({ ...view, y: expect.closeTo(-400) });
});

test('the parts of a check show every point of any photo, closer than it opens', () => {
    const side = fc.integer({ min: 100, max: 14000 });
    const share = any.number(0, 1);
    fc.assert(
        fc.property(
            side,
            side,
            any.number(10, 900),
            share,
            share,
            (width, height, face, across, down) => {
                const stage = { ...STAGE, photo: { width, height } };
                const parts = checkParts([{ x: 50, y: 50, w: face, h: face }], stage);
                const spot = { x: across * width, y: down * height };
                expect(
                    parts.some(
                        (view) => distanceToRect(spot, visibleRect(view, stage)) * view.scale < 0.5,
                    ),
                ).toBe(true);
                expect(parts[0].scale).toBeGreaterThanOrEqual(openingView(stage).scale);
            },
        ),
    );
});
