import { hideAllFaces } from '../../editing/edit';
import { messageOf } from '../../utilities/UserError';
import { costOf } from './createSaver';
import { isPrepared, SEARCH_FAILED } from './status';

// The edits that a run would save. A photo that is still being searched is taken to hold a face.
export function batchCosts(photos, style) {
    return photos
        .filter(
            ({ status, step }) =>
                status !== 'saved' && step !== 'unreadable' && step !== 'undetected',
        )
        .map(({ id, step, edit }) =>
            step === 'detected'
                ? costOf(hideAllFaces(edit, style))
                : { editKey: `${id}:`, hidesSomething: true },
        );
}

// Owns `batch`: null, or the running or last run as { total, done, end }. `end` is null until the run
// ends as 'finished', 'stopped', 'blocked' or 'denied'.
export default function createBatch(store, queue, saver) {
    store.set({ batch: null });
    let interrupt = () => {};
    let running = null;

    const report = (changes) => store.set({ batch: { ...store.get().batch, ...changes } });

    async function saveOne({ id, step, errorMessage }) {
        // A photo whose search failed may hold faces that nobody has seen.
        if (step !== 'detected') {
            await queue.update(id, { errorMessage: errorMessage ?? SEARCH_FAILED });
            return 'failed';
        }
        const { defaultStyle, stripMetadata } = store.get().settings;
        queue.edit(id, (current) => hideAllFaces(current, defaultStyle));
        if (queue.find(id).status === 'saved') {
            return 'done';
        }
        try {
            return await saver.save(id, { stripMetadata });
        } catch (error) {
            await queue.update(id, { errorMessage: messageOf(error, "Couldn't save this photo") });
            return 'failed';
        }
    }

    async function saveEach(ids, askToUpgrade) {
        const stopped = new Promise((resolve) => (interrupt = () => resolve('stopped')));
        for (const id of ids) {
            const photo = await Promise.race([stopped, queue.until(id, isPrepared)]);
            if (!photo || photo === 'stopped') {
                return 'stopped';
            }
            let result = await saveOne(photo);
            if (result === 'blocked' && (await askToUpgrade())) {
                result = await saveOne(photo);
            }
            if (result === 'blocked' || result === 'denied') {
                return result;
            }
            report({ done: store.get().batch.done + 1 });
        }
        return 'finished';
    }

    return {
        // `askToUpgrade` is awaited when the free saves run out, and says whether to carry on.
        async run(askToUpgrade) {
            if (store.get().batch?.end === null) {
                return;
            }
            const ids = queue
                .all()
                .filter((photo) => photo.status !== 'saved')
                .map(({ id }) => id);
            store.set({ batch: { total: ids.length, done: 0, end: null } });
            running = saveEach(ids, askToUpgrade).then((end) => report({ end }));
            await running;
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
