import { customAlphabet } from 'nanoid/non-secure';
import files from '../../api/files';
import painter from '../../api/painter';
import { isSound, reachesInto } from '../../editing/shapes';
import UserError from '../../utilities/UserError';
import drawCovers from '../drawing/drawCovers';
import drawUndercoat from '../drawing/drawUndercoat';
import { withSource } from '../drawing/loadSource';
import { requireFile } from './failures';
import { layoutOf } from './formats';
import { extensionOf } from './places';

const QUALITY = 0.92;

// A name tells nothing of the original, the time, or that anything was hidden.
const randomName = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 10);

// A cover that is counted on screen must never be missing from the file.
function requirePaintable(covers, photo) {
    if (!covers.every((cover) => isSound(cover) && reachesInto(cover, photo, 0))) {
        throw new UserError(
            'Nothing was saved or shared, because one cover hides no part of the photo. ' +
                'Go back, remove that cover and make it again.',
        );
    }
}

function encodeCovered(photo, covers) {
    return painter.repaint(photo.sourceUri, {
        size: { width: photo.width, height: photo.height },
        mimeType: photo.mimeType,
        quality: QUALITY,
        paint: (pen) =>
            withSource(photo, (source) => {
                drawUndercoat(pen, covers);
                drawCovers(pen, source, covers);
            }),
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
    requirePaintable(covers, photo);
    const { sourceUri, mimeType } = photo;
    const tagsName = stripMetadata === false ? photo.tagsName : null;
    if (tagsName) {
        await requireFile(tagsName);
    }

    // The working copy is looked for only after a failure, so that decoding starts at once.
    const encoded = await encodeCovered(photo, covers).catch(async (error) => {
        await requireFile(sourceUri);
        throw error;
    });
    const tags = tagsName && (await files.read(tagsName));
    return {
        name: `photo-${randomName()}.${extensionOf(mimeType)}`,
        mimeType,
        bytes: layoutOf(encoded).rebuild(encoded, await colourPartsOf(photo), tags),
    };
}
