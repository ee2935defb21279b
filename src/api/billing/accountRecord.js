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

async function readSettled(whenDamaged) {
    const stored = await storage.read(KEY).catch(whenDamaged);
    return settle({ ...NEW_ACCOUNT, ...stored }, clock.storeNow());
}

export default {
    // The account as of now. A damaged record is no proof that nothing was bought, so it rejects.
    // A full disk locks nobody out: the next reading works out the same renewals again.
    read: () =>
        inTurn(async () => {
            const account = await readSettled(unavailable);
            await storage.write(KEY, account).catch(() => {});
            return account;
        }),

    // The account that a sale would start from. A damaged record does not close the shop for good.
    readForSale: () => inTurn(() => readSettled(() => null)),

    // Applies a change, which counts only once it has been written.
    update: (change) =>
        inTurn(async () => {
            const before = await readSettled(() => null);
            const account = settle(change(before), before.asOf);
            await storage.write(KEY, account).catch(unavailable);
            return account;
        }),
};
