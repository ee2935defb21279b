import { customAlphabet } from 'nanoid/non-secure';
import files from '../../api/files';
import painter from '../../api/painter';
import drawCovers from '../drawing/drawCovers';
import { withSource } from '../drawing/loadSource';
import sealed from '../drawing/sealed';
import { requireFile } from './failures';
import { layoutOf } from './formats';
import { extensionOf } from './places';

const QUALITY = 0.92;

// A name tells nothing of the original, the time, or that anything was hidden.
const randomName = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 10);

function encodeCovered(photo, covers) {
    return painter.repaint(photo.sourceUri, {
        size: { width: photo.width, height: photo.height },
        mimeType: photo.mimeType,
        quality: QUALITY,
        paint: (pen) => withSource(photo, (source) => drawCovers(sealed(pen), source, covers)),
    });
}

async function colourPartsOf({ sourceUri }) {
    if (painter.convertsToSrgb) {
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
