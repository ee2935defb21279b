import { Image } from 'expo-image';
import files from './files';

// Shows one of the app's files, decoded at the view's size and kept in no cache.
export default function StoredPicture({ name, style }) {
    return (
        <Image
            source={{ uri: files.uri(name) }}
            cachePolicy="none"
            contentFit="contain"
            enforceEarlyResizing
            style={style}
        />
    );
}
