// A browser's export fills its covers with the browser's canvas, and the screens fill them with Skia.
const fc = require('fast-check');
const { range } = require('lodash');
const sharp = require('sharp');
const { regionCover } = require('../../../src/editing/covers');
const { distanceTo, strokeAlong } = require('../../../src/editing/shapes');
const { DEFAULT_STYLE } = require('../../../src/editing/styles');
const any = require('../../support/arbitraries');
const { decode } = require('../../support/photos');
const { reopenWith } = require('../../support/storedEdit');
const { expect, test } = require('../driver');

const SIZE = { width: 480, height: 360 };
const PIXELS = range(SIZE.height).flatMap((y) => range(SIZE.width).map((x) => [x, y]));

const photoOf = (colourAt) =>
    sharp(Buffer.from(PIXELS.flatMap(colourAt)), { raw: { ...SIZE, channels: 4 } })
        .png()
        .toBuffer();

// Faces, boxes, strokes and a dot in mixed styles, some of them over the photo's edge.
async function reopenCovered(app, seed) {
    const styled = (shape) =>
        fc.tuple(shape, any.style).map(([parts, styleOverride]) => ({ ...parts, styleOverride }));
    const some = (shape, numRuns) => fc.sample(styled(shape), { seed, numRuns, unbiased: true });
    const faces = some(any.face(SIZE), 4);
    const dot = any.point(SIZE).map((spot) => strokeAlong([spot], 30));
    const regions = [...some(any.region(SIZE), 5), ...some(dot, 1)];
    await reopenWith(app, faces, regions);
    return [...faces.map((face) => ({ ...face, kind: 'ellipse' })), ...regions].map(regionCover);
}

test('the saved file is the preview, for covers of every shape and style', async ({ app }) => {
    await app.subscribe();
    await app.open(await photoOf(([x, y]) => [x / 2, y / 2, 128 + 100 * Math.sin(x / 30), 255]));
    for (const seed of range(4)) {
        await reopenCovered(app, seed);
        const saved = await decode(await app.save());
        const uri = await app.page
            .locator('img[src^="data:image/jpeg"]')
            .last()
            .getAttribute('src');
        const shown = await decode(Buffer.from(uri.split(',')[1], 'base64'));
        // The preview is a JPEG, which smears the colour of edges but keeps their brightness.
        const brightness = ([r, g, b]) => 0.3 * r + 0.59 * g + 0.11 * b;
        const apart = PIXELS.filter(
            (at) => Math.abs(brightness(saved.at(...at)) - brightness(shown.at(...at))) > 24,
        );
        expect(apart.length / PIXELS.length).toBeLessThan(0.002);
    }
});

test('a scribble in black leaves no pinhole where it crosses itself', async ({ app }) => {
    await app.open(await photoOf(() => [255, 255, 255, 255]));
    const line = fc.sample(any.point(SIZE), { seed: 1, numRuns: 40, unbiased: true });
    const scribble = { ...strokeAlong(line, 12), styleOverride: { ...DEFAULT_STYLE, type: 'bar' } };
    await reopenWith(app, [], [scribble]);
    const saved = await decode(await app.save());
    const cover = regionCover(scribble);
    const inside = PIXELS.filter(([x, y]) => !distanceTo(cover, { x: x + 0.5, y: y + 0.5 }));
    expect(inside.length).toBeGreaterThan(10000);
    expect(inside.filter((at) => saved.at(...at)[0] > 0)).toEqual([]);
});

test('no pixel of a checked, partly transparent photo shows inside a cover', async ({ app }) => {
    const CHECKS = [
        [255, 0, 255],
        [0, 255, 0],
    ];
    const colourAt = ([x, y]) => [...CHECKS[(x + y) % 2], x < 100 ? 0 : 255];
    await app.subscribe();
    await app.open(await photoOf(colourAt));
    for (const seed of range(4, 8)) {
        const covers = await reopenCovered(app, seed);
        const saved = await decode(await app.save());
        const inside = PIXELS.filter(([x, y]) =>
            covers.some((cover) => !distanceTo(cover, { x: x + 0.5, y: y + 0.5 })),
        );
        const showsThrough = (at) => {
            const [r, g, b, alpha] = saved.at(...at);
            const [wasR, wasG, wasB] = colourAt(at);
            return alpha < 255 || Math.hypot(r - wasR, g - wasG, b - wasB) < 60;
        };
        expect(inside.length).toBeGreaterThan(10000);
        expect(inside.filter(showsThrough)).toEqual([]);
    }
});
