const { basename, dirname, resolve } = require('node:path');
const { makeHeic } = require('../support/heic');
const { decode, sample, sampleAt } = require('../support/photos');
const serve = require('../support/serve');
const { drive, expect, test } = require('./driver');

test('the build works from a folder below the root of a site', async ({ app, page }) => {
    const folder = resolve(process.env.TEST_DIST ?? 'dist');
    const server = await serve(dirname(folder));
    const base = `${server.url}${basename(folder)}/`;
    const strays = [];
    page.on('request', (request) => {
        if (request.url().startsWith('http') && !request.url().startsWith(base)) {
            strays.push(request.url());
        }
    });
    try {
        await page.goto('about:blank');
        strays.length = 0;
        await page.goto(base);
        await app.open(sample(1));
        await expect(app.faces()).toHaveCount(3);
        expect(strays).toEqual([]);
    } finally {
        server.close();
    }
});

test('once Home has loaded, photos are searched and saved with no connection', async ({
    app,
    page,
}) => {
    const photo = await sampleAt(1, 640, 428);
    const server = await serve(process.env.TEST_DIST ?? 'dist');
    await page.goto(server.url);
    await app.button('Add photos').waitFor();
    server.close();
    await app.open(photo);
    await expect(app.faces()).toHaveCount(3);
    expect(await decode(await app.save())).toMatchObject({ width: 640 });

    await app.press('Finish');
    await app.pick((await makeHeic()).file, photo);
    await expect(page.getByRole('button', { name: /^Photo 1, Ready/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Photo 2, Ready, 3 faces/ })).toBeVisible();
});

test('a second tab waits for the first, whose work is safe', async ({ app, page, context }) => {
    await app.open(await sampleAt(1, 640, 428));
    await app.face(2).tap();
    const second = await drive(await context.newPage());
    await second.page.goto('/');
    await expect(second.text(/already open in another tab/)).toBeVisible();
    await expect(second.button('Add photos')).toBeHidden();

    await page.bringToFront();
    expect(await decode(await app.save())).toMatchObject({ width: 640 });
    await app.press('Back');
    await app.face(3).tap();
    await expect(app.face(3)).not.toBeChecked();
    await page.close();

    await second.page.getByRole('button', { name: /^Resume/ }).tap();
    await expect(second.text('1 hidden · 2 visible')).toBeVisible();
});
