import { Pressable, StyleSheet } from 'react-native';
import input from '../api/input';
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
            // A browser presses only buttons with the space bar.
            {...(role !== 'button' && !disabled && input.keys({ ' ': props.onPress }))}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
});
