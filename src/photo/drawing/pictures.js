'worklet';
import { FilterMode, MipmapMode } from '@shopify/react-native-skia';
import graphics from '../../api/graphics';
import { scoped, sizeOf, skRect } from '../../api/skia';
import skiaPen from '../../api/skiaPen';
import { rectOf } from '../../editing/geometry';

// What the transparent parts of a photo stand on, on screen.
export const BACKDROP = '#DDDDDD';

// Draws an image over `to`, which must not make it smaller than half. At its own size this is a copy.
export function drawWhole(canvas, image, to) {
    const from = skRect(rectOf(sizeOf(image)));
    canvas.drawImageRectOptions(image, from, skRect(to), FilterMode.Linear, MipmapMode.None);
}

// Draws the part `rect` of a source at any size.
export function drawSource(canvas, source, rect) {
    skiaPen(canvas)({ rect }, { image: source.image, area: rectOf(source), isSmooth: true });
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
