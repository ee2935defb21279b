// HEIC and AVIF, which share a container.
import { includesText, textAt, viewOf } from '../../../utilities/bytes';

const ALPHA_LAYER_NAMES = ['urn:mpeg:hevc:2015:auxid:1', 'auxiliary:alpha'];

// The top-level boxes, with the ends that they claim.
function readBoxes(bytes) {
    const view = viewOf(bytes);
    const boxes = [];
    for (let start = 0; start + 16 <= bytes.length;) {
        // A length of 0 means the rest of the file, and 1 that a 64-bit length follows.
        const short = view.getUint32(start) || bytes.length - start;
        const end = start + Math.max(8, short === 1 ? view.getUint32(start + 12) : short);
        boxes.push({ type: textAt(bytes, start + 4, 4), start, end });
        start = end;
    }
    return boxes;
}

const boxOf = (bytes, type) => readBoxes(bytes).find((box) => box.type === type);

export default {
    matches: (bytes) =>
        textAt(bytes, 4, 4) === 'ftyp' && /mif1|msf1|hei[cx]|avi[fs]/.test(textAt(bytes, 8, 32)),

    // Phones append data of their own, so only the boxes that hold the picture must be complete.
    isWhole: (bytes) =>
        boxOf(bytes, 'meta') !== undefined &&
        ['meta', 'mdat'].every((type) => (boxOf(bytes, type)?.end ?? 0) <= bytes.length),

    mayBeTransparent(bytes) {
        const { start, end } = boxOf(bytes, 'meta');
        return ALPHA_LAYER_NAMES.some((name) => includesText(bytes.subarray(start, end), name));
    },
};
