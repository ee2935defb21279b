import { imageDimensionsFromData } from 'image-dimensions';
import { customAlphabet } from 'nanoid/non-secure';
import files from '../../api/files';
import images from '../../api/images';
import drawCovers from '../drawing/drawCovers';
import { withSource } from '../drawing/loadSource';
import { requireFile } from './failures';
import { layoutOf } from './formats';
import { extensionOf } from './places';

const QUALITY = 0.92;

// A name tells nothing of the original, the time, or that anything was hidden.
const randomName = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 10);

async function encodeCovered(photo, covers) {
    const encoded = await images.repaint(photo.sourceUri, {
        mimeType: photo.mimeType,
        quality: QUALITY,
        paint: (pen) => withSource(photo, (source) => drawCovers(pen, source, covers)),
    });
    // Covers were placed on a picture of this size. On any other they would miss.
    const { width, height } = imageDimensionsFromData(encoded);
    if (width !== photo.width || height !== photo.height) {
        throw new Error('The working copy has changed size');
    }
    return encoded;
}

async function colourPartsOf({ sourceUri }) {
    if (images.convertsToSrgb) {
        return [];
    }
    const working = await files.read(sourceUri);
    return layoutOf(working).colourParts(working);
}

// The finished file, in memory: covered pixels, their colour profile, and tags only if asked for.
export default async function exportPhoto(photo, covers, { stripMetadata }) {
    const { sourceUri, mimeType } = photo;
    const tagsName = stripMetadata === false ? photo.tagsName : null;
    await Promise.all([sourceUri, tagsName].filter(Boolean).map(requireFile));

    const encoded = await encodeCovered(photo, covers);
    const tags = tagsName && (await files.read(tagsName));
    return {
        name: `photo-${randomName()}.${extensionOf(mimeType)}`,
        mimeType,
        bytes: layoutOf(encoded).rebuild(encoded, await colourPartsOf(photo), tags),
    };
}
