import detectFaces from '../../photo/detection/detectFaces';
import { restDetector } from '../../photo/detection/scanPasses';
import { UNREADABLE } from '../../photo/files/failures';
import { importPhoto } from '../../photo/files/importPhoto';
import reportError from '../../utilities/reportError';
import { messageOf } from '../../utilities/UserError';
import {
    advanceSearch,
    awaitSearch,
    failImport,
    failSearch,
    finishImport,
    finishSearch,
    isImported,
    isWaiting,
    showPlaceholder,
    startImport,
    startSearch,
    takeFoundFaces,
} from './photo';

// Imports the waiting photos and finds their faces, one photo at a time.
export default function createPreparer(queue) {
    let openId = null;
    let isRunning = false;
    let isStopped = false;

    async function makeCopies({ id }) {
        // Stored first, so that the next launch knows if this is what killed the app.
        await queue.update(id, startImport);
        try {
            const copies = await importPhoto(id, (name) => queue.show(id, showPlaceholder, name));
            await queue.update(id, finishImport, copies);
        } catch (error) {
            reportError(error, 'importing a photo');
            await queue.update(id, failImport, messageOf(error, UNREADABLE));
        }
    }

    async function search(photo) {
        const { id } = photo;
        let shownFaces = null;

        function showProgress({ share, faces }) {
            if (faces !== shownFaces) {
                shownFaces = faces;
                queue.show(id, takeFoundFaces, faces);
            }
            queue.show(id, advanceSearch, share);
        }

        queue.show(id, startSearch);
        try {
            await queue.update(id, finishSearch, await detectFaces(photo, showProgress));
        } catch (error) {
            reportError(error, 'searching for faces');
            await queue.update(id, failSearch);
        }
    }

    const next = () =>
        [queue.find(openId), ...queue.all()].find((photo) => photo && isWaiting(photo));

    async function run() {
        if (!isRunning && next()) {
            isRunning = true;
            for (let photo = next(); photo && !isStopped; photo = next()) {
                await (isImported(photo) ? search(photo) : makeCopies(photo));
            }
            isRunning = false;
            restDetector();
        }
    }

    return {
        run,
        stop: () => (isStopped = true),

        // The photo on screen goes first.
        favour: (id) => (openId = id),

        // Runs a search that failed again.
        retry(id) {
            queue.update(id, awaitSearch);
            run();
        },
    };
}
