import storage from '../../api/storage';
import { removePhotoFiles } from '../../photo/files/cleanUp';
import { keyOf, readPhotos } from './records';
import { statusOf } from './status';

// Owns `photos`: every photo that the app holds, each kept in step with its stored record.
export default function createQueue(store, notices, plan) {
    store.set({ photos: [] });

    const all = () => store.get().photos;
    const find = (id) => all().find((photo) => photo.id === id);

    // Does nothing for a photo that has left the queue, so a late result lands nowhere.
    async function update(id, changes) {
        if (find(id)) {
            const changed = { ...find(id), ...changes };
            const photo = { ...changed, status: statusOf(changed) };
            store.set({ photos: all().map((each) => (each.id === id ? photo : each)) });
            await notices.persist(keyOf(id), photo);
        }
    }

    // Whatever cannot be deleted now is swept at the next launch.
    async function remove(isLeaving) {
        const leaving = all().filter(isLeaving);
        if (leaving.length) {
            store.set({ photos: all().filter((photo) => !leaving.includes(photo)) });
            await Promise.allSettled(
                leaving.flatMap(({ id }) => [
                    storage.remove(keyOf(id)),
                    removePhotoFiles(id),
                    plan.forget(id),
                ]),
            );
        }
    }

    return {
        all,
        find,
        update,
        remove,

        async load() {
            store.set({ photos: await readPhotos() });
        },

        async add(photos) {
            store.set({ photos: [...all(), ...photos] });
            await Promise.all(photos.map((photo) => notices.persist(keyOf(photo.id), photo)));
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

        // Replaces a photo's edit with `change(edit)`. Editing a photo that failed takes it up again.
        edit(id, change) {
            const { edit } = find(id);
            const next = change(edit);
            if (next !== edit) {
                update(id, { edit: next, errorMessage: null });
            }
            return next;
        },

        // For the return to Home: saved photos leave, unless they are part of an unfinished batch.
        tidy() {
            const isBatchOpen = all().some((photo) => !photo.isSingle && photo.status !== 'saved');
            return remove((photo) => photo.status === 'saved' && (photo.isSingle || !isBatchOpen));
        },
    };
}
