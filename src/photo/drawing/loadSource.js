import { loadPreview } from '../files/loadImage';

// What covers take their colours from, on screen and in an export: the photo's size, and its 1,600 px
// copy. The caller disposes `image`.
export default async function loadSource(photo) {
    return { width: photo.width, height: photo.height, image: await loadPreview(photo) };
}

// Resolves with what `work(source)` returns.
export async function withSource(photo, work) {
    const source = await loadSource(photo);
    try {
        return work(source);
    } finally {
        source.image.dispose();
    }
}
