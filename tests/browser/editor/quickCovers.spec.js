const { range, uniqBy } = require('lodash');
const { decode } = require('../../support/photos');
const { centreOf, expect, test } = require('../driver');
const { blackBrush, blackIn, blank, brushOn, doubleTap, restart } = require('./steps');

test('six taps on six things give six covers', async ({ app }) => {
    const { inPhoto, y } = await blackBrush(app);
    const things = range(6).map((n) => ({ x: 80 + 115 * (n % 3), y: y + (n < 3 ? -40 : 110) }));
    for (const thing of things) {
        await app.tapAt(thing);
    }
    await expect(app.regions()).toHaveCount(6);
    expect(await blackIn(await app.save(), things.map(inPhoto))).toEqual(Array(6).fill(true));
});

test('on a form, a tap, a box just below it and a swipe each hide their line', async ({ app }) => {
    const { inPhoto, x, y } = await blackBrush(app);
    await app.tapAt({ x, y });
    await app.drag({ x: x - 32, y: y + 20 }, { x: x + 90, y: y + 38 });
    await app.drag({ x: x - 100, y: y + 70 }, { x: x + 100, y: y + 71 });
    await expect(app.regions()).toHaveCount(3);

    const tapped = [-30, 30].flatMap((dx) => [-14, 14].map((dy) => ({ x: x + dx, y: y + dy })));
    const boxed = { x: x + 85, y: y + 29 };
    const swiped = [-9, 9].map((dy) => ({ x: x + 10 * dy, y: y + 70 + dy }));
    const between = { x, y: y + 48 };
    expect(
        await blackIn(await app.save(), [...tapped, boxed, ...swiped, between].map(inPhoto)),
    ).toEqual([...Array(7).fill(true), false]);
});

test("the selection's commands lie off the photo, and a double tap on one does nothing more", async ({
    app,
}) => {
    await app.open(await blank({ width: 500, height: 1200 }).jpeg().toBuffer());
    await expect(app.radio('Rectangle')).toBeChecked();
    const photo = await app.photoBox();
    await app.press('Add region');
    await app.press('Add region');
    await app.press('Duplicate');
    await expect(app.regions()).toHaveCount(3);
    const boxes = await Promise.all((await app.regions().all()).map((each) => each.boundingBox()));
    expect(uniqBy(boxes, ({ x }) => Math.round(x / 10))).toHaveLength(3);

    const remove = await app.button('Delete').boundingBox();
    expect(await app.photoBox()).toEqual(photo);
    expect(remove.y).toBeGreaterThan(photo.y + photo.height);
    await doubleTap(app, centreOf(remove));
    await app.tapAt({ x: boxes[0].x + 3, y: boxes[0].y + 3 });
    await doubleTap(app, centreOf(await app.button('Deselect').boundingBox()));
    await expect(app.button('Deselect')).toBeHidden();
    await expect(app.regions()).toHaveCount(2);
});

test('a region drawn with the sheet open is the one that it styles, and can hand its style on', async ({
    app,
}) => {
    await brushOn(app, await blank().jpeg().toBuffer());
    const stylesAre = async (...styles) => {
        await expect(app.regions()).toHaveCount(styles.length);
        for (const [index, style] of styles.entries()) {
            await expect(app.regions().nth(index)).toHaveAccessibleName(new RegExp(style));
        }
    };
    await app.press('Add region');
    await app.press('Restyle');
    await app.radio('Black bar').tap();
    const { y } = centreOf(await app.photoBox());
    await app.drag({ x: 20, y: y + 60 }, { x: 100, y: y + 100 });
    await app.radio('Pixelate').tap();
    await stylesAre('Black bar', 'Pixelate');

    await app.press('Use for next');
    await app.press('Close');
    await restart(app);
    await app.tapAt({ x: 320, y });
    await app.press('Stop using Pixelate');
    await app.tapAt({ x: 320, y: y + 80 });
    await stylesAre('Black bar', 'Pixelate', 'Pixelate', 'Blur');
});

test('no outline hides a thin gap between two covers', async ({ app }) => {
    const { x, y } = await blackBrush(app);
    await app.drag({ x: x - 80, y: y - 50 }, { x: x + 80, y: y - 2 });
    await app.drag({ x: x - 80, y: y + 50 }, { x: x + 80, y: y + 2 });
    await expect(app.regions()).toHaveCount(2);
    const shot = await decode(await app.page.screenshot());
    [-1, 0].forEach((dy) => expect(shot.at(x, y + dy)[0]).toBeCloseTo(0xf0, -1));
});
