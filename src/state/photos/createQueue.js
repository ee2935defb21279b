import sortBy from 'lodash/sortBy';
import { removePhotoFiles, sweepAtLaunch } from '../../photo/files/cleanUp';
import plural from '../../utilities/plural';
import reportError from '../../utilities/reportError';
import createRecords from './createRecords';
import { isSaved, isUnreadable, setEdit } from './photo';

const idsOf = (photos) => photos.map((photo) => photo.id);

export const photoById = (id) => (state) => state.photos.find((photo) => photo.id === id);

// Owns `photos`: every photo that the app holds, each kept in step with its stored record.
export default function createQueue(store, notices, plan) {
    store.set({ photos: [] });
    const records = createRecords();

    const all = () => store.get().photos;
    const find = (id) => photoById(id)(store.get());

    // Applies one of photo.js's changes in memory only, and says whether it changed anything. It does
    // nothing for a photo that has left the queue, so a late result lands nowhere.
    function show(id, change, ...details) {
        const before = find(id);
        const after = before && change(before, ...details);
        if (after !== before) {
            store.set({ photos: all().map((photo) => (photo === before ? after : photo)) });
        }
        return after !== before;
    }

    // The same, and stores the result.
    async function update(id, change, ...details) {
        if (show(id, change, ...details)) {
            await notices.persist(records, find(id));
        }
    }

    // Whatever cannot be deleted now is swept at the next launch.
    async function remove(ids) {
        if (ids.length) {
            store.set({ photos: all().filter((photo) => !ids.includes(photo.id)) });
            const removals = ids.flatMap((id) => [
                records.remove(id),
                removePhotoFiles(id),
                plan.forget(id),
            ]);
            await Promise.all(removals).catch((error) => reportError(error, 'removing a photo'));
        }
    }

    return {
        all,
        find,
        show,
        update,
        remove,

        // Nothing is swept unless the queue is known, or a failed read would delete every photo.
        async load() {
            const { photos, newerIds } = await records.readAll();
            store.set({ photos });
            if (newerIds.length) {
                notices.toast(
                    `Update Face Blur to open ${plural(newerIds.length, 'unfinished photo')}`,
                );
            }
            await records.sweep([...idsOf(photos.filter(isUnreadable)), ...newerIds]);
            await sweepAtLaunch([...idsOf(photos), ...newerIds]);
        },

        async add(photo) {
            store.set({ photos: sortBy([...all(), photo], 'position') });
            await notices.persist(records, photo);
        },

        // Resolves with the photo once `isMet(photo)` holds, or with nothing once it has left.
        until: (id, isMet) =>
            new Promise((resolve) => {
                const check = () => {
                    if (!find(id) || isMet(find(id))) {
                        stop();
                        resolve(find(id));
                    }
                };
                const stop = store.subscribe(check);
                check();
            }),

        // Replaces a photo's edit with `change(edit)`, and returns that.
        edit(id, change) {
            update(id, (photo) => setEdit(photo, change(photo.edit)));
            return find(id)?.edit;
        },

        // For Home: saved photos leave, unless they are part of an unfinished batch.
        removeFinished() {
            const isBatchOpen = all().some((photo) => !photo.isSingle && !isSaved(photo));
            const isFinished = (photo) => isSaved(photo) && (photo.isSingle || !isBatchOpen);
            return remove(idsOf(all().filter(isFinished)));
        },
    };
}
