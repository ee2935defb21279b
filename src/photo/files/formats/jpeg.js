import piexif from 'piexifjs';
import { isProfileSegment, readSegments } from '../../../api/images/fileParts';
import { bigEndian, bytesOfText, includesText, join, textAt } from '../../../utilities/bytes';

const JFIF = 0xe0;
const EXIF = 0xe1;
const ADOBE = 0xee;
const END_OF_IMAGE = 0xd9;

// Application segments and comments: everything but the picture itself.
const isAnnotation = ({ marker }) => marker >= JFIF;

const exifSegment = (tags) => join([[0xff, EXIF], bigEndian(tags.length + 2, 2), tags]);

// The position after the picture's end marker, or -1. Pixel data never holds that marker.
function endOfPicture(bytes, scanStart) {
    let at = scanStart;
    while (at >= 0 && bytes[at + 1] !== END_OF_IMAGE) {
        at = bytes.indexOf(0xff, at + 1);
    }
    return at < 0 ? -1 : at + 2;
}

// The picture alone, after the annotations that `lead(wholesWhere)` picks or makes.
function pictureAfter(bytes, lead) {
    const { segments, scanStart } = readSegments(bytes);
    const wholesWhere = (keep) => segments.filter(keep).map(({ whole }) => whole);
    return join([
        bytes.subarray(0, 2),
        ...lead(wholesWhere),
        ...wholesWhere((segment) => !isAnnotation(segment)),
        bytes.subarray(scanStart, endOfPicture(bytes, scanStart)),
    ]);
}

export default {
    matches: (bytes) => textAt(bytes, 0, 3) === '\xff\xd8\xff',

    isWhole: (bytes) => endOfPicture(bytes, readSegments(bytes).scanStart) > 0,

    mayBeTransparent: () => false,

    // The segments of an RGB profile. Skia converts grey, CMYK and table profiles as it decodes.
    colourParts(bytes) {
        const parts = readSegments(bytes)
            .segments.filter(isProfileSegment)
            .map(({ whole }) => whole);
        return parts.some((part) => includesText(part, 'rXYZ')) ? parts : [];
    },

    // The picture, what tells its colours, and this orientation in the one form that all decoders read.
    plain: (bytes, orientation) =>
        pictureAfter(bytes, (wholesWhere) => [
            ...wholesWhere(({ marker }) => marker === JFIF),
            exifSegment(
                bytesOfText(piexif.dump({ '0th': { [piexif.ImageIFD.Orientation]: orientation } })),
            ),
            ...wholesWhere((segment) => segment.marker === ADOBE || isProfileSegment(segment)),
        ]),

    // The picture with the given colour parts and EXIF block, and nothing else that it carried.
    rebuild: (bytes, colourParts, exif) =>
        pictureAfter(bytes, (wholesWhere) => [
            ...(exif
                ? [exifSegment(join([bytesOfText('Exif\0\0'), exif]))]
                : wholesWhere(({ marker }) => marker === JFIF).slice(0, 1)),
            ...colourParts,
        ]),
};
