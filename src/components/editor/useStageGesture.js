import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import input from '../../api/input';
import { fingerDown, fingerHeld, fingersLost, fingersMove, fingerUp } from '../../editing/touches';

const LONG_PRESS_MS = 450;
const { keyPointer } = input;

// Feeds raw touches to editing/touches on the UI thread. React hears only each gesture's outcome.
// Raw touches are exact: the stock pan starts where it was recognised, and the stock pinch drifts.
export default function useStageGesture({ liveView, liveTouch }, liveTools, landed, onOutcome) {
    const presses = useSharedValue(0);

    return useMemo(() => {
        const advance = (step) => {
            'worklet';
            const before = { view: liveView.get(), touch: liveTouch.get() };
            const { view, touch, outcome } = step(before, liveTools.get());
            if (view !== before.view) {
                liveView.set(view);
            }
            // A finished draft stays on screen until the layers have it.
            if (before.touch.draft && touch.phase === 'idle' && outcome.type !== 'settle') {
                landed.set(before.touch.draft);
            }
            liveTouch.set(touch);
            if (outcome) {
                scheduleOnRN(onOutcome, outcome);
            }
        };

        return Gesture.Manual()
            .withTestId('stage')
            .onTouchesDown(({ allTouches, pointerType }) => {
                'worklet';
                if (pointerType === keyPointer) {
                    return;
                }
                const press = presses.get() + 1;
                presses.set(press);
                advance((state) => fingerDown(state, allTouches));
                setTimeout(() => press === presses.get() && advance(fingerHeld), LONG_PRESS_MS);
            })
            .onTouchesMove(({ allTouches }) => {
                'worklet';
                advance((state, current) => fingersMove(state, allTouches, current));
            })
            .onTouchesUp(({ allTouches, changedTouches }, manager) => {
                'worklet';
                // Every platform still lists a lifted finger in allTouches.
                const lifted = (finger) => changedTouches.find(({ id }) => id === finger.id);
                const left = allTouches.filter((finger) => !lifted(finger));
                const lastPlaces = allTouches.map((finger) => lifted(finger) ?? finger);
                advance((state, current) => fingersMove(state, lastPlaces, current));
                advance((state) => fingerUp(state, left));
                if (!left.length) {
                    manager.end();
                }
            })
            .onTouchesCancelled(() => {
                'worklet';
                advance(fingersLost);
            });
    }, [liveView, liveTouch, liveTools, presses, landed, onOutcome]);
}
