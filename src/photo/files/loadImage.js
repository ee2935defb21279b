// Decoded images for the screens. The caller disposes of them.
import images from '../../api/images';
import { explained, requireFile } from './failures';

async function load(name, decode) {
    await requireFile(name);
    try {
        return await decode();
    } catch (error) {
        throw explained(error, "Couldn't read this photo.", 'Its working copy is damaged.');
    }
}

export function loadPreview({ preview }) {
    return load(preview.name, () => images.load(preview.name));
}

// `rect` is in source pixels, and is scaled down to `size`.
export function loadDetail({ sourceUri, mimeType }, rect, size) {
    return load(sourceUri, () => images.loadPart(sourceUri, rect, size, mimeType));
}
