// What can happen to an account outside the app. Each is a pure change to it.
import { endWeekly, fixPayment, NEW_ACCOUNT, noteChange, sell } from '../account';

export default {
    approvePending: (account) =>
        account.pending ? sell({ ...account, pending: null }, account.pending) : account,

    declinePending: (account) =>
        account.pending
            ? noteChange({ ...account, pending: null }, 'declined', account.pending)
            : account,

    failRenewals: (account) => ({ ...account, cardDeclines: true }),

    fixPayment,

    expireWeekly: endWeekly,

    // Takes back the plan in force. A Weekly that ran beside Lifetime carries on.
    refund(account) {
        if (account.lifetime) {
            return noteChange({ ...account, lifetime: false }, 'refunded', 'lifetime');
        }
        return account.weekly
            ? noteChange({ ...account, weekly: null }, 'refunded', 'weekly')
            : account;
    },

    eraseAccount: () => NEW_ACCOUNT,
};
