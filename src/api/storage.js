import AsyncStorage from '@react-native-async-storage/async-storage';

// Every record is stored as { version, data }. See docs/architecture.md before changing a format.
const VERSION = 1;

export default {
    // Resolves with null for a record that was never written, and rejects for a damaged one.
    async read(key) {
        const text = await AsyncStorage.getItem(key);
        if (text === null) {
            return null;
        }
        const { version, data } = JSON.parse(text);
        if (version !== VERSION || data === undefined) {
            throw new Error(`The record "${key}" is in an unknown format`);
        }
        return data;
    },

    async write(key, data) {
        await AsyncStorage.setItem(key, JSON.stringify({ version: VERSION, data }));
    },

    async remove(key) {
        await AsyncStorage.removeItem(key);
    },

    async keys() {
        return AsyncStorage.getAllKeys();
    },
};
