import { StyleSheet, View } from 'react-native';
import { storePage } from '../../../api/billing/localStore';
import { describeButton } from '../../../plans/storePageWording';
import { useActions, useApp } from '../../../state/AppContext';
import reportStoreError from '../../../state/plan/reportStoreError';
import { palette, shared } from '../../../styles/theme';
import AppText from '../../AppText';
import PillButton from '../../PillButton';
import StoreButton from '../StoreButton';

async function updatePaymentMethod() {
    try {
        await storePage.updatePaymentMethod();
        return 'done';
    } catch (error) {
        reportStoreError(error, 'updating the payment method');
        return 'unavailable';
    }
}

// The one tap that cancels or resumes Weekly, under a line that says what it will do.
export default function SubscriptionBar({ onRequest }) {
    const plan = useApp((state) => state.plan);
    const { cancel, resume } = useActions().plan;
    const [label, kind, change] = plan.entitlement.weeklyRenews
        ? ['Cancel subscription', 'outline', cancel]
        : ['Resume subscription', 'main', resume];

    return (
        <View style={[shared.column, styles.bar]}>
            {plan.status === 'grace' && (
                <PillButton
                    label="Update payment method"
                    disabled={plan.busy}
                    onPress={() => onRequest(updatePaymentMethod)}
                />
            )}
            <AppText variant="small" style={styles.effect}>
                {describeButton(plan)}
            </AppText>
            <StoreButton key={label} kind={kind} label={label} onPress={() => onRequest(change)} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { gap: 8, paddingVertical: 10, backgroundColor: palette.mint },
    effect: { textAlign: 'center', color: palette.charcoal },
});
