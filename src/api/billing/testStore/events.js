// What can happen to an account outside the app. Each is a pure change to it.
import { changeWeekly, NEW_ACCOUNT, sell } from '../account';

export default {
    // There is no paid time to run out in a grace period, so cancelling then ends it at once.
    cancelWeekly: (account) =>
        account.weekly?.phase === 'grace'
            ? { ...account, weekly: null }
            : changeWeekly(account, { renews: false }),

    approvePending: (account) =>
        account.pending ? sell({ ...account, pending: null }, account.pending) : account,

    declinePending: (account) => ({ ...account, pending: null }),

    failRenewals: (account) => ({ ...account, cardDeclines: true }),

    fixPayment: (account) => ({ ...account, cardDeclines: false }),

    expireWeekly: (account) => ({ ...account, weekly: null }),

    // Takes back the plan in force. A Weekly that ran beside Lifetime carries on.
    refund: (account) =>
        account.lifetime ? { ...account, lifetime: false } : { ...account, weekly: null },

    eraseAccount: () => NEW_ACCOUNT,
};
