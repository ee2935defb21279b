import { Image } from 'expo-image';
import { FlipType } from 'expo-image-manipulator';
import files from './files';
import { crop, render, renderToFile } from './images/manipulate';
import skiaCodec from './images/skiaCodec';

const DETAIL_QUALITY = 0.95;

// Android resizes from the four nearest pixels only, which averages properly by halves and no more.
function shrink(context, from, to) {
    let { width, height } = from;
    while (width > to.width || height > to.height) {
        width = Math.max(to.width, Math.ceil(width / 2));
        height = Math.max(to.height, Math.ceil(height / 2));
        context.resize({ width, height });
    }
}

function saveCopy(source, { rect, size, ...format }) {
    const edit = (context) => {
        if (rect) {
            crop(context, rect);
        }
        shrink(context, rect ? { width: rect.w, height: rect.h } : source, size);
    };
    return renderToFile(source, edit, format);
}

const bytesOfCopy = async (source, options) => files.consume(await saveCopy(source, options));

async function straighten(source, turn) {
    return render(source, (context) => {
        if (turn?.mirror) {
            context.flip(FlipType.Horizontal);
        }
        if (turn?.degrees) {
            context.rotate(turn.degrees);
        }
    });
}

// The manipulator decodes at full size: 800 MB for 200 MP. expo-image decodes at the size asked
// for, but keeps a copy in its caches.
async function straightenReduced(uri, turn, longestSide) {
    let reduced;
    try {
        reduced = await Image.loadAsync({ uri }, { maxWidth: longestSide, maxHeight: longestSide });
        return await straighten(reduced, turn);
    } finally {
        reduced?.release();
        await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    }
}

export default {
    // Decodes a file, upright, with the system's codecs. `turn` is applied on top of the file's own
    // orientation. `reduceTo` is a longest side beyond which nothing will be asked of the picture.
    async open(name, { turn, reduceTo }) {
        const uri = files.uri(name);
        const { image, release } = await (reduceTo
            ? straightenReduced(uri, turn, reduceTo)
            : straighten(uri, turn));
        return {
            width: image.width,
            height: image.height,
            hasTransparency: async (size) =>
                skiaCodec.hasTransparency(
                    await bytesOfCopy(image, { size, mimeType: 'image/png' }),
                ),
            save: async (copyName, options) =>
                files.adopt(copyName, await saveCopy(image, options)),
            close: async () => release(),
        };
    },

    // A JPEG or PNG file as a raster, premultiplied Skia image in sRGB.
    async load(name) {
        return skiaCodec.decodeToSrgb(await files.read(name));
    },

    async loadPart(name, rect, size, mimeType) {
        const options = { rect, size, mimeType, quality: DETAIL_QUALITY };
        return skiaCodec.decodeToSrgb(await bytesOfCopy(files.uri(name), options));
    },
};
