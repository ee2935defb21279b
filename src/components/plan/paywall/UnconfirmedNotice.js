import { StyleSheet } from 'react-native';
import { describeUnconfirmed } from '../../../plans/statusWording';
import { STORE_UNAVAILABLE } from '../../../plans/wording';
import { useActions, useApp } from '../../../state/AppContext';
import AppText from '../../AppText';
import Banner from '../../Banner';
import PillButton from '../../PillButton';
import StoreButton from '../StoreButton';
import PaywallNotice from './PaywallNotice';

// Takes the offer's place for someone who may well have paid already. The plans stay within reach,
// as a store that has lost the account will never confirm it.
export default function UnconfirmedNotice({ blocked, onSeePlans }) {
    const headline = useApp((state) => describeUnconfirmed(state.plan.entitlement));
    const unreachable = useApp((state) => state.plan.unreachable);
    const { checkPlan } = useActions().plan;

    return (
        <PaywallNotice headline={headline} photo={blocked?.photo}>
            <AppText style={styles.words}>
                There is no need to buy it again. Check your connection.
                {blocked && ' Saving carries on as soon as the store confirms it.'}
            </AppText>
            <StoreButton label="Retry" onPress={checkPlan} />
            {unreachable && <Banner message={STORE_UNAVAILABLE} />}
            <PillButton kind="plain" label="See plans" onPress={onSeePlans} />
        </PaywallNotice>
    );
}

const styles = StyleSheet.create({
    words: { textAlign: 'center' },
});
