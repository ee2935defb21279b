// A phone's Skia surfaces have no colour space, so they would show a Display P3 photo's values as
// dull sRGB. These filters convert between a file's colours and sRGB, in which the app draws.
import { Skia } from '@shopify/react-native-skia';
import { unzlibSync } from 'fflate';
import range from 'lodash/range';
import { join, textAt, viewOf } from '../../utilities/bytes';
import { scoped } from '../skia';
import { isPng, isProfileSegment, readChunks, readSegments } from './fileParts';
import reportError from '../../utilities/reportError';

// A colour space's primaries: the XYZ of its red, green and blue, as an ICC profile gives them.
const SRGB = [
    [0.4361, 0.2225, 0.0139],
    [0.3851, 0.7169, 0.0971],
    [0.1431, 0.0606, 0.7141],
];

// Makers round their sRGB profiles differently.
const ROUNDING = 0.002;

const JPEG_PROFILE_AT = 18;
const PNG_DATA_AT = 8;
const TAG_COUNT_AT = 128;
const MAX_PROFILE_BYTES = 1e6;

function profileOf(file) {
    if (!isPng(file)) {
        const segments = readSegments(file).segments.filter(isProfileSegment);
        return join(segments.map(({ whole }) => whole.subarray(JPEG_PROFILE_AT)));
    }
    // The chunk holds a name, a zero, the method of compression, and the profile.
    const chunk = readChunks(file).find(({ type }) => type === 'iCCP')?.whole;
    const packed = chunk?.subarray(chunk.indexOf(0, PNG_DATA_AT) + 2, -4);
    return packed && unzlibSync(packed, { out: new Uint8Array(MAX_PROFILE_BYTES) });
}

// The profile's table has 12 bytes a tag: its name, position and length.
function primariesIn(profile) {
    const view = viewOf(profile);
    const count = Math.min(view.getUint32(TAG_COUNT_AT), profile.length / 12);
    const entries = range(count).map((index) => TAG_COUNT_AT + 4 + 12 * index);
    const tags = ['rXYZ', 'gXYZ', 'bXYZ'].map((name) =>
        entries.find((at) => textAt(profile, at, 4) === name),
    );
    const xyzOf = (entry) =>
        [8, 12, 16].map((offset) => view.getInt32(view.getUint32(entry + 4) + offset) / 0x10000);
    return tags.every(Boolean) ? tags.map(xyzOf) : SRGB;
}

const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const cross = ([a, b, c], [x, y, z]) => [b * z - c * y, c * x - a * z, a * y - b * x];
const volumeOf = ([red, green, blue]) => dot(red, cross(green, blue));

// As in every decoder, a file whose profile is missing or damaged counts as sRGB.
function primariesOf(file) {
    try {
        const profile = profileOf(file);
        const primaries = profile?.length ? primariesIn(profile) : SRGB;
        return volumeOf(primaries) === 0 ? SRGB : primaries;
    } catch (error) {
        reportError(error, 'reading a colour profile');
        return SRGB;
    }
}

// A 4×5 colour matrix on linear values: the inverse of `to`, times `from`.
function matrixBetween(from, to) {
    const [red, green, blue] = to;
    const rows = [cross(green, blue), cross(blue, red), cross(red, green)];
    const colours = rows.map((row) => from.map((primary) => dot(row, primary) / volumeOf(to)));
    return [...colours.flatMap((row) => [...row, 0, 0]), 0, 0, 0, 1, 0];
}

// Both sides are taken to have sRGB's tone curve. Display P3 does, and Adobe RGB's is close.
function filterBetween(from, to) {
    if (from.flat().every((value, at) => Math.abs(value - to.flat()[at]) < ROUNDING)) {
        return null;
    }
    const { ColorFilter } = Skia;
    return scoped((own) => {
        const mix = own(ColorFilter.MakeMatrix(matrixBetween(from, to)));
        const linear = own(ColorFilter.MakeCompose(mix, own(ColorFilter.MakeSRGBToLinearGamma())));
        return ColorFilter.MakeCompose(own(ColorFilter.MakeLinearToSRGBGamma()), linear);
    });
}

// Each takes a JPEG or PNG file, and gives null for one that is sRGB. The caller disposes the filter.
export const filterToSrgb = (file) => filterBetween(primariesOf(file), SRGB);
export const filterFromSrgb = (file) => filterBetween(SRGB, primariesOf(file));
