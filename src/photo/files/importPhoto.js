import files from '../../api/files';
import images from '../../api/images';
import { explained, requireFile, UNREADABLE, unreadable } from './failures';
import { JPEG, PNG } from './formats';
import inspect, { refuseIfHuge } from './inspect';
import { isOversized, MAX_SOURCE_BYTES, previewSize, workingSize } from './limits';
import oneAtATime from './oneAtATime';
import { extensionOf, folderOf } from './places';

const PREVIEW_QUALITY = 0.92;
// A working copy is encoded once more on export, so it should lose next to nothing itself.
const WORKING_QUALITY = 1;

const pickedFileOf = (id) => `${folderOf(id)}/picked`;

// The picked file is never changed, so an import that was killed halfway can start again.
const fileToDecode = (id, { plain }) => (plain ? `${folderOf(id)}/plain` : pickedFileOf(id));

// A photo that cannot be used leaves no file behind.
async function removeFilesOnFailure(id, guess, step) {
    try {
        return await step();
    } catch (error) {
        const failure = explained(error, `${UNREADABLE}.`, guess);
        await files.removeFolder(folderOf(id));
        throw failure;
    }
}

// Takes the picked bytes into the photo's own folder, so that it survives a kill or a reload.
export function stagePhoto(id, pick) {
    return removeFilesOnFailure(id, 'The file could not be opened.', async () => {
        try {
            const size = await files.sizeOfPick(pick);
            if (size > MAX_SOURCE_BYTES) {
                const limit = MAX_SOURCE_BYTES / 1e6;
                throw unreadable(
                    `It is ${Math.ceil(size / 1e6)} MB, and the limit is ${limit} MB.`,
                );
            }
            await files.adopt(pickedFileOf(id), pick);
        } finally {
            await files.discardPick(pick);
        }
    });
}

async function openPicture(id, { format, size, turn, plain }, onShowable) {
    const name = fileToDecode(id, { plain });
    if (plain) {
        await files.write(name, plain);
    }
    if (size && !isOversized(size) && !turn) {
        onShowable?.(name);
    }
    const reduceTo = size && isOversized(size) && Math.max(...Object.values(workingSize(size)));
    try {
        return await images.open(name, { format, turn, reduceTo });
    } catch (error) {
        throw unreadable(
            format
                ? `This device could not decode the ${format.toUpperCase()} file. It may be damaged.`
                : 'It is not a JPEG, PNG, HEIC, WebP, AVIF or GIF picture.',
            error,
        );
    }
}

async function makeCopies(id, facts, picture) {
    refuseIfHuge(picture);
    const size = workingSize(picture);
    const small = previewSize(size);
    const transparent = facts.mayBeTransparent && (await picture.hasTransparency(small));

    const save = async (stem, options) => {
        const name = `${folderOf(id)}/${stem}.${extensionOf(options.mimeType)}`;
        await picture.save(name, options);
        return name;
    };
    // A PNG's preview is lossless too, since covers take their colours from it.
    const mimeType = transparent || facts.format === 'png' ? PNG : JPEG;
    const previewName = await save('preview', { size: small, mimeType, quality: PREVIEW_QUALITY });

    // Most JPEG and PNG files serve as their own working copy, so only the export encodes them.
    const downscaled = isOversized(facts.size ?? picture);
    const servesAsIs = ['jpeg', 'png'].includes(facts.format) && !downscaled && !facts.turn;
    const sourceUri = servesAsIs
        ? fileToDecode(id, facts)
        : await save('working', { size, mimeType, quality: WORKING_QUALITY });

    const tagsName = facts.tags.length > 0 ? `${folderOf(id)}/tags` : null;
    if (tagsName) {
        await files.write(tagsName, facts.tags);
    }
    const preview = { name: previewName, ...small };
    return { sourceUri, ...size, mimeType, preview, downscaled, tagsName };
}

// Makes a staged photo's working copy and preview, and describes them in plain JSON. Before that,
// `onShowable` is given the picked file's name if it is upright and small enough to show as it is.
export function importPhoto(id, onShowable) {
    return oneAtATime(() =>
        removeFilesOnFailure(id, 'It may be too large for this device.', async () => {
            await requireFile(pickedFileOf(id));
            const facts = await inspect(await files.read(pickedFileOf(id)));
            const picture = await openPicture(id, facts, onShowable);
            try {
                return await makeCopies(id, facts, picture);
            } finally {
                await picture.close();
            }
        }),
    );
}
