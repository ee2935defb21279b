import { useState } from 'react';
import { StyleSheet } from 'react-native';
import StoredPicture from '../../../api/StoredPicture';

// The picked file itself, from the start of its import until the stage takes over.
export default function Placeholder({ photo }) {
    const [name, setName] = useState();
    if (photo.placeholderName && !name) {
        setName(photo.placeholderName);
    }
    return name ? <StoredPicture name={name} style={StyleSheet.absoluteFill} /> : null;
}
