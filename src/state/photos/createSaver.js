import library from '../../api/library';
import { coversOf } from '../../editing/covers';
import { savePhoto, sharePhoto } from '../../photo/files/deliverPhoto';
import { costOf, finishSave, stripsMetadata } from './photo';

// Ends a delivery that the user turned down. It is thrown because whatever throws costs nothing.
class Declined extends Error {
    constructor(outcome) {
        super(`The delivery was ${outcome}`);
        this.outcome = outcome;
    }
}

// The way out of the app for every photo. Both methods resolve with 'done', 'blocked' (the free saves
// are used up), 'denied' (no access to Photos) or 'cancelled', and reject when the export fails.
export default function createSaver(store, queue, plan) {
    async function deliver(photo, send) {
        try {
            return (await plan.spend(costOf(photo), send)) ? 'done' : 'blocked';
        } catch (error) {
            if (error instanceof Declined) {
                return error.outcome;
            }
            throw error;
        }
    }

    return {
        // With an `edit`, that is saved in place of the photo's own, and replaces it on success.
        // `onStart` is called after any permission prompt, which a spinner must not stand in front of.
        save(id, { edit = queue.find(id).edit, onStart }) {
            const photo = { ...queue.find(id), edit };
            return deliver(photo, async () => {
                if (!(await library.requestAccess())) {
                    throw new Declined('denied');
                }
                onStart?.();
                const stripMetadata = stripsMetadata(photo, store.get().settings);
                await savePhoto(photo, coversOf(edit), { stripMetadata });
                await queue.update(id, finishSave, { edit, stripMetadata });
            });
        },

        // A phone cannot tell a cancelled sheet from a used one, so a shared photo stays unsaved.
        share(id, { onStart }) {
            const photo = queue.find(id);
            return deliver(photo, async (charge) => {
                onStart();
                const stripMetadata = stripsMetadata(photo, store.get().settings);
                const options = { stripMetadata, onOpen: charge };
                const { isCancelled } = await sharePhoto(photo, coversOf(photo.edit), options);
                if (isCancelled) {
                    throw new Declined('cancelled');
                }
            });
        },
    };
}
