import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scoped } from './skia';

// Skia's createPicture never disposes its recorder, and each counts as 1 MB towards the next
// garbage collection on the UI thread.
function record(draw) {
    'worklet';
    return scoped((own) => {
        const recorder = own(Skia.PictureRecorder());
        draw(recorder.beginRecording());
        return recorder.finishRecordingAsPicture();
    });
}

// Calls the worklet `draw(canvas)` on the UI thread whenever a shared value in `watch` changes.
export default function LiveCanvas({ draw, watch, style }) {
    const picture = useDerivedValue(() => {
        watch.forEach((value) => value.get());
        return record(draw);
    });

    // A picture keeps the images in it alive until it is disposed. That waits one frame, because
    // Skia also reads `picture` from the JavaScript thread as it mounts.
    const replaced = useSharedValue(null);
    useAnimatedReaction(
        () => picture.get(),
        (current, previous) => {
            if (current !== previous) {
                replaced.get()?.dispose();
                replaced.set(previous);
            }
        },
    );

    // Skia sets its scene up again whenever it is given a new child.
    const scene = useMemo(() => <Picture picture={picture} />, [picture]);
    return (
        <Canvas colorSpace="srgb" style={style}>
            {scene}
        </Canvas>
    );
}
