import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import input from '../api/input';
import { palette, TOUCH_TARGET } from '../styles/theme';

// `onSlide` follows a drag. `onChange` comes once at its end, or for each step taken without a drag.
export default function StepSlider({ label, value, min, max, step = 1, onSlide, onChange }) {
    const isSliding = useRef(false);
    const goTo = (next) => () => onChange(clamp(next, min, max));

    return (
        <Slider
            accessibilityLabel={label}
            aria-valuemin={min}
            aria-valuemax={max}
            aria-valuenow={value}
            value={value}
            minimumValue={min}
            maximumValue={max}
            step={step}
            tapToSeek
            minimumTrackTintColor={palette.raspberry}
            maximumTrackTintColor={palette.slate}
            thumbTintColor={palette.raspberry}
            onSlidingStart={() => (isSliding.current = true)}
            onValueChange={(next) => (isSliding.current ? onSlide : onChange)(next)}
            onSlidingComplete={(next) => {
                isSliding.current = false;
                onChange(next);
            }}
            style={styles.slider}
            {...input.keys({
                ArrowLeft: goTo(value - step),
                ArrowDown: goTo(value - step),
                ArrowRight: goTo(value + step),
                ArrowUp: goTo(value + step),
                Home: goTo(min),
                End: goTo(max),
            })}
        />
    );
}

const styles = StyleSheet.create({
    slider: { flex: 1, height: TOUCH_TARGET },
});
