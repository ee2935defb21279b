import max from 'lodash/max';
import { nanoid } from 'nanoid/non-secure';
import detector from '../../api/detector';
import picker from '../../api/picker';
import { UNREADABLE } from '../../photo/files/failures';
import { stagePhoto } from '../../photo/files/importPhoto';
import plural from '../../utilities/plural';
import UserError, { messageOf } from '../../utilities/UserError';
import { newPhoto } from './records';

const MAX_PHOTOS = 20;

// Brings picked photos into the queue.
export default function createIntake(store, notices, queue, preparer) {
    async function admit(picks) {
        const first = (max(queue.all().map((photo) => photo.position)) ?? 0) + 1;
        const { defaultStyle } = store.get().settings;
        const photos = [];
        for (const [index, pick] of picks.entries()) {
            const photo = newPhoto(nanoid(12), first + index, defaultStyle, picks.length === 1);
            const failure = await stagePhoto(photo.id, pick).then(
                () => null,
                (error) => ({
                    step: 'unreadable',
                    status: 'failed',
                    errorMessage: messageOf(error, UNREADABLE),
                }),
            );
            photos.push({ ...photo, ...failure });
        }
        await queue.add(photos);
        preparer.run();
        return photos.map((photo) => photo.id);
    }

    return {
        admit,

        // Opens the system picker. Resolves with { isDenied, ids }, or rejects with a UserError.
        async pick() {
            const room = MAX_PHOTOS - queue.all().length;
            if (room < 1) {
                throw new UserError(
                    `The queue holds ${MAX_PHOTOS} photos, which is its limit. Save or clear them first.`,
                );
            }
            detector.warmUp();
            const { status, picks = [], dropped } = await picker.pick(room);
            if (dropped) {
                notices.toast(
                    `The limit is ${MAX_PHOTOS} photos: ${plural(dropped, 'photo')} left out`,
                );
            }
            return { isDenied: status === 'denied', ids: await admit(picks) };
        },
    };
}
