'worklet';
import {
    AlphaType,
    ColorType,
    FilterMode,
    MipmapMode,
    Skia,
    TileMode,
} from '@shopify/react-native-skia';

// Small helpers over Skia, whose objects all have to be disposed by hand.

// Runs `work(own)`, then disposes whatever it passed through `own`.
export function scoped(work) {
    const owned = [];
    try {
        return work((object) => {
            if (!object) {
                throw new Error('Skia could not make an object');
            }
            owned.push(object);
            return object;
        });
    } finally {
        owned.forEach((object) => object.dispose());
    }
}

export function skRect({ x, y, w, h }) {
    return { x, y, width: w, height: h };
}

export function sizeOf(image) {
    return { width: image.width(), height: image.height() };
}

export function pixelFormat({ width, height }) {
    return { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
}

export function colourPaint(colour) {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(colour));
    return paint;
}

// A paint that stretches an image over `area`, and repeats its edge beyond. A smooth one shrinks by
// way of halved copies, which Skia makes once for each image, so it skips no pixel.
export function imagePaint({ image, area, isSmooth }) {
    return scoped((own) => {
        const matrix = own(Skia.Matrix());
        matrix.translate(area.x, area.y);
        matrix.scale(area.w / image.width(), area.h / image.height());
        const shader = image.makeShaderOptions(
            TileMode.Clamp,
            TileMode.Clamp,
            isSmooth ? FilterMode.Linear : FilterMode.Nearest,
            isSmooth ? MipmapMode.Nearest : MipmapMode.None,
            matrix,
        );
        const paint = Skia.Paint();
        paint.setShader(own(shader));
        return paint;
    });
}
