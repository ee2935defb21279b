import { imageDimensionsFromData } from 'image-dimensions';
import { unreadable } from './failures';
import { layoutOf } from './formats';
import { MAX_SOURCE_PIXELS } from './limits';
import readTags from './tags';

// EXIF orientations 2 to 8: mirror left to right first, then turn clockwise.
const TURNS = {
    2: { mirror: true, degrees: 0 },
    3: { mirror: false, degrees: 180 },
    4: { mirror: true, degrees: 180 },
    5: { mirror: true, degrees: 270 },
    6: { mirror: false, degrees: 90 },
    7: { mirror: true, degrees: 90 },
    8: { mirror: false, degrees: 270 },
};

export function refuseIfHuge({ width, height }) {
    if (width * height > MAX_SOURCE_PIXELS) {
        const megapixels = Math.ceil((width * height) / 1e6);
        throw unreadable(
            `It has ${megapixels} megapixels, and the limit is ${MAX_SOURCE_PIXELS / 1e6}.`,
        );
    }
}

// What can be known of a file without decoding it. `format` and `size` are absent for rare formats.
export default async function inspect(bytes) {
    if (bytes.length === 0) {
        throw unreadable('The file is empty.');
    }
    const size = imageDimensionsFromData(bytes);
    if (size) {
        refuseIfHuge(size);
    }
    const layout = layoutOf(bytes);
    if (!layout.isWhole(bytes)) {
        throw unreadable('The file is incomplete: part of it is missing.');
    }

    // One decoder makes the preview and another the export. Were they to read an odd tag differently,
    // every cover would miss. So they are given a `plain` file: a JPEG with its orientation written
    // anew, or a PNG or WebP with none, which gets its `turn` here. A HEIC is decoded only once.
    const { orientation, block } = await readTags(bytes);
    const turn = TURNS[orientation];
    return {
        format: size?.type,
        size,
        mayBeTransparent: layout.mayBeTransparent(bytes),
        tags: block,
        turn: ['png', 'webp'].includes(size?.type) ? turn : undefined,
        plain: layout.plain?.(bytes, turn ? orientation : 1),
    };
}
