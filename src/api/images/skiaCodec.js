// Skia's codecs are synchronous, so on a phone they run on a thread of their own.
import { ImageFormat, Skia } from '@shopify/react-native-skia';
import once from 'lodash/once';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import { pixelFormat, sizeOf } from '../skia';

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
async function withEncoded(bytes, worklet) {
    const data = Skia.Data.fromBytes(bytes);
    const image = Skia.Image.MakeImageFromEncoded(data);
    try {
        if (!image) {
            throw new Error('Skia does not know this format');
        }
        return await run(worklet, image);
    } finally {
        image?.dispose();
        data.dispose();
    }
}

function toRaster(image) {
    'worklet';
    return image.makeNonTextureImage();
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
    decode: (bytes) => withEncoded(bytes, toRaster),

    hasTransparency: (bytes) => withEncoded(bytes, findTransparency),

    encode(surface, { mimeType, quality }) {
        const format = mimeType === 'image/png' ? ImageFormat.PNG : ImageFormat.JPEG;
        return run(toBytes, surface, format, Math.round(quality * 100));
    },
};
