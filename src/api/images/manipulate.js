import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// Renders `source` after `edit` has set up the context. The caller must release the result.
export async function render(source, edit) {
    const context = ImageManipulator.manipulate(source);
    try {
        edit(context);
        const image = await context.renderAsync();
        return { image, release: () => [image, context].forEach((held) => held.release()) };
    } catch (error) {
        context.release();
        throw error;
    }
}

// The same as a file in the manipulator's own folder.
export async function renderToFile(source, edit, { mimeType, quality = 1 }) {
    const { image, release } = await render(source, edit);
    try {
        const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
        return new File((await image.saveAsync({ format, compress: quality })).uri);
    } finally {
        release();
    }
}

export function crop(context, { x, y, w, h }) {
    context.crop({ originX: x, originY: y, width: w, height: h });
}
