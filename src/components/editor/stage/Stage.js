import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import input from '../../../api/input';
import LiveCanvas from '../../../api/LiveCanvas';
import { coversOf } from '../../../editing/covers';
import { planBadges } from '../../../editing/interaction/badges';
import { toolsOf } from '../../../editing/interaction/reducer';
import { IDLE } from '../../../editing/interaction/touches';
import { useApp } from '../../../state/AppContext';
import AccessLayer from '../access/AccessLayer';
import drawStage from './drawStage';
import useScene from './useScene';
import useStageGesture from './useStageGesture';
import useWheel from './useWheel';

// A shared value that follows `value`, for the UI thread to read.
function useLive(value) {
    const live = useSharedValue(value);
    useLayoutEffect(() => live.set(value), [live, value]);
    return live;
}

// The photo with its covers and outlines, and everything that fingers do to it.
export default function Stage({ photo, source, camera, editor, showsOriginal, onError }) {
    const { stage, liveView, liveTouch, settle } = camera;
    const { edit, mode, isStyling, selectedId, offer } = editor;
    const hasToast = useApp((state) => state.toast !== null);
    const surface = useRef(null);
    const finishedDraft = useSharedValue(null);

    // The cover under the finger leaves the layers, and is drawn live. A new object redraws them.
    const [dragged, setDragged] = useState({});
    const covers = useMemo(
        () => coversOf(edit).filter((cover) => cover.id !== dragged.id),
        [edit, dragged],
    );
    const liveScene = useScene({ photo, source, covers, camera, finishedDraft, onError });

    const liveTools = useLive(toolsOf(editor, stage));
    const liveControls = useLive({ mode, isStyling, selectedId, offer, showsOriginal, hasToast });
    const liveEdit = useLive(
        useMemo(() => {
            const { faces, regions, globalStyle, brushStyle } = edit;
            return { faces, regions, globalStyle, brushStyle, badges: planBadges(faces) };
        }, [edit]),
    );

    const onStep = useLatestCallback(({ outcome, view, time, hasMoved, hadDraft, draggedId }) => {
        if (hasMoved) {
            settle(view);
        }
        if (outcome) {
            editor.dispatch({ ...outcome, view, time });
        }
        if (hadDraft || draggedId) {
            setDragged({ id: draggedId });
        }
    });
    const gesture = useStageGesture(camera, liveTools, finishedDraft, onStep);

    useEffect(() => input.claimTouches(surface.current), []);

    // Unmounting in mid-touch sends no touch-up, so the touch is reset here.
    useEffect(() => () => liveTouch.set(IDLE), [liveTouch]);

    useWheel(surface, camera);

    const watch = useMemo(
        () => [liveScene, liveView, liveTouch, finishedDraft, liveTools, liveControls, liveEdit],
        [liveScene, liveView, liveTouch, finishedDraft, liveTools, liveControls, liveEdit],
    );
    const draw = useCallback(
        (canvas) => {
            'worklet';
            const [scene, view, touch, finished, tools, controls, shown] = watch.map((live) =>
                live.get(),
            );
            const draft = touch.draft ?? finished;
            // An error that leaves a worklet ends a release build.
            try {
                drawStage(canvas, { scene, view, touch, draft, ...tools, ...controls, ...shown });
            } catch (error) {
                scheduleOnRN(onError, { message: error.message });
            }
        },
        [watch, onError],
    );

    return (
        <GestureDetector gesture={gesture}>
            <View
                ref={surface}
                collapsable={false}
                style={[StyleSheet.absoluteFill, input.clipped]}
            >
                <LiveCanvas draw={draw} watch={watch} style={styles.canvas} />
                <AccessLayer camera={camera} editor={editor} />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    canvas: { flex: 1, pointerEvents: 'none' },
});
