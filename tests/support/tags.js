// Writes and reads metadata with exiftool, which shares no code with the app.
const { execFileSync } = require('node:child_process');
const { mkdtempSync, rmSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const EXIFTOOL = join(process.cwd(), 'node_modules/exiftool-vendored.pl/bin/exiftool');

const exiftool = (file, ...options) =>
    execFileSync('perl', [EXIFTOOL, '-q', '-q', ...options, '-'], { input: file, maxBuffer: 1e9 });

// Every tag, embedded ones too, as { 'Group:Name': value }.
const readTags = (file) => JSON.parse(exiftool(file, '-json', '-G1', '-n', '-a', '-u', '-ee'))[0];

// What "keep metadata" keeps of a photo made by withCameraTags.
const KEPT_TAGS = {
    'IFD0:Make': 'Testmaker',
    'IFD0:Model': 'Model T',
    'ExifIFD:DateTimeOriginal': '2024:05:06 07:08:09',
    'ExifIFD:OffsetTimeOriginal': '+02:00',
    'ExifIFD:FNumber': 1.8,
    'GPS:GPSLatitude': 33.5,
    'GPS:GPSLatitudeRef': 'S',
    'GPS:GPSLongitude': 70.25,
    'GPS:GPSLongitudeRef': 'W',
};

// Adds date, camera and GPS tags, and what no export may carry: names, XMP, IPTC and a thumbnail.
function withCameraTags(file, thumbnail) {
    const folder = mkdtempSync(join(tmpdir(), 'face-blur-tags-'));
    try {
        const options = Object.entries(KEPT_TAGS).map(([name, value]) => `-${name}=${value}`);
        if (thumbnail) {
            writeFileSync(join(folder, 'thumbnail.jpg'), thumbnail);
            options.push(`-ThumbnailImage<=${join(folder, 'thumbnail.jpg')}`);
        }
        const secrets = ['EXIF:Artist', 'EXIF:SerialNumber', 'XMP:Title', 'IPTC:City', 'Comment'];
        return exiftool(file, ...options, ...secrets.map((name) => `-${name}=secret`));
    } finally {
        rmSync(folder, { recursive: true });
    }
}

// Groups and tags that describe the pixels and their colours, and nothing else.
const HARMLESS =
    /^(SourceFile|ExifTool:ExifToolVersion|(System|JFIF|ICC[-_]\w+):.*|File:(File.*|MIMEType|Image.*|EncodingProcess|BitsPerSample|ColorComponents|YCbCrSubSampling)|PNG:(Image.*|BitDepth|ColorType|Compression|Filter|Interlace|Palette|ProfileName|Gamma|SRGBRendering|(WhitePoint|Red|Green|Blue)[XY])|Composite:(ImageSize|Megapixels))$/;
const KEEPABLE = /^(IFD0|ExifIFD|GPS|Composite):|^File:ExifByteOrder$/;
const NEVER = /Thumbnail|Preview|MakerNote|Artist|Serial|Owner|Comment|UniqueID/;

// A JPEG holds one start and one end marker outside its profile; a PNG ends at its first IEND.
function endsWithItsPicture(file) {
    const bytes = Buffer.from(file);
    if (bytes[0] === 0x89) {
        let at = 8;
        while (at < bytes.length && bytes.toString('latin1', at + 4, at + 8) !== 'IEND') {
            at += 12 + bytes.readUInt32BE(at);
        }
        return at + 12 === bytes.length;
    }
    let at = 2;
    while (bytes[at + 1] !== 0xda) {
        at += 2 + bytes.readUInt16BE(at + 2);
    }
    return bytes.indexOf(Buffer.from([0xff, 0xd9]), at) + 2 === bytes.length;
}

// The names of whatever a saved file carries that it should not. Empty for a clean one.
function leaksIn(file, { keepsTags = false } = {}) {
    const isAllowed = (name) =>
        HARMLESS.test(name) || (keepsTags && KEEPABLE.test(name) && !NEVER.test(name));
    return [
        ...Object.keys(readTags(file)).filter((name) => !isAllowed(name)),
        ...(endsWithItsPicture(file) ? [] : ['bytes after the end marker']),
    ];
}

module.exports = { KEPT_TAGS, leaksIn, readTags, withCameraTags };
