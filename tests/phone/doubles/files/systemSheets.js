// The picker, the photo library, the share sheet and the system's settings.
import { readFileSync } from 'node:fs';
import { basename, extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { startOnSharedThread } from '../sharedThread';
import { device, platform, writeToCache } from './device';

const permission = (access) => ({
    status: access === 'limited' ? 'granted' : access,
    granted: access === 'granted' || access === 'limited',
    canAskAgain: access !== 'denied',
});

const isAndroidFrom = (level) =>
    platform() === 'android' && require('react-native').Platform.Version >= level;

// iOS has one setting for both. "None" and "Add Photos Only" each deny reading.
function readAccess() {
    const isDecided = platform() === 'ios' && device.addAccess !== 'undetermined';
    return isDecided && device.readAccess === 'undetermined' ? 'denied' : device.readAccess;
}

const getPermissions = async (writeOnly) => permission(writeOnly ? device.addAccess : readAccess());

const fileAt = (uri) => ({ name: basename(uri), bytes: readFileSync(fileURLToPath(uri)) });

// Copies land in the cache one by one, and are all named .jpeg, as Android names a HEIC.
function copyIn(selection) {
    const assets = selection.map((item, index) => {
        if (item instanceof Error) {
            throw item;
        }
        const bytes = typeof item === 'string' ? readFileSync(item) : item;
        const fileName = typeof item === 'string' ? basename(item) : `IMG_${index + 1}.jpg`;
        const uri = writeToCache('ImagePicker', '.jpeg', bytes);
        return { uri, fileName, width: -1, height: -1 };
    });
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const imagePicker = {
    getMediaLibraryPermissionsAsync: getPermissions,

    // No more than the limit ever arrives, and 0 is no limit. A photo picker stops the user there.
    // Old Android's file browser does not, and ImageLibraryContract.kt drops the rest silently.
    async launchImageLibraryAsync(options) {
        await startOnSharedThread();
        if (options.quality !== 1 || options.preferredAssetRepresentationMode !== 'current') {
            throw new Error('With these options the picker would re-encode the photos');
        }
        const limit = options.allowsMultipleSelection ? options.selectionLimit : 1;
        return copyIn(device.selection.slice(0, limit || undefined));
    },

    async getPendingResultAsync() {
        const selection = device.pendingSelection.splice(0);
        return platform() === 'android' && selection.length > 0 ? copyIn(selection) : null;
    },
};

export const mediaLibrary = {
    getPermissionsAsync: getPermissions,

    async requestPermissionsAsync(writeOnly) {
        if (!writeOnly) {
            throw new Error('The app declares no permission to read the library');
        }
        if (device.addAccess === 'undetermined') {
            device.prompts += 1;
            device.addAccess = device.answer;
        }
        return permission(device.addAccess);
    },

    Asset: {
        // Never prompts. Android needs no permission from 11 on.
        async create(uri) {
            await startOnSharedThread();
            if (device.addAccess !== 'granted' && !isAndroidFrom(30)) {
                throw new Error('Missing permission to add photos');
            }
            if (device.libraryError || !['.jpg', '.jpeg', '.png'].includes(extname(uri))) {
                throw device.libraryError ?? new Error('Unsupported asset type');
            }
            await device.beforeSave();
            device.saved.push(fileAt(uri));
            device.onDiskChange();
            return { id: String(device.saved.length) };
        },
    },
};

let isSheetOpen = false;

export const sharing = {
    // Cancelling and sending both resolve empty.
    async shareAsync(uri) {
        await startOnSharedThread();
        if (device.sheetError || isSheetOpen) {
            throw device.sheetError ?? new Error('Another share request is being processed now.');
        }
        device.shared.push({ ...fileAt(uri), uri });
        isSheetOpen = true;
        await device.sheet.finally(() => (isSheetOpen = false));
    },
};

export const linking = {
    async openSettings() {
        device.settingsOpened += 1;
    },
    async openURL(url) {
        device.openedUrls.push(url);
        return true;
    },
};
