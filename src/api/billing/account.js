// The built-in store's record of its one customer, and the rules that a real store applies to it.
// Pure: every function returns a new account.
import { DAY, SECOND, WEEK } from '../../utilities/durations';

export const CENTS = { weekly: 299, lifetime: 1999 };
export const TRIAL_DAYS = 3;
const GRACE = 3 * DAY;
const CLOCK_JITTER = SECOND;

export const NEW_ACCOUNT = {
    // The store's time when the account was last brought up to date.
    asOf: 0,
    lifetime: false,
    // Null, or { periodEnd, phase: 'trial' | 'paid' | 'grace', renews }.
    weekly: null,
    trialUsed: false,
    // The plan whose purchase waits for someone's approval.
    pending: null,
    cardDeclines: false,
    charges: [],
};

export const changeWeekly = (account, changes) =>
    account.weekly ? { ...account, weekly: { ...account.weekly, ...changes } } : account;

const charge = (account, planId, at) => ({
    ...account,
    charges: [...account.charges, { planId, cents: CENTS[planId], at }],
});

const payForWeek = (account, start) => ({
    ...charge(account, 'weekly', start),
    weekly: { periodEnd: start + WEEK, phase: 'paid', renews: true },
});

const accessEnd = ({ periodEnd, phase }) => periodEnd + (phase === 'grace' ? GRACE : 0);

// Brings the account up to `now`: trials convert, weeks renew, and what is not paid for ends.
// `elapsed` is time known to have passed since the last settling, whatever the date says.
export function settle(stored, now, elapsed = 0) {
    let account = { ...stored, asOf: now };

    // A date that was set back takes the period's end with it, so no time is gained.
    const setBack = Math.round(stored.asOf + elapsed - now);
    if (setBack > CLOCK_JITTER && stored.weekly) {
        account = changeWeekly(account, { periodEnd: stored.weekly.periodEnd - setBack });
    }

    while (account.weekly?.renews && account.weekly.periodEnd <= now && !account.cardDeclines) {
        account = payForWeek(account, account.weekly.periodEnd);
    }
    if (account.weekly?.renews && account.weekly.periodEnd <= now) {
        account = changeWeekly(account, { phase: 'grace' });
    }
    return account.weekly && accessEnd(account.weekly) <= now
        ? { ...account, weekly: null }
        : account;
}

// Lifetime includes Weekly.
export const owns = (account, planId) =>
    account.lifetime || (planId === 'weekly' && account.weekly !== null);

export const mayHaveTrial = (account) => !account.trialUsed && !account.lifetime;

// Sells a plan to a settled account. What is already owned or on order is never sold again.
export function sell(account, planId) {
    if (owns(account, planId) || account.pending === planId) {
        return account;
    }
    if (planId === 'lifetime') {
        return { ...charge(account, planId, account.asOf), lifetime: true, pending: null };
    }
    if (mayHaveTrial(account)) {
        const periodEnd = account.asOf + TRIAL_DAYS * DAY;
        return { ...account, trialUsed: true, weekly: { periodEnd, phase: 'trial', renews: true } };
    }
    return payForWeek(account, account.asOf);
}

export function entitlementOf({ asOf, lifetime, weekly, pending }) {
    const onWeekly = !lifetime && weekly !== null;
    return {
        active: lifetime || onWeekly,
        plan: lifetime ? 'lifetime' : onWeekly ? 'weekly' : 'none',
        expiresAt: onWeekly ? accessEnd(weekly) : null,
        lastCheckedAt: asOf,
        phase: onWeekly ? weekly.phase : null,
        weeklyRenews: weekly?.renews ?? false,
        pendingPlan: pending,
    };
}
