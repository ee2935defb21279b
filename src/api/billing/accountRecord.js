// Keeps the store's account under its own key, apart from everything that the app believes.
import pLimit from 'p-limit';
import clock from '../clock';
import storage from '../storage';
import { NEW_ACCOUNT, settle } from './account';
import BillingError from './BillingError';

const KEY = 'localStore';
const inTurn = pLimit(1);

const unavailable = (cause) => {
    throw new BillingError('unavailable', { cause });
};

// The last account that this process wrote, and the uptime at which it was settled.
let written = null;

async function readSettled(whenDamaged) {
    const stored = { ...NEW_ACCOUNT, ...(await storage.read(KEY).catch(whenDamaged)) };
    const uptime = clock.uptime();
    const elapsed = written?.asOf === stored.asOf ? Math.max(0, uptime - written.uptime) : 0;
    return { account: settle(stored, clock.storeNow(), elapsed), uptime };
}

async function write(account, uptime) {
    await storage.write(KEY, account);
    written = { asOf: account.asOf, uptime };
}

export default {
    // The account as of now. A damaged record is no proof that nothing was bought, so it rejects.
    // A full disk locks nobody out: the next reading works out the same renewals again.
    read: () =>
        inTurn(async () => {
            const { account, uptime } = await readSettled(unavailable);
            await write(account, uptime).catch(() => {});
            return account;
        }),

    // The account that a sale would start from. A damaged record does not close the shop for good.
    readForSale: () => inTurn(async () => (await readSettled(() => null)).account),

    // Applies a change, which counts only once it has been written.
    update: (change) =>
        inTurn(async () => {
            const { account, uptime } = await readSettled(() => null);
            const changed = settle(change(account), account.asOf);
            await write(changed, uptime).catch(unavailable);
            return changed;
        }),
};
