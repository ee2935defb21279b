const DAY = 86400000;

// Calls one of the test controls, in a build that has them.
async function atStore({ page }, control, ...args) {
    await page.waitForFunction(() => globalThis.testStore);
    return page.evaluate(
        ([name, values]) => globalThis.testStore[name](...values),
        [control, args],
    );
}

// Restarts the app as someone who has already used some free saves.
async function startWithSavesUsed({ page }, freeSavesUsed) {
    const record = { version: 1, data: { freeSavesUsed, freeSaveLimit: 3, paidEdits: [] } };
    await page.evaluate((text) => localStorage.setItem('quota', text), JSON.stringify(record));
    await page.reload();
}

const savesUsed = ({ page }) =>
    page.evaluate(() => JSON.parse(localStorage.getItem('quota')).data.freeSavesUsed);

const charges = ({ page }) =>
    page.evaluate(() => JSON.parse(localStorage.getItem('localStore')).data.charges);

// Returns a list that collects each download from now on.
function watchDownloads({ page }) {
    const downloads = [];
    page.on('download', (download) => downloads.push(download));
    return downloads;
}

module.exports = { atStore, charges, DAY, savesUsed, startWithSavesUsed, watchDownloads };
