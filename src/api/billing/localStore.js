// The built-in store. It keeps an account as a real store would, and takes no money.
import { cancel, CENTS, fixPayment, resume, sell } from './account';
import accountRecord from './accountRecord';
import { chargesOf, entitlementOf, plansFor } from './answers';
import BillingError from './BillingError';
import createSignal from './createSignal';

const PURCHASE_DELAY = 600;

const changes = createSignal();
const pageRequests = createSignal();

const getEntitlement = async () => entitlementOf(await accountRecord.read());

export const changeAccount = async (change) => entitlementOf(await accountRecord.update(change));

// For a change that the app did not ask for, and so has to be told of.
export const announceChange = async (change) => changes.send(await changeAccount(change));

// What the store's own subscription page needs beyond the methods that every store has.
export const storePage = {
    onOpen: pageRequests.subscribe,
    updatePaymentMethod: () => announceChange(fixPayment),
};

export default {
    getPlans: async () => plansFor(await accountRecord.readForSale()),

    async purchase(planId) {
        if (!Object.keys(CENTS).includes(planId)) {
            throw new BillingError('unknown-plan');
        }
        await new Promise((resolve) => setTimeout(resolve, PURCHASE_DELAY));
        return changeAccount((account) => sell(account, planId));
    },

    restore: getEntitlement,
    getEntitlement,
    openManage: async () => pageRequests.send(),
    cancelSubscription: () => changeAccount(cancel),
    resumeSubscription: () => changeAccount(resume),
    getCharges: async () => chargesOf(await accountRecord.read()),
    onChange: changes.subscribe,
};
