import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import feedback from '../api/feedback';
import { useApp } from '../state/AppContext';
import { palette } from '../styles/theme';
import AppText from './AppText';

const SHOWN_MS = 4500;

// The passing message, under the header of whichever screen is open.
export default function Toast() {
    const { toast, actions } = useApp();
    const insets = useSafeAreaInsets();

    useEffect(() => {
        if (toast) {
            const timer = setTimeout(actions.notices.dismiss, SHOWN_MS);
            feedback.announceAlert(toast.message);
            return () => clearTimeout(timer);
        }
    }, [toast, actions]);

    return (
        toast && (
            <View style={[styles.place, { top: insets.top + 70 }]}>
                <AppText role="alert" variant="bold" style={styles.toast}>
                    {toast.message}
                </AppText>
            </View>
        )
    );
}

const styles = StyleSheet.create({
    place: {
        position: 'absolute',
        left: 16,
        right: 16,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    toast: {
        overflow: 'hidden',
        paddingHorizontal: 16,
        paddingVertical: 10,
        borderRadius: 20,
        borderWidth: 1,
        borderColor: palette.white,
        backgroundColor: palette.charcoal,
        color: palette.white,
        fontSize: 15,
        textAlign: 'center',
    },
});
