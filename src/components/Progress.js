import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette, shared } from '../styles/theme';
import AppText from './AppText';

// A spinner with a few words, which blocks nothing.
export default function Progress({ label }) {
    return (
        <View style={[shared.row, styles.pill]}>
            <ActivityIndicator aria-label={label} color={palette.raspberry} />
            <AppText variant="bold" style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        alignSelf: 'center',
        paddingHorizontal: 16,
        paddingVertical: 10,
        borderRadius: 22,
        backgroundColor: palette.white,
    },
    label: { flexShrink: 1 },
});
