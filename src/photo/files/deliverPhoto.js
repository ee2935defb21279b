import library from '../../api/library';
import sharing from '../../api/sharing';
import exportPhoto from './exportPhoto';
import { explained } from './failures';
import oneAtATime from './oneAtATime';

const SAVE_FAILED = "Couldn't save this photo.";
const SHARE_FAILED = "Couldn't share this photo.";
const NOT_DRAWN =
    'It could not be drawn, perhaps for lack of memory. Close other apps and try again.';

const failWith = (lead, guess) => (error) => {
    throw explained(error, lead, guess);
};

export function savePhoto(photo, covers, options) {
    return oneAtATime(async () => {
        const file = await exportPhoto(photo, covers, options).catch(
            failWith(SAVE_FAILED, NOT_DRAWN),
        );
        await library
            .save(file)
            .catch(failWith(SAVE_FAILED, 'The photo library did not accept it.'));
    });
}

// Awaits `onOpen` just before the sheet opens, and resolves with { isCancelled } once it has closed.
export async function sharePhoto(photo, covers, { onOpen, ...options }) {
    const file = await oneAtATime(exportPhoto, photo, covers, options).catch(
        failWith(SHARE_FAILED, NOT_DRAWN),
    );
    return sharing
        .share(file, onOpen)
        .catch(failWith(SHARE_FAILED, 'The share sheet did not open.'));
}
