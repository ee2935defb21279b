import pTimeout from 'p-timeout';
import BillingService from '../../api/BillingService';
import { STORE_TIMEOUT } from './createEntitlement';

// Buying and restoring. `busy` is 'purchase' or 'restore' while the store has one in hand.
export default function createShop(plan, notices, entitlement) {
    plan.set({ busy: null });

    // Resolves with done, pending, nothing, cancelled, unavailable, or busy for a second tap.
    async function deal(kind, call, outcomeOf) {
        if (plan.get().busy) {
            return 'busy';
        }
        plan.set({ busy: kind });
        try {
            const answer = await call();
            await entitlement.take(answer);
            return outcomeOf(answer);
        } catch (error) {
            if (error?.code === 'cancelled') {
                return 'cancelled';
            }

            // The sale may have gone through, and only its answer been lost.
            entitlement.refresh();
            return 'unavailable';
        } finally {
            plan.set({ busy: null });
        }
    }

    function done(message) {
        notices.toast(message);
        return 'done';
    }

    return {
        getPlans: () => pTimeout(BillingService.getPlans(), STORE_TIMEOUT),

        // It has no time limit, since the buyer may be typing into the store's own sheet.
        purchase: (planId) =>
            deal(
                'purchase',
                () => BillingService.purchase(planId),
                ({ active, pendingPlan }) => {
                    if (pendingPlan === planId) {
                        return 'pending';
                    }
                    return active ? done('Unlimited saves are unlocked') : 'unavailable';
                },
            ),

        restore: () =>
            deal(
                'restore',
                () => pTimeout(BillingService.restore(), STORE_TIMEOUT),
                ({ active }) => (active ? done('Purchase restored') : 'nothing'),
            ),

        manage: () =>
            BillingService.openManage().catch(() =>
                notices.toast("Couldn't open the store's subscription page"),
            ),
    };
}
