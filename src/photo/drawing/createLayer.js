import { ClipOp, Skia } from '@shopify/react-native-skia';
import uniqueId from 'lodash/uniqueId';
import graphics from '../../api/graphics';
import { sizeOf, skRect } from '../../api/skia';
import skiaPen from '../../api/skiaPen';
import { inflate, intersect, rectOf, roundOut } from '../../editing/geometry';
import changedArea from './changedArea';
import { drawPatches } from './drawCovers';
import { BACKDROP, drawWhole, frameOn } from './pictures';

// A copy of the part `rect` of a photo with its covers drawn in, so that a frame of a pinch costs one
// image however many covers there are. `image` is that part bare, and stays the caller's.
export default function createLayer(source, image, rect) {
    const size = sizeOf(image);
    const surface = graphics.makeSurface(size.width, size.height);
    if (!surface) {
        throw new Error('Skia could not make a surface');
    }
    const scaleX = size.width / rect.w;
    const scaleY = size.height / rect.h;
    const id = uniqueId('layer-');
    let drawn = null;

    // The whole pixels to draw again.
    function stalePixels(patches) {
        const changed = drawn ? changedArea(drawn, patches, source) : rect;
        if (!changed) {
            return null;
        }
        const { x, y, w, h } = changed;
        const pixels = {
            x: (x - rect.x) * scaleX,
            y: (y - rect.y) * scaleY,
            w: w * scaleX,
            h: h * scaleY,
        };
        return intersect(roundOut(inflate(pixels, 2)), rectOf(size));
    }

    return {
        // Brings the layer up to date. Returns { id, rect, bare, image }, with a new image for the
        // caller to dispose, or null when nothing in it changed.
        update(patches) {
            const stale = stalePixels(patches);
            if (!stale) {
                drawn = patches;
                return null;
            }
            const { x, y, w, h } = inflate(stale, 2);
            const area = {
                x: rect.x + x / scaleX,
                y: rect.y + y / scaleY,
                w: w / scaleX,
                h: h / scaleY,
            };
            const canvas = surface.getCanvas();
            drawn = null;
            canvas.save();
            try {
                canvas.clipRect(skRect(stale), ClipOp.Intersect, false);
                canvas.drawColor(Skia.Color(BACKDROP));
                drawWhole(canvas, image, rectOf(size));
                frameOn(canvas, rect, size);
                drawPatches(skiaPen(canvas), source, patches, area);
            } finally {
                canvas.restore();
            }
            drawn = patches;
            return { id, rect, bare: image, image: surface.makeImageSnapshot() };
        },

        dispose: () => surface.dispose(),
    };
}
