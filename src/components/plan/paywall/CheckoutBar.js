import { StyleSheet, View } from 'react-native';
import { describeTerms, describeWeeklyAfterLifetime } from '../../../plans/offerWording';
import { useApp } from '../../../state/AppContext';
import { palette, shared } from '../../../styles/theme';
import AppText from '../../AppText';
import Banner from '../../Banner';
import PillButton from '../../PillButton';
import PlanAlerts from '../PlanAlerts';
import PlanNews from '../PlanNews';
import RequestOutcome from '../RequestOutcome';
import StoreButton from '../StoreButton';

const NOT_ABOUT_BUYING = ['unconfirmed', 'grace', 'lastTrialDay', 'paysForBoth'];

// The Paywall's foot: how the last attempt ended, the terms of the chosen plan, and the buttons.
export default function CheckoutBar({ checkout, canBuy }) {
    const plan = useApp((state) => state.plan);
    const { busy, now, unlocked, entitlement } = plan;

    return (
        <View style={[shared.column, styles.bar]}>
            <PlanNews />
            {!busy && <PlanAlerts except={NOT_ABOUT_BUYING} outcome={checkout.outcome} />}
            <RequestOutcome {...checkout} />
            {canBuy && unlocked && entitlement.plan === 'weekly' && (
                <Banner tone="info" message={describeWeeklyAfterLifetime(plan)} />
            )}
            {canBuy && (
                <AppText variant="small" style={styles.terms}>
                    {describeTerms(checkout.chosen, now)}
                </AppText>
            )}
            <View>
                <StoreButton label="Continue" disabled={!canBuy} onPress={checkout.buy} />
                <PillButton
                    kind="plain"
                    label="Restore purchases"
                    disabled={busy || checkout.loading}
                    onPress={checkout.restore}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { gap: 8, paddingTop: 10, paddingBottom: 2, backgroundColor: palette.mint },
    terms: { textAlign: 'center', color: palette.charcoal },
});
