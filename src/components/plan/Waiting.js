import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette, shared, TOUCH_TARGET } from '../../styles/theme';
import AppText from '../AppText';

// A spinner with its reason. It is no overlay, so the way out of the screen stays in reach.
export default function Waiting({ label, style }) {
    return (
        <View style={[shared.row, shared.centred, styles.waiting, style]}>
            <ActivityIndicator aria-label={label} color={palette.deepRaspberry} />
            <AppText aria-live="polite" style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    waiting: { minHeight: TOUCH_TARGET },
    label: { flexShrink: 1 },
});
