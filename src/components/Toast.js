import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import feedback from '../api/feedback';
import { useActions, useApp } from '../state/AppContext';
import { palette } from '../styles/theme';
import AppText from './AppText';

const SHORTEST_MS = 4500;
const MS_PER_CHARACTER = 80;

// The passing message, under the header of whichever screen is open.
export default function Toast() {
    const toast = useApp((state) => state.toast);
    const { notices } = useActions();
    const insets = useSafeAreaInsets();

    useEffect(() => {
        if (toast) {
            const readingTime = Math.max(SHORTEST_MS, MS_PER_CHARACTER * toast.message.length);
            const timer = setTimeout(notices.dismiss, readingTime);
            feedback.announceAlert(toast.message);
            return () => clearTimeout(timer);
        }
    }, [toast, notices]);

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
