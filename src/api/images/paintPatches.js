// Lets Skia paint on a photo of which it is given only some patches. Its image and surface are of full
// size, but only the patches are ever written or read, so the rest takes no time and no real memory.
import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import { JsiSkImage } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkImage';

function eachRow({ x, y, w, h, pixels }, width, visit) {
    for (let row = 0; row < h; row++) {
        visit(pixels.subarray(row * w * 4, (row + 1) * w * 4), ((y + row) * width + x) * 4);
    }
}

// A patch is { x, y, w, h, pixels }, premultiplied. Each is changed in place.
export default function paintPatches({ width, height }, patches, paint) {
    const { CanvasKit } = globalThis;
    const format = {
        width,
        height,
        colorType: CanvasKit.ColorType.RGBA_8888,
        alphaType: CanvasKit.AlphaType.Premul,
        colorSpace: CanvasKit.ColorSpace.SRGB,
    };

    function allocate() {
        const memory = CanvasKit.Malloc(Uint8Array, width * height * 4);
        if (!memory.byteOffset) {
            throw new Error('There is no memory for the photo');
        }
        const whole = memory.toTypedArray();
        patches.forEach((patch) => eachRow(patch, width, (row, at) => whole.set(row, at)));
        return memory;
    }

    // The public MakeImage would copy every pixel. This one takes the memory over, and frees it.
    const source = allocate();
    const image = CanvasKit._MakeImage(format, source.byteOffset, source.length, width * 4);
    let target, surface;
    try {
        target = allocate();
        surface = CanvasKit.MakeRasterDirectSurface(format, target, width * 4);
        paint(new JsiSkCanvas(CanvasKit, surface.getCanvas()), new JsiSkImage(CanvasKit, image));

        const painted = target.toTypedArray();
        for (const patch of patches) {
            eachRow(patch, width, (row, at) => row.set(painted.subarray(at, at + row.length)));
        }
    } finally {
        image.delete();
        surface?.delete();
        if (target) {
            CanvasKit.Free(target);
        }
    }
}
