import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import feedback from '../../api/feedback';
import { useApp } from '../../state/AppContext';
import plural from '../../utilities/plural';

const NO_FACES = 'No faces found — use Brush';

// Tells the result of the search for faces, when it ends or when the Editor opens after it.
export default function useSearchNotices({ step, edit }) {
    const { notices } = useApp().actions;

    const tell = useLatestCallback(() => {
        if (edit.faces.length) {
            feedback.announce(`${plural(edit.faces.length, 'face')} found`);
        } else if (step === 'undetected' || !edit.regions.length) {
            notices.toast(NO_FACES);
        }
    });

    useEffect(() => {
        if (step === 'detected' || step === 'undetected') {
            tell();
        }
    }, [step, tell]);

    // No other screen has a Brush.
    useFocusEffect(useCallback(() => () => notices.withdraw(NO_FACES), [notices]));
}
