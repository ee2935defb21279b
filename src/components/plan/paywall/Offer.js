import { StyleSheet, View } from 'react-native';
import { describePitch, describeTrial, TRIAL_USED } from '../../../plans/offerWording';
import { useApp } from '../../../state/AppContext';
import { palette, shared } from '../../../styles/theme';
import Progress from '../../Progress';
import LegalLinks from '../LegalLinks';
import PlanNote from '../PlanNote';
import PlanSheet from '../PlanSheet';
import useRunningTime from '../useRunningTime';
import CheckoutBar from './CheckoutBar';
import PaywallPitch from './PaywallPitch';
import PlanChoice from './PlanChoice';
import TrialTimeline from './TrialTimeline';
import useCheckout from './useCheckout';

// The Paywall as it usually is: the plans, and what choosing one would mean.
export default function Offer({ blocked, heldPlan }) {
    const plan = useApp((state) => state.plan);
    const checkout = useCheckout(heldPlan);
    const { chosen } = checkout;

    // A plan on order starts whenever it is approved, so no dates are given for it.
    const canBuy =
        Boolean(chosen) && chosen.id !== plan.entitlement.pendingPlan && !plan.unanswered;
    const startsTrial = canBuy && chosen.trialDays > 0;

    useRunningTime(true);

    return (
        <PlanSheet title="Go unlimited" foot={<CheckoutBar checkout={checkout} canBuy={canBuy} />}>
            <PaywallPitch blocked={blocked} {...describePitch(plan.quota, blocked, heldPlan)} />
            <View style={[shared.column, styles.offer]}>
                {checkout.loading && (
                    <View style={[shared.centred, styles.loading]}>
                        <Progress label="Loading plans…" />
                    </View>
                )}
                {checkout.plans && (
                    <PlanChoice
                        plans={checkout.plans}
                        chosenId={chosen?.id}
                        heldPlan={heldPlan}
                        disabled={plan.busy || Boolean(plan.unanswered)}
                        onChoose={checkout.choose}
                    />
                )}
                {startsTrial && <TrialTimeline steps={describeTrial(chosen, plan.now)} />}
                {chosen?.trialUsed && <PlanNote text={TRIAL_USED} />}
                <LegalLinks />
            </View>
        </PlanSheet>
    );
}

const styles = StyleSheet.create({
    offer: { paddingTop: 12, paddingBottom: 0 },
    loading: { minHeight: 142, borderRadius: 10, backgroundColor: palette.offWhite },
});
