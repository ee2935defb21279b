import { useEffect, useLayoutEffect, useRef } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { fitView } from '../../../editing/viewport';
import createScene from '../../../photo/drawing/createScene';
import { changeScene } from '../../../photo/drawing/drawPhoto';
import reportError from '../../../utilities/reportError';

// The sharp layer is fetched once the view has been still for this long.
const DETAIL_DELAY_MS = 120;

// Keeps the Editor's layers up to date, and returns the shared value that the UI thread draws from.
export default function useScene({ photo, source, covers, camera, finishedDraft, onError }) {
    const shown = useSharedValue({});
    const scene = useRef(null);
    const { stage, view } = camera;

    // A picture is swapped and disposed in one step on the UI thread, so no frame meets a dead one.
    const publish = useLatestCallback((changes) =>
        scheduleOnUI(() => {
            'worklet';
            shown.set(changeScene(shown.get(), changes));
            if ('covers' in changes) {
                finishedDraft.set(null);
            }
        }),
    );

    const open = useLatestCallback(() =>
        createScene(photo, source, fitView(stage).scale * PixelRatio.get(), publish),
    );

    useLayoutEffect(
        () => () => {
            scene.current?.dispose();
            scene.current = null;
            publish({ source: null, whole: null, detail: null });
        },
        [publish],
    );

    // Before the paint, so that a face's cover changes together with its outline.
    useLayoutEffect(() => {
        try {
            scene.current ??= open();
            scene.current.setCovers(covers);
        } catch (error) {
            onError(error);
        }
    }, [covers, open, onError]);

    // Without the detail the photo is only softer, so its failure interrupts nobody.
    useEffect(() => {
        const look = () =>
            scene.current
                ?.lookAt(view, stage, PixelRatio.get())
                .catch((error) => reportError(error, 'sharpening the photo'));
        const timer = setTimeout(look, DETAIL_DELAY_MS);
        return () => clearTimeout(timer);
    }, [view, stage]);

    return shown;
}
