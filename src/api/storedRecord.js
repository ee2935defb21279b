import AsyncStorage from '@react-native-async-storage/async-storage';
import reportError from '../utilities/reportError';

// The record was written by a later release of the app, in a format that this one does not know.
export class NewerRecordError extends Error {}

// One stored value, kept under `key` as { version, data }. `migrations[n]` turns the data of version
// n into that of version n + 1, and `isValid` checks the result. A record that keeps parts of itself
// under other keys reads them in `gather(data)`, before any migration. See docs/storage.md.
export default function storedRecord(key, kind) {
    const { version, migrations = {}, isValid, gather = (data) => data } = kind;
    let isNewer = false;

    function refuseIfNewer() {
        if (isNewer) {
            throw new NewerRecordError(`The record "${key}" is from a newer release`);
        }
    }

    // Resolves with null if it was never written. Rejects if it is damaged or newer.
    async function read() {
        const text = await AsyncStorage.getItem(key);
        const stored = JSON.parse(text);
        isNewer = stored?.version > version;
        refuseIfNewer();
        if (text === null) {
            return null;
        }
        let data = await gather(stored.data);
        for (let from = stored.version; from !== version; from += 1) {
            data = migrations[from](data);
        }
        if (!isValid(data)) {
            throw new Error(`The record "${key}" is damaged`);
        }
        return data;
    }

    return {
        read,

        // Never rejects: a record that cannot be read is reported, and `fallback` stands in for it.
        async readOr(fallback) {
            const data = await read().catch((error) => reportError(error, `reading "${key}"`));
            return data ?? fallback;
        },

        // Rejects, and leaves it as it is, if the record was found to be from a newer release.
        async write(data) {
            refuseIfNewer();
            await AsyncStorage.setItem(key, JSON.stringify({ version, data }));
        },

        remove: () => AsyncStorage.removeItem(key),
    };
}
