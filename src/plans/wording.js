// What the app says about plans and free saves.
import { DAY } from '../utilities/durations';
import { forecast, savesLeft, verdictFor } from './quota';

export const NO_MONEY = "This version's store takes no money.";
export const STORE_UNAVAILABLE = 'Store unavailable, try again';
export const NOTHING_TO_RESTORE = 'No purchases to restore';
export const AWAITING_APPROVAL = 'Waiting for approval. Your plan starts once it is given.';
export const CANCEL_WEEKLY =
    'Your Weekly plan still renews. Cancel it in Manage, so that you do not pay for both.';

const PLAN_NAMES = { weekly: 'Weekly', lifetime: 'Lifetime' };

export const formatDate = (time) =>
    new Date(time).toLocaleDateString(undefined, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
    });

const freeSaves = (count) => `${count || 'No'} free ${count === 1 ? 'save' : 'saves'}`;

// The line of free saves: alone, beside one `edit`, or before a batch of `edits`.
// It is `urgent` when the last one is at stake or gone.
export function describeSavesLeft(quota, { edit, edits } = {}) {
    const left = savesLeft(quota);
    const count = `${freeSaves(left)} left`;
    const verdict = edit && verdictFor(quota, edit, false);
    const batch = edits && forecast(quota, edits);

    if (verdict === 'paid') {
        return { text: `${count}. Saving this edit again is free.`, urgent: false };
    }
    if (verdict === 'free') {
        return { text: `${count}. Nothing is hidden, so this one is free.`, urgent: false };
    }
    if (left > 0 && batch && batch.fit < edits.length) {
        const text = `${count}: enough for ${batch.fit} of these ${edits.length}.`;
        return { text, urgent: true };
    }
    if (left > 0 && batch?.left === 0) {
        return { text: `${count}. This batch uses your last one.`, urgent: true };
    }
    if (left === 1) {
        const remark = edit ? 'This uses your last one.' : "It's your last one.";
        return { text: `${count}. ${remark}`, urgent: true };
    }
    return { text: count, urgent: left === 0 };
}

export const describeUnconfirmed = ({ plan }) => `Could not confirm your ${PLAN_NAMES[plan]} plan.`;

// The subscription in words, for Settings.
export function describeStatus({ status, entitlement, quota }) {
    const date = entitlement.expiresAt && formatDate(entitlement.expiresAt);
    const { text: saves } = describeSavesLeft(quota);
    const details = {
        free: saves,
        trial: `Trial ends on ${date}, then renews every week.`,
        renewing: `Renews on ${date}.`,
        ending: `Cancelled. Ends on ${date}.`,
        grace: `Payment problem. Update your payment method in Manage by ${date} to keep your plan.`,
        lifetime: 'Unlimited saves, for good.',
        unconfirmed: saves,
    };
    return {
        title: status === 'free' ? 'Free' : PLAN_NAMES[entitlement.plan],
        detail: details[status],
    };
}

// Why the Paywall is showing.
export function describeNeed(quota, isSubscriber) {
    if (isSubscriber) {
        return 'Pay once, and never renew again.';
    }
    return savesLeft(quota) === 0
        ? 'Free saves used up. Your edits are kept.'
        : `You have ${freeSaves(savesLeft(quota))} left.`;
}

// What buying one of getPlans()'s plans at `now` commits to.
export function describeTerms({ price, period, trialDays }, now) {
    if (!period) {
        return `${price} today, once. Nothing renews.`;
    }
    const start = trialDays
        ? `Free for ${trialDays} days, then ${price} on ${formatDate(now + trialDays * DAY)}.`
        : `${price} today.`;
    return `${start} Renews every ${period} until you cancel in Settings, under Manage.`;
}
