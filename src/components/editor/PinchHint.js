import { useEffect } from 'react';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withTiming,
} from 'react-native-reanimated';
import StageNote from './StageNote';

// Shows briefly when a photo's faces appear, and fades.
export default function PinchHint() {
    const opacity = useSharedValue(1);
    const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    useEffect(() => opacity.set(withDelay(2500, withTiming(0, { duration: 500 }))), [opacity]);

    return (
        <Animated.View aria-hidden pointerEvents="none" style={fading}>
            <StageNote message="Tap a face to switch it. Pinch to zoom." />
        </Animated.View>
    );
}
