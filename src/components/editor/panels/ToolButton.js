import { StyleSheet } from 'react-native';
import { palette, shared } from '../../../styles/theme';
import AppText from '../../AppText';
import Icon from '../../Icon';
import Touchable from '../../Touchable';

export default function ToolButton({ label, icon, isOn, isMain, ...props }) {
    const isLit = isMain && !props.disabled;
    const color = isOn || isLit ? palette.white : palette.charcoal;
    return (
        <Touchable
            aria-label={label}
            aria-pressed={isOn}
            accessibilityState={{ selected: isOn }}
            style={[
                shared.centred,
                styles.tool,
                isOn && styles.on,
                isMain && styles.main,
                isLit && styles.lit,
            ]}
            {...props}
        >
            <Icon name={icon} color={color} />
            <AppText
                variant="bold"
                numberOfLines={1}
                maxFontSizeMultiplier={1.25}
                style={[styles.label, { color }]}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tool: { flex: 1, paddingVertical: 5, borderRadius: 20 },
    on: { backgroundColor: palette.charcoal },
    main: { flex: 1.2 },
    lit: { backgroundColor: palette.raspberry },
    label: { fontSize: 12 },
});
