// What the user is told when a photo's file lets them down.
import files from '../../api/files';
import UserError from '../../utilities/UserError';

const NO_SPACE = 'There is not enough free space on this device.';

export const UNREADABLE = "Couldn't read this photo";

export const unreadable = (reason, cause) => new UserError(`${UNREADABLE}. ${reason}`, { cause });

// Any error as a UserError: `lead` says what failed, and `guess` why, unless the disk is full.
export function explained(error, lead, guess) {
    if (error instanceof UserError) {
        return error;
    }
    return new UserError(`${lead} ${files.isOutOfSpace(error) ? NO_SPACE : guess}`, {
        cause: error,
    });
}

// The system may empty the cache at any time.
export async function requireFile(name) {
    if (!(await files.exists(name))) {
        throw unreadable('The system has cleared its working copy. Please add it again.');
    }
}
