import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import input from '../../../api/input';
import {
    fingerDown,
    fingerHeld,
    fingerRests,
    fingersLost,
    fingersMove,
    fingerUp,
} from '../../../editing/interaction/touches';

const LONG_PRESS_MS = 450;
const FRAME_MS = 16;
const { keyPointer } = input;

// Feeds raw touches to touches.js on the UI thread. Raw touches are exact: the stock pan starts where
// it was recognised, and the stock pinch drifts.
//
// React hears only when a gesture changes phase or has an outcome, through
// `onStep({ outcome, view, time, hasMoved, hadDraft, draggedId })`.
function stageGesture({ liveView, liveTouch, liveTools, finishedDraft, presses }, onStep) {
    const advance = (step) => {
        'worklet';
        const before = { view: liveView.get(), touch: liveTouch.get() };
        const { view, touch, outcome } = step(before, liveTools.get());
        if (view !== before.view) {
            liveView.set(view);
        }
        // A finished draft stays on screen until the layers have it.
        if (outcome?.shape) {
            finishedDraft.set(outcome.shape);
        }
        if (touch !== before.touch) {
            liveTouch.set(touch);
        }
        const wasPressed = before.touch.phase === 'pressed';
        const hasEnded = touch.phase !== before.touch.phase && before.touch.phase !== 'idle';
        if (outcome || hasEnded) {
            scheduleOnRN(onStep, {
                outcome,
                view: { scale: view.scale, x: view.x, y: view.y },
                time: Date.now(),
                hasMoved: !wasPressed,
                hadDraft: Boolean(before.touch.draft),
                draggedId: touch.original?.id,
            });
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
            const frames = setInterval(() => {
                if (press === presses.get() && liveTouch.get().phase !== 'idle') {
                    advance(fingerRests);
                } else {
                    clearInterval(frames);
                }
            }, FRAME_MS);
        })
        .onTouchesMove(({ allTouches }) => {
            'worklet';
            advance((state, tools) => fingersMove(state, allTouches, tools));
        })
        .onTouchesUp(({ allTouches, changedTouches }, manager) => {
            'worklet';
            // Every platform still lists a lifted finger in allTouches.
            const lifted = (finger) => changedTouches.find(({ id }) => id === finger.id);
            const left = allTouches.filter((finger) => !lifted(finger));
            const lastPlaces = allTouches.map((finger) => lifted(finger) ?? finger);
            advance((state, tools) => fingersMove(state, lastPlaces, tools));
            advance((state) => fingerUp(state, left));
            if (!left.length) {
                manager.end();
            }
        })
        .onTouchesCancelled(() => {
            'worklet';
            advance(fingersLost);
        });
}

export default function useStageGesture({ liveView, liveTouch }, liveTools, finishedDraft, onStep) {
    const presses = useSharedValue(0);
    return useMemo(
        () => stageGesture({ liveView, liveTouch, liveTools, finishedDraft, presses }, onStep),
        [liveView, liveTouch, liveTools, finishedDraft, presses, onStep],
    );
}
