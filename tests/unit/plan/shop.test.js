import localStore from '../../../src/api/billing/localStore';
import BillingError from '../../../src/api/billing/BillingError';
import BillingService from '../../../src/api/BillingService';
import { formatDate } from '../../../src/plans/dates';
import { STORE_TIMEOUT } from '../../../src/state/plan/createEntitlement';
import { PURCHASE_TIMEOUT } from '../../../src/state/plan/createShop';
import { DAY, WEEK } from '../../../src/utilities/durations';
import { charges, freshDevice, launch, pass, testStore } from './harness';
import './usLocale';

let app;
beforeEach(async () => {
    await freshDevice();
    app = await launch();
});
afterEach(() => app.kill());

test('a purchase is confirmed with what it is, when it renews and for how much', async () => {
    const renewal = (after) => `renews on ${formatDate(Date.now() + after)} for $2.99.`;
    await app.buy('weekly');
    expect(app.toast).toBe(`Free trial started. Weekly ${renewal(3 * DAY)}`);
    await testStore.expireWeekly();
    await app.buy('weekly');
    expect(app.toast).toBe(`Weekly started. It ${renewal(WEEK)}`);
    await app.buy('lifetime');
    expect(app.toast).toBe('Lifetime is yours, for $19.99 paid once.');
});

test('the confirmation of a renewal goes when that renewal is cancelled', async () => {
    await app.buy('weekly');
    await app.cancel();
    expect([app.toast, app.state.justBought]).toEqual([undefined, false]);
});

test('Restore says that a purchase is pending, with or without a plan beside it', async () => {
    await testStore.setMode('pending');
    await app.buy('lifetime');
    await testStore.setMode('normal');
    expect(await app.restore()).toBe('stillPending');
    await app.buy('weekly');
    expect(await app.restore()).toBe('stillPending');
});

describe('a purchase that is not answered', () => {
    let sale;

    beforeEach(async () => {
        jest.spyOn(BillingService, 'purchase').mockReturnValueOnce(
            new Promise((resolve, reject) => (sale = { resolve, reject })),
        );
        await testStore.setMode('silent');
        const outcome = app.purchase('lifetime');
        await pass(PURCHASE_TIMEOUT - 1);
        expect(app.state.busy).toBe(true);
        await pass(1);
        expect(await outcome).toBe('unanswered');
        await pass(STORE_TIMEOUT);
        await testStore.setMode('normal');
    });

    test('stops every other purchase, and a check finds that it was made', async () => {
        localStore.purchase('lifetime');
        expect(await app.buy('weekly')).toBe('unanswered');
        expect(await app.checkPurchase()).toBe('done');
        expect(app.state).toMatchObject({ status: 'lifetime', unanswered: null });
        expect(await charges()).toHaveLength(1);
    });

    test('can be made again only once the store says that it has no record of it', async () => {
        await testStore.setMode('unavailable');
        expect(await app.checkPurchase()).toBe('unavailable');
        await testStore.setMode('normal');
        expect(await app.buy('lifetime')).toBe('unanswered');
        expect(await app.checkPurchase()).toBe('notFound');
        expect(await app.buy('lifetime')).toBe('done');
        expect(await charges()).toHaveLength(1);
    });

    test('is confirmed when it succeeds late', async () => {
        sale.resolve(localStore.purchase('lifetime'));
        await pass(DAY);
        expect(app.state).toMatchObject({ status: 'lifetime', unanswered: null });
        expect(app.toast).toMatch(/^Lifetime is yours/);
    });

    test('is reported when it fails late', async () => {
        sale.reject(new BillingError('cancelled'));
        await pass(0);
        expect(app.state.unanswered).toBeNull();
        expect(app.toast).toBe('Purchase cancelled. You were not charged.');
    });
});

test('a sale whose answer is lost is found without a tap, at the time limit', async () => {
    await testStore.setMode('interrupted');
    app.purchase('lifetime');
    await pass(PURCHASE_TIMEOUT);
    expect(app.state).toMatchObject({ status: 'lifetime', busy: false, unanswered: null });
});
