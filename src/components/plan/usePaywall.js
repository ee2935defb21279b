import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useApp } from '../../state/AppContext';

// Returns showPaywall(), which resolves once the Paywall has gone: true if saving is now unlocked.
export default function usePaywall() {
    const navigation = useNavigation();
    const { waitForPaywall } = useApp().actions.plan;

    return useCallback(() => {
        navigation.navigate('Paywall');
        return waitForPaywall();
    }, [navigation, waitForPaywall]);
}
