import pTimeout from 'p-timeout';
import BillingService from '../../api/BillingService';
import { hasOrAwaits, isInGoodStanding } from '../../plans/entitlement';
import {
    describeMissedPurchase,
    describeStatus,
    WEEKLY_CANCELLED,
} from '../../plans/statusWording';
import { SECOND } from '../../utilities/durations';
import reportError from '../../utilities/reportError';
import { STORE_TIMEOUT } from './createEntitlement';
import reportStoreError from './reportStoreError';

export const PURCHASE_TIMEOUT = 30 * SECOND;

// Buying, restoring and cancelling. `busy` is true while the store has one of them in hand, and
// `unanswered` is the plan whose purchase has timed out, until the store says what became of it.
// Each request resolves with done, a key of OUTCOMES in statusWording.js, or busy for a second tap.
export default function createShop(plan, notices, entitlement) {
    plan.set({ busy: false, unanswered: null });

    const oneAtATime =
        (request) =>
        async (...args) => {
            if (plan.get().busy) {
                return 'busy';
            }
            plan.set({ busy: true });
            return request(...args).finally(() => plan.set({ busy: false }));
        };

    // Takes the entitlement that a call to the store resolves with, and names the outcome.
    async function outcomeOf(call, whenAnswered) {
        try {
            const answer = await call;
            await entitlement.take(answer);
            return whenAnswered(answer);
        } catch (error) {
            if (error?.code === 'cancelled') {
                return 'cancelled';
            }
            reportStoreError(error, 'asking the store');

            // The store may have done it, and only its answer been lost.
            entitlement.refresh();
            return 'unavailable';
        }
    }

    const inTime = (call) => pTimeout(call, STORE_TIMEOUT);

    function purchaseOutcome(planId, otherwise) {
        const known = plan.get().entitlement;
        if (!hasOrAwaits(known, planId)) {
            return otherwise;
        }
        return known.pendingPlan === planId ? 'pending' : 'done';
    }

    // The buyer may still be typing into the store's own sheet, so a late answer counts too.
    function stopWaitingFor(sale, planId) {
        const outcome = purchaseOutcome(planId, 'unanswered');
        if (outcome === 'unanswered') {
            plan.set({ unanswered: planId });
            entitlement.refresh();
            sale.then((late) => {
                if (plan.get().unanswered === planId) {
                    plan.set({ unanswered: null });
                    notices.toast(describeMissedPurchase(late));
                }
            });
        }
        return outcome;
    }

    // Nothing more is bought while an earlier purchase may have gone through.
    async function purchase(planId) {
        if (plan.get().unanswered) {
            return 'unanswered';
        }
        const sale = outcomeOf(BillingService.purchase(planId), () => {
            const outcome = purchaseOutcome(planId, 'unavailable');

            // After an unconfirmed plan, the answer alone does not tell a sale from a renewal.
            if (outcome === 'done' && isInGoodStanding(plan.get().status)) {
                entitlement.confirmPurchase();
            }
            return outcome;
        });
        return pTimeout(sale, PURCHASE_TIMEOUT, () => stopWaitingFor(sale, planId));
    }

    async function checkPurchase() {
        const planId = plan.get().unanswered;
        if (!(await entitlement.refresh())) {
            return 'unavailable';
        }
        plan.set({ unanswered: null });
        return purchaseOutcome(planId, 'notFound');
    }

    function restored({ active, pendingPlan }) {
        if (pendingPlan) {
            return 'stillPending';
        }
        if (!active) {
            return 'nothing';
        }
        const { title, detail } = describeStatus(plan.get());
        notices.toast(`Purchase restored: ${title}. ${detail}`);
        return 'done';
    }

    // A cancelled Weekly shows its end date. Beside Lifetime there is none, so a toast says it.
    function cancelled(answer) {
        if (answer.plan !== 'weekly' && !answer.weeklyRenews) {
            notices.toast(WEEKLY_CANCELLED);
        }
        return 'done';
    }

    return {
        getPlans: () => inTime(BillingService.getPlans()),
        getCharges: () => inTime(BillingService.getCharges()),
        purchase: oneAtATime(purchase),
        checkPurchase: oneAtATime(checkPurchase),
        checkPlan: oneAtATime(async () => ((await entitlement.refresh()) ? 'done' : 'unavailable')),
        restore: oneAtATime(() => outcomeOf(inTime(BillingService.restore()), restored)),
        cancel: oneAtATime(() => outcomeOf(inTime(BillingService.cancelSubscription()), cancelled)),
        resume: oneAtATime(() =>
            outcomeOf(inTime(BillingService.resumeSubscription()), () => 'done'),
        ),

        manage: () =>
            BillingService.openManage().catch((error) => {
                reportError(error, 'opening the subscription page');
                notices.toast("Couldn't open the store's subscription page");
            }),
    };
}
