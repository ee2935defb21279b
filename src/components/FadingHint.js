import { useEffect } from 'react';
import Animated, {
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withTiming,
} from 'react-native-reanimated';
import StageNote from './StageNote';

// A note that shows briefly, and fades.
export default function FadingHint({ message }) {
    const opacity = useSharedValue(1);
    const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    useEffect(
        () => opacity.set(withDelay(3500, withTiming(0, { duration: 500 }), ReduceMotion.Never)),
        [opacity],
    );

    return (
        <Animated.View aria-hidden pointerEvents="none" style={fading}>
            <StageNote message={message} />
        </Animated.View>
    );
}
