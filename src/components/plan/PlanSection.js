import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { describeStatus } from '../../plans/statusWording';
import { useActions, useApp } from '../../state/AppContext';
import { palette, shared } from '../../styles/theme';
import AppText from '../AppText';
import Banner from '../Banner';
import PillButton from '../PillButton';
import LegalLinks from './LegalLinks';
import PlanAlerts from './PlanAlerts';
import PlanNews from './PlanNews';
import RequestOutcome from './RequestOutcome';
import { TestStorePanel } from './testStore/panel';
import useStoreCheck from './useStoreCheck';
import useStoreRequest from './useStoreRequest';

// The alerts that the plan's own line already gives.
const SAID_IN_DETAIL = ['grace', 'lastTrialDay'];

// The subscription card in Settings.
export default function PlanSection() {
    const navigation = useNavigation();
    const plan = useApp((state) => state.plan);
    const { restore, manage } = useActions().plan;
    const request = useStoreRequest();
    const { title, detail } = describeStatus(plan);

    useStoreCheck();

    function upgrade() {
        request.clear();
        navigation.navigate('Paywall');
    }

    return (
        <View style={[shared.card, styles.card]}>
            <AppText role="heading" variant="bold">
                Subscription
            </AppText>
            <View aria-live="polite">
                <AppText variant="title" style={plan.unlocked && styles.unlocked}>
                    {title}
                </AppText>
                {plan.status !== 'grace' && <AppText>{detail}</AppText>}
            </View>

            {plan.status === 'grace' && <Banner message={detail} />}
            <PlanNews />
            <PlanAlerts except={SAID_IN_DETAIL} outcome={request.outcome} />
            <RequestOutcome {...request} />

            {plan.entitlement.plan !== 'lifetime' && (
                <PillButton
                    kind={plan.status === 'free' ? 'main' : 'outline'}
                    label="Upgrade"
                    onPress={upgrade}
                />
            )}
            <View style={styles.buttons}>
                <PillButton
                    kind="outline"
                    label="Restore"
                    disabled={plan.busy}
                    style={styles.button}
                    onPress={() => request.run(restore)}
                />
                <PillButton
                    kind={plan.status === 'grace' ? 'main' : 'outline'}
                    label="Manage"
                    style={styles.button}
                    onPress={manage}
                />
            </View>
            <LegalLinks />
            {TestStorePanel && <TestStorePanel />}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { paddingBottom: 2 },
    unlocked: { color: palette.deepRaspberry },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    button: { flexGrow: 1 },
});
