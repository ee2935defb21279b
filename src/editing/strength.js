'worklet';
import { shorterSide } from './geometry';

// Blur and Pixelate both average the photo into square cells. The larger the cell, the more is hidden.

// The finest cell, as a share of the photo's longest side: two pixels of the 1,600 px copy. The
// Editor could not show anything finer, so the saved file would be weaker than it looked.
const FINEST_CELL = 1 / 800;

const STRONGEST = 10;

// What a style fills its shape with: 'blur', 'pixelate' or 'bar'. An emoji lies on a blur.
export function fillOf(style) {
    return style.type === 'emoji' ? 'blur' : style.type;
}

// The side of a cover's cells on a photo of this size. A blur's is three times its radius, which grows
// with `bounds`. An emoji and a bar count as the strongest blur.
export function cellSize(cover, size, bounds = cover.bounds) {
    const { type, intensity } = cover.style;
    const longest = Math.max(size.width, size.height);
    if (type === 'pixelate') {
        const forFace = cover.isFace ? 0.025 * shorterSide(bounds) : 0;
        return Math.max(4, intensity * Math.max(0.015 * longest, forFace));
    }
    const radius = (type === 'blur' ? intensity : STRONGEST) * 0.02 * shorterSide(bounds);
    return Math.max(3 * radius, 2, longest * FINEST_CELL);
}
