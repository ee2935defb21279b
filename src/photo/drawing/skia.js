'worklet';
import { AlphaType, ColorType, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import graphics from '../../api/graphics';
import { rectOf } from '../../editing/geometry';

// Small helpers over Skia, whose objects all have to be disposed by hand.

// What the transparent parts of a photo stand on, on screen.
export const BACKDROP = '#DDDDDD';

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

// Draws the part `from` of an image over `to`, with bilinear sampling.
export function drawPart(canvas, image, from, to) {
    canvas.drawImageRectOptions(
        image,
        skRect(from),
        skRect(to),
        FilterMode.Linear,
        MipmapMode.None,
    );
}

export function drawWhole(canvas, image, to) {
    drawPart(canvas, image, rectOf(sizeOf(image)), to);
}

// Makes the canvas's coordinates such that `rect` fills a surface of this size.
export function frameOn(canvas, rect, size) {
    canvas.scale(size.width / rect.w, size.height / rect.h);
    canvas.translate(-rect.x, -rect.y);
}

// A new image of what `draw(canvas)` paints.
export function paintImage(size, draw) {
    return scoped((own) => {
        const surface = own(graphics.makeSurface(size.width, size.height));
        draw(surface.getCanvas());
        return surface.makeImageSnapshot();
    });
}

export function resized(image, size) {
    return paintImage(size, (canvas) => drawWhole(canvas, image, rectOf(size)));
}
