import { Pressable, StyleSheet } from 'react-native';
import { shared, TOUCH_TARGET } from '../styles/theme';

// Anything that can be tapped: thumb-sized, and dimmed while pressed or disabled.
export default function Touchable({ role = 'button', disabled, style, ...props }) {
    return (
        <Pressable
            role={role}
            disabled={disabled}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && shared.pressed,
                disabled && shared.disabled,
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
});
