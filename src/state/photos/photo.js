import conforms from 'lodash/conforms';
import isBoolean from 'lodash/isBoolean';
import isFinite from 'lodash/isFinite';
import isString from 'lodash/isString';
import omit from 'lodash/omit';
import { newEdit } from '../../editing/edit';
import editKey, { hiddenIn } from '../../editing/editKey';
import { withFaces } from '../../editing/foundFaces';
import { UNREADABLE } from '../../photo/files/failures';
import { format1Key, fromFormat1 } from './format1';
import { isEdit, nullOr } from './isEdit';

// The record of a photo in the queue: its fields, its check, and every change that it can undergo.
//
//   id, createdAt
//   position        Its place in the queue.
//   isSingle        It was picked alone, and not as part of a batch.
//   step            How far it has been prepared:
//                       picked → importing → imported → detecting → detected
//                                    ↓                      ↓
//                               unreadable            searchFailed
//   importAttempts  How many imports have been started.
//   fileName        What the picker called it, kept only while there is no picture to know it by.
//   errorMessage    Why it is unreadable, or why its last save in a batch failed.
//   edit            See editing/edit.js.
//   keyFormat       Which formula names its edits, in `saved` and among the paid ones.
//   reachedExport   The user has taken it as far as Export.
//   stripMetadata   What the user chose for it on Export, or null for no choice.
//   saved           The { editKey, stripMetadata } of its last save, or null.
//
// The import adds its copies: sourceUri, width, height, mimeType, preview, downscaled and tagsName.
// Two fields last for one step only, and are not stored:
//
//   placeholderName  While importing, the picked file, if it can be shown as it is.
//   searchShare      While detecting, how much of the search is done, from 0 to 1.

const STEPS = {
    picked: { hasCopies: false, isFinal: false },
    importing: { hasCopies: false, isFinal: false },
    unreadable: { hasCopies: false, isFinal: true },
    imported: { hasCopies: true, isFinal: false },
    detecting: { hasCopies: true, isFinal: false },
    detected: { hasCopies: true, isFinal: true },
    searchFailed: { hasCopies: true, isFinal: true },
};

// One interrupted import may be chance. After two, the photo is probably what kills the app.
const MAX_IMPORT_ATTEMPTS = 2;

const hasFields = conforms({
    id: isString,
    position: isFinite,
    isSingle: isBoolean,
    step: (step) => Object.hasOwn(STEPS, step),
    importAttempts: isFinite,
    errorMessage: nullOr(isString),
    edit: isEdit,
    keyFormat: (format) => format === 1 || format === 2,
    stripMetadata: nullOr(isBoolean),
    saved: nullOr(conforms({ editKey: isString, stripMetadata: nullOr(isBoolean) })),
});

const hasCopies = conforms({
    sourceUri: isString,
    width: isFinite,
    height: isFinite,
    mimeType: isString,
    preview: conforms({ name: isString, width: isFinite, height: isFinite }),
});

export const PHOTO_RECORD = {
    version: 2,
    migrations: { 1: fromFormat1 },
    isValid: (photo) => hasFields(photo) && (!STEPS[photo.step].hasCopies || hasCopies(photo)),
};

export const storedFieldsOf = (photo) => omit(photo, 'placeholderName', 'searchShare');

// What can be told from a record.

export const isWaiting = ({ step }) => step === 'picked' || step === 'imported';

// Its import and its search have ended, well or badly.
export const isPrepared = ({ step }) => STEPS[step].isFinal;

export const isImported = ({ step }) => STEPS[step].hasCopies;

export const isUnreadable = ({ step }) => step === 'unreadable';

export const hasSearchFailed = ({ step }) => step === 'searchFailed';

export const editKeyOf = ({ edit, keyFormat }) => (keyFormat === 1 ? format1Key : editKey)(edit);

export const hidesSomething = ({ edit }) => hiddenIn(edit).length > 0;

// What the quota needs to know of it.
export const costOf = (photo) => ({
    editKey: editKeyOf(photo),
    hidesSomething: hidesSomething(photo),
});

const looksAsSaved = (photo) => photo.saved !== null && photo.saved.editKey === editKeyOf(photo);

// Saving it now would give the same file as its last save did.
export const isSaved = (photo) =>
    looksAsSaved(photo) && [null, photo.saved.stripMetadata].includes(photo.stripMetadata);

// Its own choice comes first. Without one, it stays as it was saved, or follows Settings.
export function stripsMetadata(photo, settings) {
    const asSaved = looksAsSaved(photo) ? photo.saved.stripMetadata : null;
    return photo.stripMetadata ?? asSaved ?? settings.stripMetadata;
}

// The user wants its metadata gone, but the copy that was last saved still has it.
export const savedUnwantedMetadata = ({ stripMetadata, saved, tagsName }) =>
    stripMetadata === true && saved?.stripMetadata === false && Boolean(tagsName);

const hasSteps = ({ edit }) => edit.undoStack.length + edit.redoStack.length > 0;

// Removing it would lose something that the user has done.
export const hasUnsavedWork = (photo) =>
    (hasSteps(photo) || photo.reachedExport) && !isSaved(photo);

// One of pending, detecting, ready, edited, saved and failed.
export function statusOf(photo) {
    if (!isPrepared(photo)) {
        return isWaiting(photo) ? 'pending' : 'detecting';
    }
    if (isSaved(photo)) {
        return 'saved';
    }
    if (photo.errorMessage || hasSearchFailed(photo)) {
        return 'failed';
    }
    return photo.edit.undoStack.length > 0 ? 'edited' : 'ready';
}

// The changes. Each returns a new record, or the same one when there is nothing to change.

export function newPhoto({ id, position, isSingle, style, fileName = null }) {
    return {
        id,
        createdAt: new Date().toISOString(),
        position,
        isSingle,
        step: 'picked',
        importAttempts: 0,
        fileName,
        errorMessage: null,
        edit: newEdit(id, style),
        keyFormat: 2,
        reachedExport: false,
        stripMetadata: null,
        saved: null,
    };
}

const atStep = (photo, step, fields) => ({ ...storedFieldsOf(photo), step, ...fields });

export const startImport = (photo) =>
    atStep(photo, 'importing', { importAttempts: photo.importAttempts + 1 });

export const showPlaceholder = (photo, placeholderName) => ({
    ...photo,
    placeholderName,
});

export const finishImport = (photo, copies) =>
    atStep(photo, 'imported', { ...copies, fileName: null });

export const failImport = (photo, errorMessage) => atStep(photo, 'unreadable', { errorMessage });

export const awaitSearch = (photo) => atStep(photo, 'imported');

export const startSearch = (photo) => atStep(photo, 'detecting', { searchShare: 0 });

export const advanceSearch = (photo, searchShare) => ({ ...photo, searchShare });

export const takeFoundFaces = (photo, faces) => ({ ...photo, edit: withFaces(photo.edit, faces) });

export const finishSearch = (photo, faces) => atStep(takeFoundFaces(photo, faces), 'detected');

export const failSearch = (photo) => atStep(photo, 'searchFailed');

// At launch: whatever was under way when the app closed waits to be done again.
export function resume(photo) {
    if (photo.step === 'importing') {
        return photo.importAttempts < MAX_IMPORT_ATTEMPTS
            ? atStep(photo, 'picked')
            : failImport(photo, `${UNREADABLE}. The app closed while opening it, twice.`);
    }
    return photo.step === 'detecting' ? awaitSearch(photo) : photo;
}

// Editing a photo whose save failed takes it up again.
export const setEdit = (photo, edit) =>
    edit === photo.edit ? photo : { ...photo, edit, errorMessage: null };

// Goes back to an earlier edit, and keeps the faces that the search has found since.
export function revertTo(photo, earlier) {
    const found = [...photo.edit.faces, ...photo.edit.dismissed]
        .filter((face) => face.foundAt)
        .map((face) => {
            const known = earlier.faces.find(({ foundAt }) => foundAt === face.foundAt);
            return { ...(known ?? face), bounds: face.foundAt };
        });
    return takeFoundFaces({ ...photo, edit: earlier }, found);
}

// A photo that nobody has edited or saved takes on each new default style.
export const followDefaultStyle = (photo, globalStyle) =>
    hasSteps(photo) || photo.saved ? photo : { ...photo, edit: { ...photo.edit, globalStyle } };

export const reachExport = (photo) =>
    photo.reachedExport ? photo : { ...photo, reachedExport: true };

export const chooseMetadata = (photo, stripMetadata) => ({ ...photo, stripMetadata });

export const finishSave = (photo, { edit, stripMetadata }) => ({
    ...photo,
    edit,
    errorMessage: null,
    saved: { editKey: editKeyOf({ ...photo, edit }), stripMetadata },
});

export const failSave = (photo, errorMessage) => ({ ...photo, errorMessage });
