import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useActions } from '../state/AppContext';
import { hasUnsavedWork, isPrepared, isSaved, revertTo } from '../state/photos/photo';
import useAsk from './useAsk';

const QUESTION = {
    title: 'This edit has not been saved',
    options: ['Discard', 'Keep editing', 'Save'],
    destructive: 'Discard',
    cancel: 'Keep editing',
};

const haveSameSteps = (a, b) =>
    a.undoStack.at(-1) === b.undoStack.at(-1) && a.redoStack.at(-1) === b.redoStack.at(-1);

// Asks before any way of going back from the Editor loses work. Discard removes a photo that was
// picked alone, and returns one of a batch to how it was when the Editor opened.
export default function useLeaveGuard(id, { fromQueue, onSave }) {
    const navigation = useNavigation();
    const ask = useAsk();
    const { queue } = useActions();
    const [opened] = useState(() => queue.find(id)?.edit);

    // A photo that was opened from Home leaves the app with the Editor. One from the queue stays there.
    const isAtRisk = (photo) =>
        fromQueue ? !isSaved(photo) && !haveSameSteps(photo.edit, opened) : hasUnsavedWork(photo);

    usePreventRemove(true, async ({ data: { action } }) => {
        const photo = queue.find(id);

        // Export's own buttons pop to a screen by name, and there the user has already chosen.
        if (!photo || !isAtRisk(photo) || action.type === 'POP_TO') {
            navigation.dispatch(action);
            return queue.remove(fromQueue ? [] : [id]);
        }

        const answer = await ask(QUESTION);
        if (answer === 'Discard') {
            navigation.dispatch(action);
            await (photo.isSingle ? queue.remove([id]) : queue.update(id, revertTo, opened));
        } else if (answer === 'Save') {
            await queue.until(id, isPrepared);
            // The user may have left while the search went on.
            if (navigation.isFocused()) {
                onSave();
            }
        }
    });
}
