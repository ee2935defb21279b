// expo-image-manipulator, and the part of expo-image that decodes at a reduced size.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createElement } from 'react';
import { startOnSharedThread } from '../sharedThread';
import { device, platform, writeToCache } from './device';
import { decode, encode, sharpOf, toBitmap } from './systemCodec';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };
export const FlipType = { Horizontal: 'horizontal', Vertical: 'vertical' };

class SharedObject {
    constructor(value) {
        this.value = value;
        device.unreleased += 1;
    }

    get held() {
        if (!this.value) {
            throw new Error('Cannot use a shared object that was already released');
        }
        return this.value;
    }

    release() {
        device.unreleased -= this.value ? 1 : 0;
        this.value = null;
    }
}

class ImageRef extends SharedObject {
    get width() {
        return this.held.width;
    }

    get height() {
        return this.held.height;
    }

    // The default is JPEG whatever the source was, and the folder is never cleaned.
    async saveAsync({ format = SaveFormat.JPEG, compress = 1 } = {}) {
        await startOnSharedThread();
        const { width, height } = this;
        const bytes = await encode(this.held, format, compress);
        const extension = format === SaveFormat.PNG ? '.png' : '.jpg';
        return { uri: writeToCache('ImageManipulator', extension, bytes), width, height };
    }
}

class Context extends SharedObject {
    add(step) {
        this.value = this.held.then((bitmap) =>
            toBitmap(step(sharpOf(bitmap), bitmap), bitmap.icc),
        );
        return this;
    }

    // It enlarges too. Android's filter skips pixels when it shrinks by more than half.
    resize(size) {
        return this.add((pipeline, from) => {
            const width = size.width ?? Math.trunc((size.height * from.width) / from.height);
            const height = size.height ?? Math.trunc((size.width * from.height) / from.width);
            const skips = platform() === 'android' && from.width > 2 * width;
            const kernel = skips ? 'nearest' : 'linear';
            return pipeline.resize(width, height, { fit: 'fill', kernel });
        });
    }

    crop({ originX: left, originY: top, width, height }) {
        return this.add((pipeline) => pipeline.extract({ left, top, width, height }));
    }

    rotate(degrees) {
        return this.add((pipeline) => pipeline.rotate(degrees));
    }

    flip(type) {
        return this.add((pipeline) => pipeline[type === FlipType.Horizontal ? 'flop' : 'flip']());
    }

    async renderAsync() {
        const [bitmap] = await Promise.all([this.held, startOnSharedThread()]);
        return new ImageRef(bitmap);
    }
}

function counted(bitmap) {
    device.largestDecode = Math.max(device.largestDecode, bitmap.width * bitmap.height);
    return bitmap;
}

const decodeFile = async (uri) => decode(readFileSync(fileURLToPath(uri)));

export const ImageManipulator = {
    // A file is decoded at full size, whatever follows.
    manipulate: (source) =>
        new Context(
            typeof source === 'string'
                ? decodeFile(source).then(counted)
                : Promise.resolve(source.held),
        ),
};

const IMAGE_CACHE = 'image_manager_disk_cache';

// As a view it draws nothing, but keeps its props for tests to read.
const ImageView = (props) => createElement('ExpoImage', { testID: 'expo-image', ...props });

export const ExpoImage = Object.assign(ImageView, {
    // Leaves a copy in its disk cache.
    async loadAsync({ uri }, { maxWidth, maxHeight }) {
        await startOnSharedThread();
        const whole = await decodeFile(uri);
        writeToCache(IMAGE_CACHE, '', readFileSync(fileURLToPath(uri)));
        const reduced = sharpOf(whole).resize(maxWidth, maxHeight, { fit: 'inside' });
        return new ImageRef(counted(await toBitmap(reduced, whole.icc)));
    },
    async clearDiskCache() {
        device.purge(IMAGE_CACHE);
        return true;
    },
    clearMemoryCache: async () => true,
});
