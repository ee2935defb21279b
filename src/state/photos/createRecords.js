import difference from 'lodash/difference';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import pLimit from 'p-limit';
import storedRecord, { NewerRecordError } from '../../api/storedRecord';
import storedRows from '../../api/storedRows';
import { DEFAULT_STYLE } from '../../editing/styles';
import { UNREADABLE } from '../../photo/files/failures';
import reportError from '../../utilities/reportError';
import { EMPTY_LAYOUT, joinEdit, splitEdit, textOf } from './editRows';
import { failImport, newPhoto, PHOTO_RECORD, resume, storedFieldsOf } from './photo';

// Keeps photos in storage. Each has a record, "photo:<id>", that names the rows of its edit,
// "edit:<id>:<row id>". No two photos share anything, so a damaged one fails alone.

const RECORDS = 'photo:';
const ROWS = 'edit:';

const rowsIn = (layout) => Object.values(layout).flat();

function storedPhoto(id) {
    const rowKey = (rowId) => `${ROWS}${id}:${rowId}`;
    const inTurn = pLimit(1);
    let stored = EMPTY_LAYOUT;

    // A format 1 record holds its whole edit.
    async function gather(photo) {
        if (!photo.edit.rows) {
            return photo;
        }
        const texts = await storedRows.read(rowsIn(photo.edit.rows).map(rowKey));
        const { edit, layout } = joinEdit(photo.edit, (rowId) => texts.get(rowKey(rowId)));
        stored = layout;
        return { ...photo, edit };
    }

    const record = storedRecord(RECORDS + id, { ...PHOTO_RECORD, gather });
    const keysOf = (rows) => rows.map((row) => rowKey(row.id));

    // The record is written after its new rows and before the old ones go. Wherever a kill or a
    // full disk stops this, storage holds the whole of either the last edit or this one.
    async function write(photo) {
        const { head, layout } = splitEdit(photo.edit, stored);
        const before = rowsIn(stored);
        const added = difference(rowsIn(layout), before);
        try {
            await storedRows.write(added.map((row) => [rowKey(row.id), textOf(row)]));
            await record.write({ ...storedFieldsOf(photo), edit: head });
            stored = layout;
        } finally {
            await storedRows.remove(keysOf(difference([...before, ...added], rowsIn(stored))));
        }
    }

    async function remove() {
        await record.remove();
        await storedRows.remove(await storedRows.keysStartingWith(rowKey('')));
    }

    return {
        read: record.read,
        write: (photo) => inTurn(write, photo),
        remove: () => inTurn(remove),
        rowKeys: () => keysOf(rowsIn(stored)),
    };
}

function damagedPhoto(id) {
    const blank = newPhoto({ id, position: 0, isSingle: false, style: DEFAULT_STYLE });
    return failImport(blank, `${UNREADABLE}. Its stored edit is damaged.`);
}

export default function createRecords() {
    const recordOf = memoize(storedPhoto);

    return {
        write: (photo) => recordOf(photo.id).write(photo),

        async remove(id) {
            await recordOf(id).remove();
            recordOf.cache.delete(id);
        },

        // Resolves with { photos, newerIds }. The latter belong to a newer release, and are left alone.
        async readAll() {
            const keys = await storedRows.keysStartingWith(RECORDS);
            const photos = [];
            const newerIds = [];
            for (const id of keys.map((key) => key.slice(RECORDS.length))) {
                try {
                    photos.push(resume(await recordOf(id).read()));
                } catch (error) {
                    reportError(error, 'reading a stored photo');
                    if (error instanceof NewerRecordError) {
                        newerIds.push(id);
                    } else {
                        photos.push(damagedPhoto(id));
                    }
                }
            }
            return { photos: sortBy(photos, 'position'), newerIds };
        },

        // After readAll, removes the rows that an interrupted write or removal left behind. It spares
        // those of the photos with `unreadIds`, as nobody knows which of them are in use.
        async sweep(unreadIds) {
            const isLeftOver = (key) => {
                const id = key.split(':')[1];
                return !unreadIds.includes(id) && !recordOf(id).rowKeys().includes(key);
            };
            await storedRows.remove((await storedRows.keysStartingWith(ROWS)).filter(isLeftOver));
        },
    };
}
