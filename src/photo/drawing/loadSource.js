import { loadPreview } from '../files/loadImage';

// The sources that are already decoded, by the name of their file.
const lent = new Map();

// What covers take their colours from, on screen and in an export: the photo's size, and its 1,600 px
// copy. The caller disposes `image`.
export default async function loadSource(photo) {
    return { width: photo.width, height: photo.height, image: await loadPreview(photo) };
}

// Lets `withSource` use this source instead of decoding another, until the returned function is called.
export function lendSource({ preview }, source) {
    lent.set(preview.name, source);
    return () => lent.delete(preview.name);
}

// Resolves with what `work(source)` returns. The source lasts only until `work` has returned.
export async function withSource(photo, work) {
    if (lent.has(photo.preview.name)) {
        return work(lent.get(photo.preview.name));
    }
    const source = await loadSource(photo);
    try {
        return work(source);
    } finally {
        source.image.dispose();
    }
}
