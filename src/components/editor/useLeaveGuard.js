import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import editKey from '../../editing/editKey';
import { useApp } from '../../state/AppContext';
import { hasUnsavedEdits, isPrepared, isSaved } from '../../state/photos/status';
import useAsk from '../useAsk';

// Asks before any way of going back loses an edit. Discarding returns the photo to how it was when
// the Editor opened, and a photo that was picked alone then leaves the app.
export default function useLeaveGuard(photo, onSave) {
    const navigation = useNavigation();
    const ask = useAsk();
    const { queue } = useApp().actions;
    const [opened] = useState(photo);

    // Faces that were found since are no edit of the user's, so they stay.
    const original = opened.edit.faces.length
        ? opened.edit
        : {
              ...opened.edit,
              faces: photo.edit.faces.map((face) => ({
                  ...face,
                  enabled: true,
                  styleOverride: null,
              })),
          };

    const leave = (action) => {
        navigation.dispatch(action);
        if (photo.isSingle) {
            queue.remove(({ id }) => id === photo.id);
        }
    };

    usePreventRemove(true, async ({ data: { action } }) => {
        const isAtRisk = photo.isSingle
            ? hasUnsavedEdits(photo)
            : !isSaved(photo) && editKey(photo.edit) !== editKey(original);
        if (!isAtRisk) {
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
