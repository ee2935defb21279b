import difference from 'lodash/difference';
import files from '../../api/files';
import oneAtATime from './oneAtATime';
import { folderOf, PHOTOS } from './places';

// Waits for an import in progress, which would otherwise write its copies afterwards.
export function removePhotoFiles(id) {
    return oneAtATime(files.removeFolder, folderOf(id));
}

// Spares the files of photos that are still in the queue.
export function clearTemporaryFiles() {
    return oneAtATime(files.removeLeftovers);
}

// Must finish before anything is picked, and before picker.takePending().
export async function sweepAtLaunch(queuedIds) {
    await clearTemporaryFiles();
    await Promise.all(difference(await files.list(PHOTOS), queuedIds).map(removePhotoFiles));
}
