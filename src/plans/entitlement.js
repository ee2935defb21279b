// What the store's last answer is worth at a given moment. Times are in the store's milliseconds.
import { WEEK } from '../utilities/durations';

const OFFLINE_TRUST = WEEK;

export const NO_ENTITLEMENT = {
    active: false,
    plan: 'none',
    price: null,
    expiresAt: null,
    lastCheckedAt: 0,
    phase: null,
    weeklyRenews: false,
    nextCharge: null,
    pendingPlan: null,
    lastChange: null,
};

export const isEntitlement = (value) =>
    ['none', 'weekly', 'lifetime'].includes(value?.plan) &&
    Number.isFinite(value.lastCheckedAt) &&
    (value.plan !== 'weekly' || Number.isFinite(value.expiresAt));

// One of free, trial, renewing, ending, grace, lifetime and unconfirmed.
export function statusAt({ plan, expiresAt, lastCheckedAt, phase, weeklyRenews }, now) {
    if (plan === 'none') {
        return 'free';
    }
    if (plan === 'weekly' && expiresAt <= now) {
        // Only the store knows whether it renewed.
        return weeklyRenews ? 'unconfirmed' : 'free';
    }
    if (now - lastCheckedAt > OFFLINE_TRUST) {
        return 'unconfirmed';
    }
    if (plan === 'lifetime') {
        return 'lifetime';
    }
    if (!weeklyRenews) {
        return 'ending';
    }
    return phase === 'trial' || phase === 'grace' ? phase : 'renewing';
}

export const unlocks = (status) => status !== 'free' && status !== 'unconfirmed';

// The first moment at which an entitlement stops unlocking, unless the store is asked again.
export const lapsesAt = ({ expiresAt, lastCheckedAt }) =>
    Math.min(expiresAt ?? Infinity, lastCheckedAt + OFFLINE_TRUST + 1);

// A store does not end Weekly when Lifetime is bought: its owner has to.
export const paysForBoth = ({ plan, weeklyRenews }) => plan === 'lifetime' && weeklyRenews;

// Whether the store has sold a plan, or has it on order. Lifetime includes Weekly.
export const hasOrAwaits = ({ active, plan, pendingPlan }, planId) =>
    pendingPlan === planId || (active && [planId, 'lifetime'].includes(plan));

// Whether the store's next answer may bring a plan that the app does not know of yet.
export const awaitsStore = ({ status, entitlement, unanswered }) =>
    status === 'unconfirmed' || Boolean(entitlement.pendingPlan || unanswered);

export const isInGoodStanding = (status) => ['trial', 'renewing', 'lifetime'].includes(status);

// Whether a plan was bought between two states, each { entitlement, status }.
export function isNewPlan(before, after) {
    return after.status === 'lifetime'
        ? before.entitlement.plan !== 'lifetime'
        : before.status === 'free' && isInGoodStanding(after.status);
}

// What last happened to a plan. That a cancelled one has run out is known without the store, and
// that a trial became a paid plan is worth saying only while it still renews.
export function lastChangeOf({ plan, phase, expiresAt, lastChange }, status) {
    if (plan === 'weekly' && status === 'free') {
        return { kind: phase === 'trial' ? 'trialEnded' : 'ended', plan, at: expiresAt };
    }
    return lastChange?.kind === 'converted' && status !== 'renewing' ? null : lastChange;
}
