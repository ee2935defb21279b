import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

export default {
    // The browser's Skia.Surface.Make is unpremultiplied, so scaling its snapshots would mix the
    // colour of transparent pixels into their neighbours. This one is premultiplied, as on a phone.
    makeSurface(width, height) {
        const { CanvasKit } = globalThis;
        const pixels = CanvasKit.Malloc(Uint8Array, width * height * 4);
        const format = {
            width,
            height,
            colorType: CanvasKit.ColorType.RGBA_8888,
            alphaType: CanvasKit.AlphaType.Premul,
            colorSpace: CanvasKit.ColorSpace.SRGB,
        };
        const raster = CanvasKit.MakeRasterDirectSurface(format, pixels, width * 4);
        if (!raster) {
            CanvasKit.Free(pixels);
            return null;
        }
        pixels.toTypedArray().fill(0);
        const surface = new JsiSkSurface(CanvasKit, raster);
        surface.dispose = () => {
            raster.delete();
            CanvasKit.Free(pixels);
        };
        return surface;
    },
};
