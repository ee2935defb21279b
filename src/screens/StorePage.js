import { View } from 'react-native';
import PlanSheet from '../components/plan/PlanSheet';
import RequestOutcome from '../components/plan/RequestOutcome';
import ChargeList from '../components/plan/storePage/ChargeList';
import PlatformStoreLink from '../components/plan/storePage/PlatformStoreLink';
import SubscriptionBar from '../components/plan/storePage/SubscriptionBar';
import SubscriptionCard from '../components/plan/storePage/SubscriptionCard';
import useStorePage from '../components/plan/storePage/useStorePage';
import Progress from '../components/Progress';
import { shared } from '../styles/theme';

// The built-in store's subscription page, which its openManage() opens. A real store has its own.
export default function StorePage() {
    const { failed, isLoaded, charges, hasWeekly, run, retry } = useStorePage();
    return (
        <PlanSheet
            title="Subscription"
            foot={isLoaded && hasWeekly && <SubscriptionBar onRequest={run} />}
        >
            <View style={shared.column}>
                {failed && <RequestOutcome outcome="unavailable" retry={retry} />}
                {!failed && !isLoaded && <Progress label="Waiting for the store…" />}
                {isLoaded && <SubscriptionCard />}
                {isLoaded && <ChargeList charges={charges} />}
                <PlatformStoreLink />
            </View>
        </PlanSheet>
    );
}
