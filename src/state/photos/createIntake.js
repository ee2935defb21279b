import max from 'lodash/max';
import { nanoid } from 'nanoid/non-secure';
import detector from '../../api/detector';
import files from '../../api/files';
import picker from '../../api/picker';
import { UNREADABLE } from '../../photo/files/failures';
import { stagePhoto } from '../../photo/files/importPhoto';
import plural from '../../utilities/plural';
import reportError from '../../utilities/reportError';
import { messageOf } from '../../utilities/UserError';
import { failImport, newPhoto } from './photo';

export const MAX_PHOTOS = 20;

// Brings picked photos into the queue.
export default function createIntake(store, notices, queue, preparer) {
    async function admit(pick, { position, isSingle }) {
        const style = store.get().settings.defaultStyle;
        let photo = newPhoto({ id: nanoid(12), position, isSingle, style, fileName: pick.name });
        try {
            await stagePhoto(photo.id, pick);
        } catch (error) {
            reportError(error, 'taking in a picked file');
            photo = failImport(photo, messageOf(error, UNREADABLE));
        }
        await queue.add(photo);
        return photo.id;
    }

    const room = () => MAX_PHOTOS - queue.all().length;

    // `dropped` is how many more were picked than there is room for.
    async function admitAll(picks, dropped) {
        if (dropped) {
            notices.toast(
                `The limit is ${MAX_PHOTOS} photos: ${plural(dropped, 'photo')} left out`,
            );
        }
        const last = max(queue.all().map((photo) => photo.position)) ?? 0;
        const isSingle = picks.length === 1;
        const ids = [];
        for (const pick of picks) {
            ids.push(await admit(pick, { position: last + ids.length + 1, isSingle }));
        }
        preparer.run();
        return ids;
    }

    return {
        // Android may have closed the app while its picker was open.
        async admitPending() {
            const picks = await picker.takePending();
            const extras = picks.splice(room());
            await Promise.all(extras.map(files.discardPick));
            await admitAll(picks, extras.length);
        },

        // Opens the system picker. Resolves with { status, ids }, where status is picked, cancelled,
        // denied or full. Rejects with a UserError if the picker fails.
        async pick(options) {
            if (room() < 1) {
                return { status: 'full', ids: [] };
            }
            detector.warmUp();
            const { status, picks = [], dropped } = await picker.pick(room(), options);
            return { status, ids: await admitAll(picks, dropped) };
        },

        // No file is kept of an unreadable photo, so it is tried again by picking it again. The new
        // pick takes its place in the queue.
        async pickAgain(photo) {
            const { status, picks } = await picker.pick(1, { evenIfDenied: true });
            if (status === 'picked') {
                await admit(picks[0], photo);
                preparer.run();
                await queue.remove([photo.id]);
            }
        },
    };
}
