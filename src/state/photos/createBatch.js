import isEqual from 'lodash/isEqual';
import { hideAllFaces } from '../../editing/edit';
import editKey from '../../editing/editKey';
import reportError from '../../utilities/reportError';
import { messageOf } from '../../utilities/UserError';
import { costOf, failSave, hasSearchFailed, isPrepared, isSaved, isUnreadable } from './photo';

// Whether a run would save it. A photo whose search failed may hold faces that nobody has seen.
export const awaitsSave = (photo) =>
    !isUnreadable(photo) && !hasSearchFailed(photo) && !isSaved(photo);

// The edits that a run would save. A photo that is still being searched is taken to hold a face.
export const batchCosts = (photos) =>
    photos
        .filter(awaitsSave)
        .map((photo) =>
            isPrepared(photo) ? costOf(photo) : { editKey: `${photo.id}:`, hidesSomething: true },
        );

// Whether hiding every face in this style would undo a choice made in the Editor. While the search
// goes on, that includes the style chosen for the faces that it has yet to find.
export function hasOwnFaceChoices(photo, style) {
    const { edit } = photo;
    return (
        editKey(hideAllFaces(edit, style)) !== editKey(edit) ||
        (!isPrepared(photo) && !isEqual(edit.globalStyle, style))
    );
}

// Owns `batch`: null, or the running or last run as { total, done, end }. `end` is null until the run
// ends as 'finished', 'stopped', 'blocked' or 'denied'.
export default function createBatch(store, queue, saver) {
    store.set({ batch: null });
    let interrupt = () => {};
    let running = null;

    const report = (changes) => store.set({ batch: { ...store.get().batch, ...changes } });

    async function saveOne({ id, edit }, faceStyle) {
        try {
            return await saver.save(id, { edit: faceStyle ? hideAllFaces(edit, faceStyle) : edit });
        } catch (error) {
            reportError(error, 'saving a photo of a batch');
            await queue.update(id, failSave, messageOf(error, "Couldn't save this photo"));
            return 'failed';
        }
    }

    async function saveEach(ids, { faceStyle, withPaywall }) {
        const stopped = new Promise((resolve) => (interrupt = () => resolve('stopped')));
        for (const [index, id] of ids.entries()) {
            const photo = await Promise.race([stopped, queue.until(id, isPrepared)]);
            if (photo === 'stopped') {
                return 'stopped';
            }
            if (photo && awaitsSave(photo)) {
                const count = ids
                    .slice(index)
                    .map(queue.find)
                    .filter(Boolean)
                    .filter(awaitsSave).length;
                const outcome = await withPaywall(() => saveOne(photo, faceStyle), { count });
                if (outcome === 'blocked' || outcome === 'denied') {
                    return outcome;
                }
            }
            report({ done: index + 1 });
        }
        return 'finished';
    }

    return {
        // Saves these photos as they are, or with a `faceStyle` with every face hidden in that style.
        // `withPaywall` is what useWithPaywall returns.
        async run(ids, options) {
            if (store.get().batch?.end !== null) {
                store.set({ batch: { total: ids.length, done: 0, end: null } });
                running = saveEach(ids, options).then((end) => report({ end }));
                await running;
            }
        },

        // The photo that is being saved is finished first.
        stop: () => interrupt(),

        // Stops any run, and takes its summary away.
        async close() {
            interrupt();
            await running;
            store.set({ batch: null });
        },
    };
}
