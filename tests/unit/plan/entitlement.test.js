import AsyncStorage from '@react-native-async-storage/async-storage';
import localStore from '../../../src/api/billing/localStore';
import BillingService from '../../../src/api/BillingService';
import { NO_ENTITLEMENT } from '../../../src/plans/entitlement';
import { STORE_TIMEOUT } from '../../../src/state/plan/createEntitlement';
import { DAY, WEEK } from '../../../src/utilities/durations';
import {
    charges,
    edit,
    freshDevice,
    launch,
    pass,
    PURCHASE_DELAY,
    relaunch,
    START,
    testStore,
    spendFreeSaves,
} from './harness';

let app;
beforeEach(async () => {
    await freshDevice();
    app = await launch();
});
afterEach(() => app.kill());

async function expectLapseAfter(milliseconds, before, after) {
    await pass(milliseconds - 1);
    expect(app.state.status).toBe(before);
    await pass(1);
    expect(app.state.status).toBe(after);
}

describe('the store is asked', () => {
    test('at launch, without holding it up', async () => {
        await app.buy('lifetime');
        app.kill();
        await testStore.refund();
        await testStore.setMode('slow');
        app = await launch();
        expect(app.state).toMatchObject({ status: 'lifetime', checking: true });
        await testStore.setMode('normal');
        await pass(0);
        expect(app.state).toMatchObject({ status: 'free', checking: false });
    });

    test('on return to the foreground', async () => {
        await app.buy('weekly');
        await localStore.cancelSubscription();
        await app.foreground();
        expect(app.state.status).toBe('ending');
    });

    test('at the millisecond that a period ends', async () => {
        await app.buy('weekly');
        await expectLapseAfter(3 * DAY, 'trial', 'renewing');
        await testStore.failRenewals();
        await expectLapseAfter(WEEK, 'renewing', 'grace');
        await expectLapseAfter(3 * DAY, 'grace', 'free');
    });

    test('when the test clock is moved past that end', async () => {
        await app.buy('weekly');
        await testStore.passTime(3 * DAY);
        await pass(1);
        expect(app.state.status).toBe('renewing');
    });

    test('no more once the app has stopped', async () => {
        await app.buy('weekly');
        app.refresh();
        app.stop();
        await pass(0);
        expect(jest.getTimerCount()).toBe(0);
    });

    test('again after it has hung', async () => {
        jest.spyOn(BillingService, 'getEntitlement').mockReturnValueOnce(new Promise(() => {}));
        const hung = app.refresh();
        await pass(STORE_TIMEOUT);
        expect(await hung).toBe(false);
        expect(await app.refresh()).toBe(true);
    });
});

describe('offline', () => {
    async function buyAndGoOffline(planId) {
        await spendFreeSaves(app);
        await app.buy(planId);
        await testStore.setMode('unavailable');
    }

    test('Lifetime unlocks for exactly 7 days, and is back as soon as the store is', async () => {
        await buyAndGoOffline('lifetime');
        app.kill();
        await pass(WEEK);
        app = await launch();
        expect(await app.save(edit('a'))).toBe(true);

        await pass(1);
        expect(await app.save(edit('b'))).toBe(false);
        app = await relaunch(app);
        expect(app.state.status).toBe('unconfirmed');
        expect(app.state.entitlement).toMatchObject({ plan: 'lifetime', active: false });

        await testStore.setMode('normal');
        expect(await app.save(edit('b'))).toBe(true);
        expect(app.used).toBe(3);
    });

    test('Weekly unlocks until its expiry, which only the store can move', async () => {
        await buyAndGoOffline('weekly');
        await expectLapseAfter(3 * DAY, 'trial', 'unconfirmed');
    });

    test('a date set back while the app runs extends nothing', async () => {
        await buyAndGoOffline('lifetime');
        await pass(5 * DAY);
        jest.setSystemTime(START - 52 * WEEK);
        await app.foreground();
        await expectLapseAfter(2 * DAY + 1, 'lifetime', 'unconfirmed');
    });

    test('a date set back between launches returns no time, and does not stop it', async () => {
        await buyAndGoOffline('lifetime');
        await pass(5 * DAY);
        await app.foreground();
        app.kill();
        jest.setSystemTime(START);
        app = await launch();
        app.kill();
        await pass(2 * DAY);
        app = await launch();
        await expectLapseAfter(1, 'lifetime', 'unconfirmed');
    });

    test('a date set back revives no lapsed plan', async () => {
        await buyAndGoOffline('weekly');
        await pass(3 * DAY);
        app.kill();
        jest.setSystemTime(START + DAY);
        app = await launch();
        expect(await app.save(edit('a'))).toBe(false);
    });
});

test('a wrong date on the device neither locks a subscriber out nor keeps one in', async () => {
    await app.buy('weekly');
    await localStore.cancelSubscription();
    for (const error of [52 * WEEK, -104 * WEEK]) {
        await testStore.moveDeviceClock(error);
        await app.foreground();
        expect(app.state.status).toBe('ending');
    }
    await expectLapseAfter(3 * DAY, 'ending', 'free');
});

describe('a purchase', () => {
    test('tapped twice is made once', async () => {
        const purchase = jest.spyOn(BillingService, 'purchase').mockClear();
        const outcomes = Promise.all([app.purchase('lifetime'), app.purchase('lifetime')]);
        await pass(PURCHASE_DELAY);
        expect(await outcomes).toEqual(['done', 'busy']);
        expect(purchase).toHaveBeenCalledTimes(1);
    });

    test('killed before the sale costs nothing', async () => {
        app.purchase('lifetime');
        await pass(PURCHASE_DELAY - 1);
        app = await relaunch(app);
        await pass(DAY);
        expect(app.state).toMatchObject({ status: 'free', busy: false });
        expect(await charges()).toEqual([]);
    });

    test('killed after the sale is there at the next launch', async () => {
        await testStore.setMode('interrupted');
        app.purchase('lifetime');
        await pass(PURCHASE_DELAY);
        expect(app.state.status).toBe('free');
        app = await relaunch(app);
        expect(app.state.status).toBe('lifetime');
        expect(await charges()).toHaveLength(1);
    });

    test('that fails after the sale is found at once', async () => {
        jest.spyOn(BillingService, 'purchase').mockImplementationOnce(async (planId) => {
            await localStore.purchase(planId);
            throw new Error('connection lost');
        });
        await app.buy('lifetime');
        await pass(0);
        expect(app.state.status).toBe('lifetime');
    });

    test('is not undone by an older answer that arrives after it', async () => {
        let answer;
        jest.spyOn(BillingService, 'getEntitlement').mockReturnValueOnce(
            new Promise((resolve) => (answer = resolve)),
        );
        const refreshing = app.refresh();
        await app.buy('lifetime');
        answer({ ...NO_ENTITLEMENT, lastCheckedAt: START });
        await refreshing;
        expect(app.state.status).toBe('lifetime');
    });

    test('is not undone by an answer that makes no sense', async () => {
        await app.buy('lifetime');
        jest.spyOn(BillingService, 'getEntitlement').mockResolvedValueOnce({});
        expect(await app.refresh()).toBe(false);
        expect(app.state.status).toBe('lifetime');
    });

    test('approved later is found by the next save, also after an offline launch', async () => {
        await spendFreeSaves(app);
        await testStore.setMode('pending');
        expect(await app.buy('lifetime')).toBe('pending');
        await testStore.setMode('unavailable');
        app = await relaunch(app);
        expect(app.state.entitlement.pendingPlan).toBe('lifetime');
        await testStore.approvePending();
        await testStore.setMode('normal');
        expect(await app.save(edit('a'))).toBe(true);
    });

    test("is restored when the app's own record is damaged", async () => {
        await app.buy('lifetime');
        await AsyncStorage.setItem('entitlement', '{"version":1,"data":{"entitlement":7}}');
        await testStore.setMode('unavailable');
        app = await relaunch(app);
        expect([app.state.status, await app.restore()]).toEqual(['free', 'unavailable']);
        await testStore.setMode('normal');
        expect([await app.restore(), app.state.status]).toEqual(['done', 'lifetime']);
    });

    test('that was refunded does not come back with an offline launch', async () => {
        await app.buy('lifetime');
        await testStore.refund();
        await app.foreground();
        await testStore.setMode('unavailable');
        app = await relaunch(app);
        expect(app.state.status).toBe('free');
    });
});

test('of two waits for the Paywall, only the later resumes its save', async () => {
    const waits = Promise.all([app.waitForPaywall(), app.waitForPaywall()]);
    await app.buy('lifetime');
    app.paywallClosed();
    expect(await waits).toEqual([false, true]);
});
