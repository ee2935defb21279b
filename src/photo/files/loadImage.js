// Decoded images for the screens. The caller disposes of them.
import images from '../../api/images';
import { explained, requireFile, UNREADABLE } from './failures';
import oneAtATime from './oneAtATime';

async function load(name, decode) {
    await requireFile(name);
    try {
        return await decode();
    } catch (error) {
        throw explained(error, `${UNREADABLE}.`, 'Its working copy is damaged.');
    }
}

export function loadPreview({ preview }) {
    return load(preview.name, () => images.load(preview.name));
}

// `rect` is in source pixels, and is scaled down to `size`.
export function loadDetail({ sourceUri, mimeType }, rect, size) {
    return load(sourceUri, () => oneAtATime(images.loadPart, sourceUri, rect, size, mimeType));
}
