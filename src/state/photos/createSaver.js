import library from '../../api/library';
import { coversOf } from '../../editing/covers';
import editKey from '../../editing/editKey';
import { savePhoto, sharePhoto } from '../../photo/files/deliverPhoto';

class AccessDenied extends Error {}

// What the quota needs to know of an edit.
export function costOf(edit) {
    return { editKey: editKey(edit), hidesSomething: coversOf(edit).length > 0 };
}

// The way out of the app for every photo. Both methods resolve with 'done', 'blocked' (the free saves
// are used up) or 'denied' (no access to Photos), and reject when the export fails.
export default function createSaver(queue, plan) {
    async function deliver(id, send) {
        const photo = queue.find(id);
        const cost = costOf(photo.edit);
        try {
            const isAllowed = await plan.spend(cost, (charge) =>
                send(photo, coversOf(photo.edit), charge),
            );
            return isAllowed ? 'done' : 'blocked';
        } catch (error) {
            if (error instanceof AccessDenied) {
                return 'denied';
            }
            throw error;
        }
    }

    return {
        // `onStart` is called after any permission prompt, which a spinner must not stand in front of.
        save: (id, { stripMetadata, onStart }) =>
            deliver(id, async (photo, covers) => {
                if (!(await library.requestAccess())) {
                    throw new AccessDenied();
                }
                onStart?.();
                await savePhoto(photo, covers, { stripMetadata });
                await queue.update(id, { savedKey: editKey(photo.edit), errorMessage: null });
            }),

        // A cancelled sheet looks like a used one, so a shared photo still counts as unsaved.
        share: (id, { stripMetadata, onStart }) =>
            deliver(id, async (photo, covers, charge) => {
                onStart();
                await sharePhoto(photo, covers, { stripMetadata, onOpen: charge });
            }),
    };
}
