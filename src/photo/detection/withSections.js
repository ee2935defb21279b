import uniqueId from 'lodash/uniqueId';
import files from '../../api/files';
import images from '../../api/images';
import { JPEG } from '../files/formats';
import oneAtATime from '../files/oneAtATime';

const FORMAT = { mimeType: JPEG, quality: 0.92 };

// Calls `work(cut)`, where `cut(copies)` resolves with the same copies, each with a file. The files
// are deleted when the work ends. They lie beside the preview, so none outlives the photo.
export default async function withSections(photo, work) {
    const folder = uniqueId(`${photo.preview.name}-sections-`);

    async function saveSections(sections) {
        const picture = await images.open(photo.sourceUri, {});
        try {
            const saved = [];
            for (const { rect, ...size } of sections) {
                const name = `${folder}/${uniqueId()}.jpg`;
                await picture.save(name, { rect, size, ...FORMAT });
                saved.push({ name, rect, ...size });
            }
            return saved;
        } finally {
            await picture.close();
        }
    }

    const cut = async (copies) =>
        copies.every(({ name }) => name) ? copies : oneAtATime(saveSections, copies);

    try {
        return await work(cut);
    } finally {
        await files.removeFolder(folder);
    }
}
