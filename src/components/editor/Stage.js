import debounce from 'lodash/debounce';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import input from '../../api/input';
import LiveCanvas from '../../api/LiveCanvas';
import drawStage from './drawStage';
import Marks from './Marks';
import useScene from './useScene';
import useStageGesture from './useStageGesture';

const WHEEL_REST_MS = 120;

// The photo with its covers and outlines, and everything that fingers do to it.
export default function Stage({ photo, source, camera, editor, onError }) {
    const { stage, liveView, liveTouch, nudge, settle } = camera;
    const { tool, brushWidth, selectedRegion, edit } = editor;
    const surface = useRef(null);
    const landed = useSharedValue(null);

    // The region under the finger leaves the layers, and is drawn live. A new object redraws them.
    const [lifted, setLifted] = useState({});
    const covers = useMemo(
        () => editor.covers.filter((cover) => cover.id !== lifted.id),
        [editor.covers, lifted],
    );
    const shown = useScene({ photo, source, covers, camera, landed, onError });

    const tools = useMemo(
        () => ({ stage, tool, brushWidth, style: edit.globalStyle, selected: selectedRegion }),
        [stage, tool, brushWidth, edit.globalStyle, selectedRegion],
    );
    const liveTools = useSharedValue(tools);
    useLayoutEffect(() => liveTools.set(tools), [liveTools, tools]);

    const onOutcome = useLatestCallback(({ type, id, at, view, draft, region }) => {
        const respond = {
            settle: () => settle(view),
            tap: () => editor.tapAt(at, view),
            hold: () => editor.holdAt(at, view),
            draw: () => draft && editor.addDraft(draft),
            shape: () => region && editor.placeRegion(region),
        };
        respond[type]?.();
        if (type === 'lift' || type === 'draw' || lifted.id || type === 'shape') {
            setLifted({ id });
        }
    });
    const gesture = useStageGesture(camera, liveTools, landed, onOutcome);

    useEffect(() => input.claimTouches(surface.current), []);

    useEffect(() => {
        const rest = debounce(settle, WHEEL_REST_MS);
        return input.onWheel(surface.current, (step) => {
            if (liveTouch.get().phase === 'idle') {
                rest(nudge(step));
            }
        });
    }, [liveTouch, nudge, settle]);

    const draw = useCallback(
        (canvas) => {
            'worklet';
            drawStage(canvas, {
                scene: shown.get(),
                view: liveView.get(),
                touch: liveTouch.get(),
                landed: landed.get(),
                tools: liveTools.get(),
            });
        },
        [shown, liveView, liveTouch, landed, liveTools],
    );
    const watch = useMemo(
        () => [shown, liveView, liveTouch, landed, liveTools],
        [shown, liveView, liveTouch, landed, liveTools],
    );

    return (
        <GestureDetector gesture={gesture}>
            <View
                ref={surface}
                collapsable={false}
                style={[StyleSheet.absoluteFill, input.clipped]}
            >
                <LiveCanvas draw={draw} watch={watch} style={styles.canvas} />
                <Marks camera={camera} editor={editor} />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    canvas: { flex: 1, pointerEvents: 'none' },
});
