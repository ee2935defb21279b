import { useEffect } from 'react';
import { awaitsStore } from '../../plans/entitlement';
import { useActions, useApp } from '../../state/AppContext';
import { SECOND } from '../../utilities/durations';

const POLL = 3 * SECOND;

// Asks the store when the screen opens, and again and again while a plan is in doubt: a store
// announces its changes, but not that it can be reached again.
export default function useStoreCheck() {
    const { refresh } = useActions().plan;
    const inDoubt = useApp((state) => awaitsStore(state.plan));

    useEffect(() => {
        refresh();
    }, [refresh]);

    useEffect(() => {
        if (inDoubt) {
            const timer = setInterval(refresh, POLL);
            return () => clearInterval(timer);
        }
    }, [inDoubt, refresh]);
}
