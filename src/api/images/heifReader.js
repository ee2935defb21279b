// Reads a HEIC through libheif's C interface. Its JavaScript wrapper decodes only whole pictures,
// and 200 MP do not fit in WebAssembly's memory.
const RGB = 1;
const INTERLEAVED_RGBA = 11;
const INTERLEAVED_CHANNEL = 10;
const P3_PRIMARIES = 12;

// The X of a profile's red is 0.436 in sRGB, 0.515 in Display P3 and 0.610 in Adobe RGB.
function isWideProfile(profile) {
    const view = new DataView(profile.buffer);
    const entry = new TextDecoder('latin1').decode(profile).indexOf('rXYZ');
    return entry > 0 && view.getInt32(view.getUint32(entry + 4) + 8) / 65536 > 0.48;
}

// Nothing that is opened here is closed: the worker ends after one picture.
export default function readHeif(heif, bytes) {
    const pictures = new heif.HeifDecoder().decode(bytes);
    const picture = pictures.find((each) => each.is_primary()) ?? pictures[0];
    if (!picture) {
        throw new Error('The HEIC file holds no picture');
    }
    const handle = picture.handle.$$.ptr;
    const [status, out] = [heif._malloc(16), heif._malloc(256)];
    const wordsAt = (pointer, count) => [
        ...heif.HEAPU32.subarray(pointer / 4, pointer / 4 + count),
    ];

    // Every call writes its error code to `status`.
    function succeeds(name, ...values) {
        heif[`_heif_${name}`](status, handle, ...values);
        return wordsAt(status, 1)[0] === 0;
    }

    function isWide() {
        const length = heif._heif_image_handle_get_raw_color_profile_size(handle);
        if (length > 0) {
            const at = heif._malloc(length);
            succeeds('image_handle_get_raw_color_profile', at);
            return isWideProfile(heif.HEAPU8.slice(at, at + length));
        }
        return (
            succeeds('image_handle_get_nclx_color_profile', out) &&
            wordsAt(wordsAt(out, 1)[0], 2)[1] === P3_PRIMARIES
        );
    }
    const colorSpace = isWide() ? 'display-p3' : 'srgb';

    function decode(name, ...position) {
        if (!succeeds(name, out, RGB, INTERLEAVED_RGBA, 0, ...position)) {
            throw new Error('The HEIC file could not be decoded');
        }
        const [image] = wordsAt(out, 1);
        const pixels = new ImageData(
            heif._heif_image_get_width(image, INTERLEAVED_CHANNEL),
            heif._heif_image_get_height(image, INTERLEAVED_CHANNEL),
            { colorSpace },
        );
        const plane = heif._heif_image_get_plane_readonly(image, INTERLEAVED_CHANNEL, out) >>> 0;
        const [stride] = wordsAt(out, 1);
        const rowLength = pixels.width * 4;
        for (let row = 0; row < pixels.height; row++) {
            const start = plane + row * stride;
            pixels.data.set(heif.HEAPU8.subarray(start, start + rowLength), row * rowLength);
        }
        heif._heif_image_release(image);
        return pixels;
    }

    // Sizes and positions are those of the upright picture.
    const [width, height] = [picture.get_width(), picture.get_height()];
    succeeds('image_handle_get_image_tiling', 1, out);
    const [, columns, rows, tileWidth, tileHeight, gridWidth, gridHeight, ...offsets] = wordsAt(
        out,
        9,
    );

    // A turn can bring the grid's overhang to the top or left. libheif says when, but its figure is
    // the visible part of those tiles.
    const top = offsets[0] && rows * tileHeight - height;
    const left = offsets[1] && columns * tileWidth - width;
    const isPlainGrid =
        rows > 1 && gridWidth === width && gridHeight === height && !picture.has_alpha_channel();

    return {
        width,
        height,
        ...(isPlainGrid
            ? {
                  columns,
                  rows,
                  rowStart: (row) => Math.min(height, Math.max(0, row * tileHeight - top)),
                  tile: (column, row) => ({
                      pixels: decode('image_handle_decode_image_tile', column, row),
                      x: column * tileWidth - left,
                      y: row * tileHeight - top,
                  }),
              }
            : {
                  columns: 1,
                  rows: 1,
                  rowStart: (row) => row * height,
                  tile: () => ({ pixels: decode('decode_image'), x: 0, y: 0 }),
              }),
    };
}
