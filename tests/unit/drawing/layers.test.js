import * as fc from 'fast-check';
import drawStage from '../../../src/components/editor/drawStage';
import { rectOf } from '../../../src/editing/geometry';
import * as touches from '../../../src/editing/touches';
import createLayer from '../../../src/photo/drawing/createLayer';
import * as any from '../../support/arbitraries';
import { covered, imageOf, pixelsOf } from '../../support/skiaPixels';

const SIZE = { width: 120, height: 90 };

test('a layer that redraws only what changed agrees with drawing everything', () => {
    const image = imageOf(SIZE, (x, y) => [x * 2, y * 2, (x * y) % 256]);
    fc.assert(
        fc.property(fc.array(any.cover(SIZE), { minLength: 2, maxLength: 5 }), (shapes) => {
            const covers = shapes.map((cover, id) => ({ ...cover, id }));
            const layer = createLayer({ ...SIZE, image }, image, rectOf(SIZE));
            layer.update(covers);
            const { data } = pixelsOf(layer.update(covers.slice(1)).image);
            const wanted = covered(image, covers.slice(1)).data;
            // A smoothed edge can differ a little where the redrawn area cuts it.
            expect(
                data.filter((level, at) => Math.abs(level - wanted[at]) > 8).length,
            ).toBeLessThan(200);
            layer.dispose();
        }),
        { numRuns: 30 },
    );
});

// On a phone, calling a plain function from the UI thread throws. A browser has one thread, and hides it.
test('everything that the UI thread calls is a worklet, captured after it was defined', () => {
    const seen = new Set();
    const faults = [];
    function visit(name, value) {
        if (value === undefined || (typeof value === 'function' && !value.__workletHash)) {
            faults.push(name);
        } else if (typeof value === 'function' && !seen.has(value)) {
            seen.add(value);
            Object.entries(value.__closure).forEach(([key, inner]) =>
                visit(`${name} > ${key}`, inner),
            );
        }
    }
    Object.entries({ drawStage, ...touches }).forEach(([name, value]) => visit(name, value));
    expect(faults).toEqual([]);
    expect(seen.size).toBeGreaterThan(40);
});
