import CRC32 from 'crc-32';
import { isPng, PNG_SIGNATURE, readChunks } from '../../../api/images/fileParts';
import { bigEndian, bytesOfText, join } from '../../../utilities/bytes';

const PICTURE_CHUNKS = ['PLTE', 'tRNS', 'IDAT', 'IEND'];
const COLOUR_CHUNKS = ['iCCP', 'cICP', 'gAMA', 'cHRM', 'sRGB'];

// The header's colour type, and two of its bits.
const COLOUR_TYPE_AT = 25;
const HAS_COLOUR = 2;
const HAS_ALPHA = 4;

const chunksOf = (bytes, types) =>
    readChunks(bytes)
        .filter(({ type }) => types.includes(type))
        .map(({ whole }) => whole);

function makeChunk(type, data) {
    const body = join([bytesOfText(type), data]);
    return join([bigEndian(data.length, 4), body, bigEndian(CRC32.buf(body), 4)]);
}

export default {
    matches: isPng,

    isWhole: (bytes) => chunksOf(bytes, ['IEND']).length > 0,

    mayBeTransparent: (bytes) =>
        Boolean(bytes[COLOUR_TYPE_AT] & HAS_ALPHA) || chunksOf(bytes, ['tRNS']).length > 0,

    // An export is RGB, so a grey picture's profile would not fit it.
    colourParts: (bytes) =>
        bytes[COLOUR_TYPE_AT] & HAS_COLOUR ? chunksOf(bytes, COLOUR_CHUNKS) : [],

    // The first picture and its colours, with no orientation.
    plain: (bytes) =>
        join([
            bytesOfText(PNG_SIGNATURE),
            ...chunksOf(bytes, ['IHDR', ...COLOUR_CHUNKS, ...PICTURE_CHUNKS]),
        ]),

    rebuild: (bytes, colourParts, exif) =>
        join([
            bytesOfText(PNG_SIGNATURE),
            ...chunksOf(bytes, ['IHDR']),
            ...colourParts,
            ...(exif ? [makeChunk('eXIf', exif)] : []),
            ...chunksOf(bytes, PICTURE_CHUNKS),
        ]),
};
