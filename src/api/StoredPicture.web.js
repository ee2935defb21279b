import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import files from './files';

// A file that the browser cannot decode shows as nothing.
export default function StoredPicture({ name, style }) {
    const [uri, setUri] = useState();

    useEffect(() => {
        const address = files.blob(name).then(URL.createObjectURL);
        address.then(setUri, () => {});
        return () => {
            address.then(URL.revokeObjectURL, () => {});
        };
    }, [name]);

    return <Image aria-hidden source={{ uri }} resizeMode="contain" style={style} />;
}
