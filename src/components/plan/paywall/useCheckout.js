import { useState } from 'react';
import { describeMissedPurchase } from '../../../plans/statusWording';
import { useActions, useApp } from '../../../state/AppContext';
import useStoreAnswer from '../useStoreAnswer';
import useStoreRequest from '../useStoreRequest';

// The plans on offer, the chosen one, and how the last attempt to buy or restore ended.
// `heldPlan` is already owned, and cannot be chosen.
export default function useCheckout(heldPlan) {
    const { getPlans, refresh, purchase, restore, dismissNews } = useActions().plan;
    const onOrder = useApp(({ plan }) => plan.unanswered ?? plan.entitlement.pendingPlan);
    const lastChangeAt = useApp(({ plan }) => plan.entitlement.lastChange?.at);
    const offer = useStoreAnswer(getPlans, lastChangeAt);
    const request = useStoreRequest();
    const [chosenId, setChosenId] = useState(onOrder);

    const forSale = offer.answer?.filter(({ id }) => id !== heldPlan) ?? [];
    const chosen = forSale.find(({ id }) => id === chosenId) ?? forSale[0];

    // It asks what is owned too, so that nobody is offered what they have already paid for.
    function reload() {
        request.clear();
        refresh();
        offer.retry();
    }

    return {
        plans: offer.answer,
        loading: !offer.answer && !offer.failed,
        chosen,
        outcome: offer.failed ? 'unavailable' : request.outcome,
        retry: offer.failed ? reload : request.retry,

        choose(id) {
            setChosenId(id);
            request.clear();
        },

        buy() {
            dismissNews();
            request.run(() => purchase(chosen.id), describeMissedPurchase);
        },

        restore() {
            dismissNews();
            if (offer.failed) {
                offer.retry();
            }
            request.run(restore);
        },
    };
}
