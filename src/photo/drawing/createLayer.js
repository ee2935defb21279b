import { ClipOp, Skia } from '@shopify/react-native-skia';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import graphics from '../../api/graphics';
import { sizeOf, skRect } from '../../api/skia';
import skiaPen from '../../api/skiaPen';
import { inflate, intersect, overlaps, rectOf, roundOut, union } from '../../editing/geometry';
import drawCovers from './drawCovers';
import { reachOf } from './outlineOf';
import { BACKDROP, drawWhole, frameOn } from './pictures';

// The covers that differ between two lists, in both their old and new forms.
function changedCovers(before, after) {
    const missingFrom = (list) => {
        const byId = keyBy(list, 'id');
        return (cover) => !isEqual(byId[cover.id], cover);
    };
    return [...before.filter(missingFrom(after)), ...after.filter(missingFrom(before))];
}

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
    let drawn = null;

    // The whole pixels to draw again. A cover that changed also changes what its neighbours read.
    function stalePixels(covers) {
        if (!drawn) {
            return rectOf(size);
        }
        const changed = changedCovers(drawn, covers).map(reachOf);
        if (!changed.length) {
            return null;
        }
        const neighbours = covers
            .map(reachOf)
            .filter((reach) => changed.some((other) => overlaps(reach, other)));
        const { x, y, w, h } = union([...changed, ...neighbours]);
        const pixels = {
            x: (x - rect.x) * scaleX,
            y: (y - rect.y) * scaleY,
            w: w * scaleX,
            h: h * scaleY,
        };
        return intersect(roundOut(inflate(pixels, 2)), rectOf(size));
    }

    return {
        // Brings the layer up to date. Returns a new { image, rect } for the caller to dispose, or null
        // when nothing in it changed.
        update(covers) {
            const stale = stalePixels(covers);
            if (!stale) {
                drawn = covers;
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
                drawCovers(skiaPen(canvas), source, covers, area);
            } finally {
                canvas.restore();
            }
            drawn = covers;
            return { image: surface.makeImageSnapshot(), rect };
        },

        dispose: () => surface.dispose(),
    };
}
