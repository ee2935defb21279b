import debounce from 'lodash/debounce';
import { useEffect } from 'react';
import input from '../../../api/input';
import { isLong } from '../../../editing/viewport';

const REST_MS = 120;

// A mouse wheel over the view in `surface` zooms the photo, or scrolls along a long one.
export default function useWheel(surface, { stage, liveTouch, nudge, settle }) {
    const { photo } = stage;
    const scrollAxis = isLong(photo) && (photo.width > photo.height ? 'dx' : 'dy');

    useEffect(() => {
        const rest = debounce(settle, REST_MS);
        return input.onWheel(surface.current, scrollAxis, (step) => {
            if (liveTouch.get().phase === 'idle') {
                rest(nudge(step));
            }
        });
    }, [surface, scrollAxis, liveTouch, nudge, settle]);
}
