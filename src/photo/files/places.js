// Where files live. A photo's own folder goes when the photo does.
export const PHOTOS = 'photos';

export const folderOf = (id) => `${PHOTOS}/${id}`;

export const extensionOf = (mimeType) => (mimeType === 'image/png' ? 'png' : 'jpg');
