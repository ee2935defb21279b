import {
    getMediaLibraryPermissionsAsync,
    getPendingResultAsync,
    launchImageLibraryAsync,
} from 'expo-image-picker';
import UserError from '../utilities/UserError';
import files from './files';

// Any other choice makes the picker re-encode the photo and lose its tags.
const ORIGINAL_BYTES = {
    mediaTypes: ['images'],
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: 'current',
};

const picksOf = (result) => (result?.assets ?? []).map(({ uri }) => ({ uri }));

async function launch(limit) {
    try {
        return await launchImageLibraryAsync({
            ...ORIGINAL_BYTES,
            allowsMultipleSelection: true,
            orderedSelection: true,
            selectionLimit: limit,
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
    // The system picker needs no permission, so none is asked for. A refusal is still respected.
    async isDenied() {
        return (await getMediaLibraryPermissionsAsync()).status === 'denied';
    },

    async pick(limit) {
        if (await picker.isDenied()) {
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
        return picksOf(await getPendingResultAsync().catch(() => null));
    },
};

export default picker;
