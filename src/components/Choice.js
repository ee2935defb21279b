import { StyleSheet } from 'react-native';
import { palette, shared } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// One of a row of radio tiles.
export default function Choice({ label, icon, isChosen, onPress }) {
    const color = isChosen ? palette.white : palette.charcoal;
    return (
        <Touchable
            role="radio"
            aria-label={label}
            aria-checked={isChosen}
            onPress={onPress}
            style={[shared.centred, styles.tile, isChosen && styles.chosen]}
        >
            <Icon name={icon} size={18} color={color} />
            <AppText variant="bold" maxFontSizeMultiplier={1.2} style={[styles.label, { color }]}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: 54,
        paddingHorizontal: 6,
        paddingVertical: 4,
        borderRadius: 10,
        backgroundColor: palette.offWhite,
    },
    chosen: { backgroundColor: palette.raspberry },
    label: { fontSize: 12, textAlign: 'center' },
});
