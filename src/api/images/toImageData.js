import { AlphaType } from '@shopify/react-native-skia';
import { pixelFormat, sizeOf } from '../skia';

// A copy of a Skia image that a browser's canvas can use. Undoing Skia's premultiplied alpha is slow,
// and an opaque image can skip it.
export default function toImageData(image, { isOpaque } = {}) {
    const alphaType = isOpaque ? AlphaType.Premul : AlphaType.Unpremul;
    const format = { ...pixelFormat(sizeOf(image)), alphaType };
    return new ImageData(new Uint8ClampedArray(image.readPixels(0, 0, format)), format.width);
}
