import { View } from 'react-native';
import PlanSheet from '../components/plan/PlanSheet';
import RequestOutcome from '../components/plan/RequestOutcome';
import ChargeList from '../components/plan/storePage/ChargeList';
import PlatformStoreLink from '../components/plan/storePage/PlatformStoreLink';
import SubscriptionBar from '../components/plan/storePage/SubscriptionBar';
import SubscriptionCard from '../components/plan/storePage/SubscriptionCard';
import useStoreAnswer from '../components/plan/useStoreAnswer';
import useStoreCheck from '../components/plan/useStoreCheck';
import Progress from '../components/Progress';
import { useActions, useApp } from '../state/AppContext';
import { shared } from '../styles/theme';

// The built-in store's subscription page, which its openManage() opens. A real store has its own.
export default function StorePage() {
    const status = useApp((state) => state.plan.status);
    const { lastCheckedAt, weeklyRenews } = useApp((state) => state.plan.entitlement);
    const { getCharges, refresh } = useActions().plan;
    const charges = useStoreAnswer(getCharges, `${lastCheckedAt} ${status}`);
    const isLoaded = Boolean(charges.answer) && status !== 'unconfirmed';
    const hasWeekly = weeklyRenews || status === 'ending';

    useStoreCheck();

    function retry() {
        refresh();
        charges.retry();
    }

    return (
        <PlanSheet title="Subscription" foot={isLoaded && hasWeekly && <SubscriptionBar />}>
            <View style={shared.column}>
                {charges.failed && <RequestOutcome outcome="unavailable" retry={retry} />}
                {!charges.failed && !isLoaded && <Progress label="Waiting for the store…" />}
                {isLoaded && <SubscriptionCard />}
                {isLoaded && <ChargeList charges={charges.answer} />}
                <PlatformStoreLink />
            </View>
        </PlanSheet>
    );
}
