import {
    getMediaLibraryPermissionsAsync,
    getPendingResultAsync,
    launchImageLibraryAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import UserError from '../utilities/UserError';
import files from './files';

// Any other choice makes the picker re-encode the photo and lose its tags.
const ORIGINAL_BYTES = {
    mediaTypes: ['images'],
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: 'current',
};

const ADD_ONLY = true;
const UNLIMITED = 0;

// Before Android 13 the picker may be the file browser, which knows no limit. Expo would drop the
// extra photos without a word, so there the app takes them all and counts what it leaves out.
const enforcesLimit = () => Platform.OS === 'ios' || Platform.Version >= 33;

const picksOf = (result) =>
    (result?.assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName }));

async function launch(limit) {
    try {
        return await launchImageLibraryAsync({
            ...ORIGINAL_BYTES,
            allowsMultipleSelection: true,
            orderedSelection: true,
            selectionLimit: enforcesLimit() ? limit : UNLIMITED,
        });
    } catch (cause) {
        // One failed item rejects the whole selection, and orphans the copies made before it.
        await files.removeFolder('ImagePicker');
        throw new UserError(
            "Couldn't get those photos. If one is stored in the cloud, check your connection and try again.",
            { cause },
        );
    }
}

const picker = {
    // Android takes the place out of a library photo for any app that may not read the library.
    keepsLocation: Platform.OS !== 'android',

    // Whether all access to photos is switched off. With "Add Photos Only", iOS denies reading too.
    async isDenied() {
        const reading = await getMediaLibraryPermissionsAsync();
        const adding = await getMediaLibraryPermissionsAsync(ADD_ONLY);
        return reading.status === 'denied' && !adding.granted;
    },

    // The system picker needs no permission, so it opens `evenIfDenied` once the user has been told.
    async pick(limit, { evenIfDenied = false } = {}) {
        if (!evenIfDenied && (await picker.isDenied())) {
            return { status: 'denied' };
        }
        const picks = picksOf(await launch(limit));
        if (picks.length === 0) {
            return { status: 'cancelled' };
        }
        const extras = picks.splice(limit);
        await Promise.all(extras.map(files.discardPick));
        return { status: 'picked', picks, dropped: extras.length };
    },

    // What was picked while Android had destroyed the app. The copies are made during this call.
    async takePending() {
        return picksOf(await getPendingResultAsync());
    },
};

export default picker;
