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

    // Decoders agree on the orientation of a JPEG or HEIC, but not of a PNG or WebP. For those the
    // tag is taken out, and applied here.
    const { orientation, block } = await readTags(bytes);
    const turn = layout.withoutExif && TURNS[orientation];
    return {
        format: size?.type,
        size,
        mayBeTransparent: layout.mayBeTransparent(bytes),
        tags: block,
        turn,
        untagged: turn && layout.withoutExif(bytes),
    };
}
