import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import BillingService from '../../../src/api/BillingService';
import { DAY } from '../../../src/utilities/durations';
import { decode, differenceIn } from '../../support/photos';
import { device } from '../doubles/files';
import {
    button,
    findText,
    pause,
    pick,
    press,
    relaunch,
    returnToForeground,
    until,
} from '../driver';
import {
    atStore,
    blockedAt,
    buy,
    charges,
    launchWithSavesUsed,
    paywallGone,
    paywallOpen,
    photoWithFace,
    reachExport,
    savesUsed,
    see,
    subscribe,
} from './steps';

// Android deletes a shared file minutes later, and that timer would keep Jest from exiting.
beforeAll(() => {
    const { setTimeout: start } = globalThis;
    globalThis.setTimeout = (...args) => start(...args).unref();
});

test('acceptance 7: with 3 saves used, Save opens the Paywall and nothing is saved', async () => {
    await launchWithSavesUsed(0);
    for (const words of [/^3 free saves left$/, /^2 free saves left$/, /uses your last one/]) {
        await reachExport();
        await findText(words);
        await press('Save to Photos');
        await press('Finish');
    }
    await relaunch();
    await findText('No free saves left');

    await reachExport();
    await press('Save to Photos');
    await paywallOpen();
    await press('Close');
    await until(() => expect(button('Save to Photos')).toBeEnabled());
    expect(device.saved).toHaveLength(3);
    expect(await savesUsed()).toBe(3);
});

test('acceptance 8: buying Lifetime completes the blocked save, and Settings shows it', async () => {
    await blockedAt('Save to Photos');
    await buy('Lifetime');
    await findText('Saved');
    expect(device.saved).toHaveLength(1);

    // The blur has mixed the card's colours where they meet, under the face.
    const [before, after] = await Promise.all(
        [await photoWithFace(), device.saved[0].bytes].map(decode),
    );
    expect(differenceIn(before, after, { x: 110, y: 80, w: 20, h: 20 })).toBeGreaterThan(15);

    await press('Finish');
    await press('Settings');
    await findText('Lifetime');
    expect(device.saved).toHaveLength(1);
    expect(await charges()).toMatchObject([{ planId: 'lifetime' }]);
});

test('acceptance 9: a weekly subscriber, checked 2 days ago, saves offline at no cost', async () => {
    await launchWithSavesUsed(1);
    await subscribe('Weekly');
    await atStore('passTime', 3 * DAY);
    await returnToForeground();
    await pause();
    await atStore('setMode', 'unavailable');
    await atStore('passTime', 2 * DAY);
    await relaunch();

    await reachExport();
    await press('Save to Photos');
    await findText('Saved');
    expect(device.saved).toHaveLength(1);
    expect(await savesUsed()).toBe(1);
    expect(screen.queryByText(/free save/)).toBeNull();
});

test('double taps on Share and on Continue buy once and share once', async () => {
    await launchWithSavesUsed(3);
    await reachExport();
    const doubleTap = (name) =>
        act(async () => [button(name), button(name)].forEach((each) => fireEvent.press(each)));
    await doubleTap('Share');
    await press(/^Lifetime/, 'radio');
    await doubleTap('Continue');
    await until(() => expect(device.shared).toHaveLength(1));
    await pause(700);
    expect([device.shared.length, device.saved.length]).toEqual([1, 0]);
    expect(await charges()).toHaveLength(1);
});

test('a batch warns, stops at the Paywall, and carries on after a purchase', async () => {
    await launchWithSavesUsed(2);
    const photo = await photoWithFace();
    await pick(photo, photo, photo);
    await findText('1 free save left: enough for 1 of these 3.');
    await press('Blur all faces & save all');
    await findText('2 photos are waiting');
    expect(device.saved).toHaveLength(1);
    await buy('Weekly');
    await until(() => expect(device.saved).toHaveLength(3));
    await see(/^Free trial started/);
    expect(await savesUsed()).toBe(3);
});

test('Save then Share costs one, and denied access or a failed save costs none', async () => {
    await launchWithSavesUsed(2);
    await reachExport();
    device.addAccess = 'denied';
    await press('Save to Photos');
    await until(() => button('Open Settings'));
    Object.assign(device, { addAccess: 'granted', libraryError: new Error('No room') });
    await press('Save to Photos');
    await findText(/Couldn't save/);
    expect(await savesUsed()).toBe(2);

    device.libraryError = null;
    await press('Save to Photos');
    await findText(/Saving this edit again is free/);
    await press('Share');
    await until(() => expect(device.shared).toHaveLength(1));
    expect(await savesUsed()).toBe(3);
});

test('Restore resumes the blocked save', async () => {
    await blockedAt('Save to Photos');
    await press('Restore purchases');
    await findText('No purchases to restore');
    await BillingService.purchase('lifetime');
    await press('Restore purchases');
    await findText('Saved');
    expect(device.saved).toHaveLength(1);
});

test('a purchase approved while the Terms are open resumes the save once they are left', async () => {
    await blockedAt('Save to Photos');
    await atStore('setMode', 'pending');
    await buy('Lifetime');
    await findText(/Waiting for approval/);
    await press('Terms');
    await atStore('approvePending');
    await returnToForeground();
    await pause(200);
    expect(screen.getByText('No money changes hands')).toBeOnTheScreen();
    expect(device.saved).toHaveLength(0);
    await press('Back');
    await findText('Saved');
    expect(device.saved).toHaveLength(1);
});

test('a double tap on Close leaves one screen, and keeps the edit', async () => {
    await blockedAt('Save to Photos');
    const close = button('Close');
    await act(async () => [close, close].forEach((each) => fireEvent.press(each)));
    await paywallGone();
    await until(() => expect(button('Save to Photos')).toBeEnabled());
    expect(screen.getByText(/1 hidden/)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
    test("Android's back button closes the Paywall as Close does", async () => {
        const listen = jest.spyOn(BackHandler, 'addEventListener');
        await blockedAt('Save to Photos');
        const [, pressBack] = listen.mock.calls[0];
        await act(async () => pressBack());
        await until(() => expect(button('Save to Photos')).toBeEnabled());
        expect(device.saved).toHaveLength(0);
    });
}

test('Lifetime during Weekly says what becomes of Weekly, and one tap then cancels it', async () => {
    await launchWithSavesUsed(0);
    await subscribe('Weekly');
    await press('Settings');
    await press('Upgrade');
    await findText(/Lifetime does not cancel Weekly, which renews on/);
    await buy('Lifetime');
    await findText(/still renews/);
    await press('Cancel subscription');
    await until(() => button('Restore'));
    await findText(/^Weekly is cancelled/);
    expect(screen.queryByText(/still renews/)).toBeNull();
    await atStore('passTime', 4 * DAY);
    await pause();
    expect(await charges()).toMatchObject([{ planId: 'lifetime' }]);
});

test('the warning about paying for both stays on Home until its button is tapped', async () => {
    await launchWithSavesUsed(0);
    await subscribe('Weekly');
    await press('Settings');
    await press('Upgrade');
    await buy('Lifetime');
    await press('Later');
    await relaunch();
    await findText(/still renews/);
    await press('Cancel subscription');
    await findText(/^Weekly is cancelled/);
    expect(screen.queryByText(/still renews/)).toBeNull();
});

test("the store's page links to this phone's own subscriptions", async () => {
    await launchWithSavesUsed(0);
    await press('Settings');
    await press('Manage');
    await findText('No subscription');
    await press(/ subscriptions$/);
    const host = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';
    expect(device.openedUrls).toEqual([expect.stringContaining(host)]);
});

test('past the 7 days, Home says that it could not confirm the plan, and Retry does', async () => {
    await launchWithSavesUsed(3);
    await subscribe('Lifetime');
    await atStore('setMode', 'unavailable');
    await atStore('passTime', 7 * DAY + 1);
    await relaunch();
    await findText("Couldn't confirm your Lifetime plan.");
    await press('Retry');
    await findText('Store unavailable, try again');
    await atStore('setMode', 'normal');
    await press('Retry');
    await until(() => expect(screen.queryByText(/confirm|free saves/)).not.toBeOnTheScreen());
});

test('the Paywall shows the plans that the store returns, and no others', async () => {
    jest.spyOn(BillingService, 'getPlans').mockResolvedValueOnce([
        { id: 'lifetime', title: 'Lifetime', price: '¥3,000', period: null, trialDays: 0 },
    ]);
    await blockedAt('Share');
    expect(screen.getAllByRole('radio')).toHaveLength(1);
    expect(screen.getByText('¥3,000 today, once. Nothing renews.')).toBeOnTheScreen();
    expect(screen.queryByText(/\$|trial/)).toBeNull();
});
