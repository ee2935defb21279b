import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { OUTCOMES } from '../../plans/statusWording';
import { useActions, useApp } from '../../state/AppContext';

const standingOf = ({ plan }) => `${plan.status} ${plan.entitlement.pendingPlan}`;

// Runs a screen's requests to the store (createShop.js), and holds the last one's `outcome` until
// the plan changes. Someone who has left the screen by then is told in a toast.
export default function useStoreRequest() {
    const navigation = useNavigation();
    const { toast } = useActions().notices;
    const standing = useApp(standingOf);
    const [last, setLast] = useState({ standing });
    if (last.standing !== standing) {
        setLast({ standing });
    }

    const keep = (outcome, retry) => setLast((held) => ({ ...held, outcome, retry }));

    async function run(request, describeMissed = (outcome) => OUTCOMES[outcome]) {
        keep(null);
        const outcome = await request();
        if (outcome in OUTCOMES) {
            keep(outcome, () => run(request, describeMissed));
            if (!navigation.isFocused()) {
                toast(describeMissed(outcome));
            }
        }
    }

    return { outcome: last.outcome, retry: last.retry, run, clear: () => keep(null) };
}
