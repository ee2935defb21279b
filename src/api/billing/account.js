// The built-in store's record of its one customer, and the rules that a real store applies to it.
// Pure: every function returns a new account.
import { DAY, SECOND, WEEK } from '../../utilities/durations';

export const CENTS = { weekly: 299, lifetime: 1999 };
export const TRIAL_DAYS = 3;
const GRACE = 3 * DAY;
const CLOCK_JITTER = SECOND;

// The kind of change that it is when Weekly runs out in each phase.
const ENDINGS = { trial: 'trialEnded', paid: 'ended', grace: 'unpaid' };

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
    // Each is { planId, cents, at }, oldest first.
    charges: [],
    // Null, or { kind, plan, at }: what last happened to a plan since the last sale.
    lastChange: null,
};

const changeWeekly = (account, changes) =>
    account.weekly ? { ...account, weekly: { ...account.weekly, ...changes } } : account;

// What becomes of Weekly changes nothing for the owner of Lifetime.
export const noteChange = (account, kind, plan, at = account.asOf) =>
    account.lifetime ? account : { ...account, lastChange: { kind, plan, at } };

export const endWeekly = (account, at = account.asOf) =>
    account.weekly
        ? noteChange({ ...account, weekly: null }, ENDINGS[account.weekly.phase], 'weekly', at)
        : account;

const charge = (account, planId, at) => ({
    ...account,
    charges: [...account.charges, { planId, cents: CENTS[planId], at }],
});

const payForWeek = (account, start, paidAt = start) => ({
    ...charge(account, 'weekly', paidAt),
    weekly: { periodEnd: start + WEEK, phase: 'paid', renews: true },
});

// A week that is paid for late still starts when the last one ended.
function renew(account) {
    const { periodEnd, phase } = account.weekly;
    const renewed = payForWeek(account, periodEnd, phase === 'grace' ? account.asOf : periodEnd);
    return phase === 'trial' ? noteChange(renewed, 'converted', 'weekly', periodEnd) : renewed;
}

export const accessEnd = ({ periodEnd, phase }) => periodEnd + (phase === 'grace' ? GRACE : 0);

// Brings the account up to `now`: trials convert, weeks renew, and what is not paid for ends.
// `elapsed` is time known to have passed since the last settling, whatever the date says.
export function settle(stored, now, elapsed = 0) {
    let account = { ...stored, asOf: now };

    // A date that was set back takes the period's end with it, so no time is gained.
    const setBack = Math.round(stored.asOf + elapsed - now);
    if (setBack > CLOCK_JITTER && stored.weekly) {
        account = changeWeekly(account, { periodEnd: stored.weekly.periodEnd - setBack });
    }

    const isDue = () => account.weekly?.renews && account.weekly.periodEnd <= now;
    while (isDue() && !account.cardDeclines) {
        account = renew(account);
    }
    if (isDue()) {
        account = changeWeekly(account, { phase: 'grace' });
    }
    return account.weekly && accessEnd(account.weekly) <= now
        ? endWeekly(account, accessEnd(account.weekly))
        : account;
}

// Lifetime includes Weekly.
export const owns = (account, planId) =>
    account.lifetime || (planId === 'weekly' && account.weekly !== null);

export const mayHaveTrial = (account) => !account.trialUsed && !account.lifetime;

// Sells a plan to a settled account. What is already owned or on order is never sold again.
export function sell(settled, planId) {
    if (owns(settled, planId) || settled.pending === planId) {
        return settled;
    }
    const account = { ...settled, lastChange: null };
    if (planId === 'lifetime') {
        return { ...charge(account, planId, account.asOf), lifetime: true, pending: null };
    }
    if (mayHaveTrial(account)) {
        const periodEnd = account.asOf + TRIAL_DAYS * DAY;
        return { ...account, trialUsed: true, weekly: { periodEnd, phase: 'trial', renews: true } };
    }
    return payForWeek(account, account.asOf);
}

// There is no paid time to run out in a grace period, so cancelling then ends Weekly at once.
export const cancel = (account) =>
    account.weekly?.phase === 'grace'
        ? endWeekly(account)
        : changeWeekly(account, { renews: false });

// Weekly is no more resumed for the owner of Lifetime than it is sold to them.
export const resume = (account) =>
    account.lifetime ? account : changeWeekly(account, { renews: true });

export const fixPayment = (account) => ({ ...account, cardDeclines: false });
