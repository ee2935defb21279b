import { bytesOfText, textAt, viewOf } from '../../../utilities/bytes';

export default {
    matches: (bytes) => textAt(bytes, 0, 4) === 'RIFF' && textAt(bytes, 8, 4) === 'WEBP',

    isWhole: (bytes) => viewOf(bytes).getUint32(4, true) + 8 <= bytes.length,

    // Only the simple lossy layout has no room for alpha.
    mayBeTransparent: (bytes) => textAt(bytes, 12, 4) !== 'VP8 ',

    // No orientation. Its chunk is renamed to one that decoders skip, which keeps every length right.
    plain(bytes) {
        const copy = bytes.slice();
        const view = viewOf(copy);
        for (let at = 12; at + 8 <= copy.length;) {
            if (textAt(copy, at, 4) === 'EXIF') {
                copy.set(bytesOfText('JUNK'), at);
            }
            const length = view.getUint32(at + 4, true);
            at += 8 + length + (length % 2);
        }
        return copy;
    },
};
