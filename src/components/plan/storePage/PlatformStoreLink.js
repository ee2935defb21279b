import { View } from 'react-native';
import platformStore from '../../../api/billing/platformStore';
import { NO_MONEY } from '../../../plans/wording';
import { useActions } from '../../../state/AppContext';
import reportError from '../../../utilities/reportError';
import PillButton from '../../PillButton';
import PlanNote from '../PlanNote';

// People expect Manage to lead to Apple or Google, and can check there that nothing is billed.
export default function PlatformStoreLink() {
    const { toast } = useActions().notices;
    const label = `${platformStore.name} subscriptions`;

    const open = () =>
        platformStore.openSubscriptions().catch((error) => {
            reportError(error, `opening ${label}`);
            toast(`Couldn't open ${label}`);
        });

    return (
        <View>
            <PlanNote text={`${NO_MONEY} Its plans are not among your ${label}.`} />
            <PillButton kind="plain" icon="external-link" label={label} onPress={open} />
        </View>
    );
}
