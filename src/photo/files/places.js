// Where files live. A photo's own folder goes when the photo does; scratch goes at any time.
export const PHOTOS = 'photos';
export const SCRATCH = 'scratch';

export const folderOf = (id) => `${PHOTOS}/${id}`;

export const extensionOf = (mimeType) => (mimeType === 'image/png' ? 'png' : 'jpg');
