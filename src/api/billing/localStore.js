// The built-in store. It keeps an account as a real store would, and takes no money.
import { CENTS, entitlementOf, mayHaveTrial, sell, TRIAL_DAYS } from './account';
import accountRecord from './accountRecord';
import BillingError from './BillingError';
import subscriptionPage from './subscriptionPage';

const PURCHASE_DELAY = 600;

const priceOf = (planId) =>
    (CENTS[planId] / 100).toLocaleString(undefined, { style: 'currency', currency: 'USD' });

const getEntitlement = async () => entitlementOf(await accountRecord.read());

export default {
    async getPlans() {
        const noTrial = { trialDays: 0, trialText: null };
        const trial = mayHaveTrial(await accountRecord.readForSale())
            ? { trialDays: TRIAL_DAYS, trialText: `${TRIAL_DAYS}-day free trial` }
            : noTrial;
        return [
            { id: 'weekly', title: 'Weekly', price: priceOf('weekly'), period: 'week', ...trial },
            {
                id: 'lifetime',
                title: 'Lifetime',
                price: priceOf('lifetime'),
                period: null,
                ...noTrial,
            },
        ];
    },

    async purchase(planId) {
        if (!Object.keys(CENTS).includes(planId)) {
            throw new BillingError('unknown-plan');
        }
        await new Promise((resolve) => setTimeout(resolve, PURCHASE_DELAY));
        return entitlementOf(await accountRecord.update((account) => sell(account, planId)));
    },

    restore: getEntitlement,
    getEntitlement,
    openManage: () => subscriptionPage.open(),
};
