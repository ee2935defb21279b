import { useMemo, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { centreOf, distanceToRect, rectOf } from '../../editing/geometry';
import { IDLE } from '../../editing/touches';
import {
    fitView,
    focusView,
    moveView,
    refitView,
    stageCentre,
    toScreen,
    viewWith,
} from '../../editing/viewport';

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

    const glideTo = (next) => {
        liveView.set(withTiming(next, GLIDE));
        settle(next);
    };

    const onLayout = useLatestCallback(({ nativeEvent: { layout } }) => {
        const isSame = layout.width === stage?.width && layout.height === stage.height;
        // A browser lays out a screen that lies under another at no size.
        if (layout.width && layout.height && !isSame) {
            const next = { width: layout.width, height: layout.height, photo: { width, height } };
            const nextView = stage ? refitView(view, stage, next) : fitView(next);
            liveView.set(nextView);
            setRest({ stage: next, view: nextView });
        }
    });

    const fit = useLatestCallback(() => glideTo(fitView(stage)));
    const focus = useLatestCallback((bounds) => glideTo(focusView(bounds, stage)));

    // Pans to something that the keyboard has reached outside the stage.
    const reveal = useLatestCallback((bounds) => {
        const centre = centreOf(bounds);
        const isOutside = distanceToRect(toScreen(centre, view), rectOf(stage)) > 0;
        if (isOutside && liveTouch.get().phase === 'idle') {
            glideTo(viewWith(centre, stageCentre(stage), view.scale, stage));
        }
    });

    // One step of a wheel or a key. The caller settles the view that it returns.
    const nudge = useLatestCallback(({ at = stageCentre(stage), factor = 1, dx = 0, dy = 0 }) => {
        const next = moveView(liveView.get(), at, { x: at.x + dx, y: at.y + dy }, factor, stage);
        liveView.set(next);
        return next;
    });

    return useMemo(
        () => ({ liveView, liveTouch, stage, view, settle, onLayout, fit, focus, reveal, nudge }),
        [liveView, liveTouch, stage, view, settle, onLayout, fit, focus, reveal, nudge],
    );
}
