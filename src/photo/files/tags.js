// The tags that an export may keep. They are rebuilt from this list and never copied, because
// thumbnails, maker notes and XMP can each hold the uncovered picture.
import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, tiff, webp } from 'exifreader/formats';
import { exif } from 'exifreader/groups';
import piexif from 'piexifjs';
import { bytesOfText } from '../../utilities/bytes';
import reportError from '../../utilities/reportError';

const ALLOWED = {
    '0th': ['Make', 'Model', 'DateTime'],
    Exif: [
        'DateTimeOriginal',
        'DateTimeDigitized',
        'SubSecTimeOriginal',
        'OffsetTime',
        'OffsetTimeOriginal',
        'OffsetTimeDigitized',
        'ExposureTime',
        'FNumber',
        'ISOSpeedRatings',
        'FocalLength',
        'FocalLengthIn35mmFilm',
        'Flash',
        'LensMake',
        'LensModel',
    ],
    GPS: [
        'GPSLatitudeRef',
        'GPSLatitude',
        'GPSLongitudeRef',
        'GPSLongitude',
        'GPSAltitudeRef',
        'GPSAltitude',
        'GPSTimeStamp',
        'GPSDateStamp',
        'GPSImgDirectionRef',
        'GPSImgDirection',
    ],
};

const MAX_TEXT_LENGTH = 128;

// The time zone tags are newer than piexifjs.
for (const id of [0x9010, 0x9011, 0x9012]) {
    piexif.TAGS.Exif[id] = { type: 'Ascii' };
}

const reader = createReader({ formats: [jpeg, png, heic, avif, webp, tiff], groups: [exif] });

const isCount = (value, limit) => Number.isInteger(value) && value >= 0 && value < limit;
const isFraction = (pair) =>
    pair?.length === 2 && pair.every((part) => isCount(part, 2 ** 32)) && pair[1] > 0;

// Each gives a value as piexifjs wants it, or undefined for one that is empty or of another type.
const CLEANERS = {
    Ascii: ([text]) =>
        (typeof text === 'string' && text.replace(/[^ -~]/g, '').slice(0, MAX_TEXT_LENGTH)) ||
        undefined,
    Byte: ([value]) => (isCount(value, 2 ** 8) ? value : undefined),
    Short: ([value]) => (isCount(value, 2 ** 16) ? value : undefined),
    Rational: (values) =>
        isFraction(values) || (values.length === 3 && values.every(isFraction))
            ? values
            : undefined,
};

function allowedIn(directory, tags) {
    const entries = ALLOWED[directory]
        .map((name) => tags[name])
        .filter(Boolean)
        .map(({ id, value }) => {
            const clean = CLEANERS[piexif.TAGS[directory][id]?.type];
            return [id, clean?.(Array.isArray(value) ? value : [value])];
        });
    return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

// An EXIF block of the allowed tags, with orientation 1. Empty when the photo has none of them.
function buildBlock(tags) {
    const [image, photo, place] = Object.keys(ALLOWED).map((name) => allowedIn(name, tags));
    const hasPlace = piexif.GPSIFD.GPSLatitude in place;
    if (!hasPlace && Object.keys({ ...image, ...photo }).length === 0) {
        return new Uint8Array(0);
    }
    const block = piexif.dump({
        '0th': { ...image, [piexif.ImageIFD.Orientation]: 1 },
        Exif: { ...photo, [piexif.ExifIFD.ExifVersion]: '0231' },
        GPS: hasPlace ? { ...place, [piexif.GPSIFD.GPSVersionID]: [2, 3, 0, 0] } : {},
    });
    return bytesOfText(block.slice('Exif\0\0'.length));
}

// Damaged or absent tags are no reason to refuse a photo.
export default async function readTags(bytes) {
    const groups = await reader.load(bytes).catch((error) => {
        reportError(error, "reading a photo's tags");
        return {};
    });
    const tags = groups.exif ?? {};
    return { orientation: tags.Orientation?.value, block: buildBlock(tags) };
}
