// What the screens do when the store is slow, out of reach, waiting for someone, or not paid.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { formatDate } from '../../../src/plans/dates';
import BillingService from '../../../src/api/BillingService';
import { DAY } from '../../../src/utilities/durations';
import { device } from '../doubles/files';
import { button, findText, press, relaunch, until } from '../driver';
import {
    atStore,
    blockedAt,
    buy,
    charges,
    launchWithSavesUsed,
    paywallGone,
    reachExport,
    see,
    subscribe,
} from './steps';

async function closeDuringPurchase() {
    await blockedAt('Save to Photos');
    await atStore('setMode', 'slow');
    await buy('Lifetime');
    await press('Close');
    await paywallGone();
}

// Ends in Settings.
async function orderLifetime() {
    await launchWithSavesUsed(0);
    await atStore('setMode', 'pending');
    await press('Settings');
    await press('Upgrade');
    await buy('Lifetime');
    await findText(/Waiting for approval/);
    await press('Close');
    await paywallGone();
}

test('a purchase that ends after Close is kept, and saves nothing unasked', async () => {
    await closeDuringPurchase();
    await atStore('setMode', 'normal');
    await see(/^Lifetime is yours/);
    expect(device.saved).toHaveLength(0);
    await press('Save to Photos');
    await findText('Saved');
});

test('a slow purchase that fails after Close is reported', async () => {
    await closeDuringPurchase();
    await atStore('setMode', 'unavailable');
    await findText(/^Your purchase didn't finish/);
    expect([await charges(), device.saved]).toEqual([[], []]);
});

test('a pending purchase that is declined after Close is reported, once', async () => {
    await orderLifetime();
    await press('Back');
    await findText(/Waiting for approval/);
    await atStore('declinePending');
    await findText('Your Lifetime purchase was not approved. You were not charged.');
    await press('OK');
    await relaunch();
    await findText('3 free saves left');
    expect(screen.queryByText(/approv/)).toBeNull();
});

test('Restore says that a purchase is waiting for approval, and Settings follows when it comes', async () => {
    await orderLifetime();
    await press('Restore');
    await findText('Your purchase is still waiting for approval.');
    expect(screen.queryByText('No purchases to restore')).toBeNull();

    await atStore('approvePending');
    await findText('Lifetime');
    await findText(/^Lifetime is yours/);
    expect(screen.queryByText(/approval/)).toBeNull();

    await atStore('refund');
    await findText('Free');
    await findText(/Lifetime plan was refunded/);
});

test("offline past the trial's end, a save leads with Retry and finishes when the store answers", async () => {
    await launchWithSavesUsed(3);
    await subscribe('Weekly');
    await press('Settings');
    await press('Terms');
    await findText(/Weekly works to the end of the week or trial that the store last confirmed/);
    await atStore('setMode', 'unavailable');
    await atStore('passTime', 3 * DAY);
    await relaunch();

    await reachExport();
    await press('Save to Photos');
    await until(() => screen.getByRole('heading', { name: "Couldn't confirm your renewal" }));
    await press('Retry');
    await findText('Store unavailable, try again');
    expect([screen.queryAllByRole('radio'), device.saved]).toEqual([[], []]);

    await atStore('setMode', 'normal');
    await findText('Saved');
    expect([device.saved.length, (await charges()).length]).toEqual([1, 1]);
});

test('a failed renewal shows on Home with its date, and is fixed from there', async () => {
    await launchWithSavesUsed(3);
    await subscribe('Weekly');
    await atStore('failRenewals');
    await atStore('passTime', 3 * DAY);
    const alert = await findText(/renewal failed/);
    const { expiresAt } = await BillingService.getEntitlement();
    expect(alert).toHaveTextContent(`by ${formatDate(expiresAt)}`, { exact: false });

    await press('Manage');
    await press('Update payment method');
    await findText('Renews every week');
    await press('Close');
    await until(() => button('Add photos'));
    expect(screen.queryByText(/renewal failed/)).toBeNull();
    expect(await charges()).toHaveLength(1);
});

test('a cancellation that does not reach the store says so, and is not shown as done', async () => {
    await launchWithSavesUsed(0);
    await subscribe('Weekly');
    await press('Settings');
    await press('Manage');
    await until(() => button('Cancel subscription'));
    await atStore('setMode', 'unavailable');
    await press('Cancel subscription');
    await see(/Store unavailable, try again/);
    expect(screen.queryByText(/^Cancelled/)).toBeNull();

    await atStore('setMode', 'normal');
    await press('Retry');
    await findText(/^Cancelled\. You keep unlimited saves until/);
});

test('a plan that the store has lost for good can be bought again', async () => {
    await launchWithSavesUsed(3);
    await subscribe('Weekly');
    await AsyncStorage.setItem('localStore', '{"version":2,"da');
    await atStore('passTime', 3 * DAY);
    await findText("Couldn't confirm your renewal.");
    await press('Settings');
    await press('Upgrade');
    await press('See plans');
    await buy('Weekly');
    await findText(/^Free trial started/);
    await findText(/^Trial ends on/);
});
