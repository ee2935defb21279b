// Skia's codecs are synchronous, so on a phone they run on a thread of their own.
import { ImageFormat, Skia } from '@shopify/react-native-skia';
import once from 'lodash/once';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import { pixelFormat, scoped, sizeOf } from '../skia';
import { filterToSrgb } from './colours';

const runtime = once(() => createWorkletRuntime({ name: 'codec' }));

// Skia reports failure as null.
async function run(worklet, ...values) {
    const result = await runOnRuntimeAsync(runtime(), worklet, ...values);
    if (result === null) {
        throw new Error("Skia's codec failed");
    }
    return result;
}

// Data.fromBytes takes an array's whole buffer, so `bytes` must not be a view of a larger one.
async function withEncoded(bytes, worklet, ...values) {
    const data = Skia.Data.fromBytes(bytes);
    const image = Skia.Image.MakeImageFromEncoded(data);
    try {
        if (!image) {
            throw new Error('Skia does not know this format');
        }
        return await run(worklet, image, ...values);
    } finally {
        image?.dispose();
        data.dispose();
    }
}

function toRaster(image) {
    'worklet';
    return image.makeNonTextureImage();
}

function toFilteredRaster(image, filter) {
    'worklet';
    return scoped((own) => {
        const surface = own(Skia.Surface.Make(image.width(), image.height()));
        const paint = own(Skia.Paint());
        paint.setColorFilter(filter);
        surface.getCanvas().drawImage(image, 0, 0, paint);
        return surface.makeImageSnapshot();
    });
}

function findTransparency(image) {
    'worklet';
    const pixels = image.readPixels(0, 0, pixelFormat(sizeOf(image)));
    for (let at = 3; at < pixels.length; at += 4) {
        if (pixels[at] < 255) {
            return true;
        }
    }
    return false;
}

function toBytes(surface, format, quality) {
    'worklet';
    const image = surface.makeImageSnapshot();
    try {
        return image.encodeToBytes(format, quality);
    } finally {
        image.dispose();
    }
}

export default {
    // The file's own values, whatever its colour profile.
    decode: (bytes) => withEncoded(bytes, toRaster),

    async decodeToSrgb(bytes) {
        const filter = filterToSrgb(bytes);
        try {
            return await withEncoded(bytes, filter ? toFilteredRaster : toRaster, filter);
        } finally {
            filter?.dispose();
        }
    },

    hasTransparency: (bytes) => withEncoded(bytes, findTransparency),

    encode(surface, { mimeType, quality }) {
        const format = mimeType === 'image/png' ? ImageFormat.PNG : ImageFormat.JPEG;
        return run(toBytes, surface, format, Math.round(quality * 100));
    },
};
