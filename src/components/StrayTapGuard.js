import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import input from '../api/input';
import { shared } from '../styles/theme';

// A change this soon after a touch began is taken to be its result. A busy device can take seconds.
const RESULT_WITHIN_MS = 3000;

// Longer than the gap in a double tap, and shorter than it takes to see a new control and choose it.
const SHIELD_MS = 350;

// How far from the first touch a stray one lands, in points.
const REACH = 28;

const GuardContext = createContext(null);

export const useStrayTapGuard = () => useContext(GuardContext);

// Keeps the second touch of a double tap off whatever the first one brought to that spot. When told
// that the spot has changed, it lays a small invisible shield over it for a moment. As the shield is
// a view on top, it stops buttons, switches and gestures alike. Where nothing has changed there is no
// shield, so fast taps on one button all count.
export default function StrayTapGuard({ children }) {
    const lastTap = useRef(null);
    const [spot, setSpot] = useState(null);

    const guard = useMemo(() => {
        // The { x, y } of the touch that a change happening now follows from, or null.
        const recentTap = () =>
            performance.now() - lastTap.current?.time < RESULT_WITHIN_MS ? lastTap.current : null;
        return {
            recentTap,
            shield() {
                if (recentTap()) {
                    setSpot({ ...lastTap.current });
                }
            },
        };
    }, []);

    // A finger on the shield keeps it up, or a browser would send its click to what lies below.
    useEffect(() => {
        if (spot && !spot.isHeld) {
            const timer = setTimeout(() => setSpot(null), SHIELD_MS);
            return () => clearTimeout(timer);
        }
    }, [spot]);

    // Both only watch: returning false leaves the touch to whatever it is on.
    function noteStart({ nativeEvent: { pageX, pageY } }) {
        lastTap.current = { x: pageX, y: pageY, time: performance.now() };
        return false;
    }

    function noteMove({ nativeEvent: { pageX, pageY } }) {
        const tap = lastTap.current;
        if (tap && Math.hypot(pageX - tap.x, pageY - tap.y) > REACH) {
            lastTap.current = null;
        }
        return false;
    }

    const setHeld = (isHeld) => setSpot({ ...spot, isHeld });

    return (
        <View
            style={[shared.fill, input.clipped]}
            onStartShouldSetResponderCapture={noteStart}
            onMoveShouldSetResponderCapture={noteMove}
        >
            <GuardContext value={guard}>{children}</GuardContext>
            {spot && (
                <View
                    aria-hidden
                    testID="stray-tap-shield"
                    style={[styles.shield, { left: spot.x - REACH, top: spot.y - REACH }]}
                    onStartShouldSetResponder={() => true}
                    onResponderGrant={() => setHeld(true)}
                    onResponderRelease={() => setHeld(false)}
                    onResponderTerminate={() => setHeld(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    shield: {
        position: 'absolute',
        width: 2 * REACH,
        height: 2 * REACH,
        // On Android, gesture handler looks through a view that has no background.
        backgroundColor: 'rgba(128, 128, 128, 0.004)',
    },
});
