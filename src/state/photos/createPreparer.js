import { withFaces } from '../../editing/edit';
import detectFaces from '../../photo/detection/detectFaces';
import { removePhotoFiles } from '../../photo/files/cleanUp';
import { UNREADABLE } from '../../photo/files/failures';
import { importPhoto } from '../../photo/files/importPhoto';
import { messageOf } from '../../utilities/UserError';
import { isWaiting, SEARCH_FAILED } from './status';

// Imports the waiting photos and finds their faces, one photo at a time.
export default function createPreparer(queue) {
    let openId = null;
    let isRunning = false;
    let isStopped = false;

    async function load({ id }) {
        // Stored first, so that the next launch knows if this is what killed the app.
        await queue.update(id, { step: 'importing' });
        try {
            const copies = await importPhoto(id, (firstLook) => queue.update(id, { firstLook }));
            await queue.update(id, { ...copies, firstLook: undefined, step: 'imported' });
        } catch (error) {
            await queue.update(id, {
                step: 'unreadable',
                errorMessage: messageOf(error, UNREADABLE),
            });
        }
        if (!queue.find(id)?.preview) {
            await removePhotoFiles(id).catch(() => {});
        }
    }

    async function search(photo) {
        const { id } = photo;
        queue.update(id, { step: 'detecting', errorMessage: null });
        const found = await detectFaces(photo).catch(() => null);
        const edit = queue.find(id)?.edit;
        if (found && edit) {
            await queue.update(id, { step: 'detected', edit: withFaces(edit, found) });
        } else {
            await queue.update(id, { step: 'undetected', errorMessage: SEARCH_FAILED });
        }
    }

    const next = () =>
        [queue.find(openId), ...queue.all()].find((photo) => photo && isWaiting(photo));

    async function run() {
        if (!isRunning) {
            isRunning = true;
            for (let photo = next(); photo && !isStopped; photo = next()) {
                await (photo.step === 'picked' ? load(photo) : search(photo));
            }
            isRunning = false;
        }
    }

    return {
        run,
        stop: () => (isStopped = true),

        // The photo on screen goes first.
        favour: (id) => (openId = id),

        retry(id) {
            queue.update(id, { step: 'imported', errorMessage: null });
            run();
        },
    };
}
