import AsyncStorage from '@react-native-async-storage/async-storage';
import { storePage } from '../../../src/api/billing/localStore';
import BillingService from '../../../src/api/BillingService';
import { DAY, SECOND, WEEK } from '../../../src/utilities/durations';
import { afterDelay, charges, freshDevice, pass, testStore } from './harness';
import describeStoreContract from './storeContract';

describeStoreContract('The built-in store', {
    store: BillingService,
    sandbox: { ...testStore, reset: freshDevice },
    finish: afterDelay,
});

describe('the built-in store', () => {
    const buy = (planId) => afterDelay(BillingService.purchase(planId));

    beforeEach(freshDevice);

    test('sells Weekly at 2.99 after 3 free days, and Lifetime at 19.99', async () => {
        expect(await BillingService.getPlans()).toMatchObject([
            { price: expect.stringMatching(/2[.,]99/), trialText: '3-day free trial' },
            { price: expect.stringMatching(/19[.,]99/) },
        ]);
        const { lastCheckedAt: start } = await buy('weekly');
        await pass(3 * DAY);
        const { lastCheckedAt: later } = await buy('lifetime');
        expect(await charges()).toEqual([
            { planId: 'weekly', price: expect.stringMatching(/2[.,]99/), at: start + 3 * DAY },
            { planId: 'lifetime', price: expect.stringMatching(/19[.,]99/), at: later },
        ]);
    });

    test("gains no time when the device's date, its only clock, is set back", async () => {
        await buy('weekly');
        await BillingService.cancelSubscription();
        await pass(2 * DAY);

        jest.setSystemTime(Date.now() - 52 * WEEK);
        await BillingService.getEntitlement();
        await pass(DAY - 1);
        expect((await BillingService.getEntitlement()).active).toBe(true);
        await pass(1);
        expect((await BillingService.getEntitlement()).active).toBe(false);
    });

    test('falls back to a running Weekly when Lifetime is refunded', async () => {
        await buy('weekly');
        await buy('lifetime');
        await testStore.refund();
        expect(await BillingService.getEntitlement()).toMatchObject({ plan: 'weekly' });
    });

    test('on a full disk, sells nothing but still confirms what is owned', async () => {
        await buy('weekly');
        AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
        await expect(buy('lifetime')).rejects.toMatchObject({ code: 'unavailable' });
        AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
        expect(await BillingService.getEntitlement()).toMatchObject({ plan: 'weekly' });
        expect(await charges()).toEqual([]);
    });

    test('with a damaged record, denies no purchase and can still sell', async () => {
        await AsyncStorage.setItem('localStore', '{"version":1,"da');
        await expect(BillingService.restore()).rejects.toMatchObject({ code: 'unavailable' });
        expect(await BillingService.getPlans()).toHaveLength(2);
        expect(await buy('lifetime')).toMatchObject({ plan: 'lifetime' });
    });

    test('opens its own page for Manage', async () => {
        const open = jest.fn();
        const stop = storePage.onOpen(open);
        await BillingService.openManage();
        stop();
        expect(open).toHaveBeenCalledTimes(1);
    });

    test('when slow, answers after 8 seconds', async () => {
        await testStore.setMode('slow');
        const answered = jest.fn();
        BillingService.getPlans().then(answered);
        await pass(8 * SECOND - 1);
        expect(answered).not.toHaveBeenCalled();
        await pass(1);
        expect(answered).toHaveBeenCalled();
    });
});
