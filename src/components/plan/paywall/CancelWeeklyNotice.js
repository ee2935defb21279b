import { useNavigation } from '@react-navigation/native';
import { CANCEL_WEEKLY } from '../../../plans/statusWording';
import { useActions } from '../../../state/AppContext';
import Banner from '../../Banner';
import PillButton from '../../PillButton';
import RequestOutcome from '../RequestOutcome';
import StoreButton from '../StoreButton';
import useStoreRequest from '../useStoreRequest';
import PaywallNotice from './PaywallNotice';

// Takes the offer's place when Lifetime arrives while Weekly still renews.
export default function CancelWeeklyNotice() {
    const navigation = useNavigation();
    const { cancel } = useActions().plan;
    const request = useStoreRequest();

    return (
        <PaywallNotice headline="Lifetime is yours">
            <Banner message={CANCEL_WEEKLY} />
            <RequestOutcome {...request} />
            <StoreButton label="Cancel subscription" onPress={() => request.run(cancel)} />
            <PillButton
                kind="plain"
                label="Later"
                onPress={() => navigation.isFocused() && navigation.goBack()}
            />
        </PaywallNotice>
    );
}
