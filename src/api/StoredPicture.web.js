import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import reportError from '../utilities/reportError';
import files from './files';

const LONGEST_SIDE = 1200;
const FITTED = { width: '100%', height: '100%', objectFit: 'contain' };

// An <img> would leave the whole decoded photo in the browser's cache: 64 MB at 12 MP.
async function draw(canvas, name) {
    const bitmap = await createImageBitmap(await files.blob(name));
    const scale = Math.min(1, LONGEST_SIDE / Math.max(bitmap.width, bitmap.height));
    canvas.width = Math.ceil(bitmap.width * scale);
    canvas.height = Math.ceil(bitmap.height * scale);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    // A canvas holds on to the bitmap until something makes it draw.
    context.getImageData(0, 0, 1, 1);
    bitmap.close();
}

// A file that the browser cannot decode shows as nothing.
export default function StoredPicture({ name, style }) {
    const canvas = useRef();

    useEffect(() => {
        draw(canvas.current, name).catch((error) => reportError(error, 'showing a picked photo'));
    }, [name]);

    return (
        <View aria-hidden style={style}>
            <canvas ref={canvas} width={0} height={0} style={FITTED} />
        </View>
    );
}
