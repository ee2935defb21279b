import { coversOf } from '../../editing/covers';
import editKey from '../../editing/editKey';
import { UNREADABLE } from '../../photo/files/failures';

// A photo's `step` says how far it has been prepared:
// picked → importing → imported → detecting → detected, or it ends as unreadable or undetected.

export const SEARCH_FAILED = `${UNREADABLE}. The search for faces failed.`;

export const isWaiting = ({ step }) => step === 'picked' || step === 'imported';

export const isPrepared = ({ step }) => ['detected', 'undetected', 'unreadable'].includes(step);

export const isSaved = ({ edit, savedKey }) => Boolean(savedKey) && savedKey === editKey(edit);

export const isSavedBare = ({ status, edit }) => status === 'saved' && !coversOf(edit).length;

export const hasUnsavedEdits = (photo) => photo.edit.undoStack.length > 0 && !isSaved(photo);

export function statusOf(photo) {
    if (!isPrepared(photo)) {
        return isWaiting(photo) ? 'pending' : 'detecting';
    }
    if (photo.errorMessage) {
        return 'failed';
    }
    if (isSaved(photo)) {
        return 'saved';
    }
    return hasUnsavedEdits(photo) ? 'edited' : 'ready';
}
