import { useCallback, useEffect, useState } from 'react';
import { useApp } from '../../state/AppContext';
import { SECOND } from '../../utilities/durations';

const APPROVAL_POLL = 2 * SECOND;

// One visit to the Paywall: the plans on offer, the chosen one, and how the last attempt ended.
export default function useCheckout() {
    const { plan, actions } = useApp();
    const { getPlans, refresh, purchase, restore } = actions.plan;
    const { pendingPlan } = plan.entitlement;
    const planInForce = plan.unlocked ? plan.entitlement.plan : null;

    // A plan that arrives during the visit ends it, and does not redraw the offer on the way out.
    const [planOnArrival] = useState(planInForce);
    const heldPlan = planInForce && planOnArrival;
    const gained = planInForce === 'lifetime' || (plan.unlocked && planInForce !== planOnArrival);

    const [plans, setPlans] = useState(null);
    const [chosenId, setChosenId] = useState(pendingPlan);
    // Null, or { step: 'load' | 'purchase' | 'restore', outcome }.
    const [last, setLast] = useState(null);

    // It asks what is owned too, so that nobody is offered what they have already paid for.
    const load = useCallback(() => {
        refresh();
        getPlans().then(setPlans, () => setLast({ step: 'load', outcome: 'unavailable' }));
    }, [getPlans, refresh]);

    useEffect(load, [load]);

    useEffect(() => {
        if (pendingPlan) {
            const timer = setInterval(refresh, APPROVAL_POLL);
            return () => clearInterval(timer);
        }
    }, [pendingPlan, refresh]);

    const forSale = plans?.filter(({ id }) => id !== heldPlan) ?? [];
    const chosen = forSale.find(({ id }) => id === chosenId) ?? forSale[0];

    async function attempt(step) {
        setLast(null);
        if (!plans) {
            load();
        }
        if (step !== 'load') {
            const outcome = await (step === 'purchase' ? purchase(chosen.id) : restore());
            if (outcome !== 'busy') {
                setLast({ step, outcome });
            }
        }
    }

    // A purchase that was pending and no longer is, without the plan arriving, was turned down.
    const declined = last?.outcome === 'pending' && !pendingPlan && !gained;

    return {
        plans,
        heldPlan,
        chosen,
        gained,
        outcome: declined ? 'declined' : last?.outcome,
        loading: !plans && !last,
        choose(id) {
            setChosenId(id);
            setLast(null);
        },
        buy: () => attempt('purchase'),
        restore: () => attempt('restore'),
        retry: () => attempt(last.step),
    };
}
