// Every state of the Paywall and of the subscription card, at two sizes. Each leaves a screenshot
// in the test's output folder.
const { expect, test } = require('../driver');
const { atStore, charges, DAY, startWithSavesUsed } = require('./steps');

for (const viewport of [
    { width: 390, height: 844 },
    { width: 320, height: 568 },
]) {
    test.describe(`at ${viewport.width}x${viewport.height}`, () => {
        test.use({ viewport });

        const shoot = (app, name) =>
            app.page.screenshot({ path: test.info().outputPath(`${name}.png`) });

        // The state's words and the way out are both wholly in view.
        async function expectPaywall(app, name, words) {
            await expect(app.text(words)).toBeInViewport({ ratio: 1 });
            await expect(app.button('Close')).toBeInViewport({ ratio: 1 });
            await expect(app.button('Close')).toBeEnabled();
            await shoot(app, `paywall-${name}`);
        }

        async function expectCard(app, name, words) {
            await expect(app.text(words)).toBeInViewport({ ratio: 1 });
            await shoot(app, `settings-${name}`);
        }

        test('the Paywall says what is happening in every state', async ({ app }) => {
            await startWithSavesUsed(app, 3);
            await app.press('Settings');
            await atStore(app, 'setMode', 'slow');
            await app.press('Upgrade');
            await expectPaywall(app, '01-loading', 'Loading plans…');
            await expect(app.button('Continue')).toBeDisabled();

            await atStore(app, 'setMode', 'unavailable');
            await expectPaywall(app, '02-unavailable', 'Store unavailable, try again');

            await atStore(app, 'setMode', 'normal');
            await app.press('Retry');
            await expectPaywall(app, '03-trial', /Free for 3 days, then \$2\.99 on \w+ \d+, \d+\./);
            for (const shown of [
                app.radio('Weekly'),
                app.radio('Lifetime'),
                app.text(/^First charge/),
            ]) {
                await expect(shown).toBeInViewport({ ratio: 1 });
            }

            await app.press('Restore purchases');
            await expectPaywall(app, '04-nothing', 'No purchases to restore');

            await app.radio('Lifetime').tap();
            await expectPaywall(app, '05-lifetime', '$19.99 today, once. Nothing renews.');

            await atStore(app, 'setMode', 'slow');
            await app.press('Continue');
            await expectPaywall(app, '06-slow', 'Waiting for the store…');
            await expect(app.button('Continue')).toBeDisabled();
            await expect(app.button('Restore purchases')).toBeDisabled();
            await expect(app.radio('Weekly')).toBeDisabled();

            await atStore(app, 'setMode', 'unavailable');
            await expectPaywall(app, '07-failed', 'Store unavailable, try again');

            await atStore(app, 'setMode', 'cancelled');
            await app.press('Retry');
            await expectPaywall(app, '08-cancelled', /Purchase cancelled/);

            await atStore(app, 'setMode', 'pending');
            await app.radio('Weekly').tap();
            await app.press('Continue');
            await expectPaywall(app, '09-pending', /Waiting for approval/);
            await expect(app.button('Continue')).toBeDisabled();

            await atStore(app, 'declinePending');
            await expectPaywall(app, '10-declined', /not approved/);
            expect(await charges(app)).toEqual([]);

            await app.press('Continue');
            await expect(app.text(/Waiting for approval/)).toBeVisible();
            await atStore(app, 'approvePending');
            await expect(app.text(/^Trial ends on/)).toBeVisible();
            await atStore(app, 'setMode', 'normal');
            await atStore(app, 'expireWeekly');
            await app.page.reload();
            await app.press('Settings');
            await app.press('Upgrade');
            await expectPaywall(app, '11-no-trial', /^\$2\.99 today\. Renews every week/);
            await expect(app.text(/already used your one free trial/)).toBeInViewport({ ratio: 1 });

            await app.press('Continue');
            await app.press('Upgrade');
            await expectPaywall(app, '12-upgrade', /Lifetime does not cancel Weekly/);
            await expect(app.radio('Weekly')).toBeDisabled();

            await app.press('Continue');
            await expectPaywall(app, '13-both', /still renews/);
            await expect(app.button('Cancel subscription')).toBeInViewport({ ratio: 1 });

            await atStore(app, 'refund');
            await app.page.reload();
            await app.press('Settings');
            await atStore(app, 'setMode', 'unavailable');
            await atStore(app, 'passTime', 8 * DAY);
            await app.press('Upgrade');
            await expectPaywall(app, '14-unconfirmed', /no need to buy it again/);

            await app.press('Close');
            await app.press('Terms');
            await expect(app.text('No money changes hands')).toBeVisible();
            await shoot(app, 'paywall-15-terms');
        });

        test('Settings follows a subscription through its life', async ({ app }) => {
            await app.press('Settings');
            await expectCard(app, '1-free', '3 free saves left');
            await app.press('Upgrade');
            await app.press('Continue');
            await expectCard(app, '2-trial', /^Trial ends on/);

            await atStore(app, 'passTime', 3 * DAY);
            await expectCard(app, '3-renewing', /^Renews on/);

            await atStore(app, 'failRenewals');
            await atStore(app, 'passTime', 7 * DAY);
            await expectCard(app, '4-grace', /renewal failed/);
            await app.press('Back');
            await expect(app.button('Manage')).toBeInViewport({ ratio: 1 });
            await shoot(app, 'home-grace');
            await app.press('Manage');
            await expect(app.button('Update payment method')).toBeInViewport({ ratio: 1 });
            await shoot(app, 'manage-grace');
            await app.press('Update payment method');
            await app.press('Close');
            await app.press('Settings');

            await atStore(app, 'setMode', 'unavailable');
            await atStore(app, 'passTime', 7 * DAY);
            await expectCard(app, '5-unconfirmed', "Couldn't confirm your renewal.");

            await atStore(app, 'setMode', 'normal');
            await expect(app.text(/^Renews on/)).toBeVisible();
            await app.press('Manage');
            await app.press('Cancel subscription');
            await app.press('Close');
            await expectCard(app, '6-ending', /Ends on/);

            await app.press('Upgrade');
            await app.press('Continue');
            await expectCard(app, '7-lifetime', 'Unlimited saves, for good.');
            await expect(app.button('Upgrade')).toBeHidden();

            await app.press('Test store');
            await app.press('Refund');
            await expect(app.text(/Ends on/)).toBeVisible();
            await shoot(app, 'settings-8-panel');
            await app.press('A week passes');
            await expect(app.text('3 free saves left')).toBeVisible();
        });
    });
}

test('with no room for a fixed foot, it scrolls, and Close stays in view', async ({
    app,
    page,
}) => {
    await page.setViewportSize({ width: 240, height: 420 });
    await app.press('Settings');
    await app.press('Upgrade');
    await app.radio('Lifetime').tap();
    await page.screenshot({ path: test.info().outputPath('cramped-top.png') });
    await app.button('Restore purchases').scrollIntoViewIfNeeded();
    await expect(app.button('Close')).toBeInViewport({ ratio: 1 });
    await page.screenshot({ path: test.info().outputPath('cramped-foot.png') });
    await app.press('Continue');
    await expect(app.text('Unlimited saves, for good.')).toBeVisible();
});
