// The phone's own codecs. A bitmap is { data, width, height, icc }: RGBA values in the file's own
// colours, with its RGB profile beside them.
import { TextDecoder } from 'node:util';
import { crc32, deflateSync } from 'node:zlib';
import once from 'lodash/once';
import { platform } from './device';

const loadSharp = once(() => require('sharp'));
const sharp = (...values) => loadSharp()(...values);

export const sharpOf = ({ data, width, height }) =>
    sharp(data, { raw: { width, height, channels: 4 }, limitInputPixels: false });

export async function toBitmap(pipeline, icc) {
    const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height, icc };
}

// libheif needs Node's TextDecoder as it loads. Expo's knows only UTF-8.
const loadLibheif = once(() => {
    const expos = globalThis.TextDecoder;
    globalThis.TextDecoder = TextDecoder;
    const libheif = require('libheif-js/wasm-bundle');
    globalThis.TextDecoder = expos;
    return libheif;
});

async function decodeHeic(bytes, icc) {
    const [image] = new (loadLibheif().HeifDecoder)().decode(bytes);
    const [width, height] = [image.get_width(), image.get_height()];
    const bitmap = { data: Buffer.alloc(width * height * 4), width, height, icc };
    if (!(await new Promise((resolve) => image.display(bitmap, resolve)))) {
        throw new Error('Loading bitmap failed');
    }
    return bitmap;
}

// Like the real ones, it accepts a truncated file. Only iOS turns a PNG or WebP by its tag.
export async function decode(bytes) {
    const options = { failOn: 'none', limitInputPixels: false };
    const { format, compression, icc: profile } = await sharp(bytes, options).metadata();
    const icc = profile?.toString('latin1', 16, 20) === 'RGB ' ? profile : undefined;
    if (compression === 'hevc') {
        return decodeHeic(bytes, icc);
    }
    const autoOrient = format === 'jpeg' || platform() === 'ios';
    const pipeline = sharp(bytes, { ...options, autoOrient, ignoreIcc: Boolean(icc) });
    return toBitmap(pipeline.toColourspace('srgb'), icc);
}

function number(value, length) {
    const bytes = Buffer.alloc(length);
    bytes.writeUIntBE(value, 0, length);
    return bytes;
}

const insert = (file, at, ...parts) =>
    Buffer.concat([file.subarray(0, at), ...parts, file.subarray(at)]);

function tagJpeg(file, icc) {
    const body = Buffer.concat([Buffer.from('ICC_PROFILE\0\x01\x01'), icc]);
    return insert(file, 2, number(0xffe2, 2), number(body.length + 2, 2), body);
}

function tagPng(file, icc) {
    const body = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(icc)]);
    return insert(file, 33, number(body.length - 4, 4), body, number(crc32(body), 4));
}

export async function encode(bitmap, format, compress) {
    const file = await (format === 'png'
        ? sharpOf(bitmap).png({ compressionLevel: 1 }).toBuffer()
        : sharpOf(bitmap)
              .flatten()
              .jpeg({ quality: Math.trunc(compress * 100), optimiseCoding: false })
              .toBuffer());
    return bitmap.icc ? (format === 'png' ? tagPng : tagJpeg)(file, bitmap.icc) : file;
}
