'worklet';
import { FilterMode, MipmapMode } from '@shopify/react-native-skia';
import graphics from '../../api/graphics';
import { scoped, sizeOf, skRect } from '../../api/skia';
import skiaPen from '../../api/skiaPen';
import { rectOf } from '../../editing/geometry';
import { boxOutline, fillOutlines } from './paths';

// What the transparent parts of a photo stand on, on screen.
export const BACKDROP = '#DDDDDD';

export const BLACK = '#000000';

// Draws an image over `to`, which must not make it smaller than half. At its own size this is a copy.
export function drawWhole(canvas, image, to) {
    const from = skRect(rectOf(sizeOf(image)));
    canvas.drawImageRectOptions(image, from, skRect(to), FilterMode.Linear, MipmapMode.None);
}

// Draws the part `rect` of a source at any size. With an angle, that part is a turned box.
export function drawSource(canvas, source, rect, angle) {
    const ink = { image: source.image, area: rectOf(source), isSmooth: true };
    fillOutlines(skiaPen(canvas), [boxOutline(rect, angle)], ink);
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
