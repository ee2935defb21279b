import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import IconButton from '../components/IconButton';
import Page from '../components/Page';
import PillButton from '../components/PillButton';
import CancelWeeklyNotice from '../components/plan/CancelWeeklyNotice';
import CheckoutBar from '../components/plan/CheckoutBar';
import PaywallPitch from '../components/plan/PaywallPitch';
import PlanChoice from '../components/plan/PlanChoice';
import useCheckout from '../components/plan/useCheckout';
import Progress from '../components/Progress';
import { paysForBoth } from '../plans/entitlement';
import { describeNeed, describeUnconfirmed, NO_MONEY } from '../plans/wording';
import { useApp } from '../state/AppContext';
import { palette, shared } from '../styles/theme';

// With less room than this, a fixed foot would hide the plans, so it scrolls with them.
const ROOM_FOR_FOOT = 520;

export default function Paywall({ navigation }) {
    const { plan, actions } = useApp();
    const checkout = useCheckout();
    const focused = useIsFocused();

    // Enlarged text makes the screen as good as shorter.
    const { height, fontScale } = useWindowDimensions();
    const room = height / fontScale;
    const cramped = room < ROOM_FOR_FOOT;

    const { heldPlan, gained } = checkout;
    const mustCancel = gained && paysForBoth(plan.entitlement);

    // Does nothing once the Paywall is on its way out, so a double tap closes one screen.
    const close = () => navigation.isFocused() && navigation.goBack();

    // It leaves when a plan arrives, however that came about, but not from under the Terms.
    useEffect(() => {
        if (gained && !mustCancel && focused) {
            navigation.goBack();
        }
    }, [gained, mustCancel, focused, navigation]);

    useEffect(() => actions.plan.paywallClosed, [actions.plan]);

    const bar = !mustCancel && <CheckoutBar checkout={checkout} />;
    const legalLink = (label, page) => (
        <PillButton
            kind="plain"
            label={label}
            onPress={() => navigation.navigate('Legal', { page })}
        />
    );

    return (
        <Page
            title="Go unlimited"
            action={<IconButton label="Close" icon="x" color={palette.white} onPress={close} />}
            footer={!cramped && bar}
        >
            {mustCancel ? (
                <CancelWeeklyNotice onManage={actions.plan.manage} onContinue={close} />
            ) : (
                <ScrollView>
                    <PaywallPitch room={room} need={describeNeed(plan.quota, Boolean(heldPlan))} />
                    <View style={[shared.column, styles.offer]}>
                        {plan.status === 'unconfirmed' && (
                            <Banner
                                tone="info"
                                message={`${describeUnconfirmed(plan.entitlement)} If you still have it, there is no need to buy it again.`}
                            />
                        )}
                        {checkout.loading && (
                            <View style={[shared.centred, styles.loading]}>
                                <Progress label="Loading plans…" />
                            </View>
                        )}
                        {checkout.plans && (
                            <PlanChoice
                                plans={checkout.plans}
                                chosenId={checkout.chosen?.id}
                                heldPlan={heldPlan}
                                disabled={Boolean(plan.busy)}
                                onChoose={checkout.choose}
                            />
                        )}
                        <View>
                            <AppText variant="small" style={styles.note}>
                                {NO_MONEY}
                            </AppText>
                            <View style={[shared.row, styles.links]}>
                                {legalLink('Terms', 'terms')}
                                {legalLink('Privacy', 'privacy')}
                            </View>
                        </View>
                    </View>
                    {cramped && bar}
                </ScrollView>
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    offer: { paddingTop: 12, paddingBottom: 0 },
    loading: { minHeight: 142, borderRadius: 10, backgroundColor: palette.offWhite },
    note: { textAlign: 'center' },
    links: { flexWrap: 'wrap', justifyContent: 'center' },
});
