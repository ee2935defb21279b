const { decode, sample } = require('../../support/photos');
const { expect, test } = require('../driver');
const { atStore, charges, DAY, savesUsed, startWithSavesUsed } = require('./steps');

test('acceptance 9: a weekly subscriber, checked 2 days ago, saves offline at no cost', async ({
    app,
    page,
}) => {
    await startWithSavesUsed(app, 1);
    await app.press('Settings');
    await app.press('Upgrade');
    await app.press('Continue');
    await expect(app.text(/^Trial ends on/)).toBeVisible();
    await atStore(app, 'passTime', 3 * DAY);
    await expect(app.text(/^Renews on/)).toBeVisible();

    await atStore(app, 'setMode', 'unavailable');
    await atStore(app, 'passTime', 2 * DAY);
    await page.reload();
    await app.open(await sample(1));

    // A browser has to fetch the app itself, so only now can it go offline as well as the store.
    await page.context().setOffline(true);
    const saved = await decode(await app.save());
    expect(saved.width).toBe((await decode(await sample(1))).width);
    expect(await savesUsed(app)).toBe(1);
    await expect(app.text(/free save/)).toBeHidden();
});

test('a purchase cut off by a reload is neither lost nor charged twice', async ({ app, page }) => {
    await app.press('Settings');
    await app.press('Upgrade');
    await atStore(app, 'setMode', 'interrupted');
    await app.radio('Lifetime').tap();
    await app.press('Continue');
    await expect.poll(() => charges(app)).toHaveLength(1);
    await expect(app.text('Waiting for the store…')).toBeVisible();

    await page.reload();
    await app.press('Settings');
    await expect(app.text(/^Lifetime$/)).toBeVisible();
    expect(await charges(app)).toHaveLength(1);
});

test('a purchase that is never answered gets a message and a check, and is charged once', async ({
    app,
    page,
}) => {
    await page.clock.install();
    await page.reload();
    await app.press('Settings');
    await app.press('Upgrade');
    await app.radio('Lifetime').tap();
    await atStore(app, 'setMode', 'silent');
    await app.press('Continue');
    await expect(app.text('Waiting for the store…')).toBeVisible();

    await page.clock.fastForward('00:30');
    await expect(app.text(/hasn't answered your purchase/)).toBeVisible();
    await expect(app.button('Continue')).toBeDisabled();
    await page.screenshot({ path: test.info().outputPath('unanswered.png') });

    await page.clock.fastForward('00:15');
    await atStore(app, 'setMode', 'normal');
    await app.press('Check again');
    await expect(app.text(/no record of that purchase/)).toBeVisible();
    await app.press('Continue');
    await expect(app.text(/^Lifetime is yours/)).toBeVisible();
    expect(await charges(app)).toHaveLength(1);
});
