import { StyleSheet, View } from 'react-native';
import {
    AWAITING_APPROVAL,
    describeTerms,
    NOTHING_TO_RESTORE,
    STORE_UNAVAILABLE,
} from '../../plans/wording';
import { useApp } from '../../state/AppContext';
import { palette, shared } from '../../styles/theme';
import AppText from '../AppText';
import Banner from '../Banner';
import PillButton from '../PillButton';
import Progress from '../Progress';

const NEWS = {
    cancelled: 'Purchase cancelled. You were not charged.',
    declined: 'The purchase was not approved. You were not charged.',
    nothing: NOTHING_TO_RESTORE,
};

// The Paywall's foot: how the last attempt ended, the terms of the chosen plan, and the buttons.
export default function CheckoutBar({ checkout }) {
    const { plan, actions } = useApp();
    const { chosen, outcome, loading } = checkout;
    const { pendingPlan } = plan.entitlement;
    const busy = Boolean(plan.busy);
    const onOrder = chosen?.id === pendingPlan;
    const news = NEWS[outcome] ?? (onOrder && AWAITING_APPROVAL);

    return (
        <View style={[shared.column, styles.bar]}>
            {outcome === 'unavailable' ? (
                <Banner message={STORE_UNAVAILABLE} actionLabel="Retry" onAction={checkout.retry} />
            ) : (
                news && <Banner tone="info" message={news} />
            )}
            {chosen && (
                <AppText variant="small" style={styles.terms}>
                    {describeTerms(chosen, actions.plan.now())}
                </AppText>
            )}
            <View>
                <View>
                    <PillButton
                        label="Continue"
                        disabled={busy || !chosen || onOrder}
                        style={styles.continue}
                        onPress={checkout.buy}
                    />
                    {busy && (
                        <View style={[StyleSheet.absoluteFill, shared.centred, styles.waiting]}>
                            <Progress label="Waiting for the store…" />
                        </View>
                    )}
                </View>
                <PillButton
                    kind="plain"
                    label="Restore purchases"
                    disabled={busy || loading}
                    onPress={checkout.restore}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { gap: 8, paddingTop: 10, paddingBottom: 2, backgroundColor: palette.mint },
    terms: { textAlign: 'center', color: palette.charcoal },
    continue: { minHeight: 50 },
    waiting: { borderRadius: 26, backgroundColor: palette.white },
});
