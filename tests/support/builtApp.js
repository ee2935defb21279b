// Runs the built app outside Playwright's test runner, for scripts and benchmarks.
const { createServer } = require('node:http');
const { chromium } = require('@playwright/test');
const sirv = require('sirv');
const { drive } = require('../browser/driver');
const { launchOptions, PHONE } = require('./chromium');

// Calls `work` with a driver on Home, in a new browser that holds the Lifetime plan.
async function withBuiltApp(work) {
    const server = createServer(sirv(process.env.TEST_DIST ?? 'dist', { dev: true }));
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    const browser = await chromium.launch(launchOptions());
    try {
        const page = await (await browser.newContext(PHONE)).newPage();
        page.setDefaultTimeout(180000);
        await page.goto(`http://127.0.0.1:${server.address().port}/`);
        const app = await drive(page);
        await app.subscribe();
        return await work(app, browser);
    } finally {
        await browser.close();
        server.close();
    }
}

module.exports = { withBuiltApp };
