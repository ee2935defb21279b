// Keeps the store's account under its own key, apart from everything that the app believes.
import pLimit from 'p-limit';
import reportError from '../../utilities/reportError';
import clock from '../clock';
import storedRecord from '../storedRecord';
import { NEW_ACCOUNT, settle } from './account';
import BillingError from './BillingError';

const record = storedRecord('localStore', {
    version: 2,
    migrations: { 1: (account) => ({ ...NEW_ACCOUNT, ...account }) },
    isValid: (account) =>
        Number.isFinite(account?.asOf) &&
        Array.isArray(account.charges) &&
        (account.weekly === null || Number.isFinite(account.weekly?.periodEnd)),
});

const inTurn = pLimit(1);

const unavailable = (cause) => {
    throw new BillingError('unavailable', { cause });
};

// The last account that this process wrote, and the uptime at which it was settled.
let written = null;

function settleNow(stored) {
    const uptime = clock.uptime();
    const elapsed = written?.asOf === stored.asOf ? Math.max(0, uptime - written.uptime) : 0;
    return { account: settle(stored, clock.storeNow(), elapsed), uptime };
}

async function write(account, uptime) {
    await record.write(account);
    written = { asOf: account.asOf, uptime };
}

export default {
    // The account as of now. A damaged record is no proof that nothing was bought, so it rejects.
    // A full disk locks nobody out: the next reading works out the same renewals again.
    read: () =>
        inTurn(async () => {
            const stored = await record.read().catch(unavailable);
            const { account, uptime } = settleNow(stored ?? NEW_ACCOUNT);
            await write(account, uptime).catch((error) => reportError(error, 'storing renewals'));
            return account;
        }),

    // The account that a sale would start from. A damaged record does not close the shop for good.
    readForSale: () => inTurn(async () => settleNow(await record.readOr(NEW_ACCOUNT)).account),

    // Applies a change, which counts only once it has been written.
    update: (change) =>
        inTurn(async () => {
            const { account, uptime } = settleNow(await record.readOr(NEW_ACCOUNT));
            const changed = settle(change(account), account.asOf);
            await write(changed, uptime).catch(unavailable);
            return changed;
        }),
};
