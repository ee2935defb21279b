// What the built-in store answers about an account, in the forms that docs/billing.md describes.
import { accessEnd, CENTS, mayHaveTrial, TRIAL_DAYS } from './account';

const formatPrice = (cents) =>
    (cents / 100).toLocaleString(undefined, { style: 'currency', currency: 'USD' });

const offer = (id, title, period) => ({
    id,
    title,
    period,
    price: formatPrice(CENTS[id]),
    amount: CENTS[id],
    trialDays: 0,
    trialText: null,
    trialUsed: false,
});

export function plansFor(account) {
    const trial = mayHaveTrial(account)
        ? { trialDays: TRIAL_DAYS, trialText: `${TRIAL_DAYS}-day free trial` }
        : { trialUsed: account.trialUsed };
    return [
        { ...offer('weekly', 'Weekly', 'week'), ...trial },
        offer('lifetime', 'Lifetime', null),
    ];
}

export function entitlementOf({ asOf, lifetime, weekly, pending, lastChange }) {
    const onWeekly = !lifetime && weekly !== null;
    const active = lifetime || onWeekly;
    const plan = lifetime ? 'lifetime' : onWeekly ? 'weekly' : 'none';
    const weeklyRenews = weekly?.renews ?? false;
    return {
        active,
        plan,
        price: active ? formatPrice(CENTS[plan]) : null,
        expiresAt: onWeekly ? accessEnd(weekly) : null,
        lastCheckedAt: asOf,
        phase: onWeekly ? weekly.phase : null,
        weeklyRenews,
        nextCharge: weeklyRenews
            ? { price: formatPrice(CENTS.weekly), at: weekly.periodEnd }
            : null,
        pendingPlan: pending,
        lastChange,
    };
}

export const chargesOf = ({ charges }) =>
    charges.map(({ planId, cents, at }) => ({ planId, price: formatPrice(cents), at }));
