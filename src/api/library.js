import { openSettings } from 'expo-linking';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import files from './files';

const ADD_ONLY = true;

// Android 11 and 12 would prompt, although saving needs no permission from 11 on.
const needsNoAccess = () => Platform.OS === 'android' && Platform.Version >= 30;

export default {
    async requestAccess() {
        return needsNoAccess() || (await requestPermissionsAsync(ADD_ONLY)).granted;
    },

    async isDenied() {
        return !needsNoAccess() && (await getPermissionsAsync(ADD_ONLY)).status === 'denied';
    },

    async openSettings() {
        await openSettings();
    },

    // The library sees the file only once it is whole, and takes its bytes as they are.
    async save({ name, bytes }) {
        const scratch = files.scratch(name);
        try {
            await files.write(scratch, bytes);
            await Asset.create(files.uri(scratch));
        } finally {
            await files.remove(scratch);
        }
    },
};
