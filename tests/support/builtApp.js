// Runs the built app outside Playwright's test runner, for scripts and benchmarks.
const { chromium } = require('@playwright/test');
const { drive } = require('../browser/driver');
const { launchOptions, PHONE } = require('./chromium');
const serve = require('./serve');

// Calls `work` with a driver on Home, in a new browser that holds the Lifetime plan.
async function withBuiltApp(work) {
    const server = await serve(process.env.TEST_DIST ?? 'dist');
    const browser = await chromium.launch(launchOptions());
    try {
        const page = await (await browser.newContext(PHONE)).newPage();
        page.setDefaultTimeout(180000);
        await page.goto(server.url);
        const app = await drive(page);
        await app.subscribe();
        return await work(app, browser);
    } finally {
        await browser.close();
        server.close();
    }
}

module.exports = { withBuiltApp };
