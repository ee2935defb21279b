// Splits a JPEG into its segments and a PNG into its chunks. Each part's `whole` includes its header.
import { textAt, viewOf } from '../../utilities/bytes';

export const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';

const PROFILE = 0xe2;
const START_OF_SCAN = 0xda;

export const isPng = (bytes) => textAt(bytes, 0, PNG_SIGNATURE.length) === PNG_SIGNATURE;

export const isProfileSegment = ({ marker, whole }) =>
    marker === PROFILE && textAt(whole, 4, 12) === 'ICC_PROFILE\0';

// The segments before the pixel data, and where that data starts (-1 if the file ends first).
export function readSegments(bytes) {
    const segments = [];
    let at = 2;
    while (at + 4 <= bytes.length) {
        const marker = bytes[at + 1];
        // Decoders skip padding between segments.
        if (bytes[at] !== 0xff || marker === 0xff || marker === 0) {
            at += 1;
        } else if (marker === START_OF_SCAN) {
            return { segments, scanStart: at };
        } else {
            const end = at + 2 + ((bytes[at + 2] << 8) | bytes[at + 3]);
            segments.push({ marker, whole: bytes.subarray(at, end) });
            at = end;
        }
    }
    return { segments, scanStart: -1 };
}

// The complete chunks, up to the end marker.
export function readChunks(bytes) {
    const view = viewOf(bytes);
    const chunks = [];
    let at = PNG_SIGNATURE.length;
    while (at + 12 <= bytes.length && chunks.at(-1)?.type !== 'IEND') {
        const end = at + 12 + view.getUint32(at);
        if (end <= bytes.length) {
            chunks.push({ type: textAt(bytes, at + 4, 4), whole: bytes.subarray(at, end) });
        }
        at = end;
    }
    return chunks;
}
