import { StyleSheet } from 'react-native';
import { palette, shared } from '../../../styles/theme';
import AppText from '../../AppText';
import Icon from '../../Icon';
import Touchable from '../../Touchable';
import { MAX_TEXT_SCALE } from './Panel';

// When large text makes a row too long, only names with more letters than this wrap.
const LONGEST_WORD = 9;

// A command in a panel: an icon over its name. With `isOn` it is a toggle.
export default function PanelButton({ label, icon, isOn, style, ...props }) {
    return (
        <Touchable
            aria-label={label}
            purpose={label}
            aria-pressed={isOn}
            accessibilityState={{ selected: isOn }}
            style={[
                shared.centred,
                styles.button,
                label.length > LONGEST_WORD && styles.wraps,
                isOn && styles.on,
                style,
            ]}
            {...props}
        >
            <Icon name={icon} size={18} color={isOn ? palette.white : palette.deepRaspberry} />
            <AppText
                variant="bold"
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
                style={[styles.label, isOn && styles.labelOn]}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1, gap: 1, paddingHorizontal: 2, borderRadius: 10 },
    wraps: { flexShrink: 1 },
    on: { backgroundColor: palette.raspberry },
    label: { fontSize: 12, textAlign: 'center' },
    labelOn: { color: palette.white },
});
