import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { paysForBoth } from '../../plans/entitlement';
import {
    AWAITING_APPROVAL,
    CANCEL_WEEKLY,
    describeStatus,
    NO_MONEY,
    NOTHING_TO_RESTORE,
    STORE_UNAVAILABLE,
} from '../../plans/wording';
import { useApp } from '../../state/AppContext';
import { palette, shared } from '../../styles/theme';
import AppText from '../AppText';
import Banner from '../Banner';
import PillButton from '../PillButton';
import Progress from '../Progress';
import { TestStorePanel } from './testStore/panel';
import Unconfirmed from './Unconfirmed';
import usePaywall from './usePaywall';

// The subscription card in Settings.
export default function PlanSection() {
    const { plan, actions } = useApp();
    const showPaywall = usePaywall();
    const [restored, setRestored] = useState(null);
    const { entitlement, status, busy } = plan;
    const { title, detail } = describeStatus(plan);

    const restore = async () => {
        setRestored(null);
        setRestored(await actions.plan.restore());
    };
    const upgrade = () => {
        setRestored(null);
        showPaywall();
    };

    return (
        <View style={shared.card}>
            <AppText role="heading" variant="bold">
                Subscription
            </AppText>
            <View aria-live="polite">
                <AppText variant="title" style={plan.unlocked && styles.unlocked}>
                    {title}
                </AppText>
                {status !== 'grace' && <AppText>{detail}</AppText>}
            </View>

            {status === 'grace' && <Banner message={detail} />}
            <Unconfirmed />
            {paysForBoth(entitlement) && <Banner message={CANCEL_WEEKLY} />}
            {entitlement.pendingPlan && <Banner tone="info" message={AWAITING_APPROVAL} />}
            {restored === 'unavailable' && status !== 'unconfirmed' && (
                <Banner message={STORE_UNAVAILABLE} actionLabel="Retry" onAction={restore} />
            )}
            {restored === 'nothing' && !plan.unlocked && (
                <Banner tone="info" message={NOTHING_TO_RESTORE} />
            )}
            {busy && <Progress label="Waiting for the store…" />}

            {entitlement.plan !== 'lifetime' && (
                <PillButton
                    kind={status === 'free' ? 'main' : 'outline'}
                    label="Upgrade"
                    onPress={upgrade}
                />
            )}
            <View style={styles.buttons}>
                <PillButton
                    kind="outline"
                    label="Restore"
                    disabled={Boolean(busy)}
                    style={styles.button}
                    onPress={restore}
                />
                <PillButton
                    kind="outline"
                    label="Manage"
                    style={styles.button}
                    onPress={actions.plan.manage}
                />
            </View>
            <AppText variant="small">
                {NO_MONEY} Its plans are not listed on the page that Manage opens.
            </AppText>
            {TestStorePanel && <TestStorePanel />}
        </View>
    );
}

const styles = StyleSheet.create({
    unlocked: { color: palette.deepRaspberry },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    button: { flexGrow: 1 },
});
