import { loadPreview } from '../files/loadImage';
import { resized } from './skia';

const SMALLEST_COPY = 32;

// What drawCovers reads on screen: the 1,600 px copy and its halvings, so that any cover is averaged
// from few pixels. The caller disposes `images`.
export default async function loadSource(photo) {
    const images = [await loadPreview(photo)];
    try {
        for (let last = images[0]; Math.max(last.width(), last.height()) > SMALLEST_COPY;) {
            last = resized(last, {
                width: Math.ceil(last.width() / 2),
                height: Math.ceil(last.height() / 2),
            });
            images.push(last);
        }
    } catch (error) {
        images.forEach((image) => image.dispose());
        throw error;
    }
    return { width: photo.width, height: photo.height, images };
}

// The smallest copy that still has `scale` pixels for each source pixel, or else the largest.
export function copyFor(source, scale) {
    const enough = source.images.filter((image) => image.width() >= scale * source.width);
    return enough.at(-1) ?? source.images[0];
}
