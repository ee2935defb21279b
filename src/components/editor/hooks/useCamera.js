import { useMemo, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { IDLE } from '../../../editing/interaction/touches';
import {
    doubleTapView,
    fitView,
    focusView,
    moveView,
    openingView,
    refitView,
    revealView,
    stageCentre,
} from '../../../editing/viewport';

const GLIDE = { duration: 220 };

// Where the Editor is looking. `liveView` and `liveTouch` follow the fingers on the UI thread.
// `view` is where they last came to rest, and is what React draws from.
export default function useCamera({ width, height }) {
    const liveView = useSharedValue({ scale: 1, x: 0, y: 0 });
    const liveTouch = useSharedValue(IDLE);
    const [{ stage, view }, setRest] = useState({});

    const settle = useLatestCallback((next) => {
        const isSame = next.scale === view.scale && next.x === view.x && next.y === view.y;
        if (!isSame) {
            setRest((rest) => ({ ...rest, view: next }));
        }
    });

    const onLayout = useLatestCallback(({ nativeEvent: { layout } }) => {
        const isSame = layout.width === stage?.width && layout.height === stage.height;
        // A browser lays out a screen that lies under another at no size.
        if (layout.width && layout.height && !isSame) {
            const next = { width: layout.width, height: layout.height, photo: { width, height } };
            const nextView = stage ? refitView(view, stage, next) : openingView(next);
            liveView.set(nextView);
            setRest({ stage: next, view: nextView });
        }
    });

    // Glides to another view, unless a finger holds the photo.
    const move = useLatestCallback(({ type, bounds, places, at, to }) => {
        const next = {
            fit: () => fitView(stage),
            open: () => openingView(stage),
            focus: () => focusView(bounds, stage),
            reveal: () => revealView(view, places, stage),
            zoom: () => doubleTapView(view, at, stage),
            show: () => to,
        }[type]();
        if (next !== view && liveTouch.get().phase === 'idle') {
            liveView.set(withTiming(next, GLIDE));
            settle(next);
        }
    });

    // One step of a wheel or a key. The caller settles the view that it returns.
    const nudge = useLatestCallback(({ at = stageCentre(stage), factor = 1, dx = 0, dy = 0 }) => {
        const next = moveView(liveView.get(), at, { x: at.x + dx, y: at.y + dy }, factor, stage);
        liveView.set(next);
        return next;
    });

    return useMemo(
        () => ({ liveView, liveTouch, stage, view, settle, onLayout, move, nudge }),
        [liveView, liveTouch, stage, view, settle, onLayout, move, nudge],
    );
}
