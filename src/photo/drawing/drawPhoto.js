'worklet';
import { ClipOp, Skia } from '@shopify/react-native-skia';
import { skRect } from '../../api/skia';
import { rectOf } from '../../editing/geometry';
import drawDraft from './drawDraft';
import { forgetStencils } from './fillLive';
import { BACKDROP, drawWhole } from './pictures';

// These draw what createScene shows on a canvas in points, where `view` places the photo.

function withinPhoto(canvas, source, view, draw) {
    canvas.save();
    canvas.translate(view.x, view.y);
    canvas.scale(view.scale, view.scale);
    canvas.clipRect(skRect(rectOf(source)), ClipOp.Intersect, false);
    draw();
    canvas.restore();
}

// `picture` names which of each layer's pictures to draw.
function drawLayers(canvas, { whole, detail }, picture) {
    canvas.save();
    if (detail) {
        drawWhole(canvas, detail[picture], detail.rect);
        canvas.clipRect(skRect(detail.rect), ClipOp.Difference, false);
    }
    drawWhole(canvas, whole[picture], whole.rect);
    canvas.restore();
}

// The photo with its covers, and the cover under the finger if there is a `draft`.
export function drawPhoto(canvas, scene, draft, view) {
    withinPhoto(canvas, scene.source, view, () => {
        drawLayers(canvas, scene, 'image');
        if (draft) {
            drawDraft(canvas, scene.source, scene.groups, draft);
        }
    });
}

export function drawOriginal(canvas, scene, view) {
    withinPhoto(canvas, scene.source, view, () => {
        canvas.drawColor(Skia.Color(BACKDROP));
        drawLayers(canvas, scene, 'bare');
    });
}

// The scene after createScene's `changes`. Disposes the pictures that it no longer holds, so call it on
// the thread that draws, and no frame will meet a dead one.
export function changeScene(scene, changes) {
    for (const name of ['whole', 'detail']) {
        const old = scene[name];
        if (old && name in changes) {
            old.image.dispose();
            if (old.id !== changes[name]?.id) {
                old.bare.dispose();
            }
        }
    }
    forgetStencils();
    return { ...scene, ...changes };
}
