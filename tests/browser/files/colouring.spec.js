// Subjects that are coloured in with many thin regions.
const { langPath } = require('@tesseract.js-data/eng');
const { range } = require('lodash');
const sharp = require('sharp');
const { createWorker } = require('tesseract.js');
const { union } = require('../../../src/editing/geometry');
const { DEFAULT_STYLE } = require('../../../src/editing/styles');
const COLOURINGS = require('../../support/colouring');
const { decode, differenceIn } = require('../../support/photos');
const { portraits } = require('../../support/portraits');
const { reopenWith } = require('../../support/storedEdit');
const { expect, lineFrom, test } = require('../driver');
const { blank } = require('../editor/steps');

const PLATE = { x: 200, y: 300, w: 800, h: 140 };
const FACE = { x: 200, y: 150, w: 400, h: 500 };
const fontfile = require.resolve('@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf');

async function saveWith(app, regions, styleOverride = null) {
    await reopenWith(
        app,
        [],
        regions.map((region) => ({ ...region, styleOverride })),
    );
    return app.save();
}

async function openPortrait(app) {
    const { bytes } = await portraits(780, 780, [{ x: 380, y: 360, size: 500 }]);
    const photo = await sharp(bytes).png().toBuffer();
    await app.open(photo);
    return decode(photo);
}

test('OCR reads nothing of a plate that is coloured in, whichever way', async ({ app }) => {
    const text = { text: 'KX47 PRT', font: 'DM Sans Bold', fontfile, rgba: true };
    const photo = await blank({ width: 1200, height: 800 })
        .composite([
            {
                input: { text: { ...text, width: PLATE.w, height: PLATE.h } },
                left: PLATE.x,
                top: PLATE.y,
            },
        ])
        .jpeg({ quality: 95 })
        .toBuffer();
    const worker = await createWorker('eng', 1, { langPath, cacheMethod: 'none' });
    const read = async (file) =>
        (await worker.recognize(await sharp(file).resize(400).png().toBuffer())).data.text;

    expect(await read(photo)).toContain('KX47 PRT');
    await app.subscribe();
    await app.open(photo);
    for (const [way, colourIn] of Object.entries(COLOURINGS)) {
        const found = await read(await saveWith(app, colourIn(PLATE)));
        expect(found, way).not.toMatch(/KX|X4|47|PR|RT/);
    }
    await worker.terminate();
});

test('a face that is coloured in gets the same even cover as from one box', async ({ app }) => {
    await app.subscribe();
    const original = await openPortrait(app);
    for (const [way, type, intensity] of [
        ['upright strokes', 'blur', 7],
        ['level strokes', 'blur', 10],
        ['dots', 'pixelate', 7],
    ]) {
        const style = { ...DEFAULT_STYLE, type, intensity };
        const regions = COLOURINGS[way](FACE);
        const box = { kind: 'rect', bounds: union(regions.map(({ bounds }) => bounds)) };
        const coloured = await decode(await saveWith(app, regions, style));
        const boxed = await decode(await saveWith(app, [box], style));
        expect(differenceIn(coloured, boxed, FACE), way).toBeLessThan(0.1);
        expect(differenceIn(coloured, original, FACE), way).toBeGreaterThan(15);
    }
});

test('a stroke joins those beside it while the finger is still down', async ({ app }) => {
    await openPortrait(app);
    await reopenWith(app, [], []);
    await app.radio('Stroke').tap();
    const photo = await app.photoBox();
    const path = (index) =>
        lineFrom(...[80, 320].map((y) => ({ x: photo.x + 150 + 24 * index, y: photo.y + y })));
    const clip = { x: photo.x + 140, y: photo.y + 90, width: 90, height: 220 };
    const shot = async () => {
        await app.frames();
        return decode(await app.page.screenshot({ clip }));
    };
    for (const index of range(3)) {
        await app.swipe(path(index));
    }
    await expect(app.regions()).toHaveCount(3);
    const before = await shot();
    for (const [step, point] of path(3).entries()) {
        await app.touch(step ? 'touchMove' : 'touchStart', [point]);
    }
    const live = await shot();
    await app.touch('touchEnd');
    await expect(app.regions()).toHaveCount(4);

    expect(differenceIn(live, await shot())).toBeLessThan(1);
    expect(differenceIn(live, before, { x: 0, y: 0, w: 50, h: 220 })).toBeGreaterThan(2);
});
