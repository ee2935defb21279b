import { useNavigation } from '@react-navigation/native';
import { useActions } from '../../state/AppContext';

// Returns withPaywall(attempt, blocked), which resolves with what `attempt` does. If that is
// 'blocked', it first opens the Paywall, and attempts once more if saving is unlocked by then.
// `blocked` is what the Paywall shows as waiting: { photoId }, or { count } for a batch.
export default function useWithPaywall() {
    const navigation = useNavigation();
    const { waitForPaywall } = useActions().plan;

    return async (attempt, blocked) => {
        const result = await attempt();
        if (result !== 'blocked') {
            return result;
        }
        navigation.navigate('Paywall', { blocked });
        return (await waitForPaywall()) ? attempt() : result;
    };
}
