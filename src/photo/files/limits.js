export const PREVIEW_SIDE = 1600;
const MAX_WORKING_PIXELS = 50e6;
export const MAX_SOURCE_PIXELS = 250e6;
export const MAX_SOURCE_BYTES = 200e6;

function scaled({ width, height }, scale, round) {
    const side = (length) => Math.max(1, round(length * Math.min(1, scale)));
    return { width: side(width), height: side(height) };
}

export const isOversized = ({ width, height }) => width * height > MAX_WORKING_PIXELS;

export const workingSize = (size) =>
    scaled(size, Math.sqrt(MAX_WORKING_PIXELS / (size.width * size.height)), Math.floor);

export const previewSize = (size) =>
    scaled(size, PREVIEW_SIDE / Math.max(size.width, size.height), Math.round);
