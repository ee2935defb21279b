// What the app says about the plan that someone has. `plan` is the state that createPlan.js keeps.
import pickBy from 'lodash/pickBy';
import { DAY } from '../utilities/durations';
import { formatDate, formatMoment, formatTimeLeft } from './dates';
import { paysForBoth } from './entitlement';
import { describeSavesLeft, STORE_UNAVAILABLE } from './wording';

export const PLAN_NAMES = { weekly: 'Weekly', lifetime: 'Lifetime' };

export const CANCEL_WEEKLY =
    'Your Weekly subscription still renews. Cancel it, so that you do not pay for both. Lifetime stays yours.';
export const WEEKLY_CANCELLED = 'Weekly is cancelled. You will not be charged again.';

// What is said when a request to the store ends in anything but a plan.
export const OUTCOMES = {
    unavailable: STORE_UNAVAILABLE,
    cancelled: 'Purchase cancelled. You were not charged.',
    unanswered: "The store hasn't answered your purchase. You won't be charged twice.",
    pending: 'Waiting for approval. Your plan starts once it is given.',
    stillPending: 'Your purchase is still waiting for approval.',
    nothing: 'No purchases to restore',
    notFound: 'The store has no record of that purchase. You can try again.',
};

// The same, for someone who has left the Paywall and needs to be told what failed.
export const describeMissedPurchase = (outcome) =>
    outcome === 'unavailable'
        ? `Your purchase didn't finish. ${STORE_UNAVAILABLE}`
        : OUTCOMES[outcome];

export const describeUnconfirmed = ({ plan }) =>
    `Couldn't confirm your ${plan === 'weekly' ? 'renewal' : 'Lifetime plan'}`;

// The plan, its next date and its price.
export function describeStatus({ status, entitlement, quota }) {
    const { plan, price, expiresAt, lastCheckedAt } = entitlement;
    const cost = plan === 'weekly' ? `${price} a week` : `${price}, paid once`;
    const details = {
        free: () => describeSavesLeft(quota).text,
        trial: () => `Trial ends on ${formatMoment(expiresAt)}, then ${cost}.`,
        renewing: () => `Renews on ${formatDate(expiresAt)} for ${price}.`,
        ending: () => `Cancelled. Ends on ${formatMoment(expiresAt)}, unless resumed at ${cost}.`,
        grace: () =>
            `Your ${price} renewal failed. Update your payment method by ${formatMoment(expiresAt)} to keep Weekly.`,
        lifetime: () => `${cost}. Unlimited saves, for good.`,
        unconfirmed: () =>
            plan === 'weekly'
                ? `${cost}. The renewal was due by ${formatDate(expiresAt)}.`
                : `${cost}. Last confirmed on ${formatDate(lastCheckedAt)}.`,
    };
    return { title: status === 'free' ? 'Free' : PLAN_NAMES[plan], detail: details[status]() };
}

// The confirmation of a plan that has just been bought.
export function describePurchase({ status, entitlement: { price, expiresAt } }) {
    if (status === 'lifetime') {
        return `Lifetime is yours, for ${price} paid once.`;
    }
    const start = status === 'trial' ? 'Free trial started. Weekly' : 'Weekly started. It';
    return `${start} renews on ${formatDate(expiresAt)} for ${price}.`;
}

const isLastTrialDay = ({ status, entitlement, now }) =>
    status === 'trial' && entitlement.expiresAt - now <= DAY;

export const isRunningOut = ({ status }) => status === 'trial' || status === 'ending';

// Home's line for a plan whose time is running out. The trial's last day has an alert instead.
export function describeTimeLeft(plan) {
    const { status, entitlement, now } = plan;
    if (!isRunningOut(plan) || isLastTrialDay(plan)) {
        return null;
    }
    const name = entitlement.phase === 'trial' ? 'Free trial' : 'Weekly';
    const left = `${name}: ${formatTimeLeft(entitlement.expiresAt - now)} left`;
    return status === 'ending' ? `${left}. It won't renew.` : left;
}

// All that needs the user's attention, as { kind of alert: message }.
export function describeAlerts(plan) {
    const { status, entitlement, now, unanswered } = plan;
    const { price, expiresAt, pendingPlan } = entitlement;
    return pickBy({
        unconfirmed: status === 'unconfirmed' && `${describeUnconfirmed(entitlement)}.`,
        unanswered: unanswered && OUTCOMES.unanswered,
        grace: status === 'grace' && describeStatus(plan).detail,
        lastTrialDay:
            isLastTrialDay(plan) &&
            `Free trial: ${formatTimeLeft(expiresAt - now)} left. ` +
                `${price} will be charged on ${formatMoment(expiresAt)}, unless you cancel.`,
        paysForBoth: status === 'lifetime' && paysForBoth(entitlement) && CANCEL_WEEKLY,
        pending: pendingPlan && OUTCOMES.pending,
    });
}

// `news` is an entitlement's lastChange.
export function describeNews({ news, entitlement }) {
    const name = PLAN_NAMES[news.plan];
    const date = formatDate(news.at);
    return {
        converted: `Your free trial became a paid Weekly plan on ${date}, at ${entitlement.price} a week.`,
        trialEnded: `Your free trial ended on ${date}. You were not charged.`,
        ended: `Your Weekly plan ended on ${date}.`,
        unpaid: `Your Weekly plan ended on ${date}, because its renewal was not paid.`,
        refunded: `Your ${name} plan was refunded on ${date}, and has ended.`,
        declined: `Your ${name} purchase was not approved. You were not charged.`,
    }[news.kind];
}
