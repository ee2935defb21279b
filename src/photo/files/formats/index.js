import heif from './heif';
import jpeg from './jpeg';
import png from './png';
import webp from './webp';

// GIF, BMP, TIFF and the rest are left to the system's decoder.
const OTHER = { isWhole: () => true, mayBeTransparent: () => true };

export const JPEG = 'image/jpeg';
export const PNG = 'image/png';

// What knows the layout of these bytes. A file's name is never consulted.
export const layoutOf = (bytes) =>
    [jpeg, png, webp, heif].find((layout) => layout.matches(bytes)) ?? OTHER;
