import { StyleSheet } from 'react-native';
import { palette, shared } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// `kind` is main, outline or plain.
export default function PillButton({
    label,
    icon,
    kind = 'main',
    maxScale = 1.6,
    style,
    ...props
}) {
    const color = kind === 'main' ? palette.white : palette.deepRaspberry;
    return (
        <Touchable
            aria-label={label}
            purpose={label}
            style={[
                shared.centred,
                styles.pill,
                styles[kind],
                kind === 'main' && props.disabled && styles.mainDisabled,
                style,
            ]}
            {...props}
        >
            {icon && <Icon name={icon} color={color} />}
            <AppText
                variant="bold"
                maxFontSizeMultiplier={maxScale}
                style={[styles.label, { color }]}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        gap: 8,
        paddingHorizontal: 16,
        paddingVertical: 6,
        borderRadius: 26,
    },
    main: { backgroundColor: palette.raspberry },
    mainDisabled: { backgroundColor: palette.charcoal },
    outline: { backgroundColor: palette.white, borderColor: palette.raspberry, borderWidth: 2 },
    plain: { paddingHorizontal: 10 },
    label: { flexShrink: 1, textAlign: 'center' },
});
