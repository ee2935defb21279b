import { useEffect } from 'react';
import clock from '../../../api/clock';
import { MINUTE } from '../../../plans/dates';
import { useActions, useApp } from '../../../state/AppContext';
import useStoreAnswer from '../useStoreAnswer';
import useStoreCheck from '../useStoreCheck';
import useStoreRequest from '../useStoreRequest';

// Keeps the store's page current. It speaks for the store, so it is `isLoaded` only while the store
// answers, and never shows what the app merely remembers.
export default function useStorePage() {
    const { status, entitlement, unreachable, now } = useApp((state) => state.plan);
    const { getCharges, refresh } = useActions().plan;
    const charges = useStoreAnswer(getCharges, `${entitlement.lastCheckedAt} ${status}`);
    const request = useStoreRequest();
    const failed = charges.failed || unreachable || request.outcome === 'unavailable';

    // A Weekly that runs beside Lifetime renews without the app's own plan lapsing.
    useEffect(() => clock.after(MINUTE, refresh), [now, refresh]);
    useStoreCheck();

    return {
        failed,
        isLoaded: !failed && Boolean(charges.answer) && status !== 'unconfirmed',
        charges: charges.answer,
        hasWeekly: entitlement.weeklyRenews || status === 'ending',
        run: request.run,

        // After a cancellation that failed, Retry cancels.
        retry() {
            (request.retry ?? refresh)();
            charges.retry();
        },
    };
}
