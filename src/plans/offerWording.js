// What the Paywall says about the plans that getPlans() offers. Every price is the store's.
import { DAY } from '../utilities/durations';
import plural from '../utilities/plural';
import { dayBefore, formatDate } from './dates';
import { savesLeft } from './quota';

const trialEnd = ({ trialDays }, now) => now + trialDays * DAY;

// Why the Paywall is showing, and what a plan would add. `blocked` is the save that opened it.
export function describePitch(quota, blocked, heldPlan) {
    if (heldPlan) {
        return { headline: 'Keep it for good', need: 'Pay once, and never renew again.' };
    }
    const left = savesLeft(quota);
    const waiting = blocked?.count > 1 ? `${blocked.count} photos are` : '1 photo is';
    return {
        headline: blocked ? `${waiting} waiting` : 'No more counting saves',
        need: left
            ? `You have ${plural(left, 'free save')} left.`
            : 'Free saves used up. Your edits are kept.',
        benefits: ['Unlimited saves and shares', 'Whole batches saved in one go'],
    };
}

// The line under a plan's name. `offers` is all that the store sells.
export function describeOffer(offer, offers) {
    if (offer.period) {
        return offer.trialText ?? 'Cancel any time';
    }
    const weekly = offers.find(({ period }) => period === 'week');
    return weekly
        ? `Cheaper plan after ${plural(Math.floor(offer.amount / weekly.amount) + 1, 'week')}`
        : 'Yours for good';
}

// The steps of a trial that starts at `now`, as { when, what }.
export const describeTrial = (offer, now) => [
    { when: 'Today', what: 'Free, unlimited saves' },
    { when: formatDate(dayBefore(trialEnd(offer, now))), what: 'Last day to cancel' },
    { when: formatDate(trialEnd(offer, now)), what: `First charge: ${offer.price}` },
];

export const TRIAL_USED = 'You have already used your one free trial.';

// What buying a plan at `now` commits to.
export function describeTerms(offer, now) {
    const { price, period, trialDays } = offer;
    if (!period) {
        return `${price} today, once. Nothing renews.`;
    }
    const start = trialDays
        ? `Free for ${trialDays} days, then ${price} on ${formatDate(trialEnd(offer, now))}.`
        : `${price} today.`;
    return `${start} Renews every ${period} until you cancel in Settings, under Manage.`;
}

// What becomes of a running Weekly plan if its owner buys Lifetime.
export function describeWeeklyAfterLifetime({ status, entitlement: { price, expiresAt } }) {
    if (status === 'ending') {
        return 'Weekly is already cancelled, so it will not be charged again.';
    }
    const next =
        status === 'grace'
            ? `keeps trying to charge ${price}`
            : `renews on ${formatDate(expiresAt)} for ${price}`;
    return `Lifetime does not cancel Weekly, which ${next}. You can cancel it right after, in one tap.`;
}
