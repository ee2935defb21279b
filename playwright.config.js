const { defineConfig } = require('@playwright/test');
const { launchOptions, PHONE } = require('./tests/support/chromium');

const PORT = Number(process.env.TEST_PORT ?? 8391);
const DIST = process.env.TEST_DIST ?? 'dist';

const serve = (folder, port) => ({
    command: `npx sirv ${folder} --dev --quiet --host 127.0.0.1 --port ${port}`,
    port,
});

// Tests named *.store.spec.js need the store's test controls, which the release build lacks.
module.exports = defineConfig({
    testDir: 'tests/browser',
    outputDir: `test-results/${PORT}`,
    timeout: 120000,
    expect: { timeout: 30000 },
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 30000 },
    projects: [
        {
            name: 'release',
            testIgnore: '*.store.spec.js',
            use: { baseURL: `http://127.0.0.1:${PORT}` },
        },
        {
            name: 'test-store',
            testMatch: '*.store.spec.js',
            use: { baseURL: `http://127.0.0.1:${PORT + 1}` },
        },
    ],
    webServer: [serve(DIST, PORT), serve(`${DIST}-test`, PORT + 1)],
});
