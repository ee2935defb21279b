import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffectEvent, useLayoutEffect } from 'react';
import feedback from '../../../api/feedback';
import { useActions } from '../../../state/AppContext';
import { hasSearchFailed, isPrepared } from '../../../state/photos/photo';
import plural from '../../../utilities/plural';

const NO_FACES = 'No faces found — use Brush';

// Tells the result of the search for faces, when it ends or when the Editor opens after it.
export default function useSearchNotices(photo, dispatch) {
    const { notices } = useActions();
    const hasEnded = isPrepared(photo);
    const hasFailed = hasSearchFailed(photo);
    const withdraw = useCallback(() => notices.withdraw(NO_FACES), [notices]);

    const tell = useEffectEvent(() => {
        const { faces, regions } = photo.edit;
        dispatch({ type: 'searchEnded' });
        if (faces.length) {
            feedback.announce(`${plural(faces.length, 'face')} found`);
        } else if (hasFailed || !regions.length) {
            notices.toast(NO_FACES);
        }
    });

    useLayoutEffect(() => {
        if (hasEnded) {
            tell();
            return withdraw;
        }
    }, [hasEnded, hasFailed, withdraw]);

    // No other screen has a Brush.
    useFocusEffect(useCallback(() => withdraw, [withdraw]));
}
