import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import input from '../api/input';
import { shared, TOUCH_TARGET } from '../styles/theme';
import { useStrayTapGuard } from './StrayTapGuard';

// Anything that can be tapped: thumb-sized, dimmed while pressed or disabled, and safe from stray
// taps. A control that does different things at different times names the current one in `purpose`.
export default function Touchable({
    ref,
    role = 'button',
    purpose,
    disabled,
    style,
    onPress,
    ...props
}) {
    const guard = useStrayTapGuard();
    const view = useRef(null);
    const pressedBy = useRef(null);

    useImperativeHandle(ref, () => view.current);

    // It has come to the spot that was just tapped.
    useLayoutEffect(() => {
        const tap = guard.recentTap();
        if (tap) {
            view.current.measure((x, y, width, height, left, top) => {
                const isUnder =
                    tap.x >= left && tap.x <= left + width && tap.y >= top && tap.y <= top + height;
                if (isUnder && tap === guard.recentTap()) {
                    guard.shield();
                }
            });
        }
    }, [guard, purpose]);

    // It was just pressed, and has now gone, been disabled or changed its purpose.
    useLayoutEffect(
        () => () => {
            if (pressedBy.current === guard.recentTap()) {
                guard.shield();
            }
        },
        [guard, purpose, disabled],
    );

    const press = useLatestCallback((event) => {
        pressedBy.current = guard.recentTap();
        onPress?.(event);
    });

    return (
        <Pressable
            ref={view}
            role={role}
            disabled={disabled}
            onPress={press}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && shared.pressed,
                disabled && shared.disabled,
            ]}
            // A browser presses only buttons with the space bar.
            {...(role !== 'button' && !disabled && input.keys({ ' ': press }))}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
});
