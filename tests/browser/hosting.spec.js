const { basename, dirname, resolve } = require('node:path');
const { sample } = require('../support/photos');
const serve = require('../support/serve');
const { expect, test } = require('./driver');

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
