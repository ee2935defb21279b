import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import files from './files';

// Android's chooser closes before the app that was chosen has read the file.
const LATE_READER_MS = 5 * 60 * 1000;

const UNIFORM_TYPES = { 'image/jpeg': 'public.jpeg', 'image/png': 'public.png' };

export default {
    // Resolves when the sheet has closed. expo-sharing does not say whether anything was sent.
    async share({ name, bytes, mimeType }, onOpen) {
        const scratch = files.scratch(name);
        let readsLate = false;
        try {
            await files.write(scratch, bytes);
            await onOpen();
            await shareAsync(files.uri(scratch), { mimeType, UTI: UNIFORM_TYPES[mimeType] });
            readsLate = Platform.OS === 'android';
            return { isCancelled: false };
        } finally {
            if (readsLate) {
                setTimeout(() => files.remove(scratch), LATE_READER_MS);
            } else {
                await files.remove(scratch);
            }
        }
    },
};
