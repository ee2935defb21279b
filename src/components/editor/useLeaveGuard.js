import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { withFacesOf } from '../../editing/edit';
import editKey from '../../editing/editKey';
import { useApp } from '../../state/AppContext';
import { hasUnsavedEdits, isPrepared, isSaved } from '../../state/photos/status';
import useAsk from '../useAsk';

// Asks before any way of going back loses an edit. Discarding returns the photo to how it was when
// the Editor opened, and a photo that is in no queue then leaves the app.
export default function useLeaveGuard(photo, fromQueue, onSave) {
    const navigation = useNavigation();
    const ask = useAsk();
    const { queue } = useApp().actions;
    const [opened] = useState(photo.edit);

    const leave = (action) => {
        navigation.dispatch(action);
        if (!fromQueue) {
            queue.remove(({ id }) => id === photo.id);
        }
    };

    usePreventRemove(true, async ({ data: { action } }) => {
        const original = withFacesOf(opened, photo.edit);
        const isAtRisk = fromQueue
            ? !isSaved(photo) && editKey(photo.edit) !== editKey(original)
            : hasUnsavedEdits(photo);
        // Export's own buttons pop to a screen by name, and there the user has already chosen.
        if (!isAtRisk || action.type === 'POP_TO') {
            return leave(action);
        }
        const answer = await ask({
            title: 'This edit has not been saved',
            options: ['Discard', 'Keep editing', 'Save'],
            destructive: 'Discard',
            cancel: 'Keep editing',
        });
        if (answer === 'Discard') {
            queue.edit(photo.id, () => original);
            leave(action);
        } else if (answer === 'Save') {
            await queue.until(photo.id, isPrepared);
            // The user may have left while the search went on.
            if (navigation.isFocused()) {
                onSave();
            }
        }
    });
}
