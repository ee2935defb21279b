const { langPath } = require('@tesseract.js-data/eng');
const { range } = require('lodash');
const sharp = require('sharp');
const { createWorker } = require('tesseract.js');
const { expect, test } = require('../driver');
const {
    blackBrush,
    blackEdges,
    blackIn,
    blank,
    chooseBars,
    isBlackAt,
    restart,
} = require('./steps');

const fontfile = require.resolve('@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf');

test('an oval leaves the corners of its box untouched', async ({ app }) => {
    const { inPhoto, x, y } = await blackBrush(app);
    await app.radio('Oval').tap();
    await app.drag({ x: x - 60, y: y - 80 }, { x: x + 60, y: y + 80 });
    const spots = [
        [58, 0],
        [0, -78],
        [-50, -66],
        [50, 66],
    ].map(([dx, dy]) => inPhoto({ x: x + dx, y: y + dy }));
    expect(await blackIn(await app.save(), spots)).toEqual([true, true, false, false]);
});

for (const zoom of [1, 8]) {
    test(`a box turned at ${zoom}× is saved within a point of its place, after a restart`, async ({
        app,
    }) => {
        const { inPhoto, x, y } = await blackBrush(app);
        const turn = Math.PI / 6;
        const turned = (dx, dy, scale = 1) => ({
            x: x + scale * (dx * Math.cos(turn) - dy * Math.sin(turn)),
            y: y + scale * (dx * Math.sin(turn) + dy * Math.cos(turn)),
        });
        await app.pinch({ x, y }, zoom);
        await app.drag({ x: x - 80, y: y - 30 }, { x: x + 80, y: y + 30 });
        await app.tapAt({ x, y });
        await expect(app.button('Delete')).toBeVisible();
        await app.drag({ x, y: y - 62 }, turned(0, -120));
        await expect
            .poll(async () => (await app.regions().boundingBox()).height)
            .toBeGreaterThan(120);
        await restart(app);

        const nearEdges = (by) =>
            [-1, 1].flatMap((a) =>
                [-1, 1].flatMap((b) => [
                    turned(a * (80 + by), b * 25, 1 / zoom),
                    turned(a * 75, b * (30 + by), 1 / zoom),
                ]),
            );
        const saved = await app.save();
        expect(await blackIn(saved, nearEdges(-1).map(inPhoto))).toEqual(Array(8).fill(true));
        expect(await blackIn(saved, nearEdges(1).map(inPhoto))).toEqual(Array(8).fill(false));
    });
}

test('keys add and turn a region, and each is one undo step', async ({ app }) => {
    const { keyboard } = app.page;
    const height = async () => Math.round((await app.regions().boundingBox()).height);
    await blackBrush(app);
    await keyboard.press('a');
    await keyboard.press(']');
    await expect.poll(height).toBe(37);
    await keyboard.press('Control+z');
    await expect.poll(height).toBe(32);
});

test('a drag that rests at the edge of a zoomed view goes on to the edge of the photo', async ({
    app,
}) => {
    const { x, y } = await blackBrush(app);
    await app.pinch({ x, y }, 2);
    await app.touch('touchStart', [{ x, y }]);
    await app.touch('touchMove', [{ x: 389, y: y + 40 }]);
    await expect.poll(async () => (await app.photoBox()).x).toBeCloseTo(-390, 0);
    await app.touch('touchEnd');
    const [left, , right] = await blackEdges(await app.save());
    expect(left).toBeCloseTo(1500, -1);
    expect(right).toBeGreaterThan(2990);
});

test("a long screenshot can be read when it opens, and to its end in Export's preview", async ({
    app,
}) => {
    const lines = range(40).map((line) => ({
        input: {
            text: {
                text: `Account number ${100 + line}`,
                font: 'DM Sans Bold 52',
                fontfile,
                rgba: true,
            },
        },
        left: 60,
        top: 200 + 300 * line,
    }));
    const reader = await createWorker('eng', 1, { langPath, cacheMethod: 'none' });
    const readScreen = async () => {
        const shot = sharp(await app.page.screenshot()).resize(780);
        return (await reader.recognize(await shot.toBuffer())).data.text;
    };
    await app.open(await blank({ width: 1080, height: 12000 }).composite(lines).jpeg().toBuffer());
    await expect.poll(readScreen).toContain('Account number 102');

    await app.drag({ x: 280, y: 200 }, { x: 340, y: 260 });
    await app.page.mouse.move(200, 400);
    await app.page.mouse.wheel(0, 2000);
    await expect.poll(readScreen).toContain('Account number 120');
    await chooseBars(app);
    await app.press('Done');
    await expect.poll(readScreen).toContain('Account number 102');
    expect(await isBlackAt(app, { x: 310, y: 230 })).toBe(true);
    const preview = app.page.getByRole('img', { name: 'Preview' });
    await expect
        .poll(async () => {
            await preview.evaluate((list) => (list.scrollTop = list.scrollHeight));
            return readScreen();
        })
        .toContain('Account number 139');
    await reader.terminate();
});
