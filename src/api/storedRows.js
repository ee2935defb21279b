import AsyncStorage from '@react-native-async-storage/async-storage';

// Stored text with no version of its own: the parts of a large record. AsyncStorage refuses an empty
// list of keys, so none is passed on.
export default {
    async keysStartingWith(prefix) {
        return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    },

    // Resolves with a Map from each key to its text, or to null where there is none.
    async read(keys) {
        return new Map(keys.length ? await AsyncStorage.multiGet(keys) : []);
    },

    // Each entry is [key, text]. Only Android writes all or none of them.
    async write(entries) {
        if (entries.length) {
            await AsyncStorage.multiSet(entries);
        }
    },

    async remove(keys) {
        if (keys.length) {
            await AsyncStorage.multiRemove(keys);
        }
    },
};
