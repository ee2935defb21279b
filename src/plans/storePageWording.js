// What the built-in store's subscription page says. `plan` is the state that createPlan.js keeps.
import pickBy from 'lodash/pickBy';
import { formatDate, formatMoment } from './dates';
import { describeAlerts, PLAN_NAMES } from './statusWording';

const STANDINGS = {
    free: 'No subscription',
    trial: 'Free trial',
    renewing: 'Renews every week',
    ending: 'Will not renew',
    grace: 'Payment failed',
    lifetime: 'Yours for good',
};

function describeNotice(plan) {
    const { grace, paysForBoth, pending } = describeAlerts(plan);
    if (grace || paysForBoth) {
        return { message: grace ?? paysForBoth };
    }
    if (plan.status === 'ending') {
        const end = formatMoment(plan.entitlement.expiresAt);
        return {
            tone: 'success',
            message: `Cancelled. You keep unlimited saves until ${end}, and will not be charged.`,
        };
    }
    return pending && { tone: 'info', message: pending };
}

function describeNextCharge({ nextCharge, lastCheckedAt }) {
    if (!nextCharge) {
        return 'None';
    }
    const { price, at } = nextCharge;
    return at > lastCheckedAt ? `${price} on ${formatDate(at)}` : `${price}, overdue`;
}

export function describeAccount(plan) {
    const { status, unlocked, entitlement } = plan;
    return {
        title: unlocked ? PLAN_NAMES[entitlement.plan] : 'Free',
        standing: STANDINGS[status],
        notice: describeNotice(plan),
        facts: pickBy({
            Price: unlocked && `${entitlement.price} ${status === 'lifetime' ? 'once' : 'a week'}`,
            'Next charge': describeNextCharge(entitlement),
        }),
    };
}

// What Cancel subscription or Resume subscription, whichever applies, would do.
export function describeButton({ status, entitlement: { price, expiresAt } }) {
    return {
        trial: () =>
            `Cancel before ${formatMoment(expiresAt)} to pay nothing. You keep the trial until then.`,
        renewing: () => `If you cancel, you keep Weekly until ${formatMoment(expiresAt)}.`,
        ending: () => `If you resume, Weekly renews on ${formatDate(expiresAt)} for ${price}.`,
        grace: () => 'This week is unpaid, so cancelling ends Weekly now.',
        lifetime: () => 'This cancels only Weekly. Lifetime stays yours.',
    }[status]();
}
