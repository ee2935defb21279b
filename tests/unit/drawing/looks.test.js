import { range } from 'lodash';
import { coversOf } from '../../../src/editing/covers';
import { distanceTo, strokeAlong } from '../../../src/editing/shapes';
import { DEFAULT_STYLE } from '../../../src/editing/styles';
import { covered, imageOf, pointsOf } from '../../support/skiaPixels';

const SIZE = { width: 400, height: 300 };
const BOUNDS = { x: 50, y: 30, w: 200, h: 240 };
const FACE = { kind: 'ellipse', bounds: BOUNDS, angle: 0, enabled: true };

const rows = (x, y) => Array(3).fill((y % 2) * 255);

const saved = (parts, colourAt = rows) =>
    covered(
        imageOf(SIZE, colourAt),
        coversOf({ faces: [], regions: [], globalStyle: DEFAULT_STYLE, ...parts }),
    );

// How much of the photo's own rows shows at a point, from 0 to 1.
const showing = ({ at }, x, y = 150) => Math.abs(at(x, y + 1)[2] - at(x, y)[2]) / 255;

test.each([
    ['face', { faces: [FACE] }],
    [
        'stroke',
        {
            regions: [
                strokeAlong(
                    [100, 200].map((y) => ({ x: 150, y })),
                    200,
                ),
            ],
        },
    ],
])('a blurred %s fades out over about a tenth of its width, beyond its outline', (_, parts) => {
    const picture = saved(parts);
    const shares = range(249, 281).map((x) => showing(picture, x));
    const steps = shares.slice(1).map((share, index) => share - shares[index]);
    expect(shares[0]).toBeLessThan(0.01);
    expect(showing(picture, 263)).toBeCloseTo(0.5, 0.6);
    expect(shares.at(-1)).toBe(1);
    expect(Math.min(...steps)).toBeGreaterThan(-0.01);
    expect(Math.max(...steps)).toBeLessThan(0.1);
});

test('a rectangle keeps a hard edge', () => {
    const picture = saved({ regions: [{ kind: 'rect', bounds: BOUNDS, angle: 0 }] });
    expect([249, 250].map((x) => Math.round(10 * showing(picture, x)))).toEqual([0, 10]);
});

test.each(['blur', 'emoji'])(
    'nothing of a %s beyond its outline lies on a Visible face',
    (type) => {
        const visible = { ...FACE, bounds: { x: 240, y: 80, w: 110, h: 140 }, enabled: false };
        const { at } = saved({ faces: [FACE, visible], globalStyle: { ...DEFAULT_STYLE, type } });
        const spared = pointsOf(
            SIZE,
            (spot) => !distanceTo(visible, spot) && distanceTo(FACE, spot) > 3,
        );
        expect(spared.filter(([x, y]) => `${at(x, y)}` !== `${rows(x, y)},255`)).toEqual([]);
        expect(showing({ at }, 245)).toBeLessThan(0.01);
    },
);

test('an emoji is whole and round, and what shows beside it is a blur of the region', () => {
    const redThenBlue = (x, y) => (y % 2 ? [0, 0, 0] : [x < 200 ? 255 : 0, 0, x < 200 ? 0 : 255]);
    const globalStyle = { ...DEFAULT_STYLE, type: 'emoji', intensity: 1 };
    for (const kind of ['ellipse', 'rect']) {
        const regions = [{ kind, bounds: { x: 20, y: 80, w: 360, h: 140 }, angle: 0 }];
        const { at } = saved({ regions, globalStyle }, redThenBlue);
        const radiusTowards = (turn) =>
            range(140).findLast(
                (r) =>
                    at(
                        Math.floor(200 + r * Math.cos(turn)),
                        Math.floor(150 + r * Math.sin(turn)),
                    )[1] > 100,
            );
        const radii = range(0, 6.28, 0.2).map(radiusTowards);
        expect(Math.min(...radii)).toBeGreaterThan(0.9 * Math.max(...radii));
        expect(Math.min(...radii)).toBeGreaterThan(65);
        for (const y of [150, 151]) {
            expect(Math.abs(at(40, y)[0] - 128)).toBeLessThan(6);
            expect(Math.abs(at(360, y)[2] - 128)).toBeLessThan(6);
        }
    }
});

test('a pixelate block does not shrink to fit a thin region', () => {
    const whiteLine = (x) => Array(3).fill(x >= 197 && x < 203 ? 250 : 0);
    const regions = [{ kind: 'rect', bounds: { x: 197, y: 120, w: 6, h: 60 }, angle: 0 }];
    const { at } = saved({ regions, globalStyle: { type: 'pixelate', intensity: 10 } }, whiteLine);
    expect(Math.abs(at(200, 150)[0] - 25)).toBeLessThan(4);
});

test('a thin region that lies on a hidden face is as coarse as that face', () => {
    const stripes = (x) => Array(3).fill(x % 40 < 20 ? 255 : 0);
    const regions = [{ kind: 'rect', bounds: { x: 240, y: 145, w: 150, h: 10 }, angle: 0 }];
    const contrast = (enabled) => {
        const { at } = saved({ faces: [{ ...FACE, enabled }], regions }, stripes);
        return Math.abs(at(330, 150)[0] - at(350, 150)[0]);
    };
    expect(contrast(false)).toBeGreaterThan(200);
    expect(contrast(true)).toBeLessThan(10);
});
