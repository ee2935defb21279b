'worklet';
import {
    AlphaType,
    BlendMode,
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
        // A phone's mask filter has no dispose.
        owned.forEach((object) => object.dispose?.());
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

// The matrix that stretches an image of this size over `area`, turned about its centre by `angle`.
// Its members are named as in a DOMMatrix.
export function placement({ width, height }, { x, y, w, h }, angle = 0) {
    const cos = Math.cos(angle);
    const sin = Math.sin(angle);
    return {
        a: (cos * w) / width,
        b: (sin * w) / width,
        c: (-sin * h) / height,
        d: (cos * h) / height,
        e: x + (w - cos * w + sin * h) / 2,
        f: y + (h - sin * w - cos * h) / 2,
    };
}

// A shader that places an image so, and repeats its edge beyond. A smooth one shrinks by way of halved
// copies, which Skia makes once for each image, so it skips no pixel.
function imageShader({ image, area, angle, isSmooth }) {
    const { a, b, c, d, e, f } = placement(sizeOf(image), area, angle);
    return scoped((own) =>
        image.makeShaderOptions(
            TileMode.Clamp,
            TileMode.Clamp,
            isSmooth ? FilterMode.Linear : FilterMode.Nearest,
            isSmooth ? MipmapMode.Nearest : MipmapMode.None,
            own(Skia.Matrix([a, c, e, b, d, f, 0, 0, 1])),
        ),
    );
}

// A paint of a placed image. With a `stencil`, placed in the same way, it shows only where that is opaque.
export function imagePaint(placed, stencil) {
    return scoped((own) => {
        let shader = own(imageShader(placed));
        if (stencil) {
            shader = own(Skia.Shader.MakeBlend(BlendMode.SrcIn, own(imageShader(stencil)), shader));
        }
        const paint = Skia.Paint();
        paint.setShader(shader);
        return paint;
    });
}
