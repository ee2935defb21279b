import { StyleSheet } from 'react-native';
import { describeUnconfirmed } from '../../../plans/statusWording';
import { STORE_UNAVAILABLE } from '../../../plans/wording';
import { useActions, useApp } from '../../../state/AppContext';
import AppText from '../../AppText';
import Banner from '../../Banner';
import StoreButton from '../StoreButton';
import PaywallNotice from './PaywallNotice';

// Takes the offer's place for someone who may well have paid already.
export default function UnconfirmedNotice({ blocked }) {
    const headline = useApp((state) => describeUnconfirmed(state.plan.entitlement));
    const unreachable = useApp((state) => state.plan.unreachable);
    const { confirm } = useActions().plan;

    return (
        <PaywallNotice headline={headline} photo={blocked?.photo}>
            <AppText style={styles.words}>
                There is no need to buy it again. Check your connection.
                {blocked && ' Saving carries on as soon as the store confirms it.'}
            </AppText>
            <StoreButton label="Retry" onPress={confirm} />
            {unreachable && <Banner message={STORE_UNAVAILABLE} />}
        </PaywallNotice>
    );
}

const styles = StyleSheet.create({
    words: { textAlign: 'center' },
});
