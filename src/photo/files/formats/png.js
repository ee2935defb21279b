import CRC32 from 'crc-32';
import { bigEndian, bytesOfText, join, textAt, viewOf } from './bytes';

const SIGNATURE = '\x89PNG\r\n\x1a\n';
const PICTURE_CHUNKS = ['PLTE', 'tRNS', 'IDAT', 'IEND'];
const COLOUR_CHUNKS = ['iCCP', 'cICP', 'gAMA', 'cHRM', 'sRGB'];

// The header's colour type, and two of its bits.
const COLOUR_TYPE_AT = 25;
const HAS_COLOUR = 2;
const HAS_ALPHA = 4;

// The complete chunks, up to the end marker.
function readChunks(bytes) {
    const view = viewOf(bytes);
    const chunks = [];
    let at = SIGNATURE.length;
    while (at + 12 <= bytes.length && chunks.at(-1)?.type !== 'IEND') {
        const end = at + 12 + view.getUint32(at);
        if (end <= bytes.length) {
            chunks.push({ type: textAt(bytes, at + 4, 4), whole: bytes.subarray(at, end) });
        }
        at = end;
    }
    return chunks;
}

const chunksOf = (bytes, types) =>
    readChunks(bytes)
        .filter(({ type }) => types.includes(type))
        .map(({ whole }) => whole);

function makeChunk(type, data) {
    const body = join([bytesOfText(type), data]);
    return join([bigEndian(data.length, 4), body, bigEndian(CRC32.buf(body), 4)]);
}

export default {
    matches: (bytes) => textAt(bytes, 0, SIGNATURE.length) === SIGNATURE,

    isWhole: (bytes) => chunksOf(bytes, ['IEND']).length > 0,

    mayBeTransparent: (bytes) =>
        Boolean(bytes[COLOUR_TYPE_AT] & HAS_ALPHA) || chunksOf(bytes, ['tRNS']).length > 0,

    // An export is RGB, so a grey picture's profile would not fit it.
    colourParts: (bytes) =>
        bytes[COLOUR_TYPE_AT] & HAS_COLOUR ? chunksOf(bytes, COLOUR_CHUNKS) : [],

    // The first picture and its colours, with no orientation.
    plain: (bytes) =>
        join([
            bytesOfText(SIGNATURE),
            ...chunksOf(bytes, ['IHDR', ...COLOUR_CHUNKS, ...PICTURE_CHUNKS]),
        ]),

    rebuild: (bytes, colourParts, exif) =>
        join([
            bytesOfText(SIGNATURE),
            ...chunksOf(bytes, ['IHDR']),
            ...colourParts,
            ...(exif ? [makeChunk('eXIf', exif)] : []),
            ...chunksOf(bytes, PICTURE_CHUNKS),
        ]),
};
