import { StyleSheet, View } from 'react-native';
import { palette } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';

// Hidden is a round raspberry badge with a closed eye; Visible a square mint one with an open eye.
export default function FaceBadge({ face, isCompact, style }) {
    const color = face.enabled ? palette.white : palette.charcoal;
    return (
        <View
            aria-hidden
            style={[
                styles.badge,
                face.enabled ? styles.hidden : styles.visible,
                isCompact && styles.compact,
                style,
            ]}
        >
            <Icon name={face.enabled ? 'eye-off' : 'eye'} size={isCompact ? 8 : 11} color={color} />
            {!isCompact && (
                <AppText variant="bold" allowFontScaling={false} style={[styles.number, { color }]}>
                    {face.number}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        height: 18,
        paddingHorizontal: 4,
        borderWidth: 1,
        pointerEvents: 'none',
    },
    hidden: { borderRadius: 9, borderColor: palette.white, backgroundColor: palette.raspberry },
    visible: { borderRadius: 2, borderColor: palette.charcoal, backgroundColor: palette.mint },
    compact: { height: 12, paddingHorizontal: 1 },
    number: { fontSize: 11, lineHeight: 14 },
});
