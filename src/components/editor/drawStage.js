'worklet';
import { ClipOp, PaintStyle, Skia } from '@shopify/react-native-skia';
import { colourPaint, scoped, skRect } from '../../api/skia';
import skiaPen, { ERASER } from '../../api/skiaPen';
import { strengthOf } from '../../editing/covers';
import { distance, overlaps, rectAround, rectOf } from '../../editing/geometry';
import { handleFrame } from '../../editing/hitTest';
import { rectToScreen, toScreen } from '../../editing/viewport';
import { drawCover } from '../../photo/drawing/drawCovers';
import outlineOf, { reachOf } from '../../photo/drawing/outlineOf';
import { drawWhole } from '../../photo/drawing/pictures';
import { palette } from '../../styles/theme';

const LOUPE_RADIUS = 52;
const LOUPE_ZOOM = 2.5;
const LOUPE_INSET = LOUPE_RADIUS + 8;

// Runs `draw(paint)` twice, dark and then light, for a line that reads on any photo.
function outlined(width, draw) {
    scoped((own) => {
        for (const [colour, extra] of [
            [palette.charcoal, 2],
            [palette.white, 0],
        ]) {
            const paint = own(colourPaint(colour));
            paint.setStyle(PaintStyle.Stroke);
            paint.setStrokeWidth(width + extra);
            draw(paint);
        }
    });
}

// The stronger covers stay above the draft. The layers have them already, so they are cut out of it.
function drawDraft(canvas, source, covers, draft) {
    const pen = skiaPen(canvas);
    const reach = reachOf(draft);
    const strength = strengthOf(draft, source);
    const above = covers.filter(
        (cover) =>
            cover.id !== draft.id &&
            overlaps(cover.bounds, reach) &&
            strengthOf(cover, source) > strength,
    );
    // A phone's saveLayer reads a plain rectangle after freeing it, so the clip bounds the layer.
    const depth = canvas.save();
    if (above.length) {
        canvas.clipRect(skRect(reach), ClipOp.Intersect, false);
        canvas.saveLayer();
    }
    drawCover(pen, source, draft, above);
    above.forEach((cover) => pen(outlineOf(cover), ERASER));
    canvas.restoreToCount(depth);
}

// The layers, and over them the cover under the finger.
function drawPhoto(canvas, { source, covers, whole, detail }, draft, view) {
    canvas.save();
    canvas.translate(view.x, view.y);
    canvas.scale(view.scale, view.scale);
    canvas.clipRect(skRect(rectOf(source)), ClipOp.Intersect, false);
    canvas.save();
    if (detail) {
        drawWhole(canvas, detail.image, detail.rect);
        canvas.clipRect(skRect(detail.rect), ClipOp.Difference, false);
    }
    drawWhole(canvas, whole.image, whole.rect);
    canvas.restore();
    if (draft) {
        drawDraft(canvas, source, covers, draft);
    }
    canvas.restore();
}

function drawHandles(canvas, bounds, view) {
    const { x, y, w, h } = handleFrame(bounds, view);
    outlined(1.5, (paint) => canvas.drawRect(skRect(rectToScreen(bounds, view)), paint));
    scoped((own) => {
        const rim = own(colourPaint(palette.white));
        const core = own(colourPaint(palette.raspberry));
        for (const across of [0, 0.5, 1]) {
            for (const down of [0, 0.5, 1]) {
                const middles = [across, down].filter((share) => share === 0.5).length;
                if (middles < 2) {
                    const radius = middles ? 3.5 : 6;
                    canvas.drawCircle(x + across * w, y + down * h, radius + 2, rim);
                    canvas.drawCircle(x + across * w, y + down * h, radius, core);
                }
            }
        }
    });
}

function drawDraftOutline(canvas, draft, view) {
    if (draft?.shape === 'rect') {
        outlined(1.5, (paint) => canvas.drawRect(skRect(rectToScreen(draft.bounds, view)), paint));
    }
}

// Magnifies the source point `spot` in a top corner, away from the finger.
function drawLoupe(canvas, scene, draft, spot, view, stage) {
    const left = { x: LOUPE_INSET, y: LOUPE_INSET };
    const isInTheWay = distance(toScreen(spot, view), left) < LOUPE_RADIUS + 50;
    const centre = isInTheWay ? { x: stage.width - LOUPE_INSET, y: LOUPE_INSET } : left;
    const scale = view.scale * LOUPE_ZOOM;
    const closer = { scale, x: centre.x - spot.x * scale, y: centre.y - spot.y * scale };
    const box = skRect(rectAround(centre, 2 * LOUPE_RADIUS, 2 * LOUPE_RADIUS));

    canvas.save();
    canvas.clipRRect({ rect: box, rx: LOUPE_RADIUS, ry: LOUPE_RADIUS }, ClipOp.Intersect, true);
    canvas.drawColor(Skia.Color(palette.charcoal));
    drawPhoto(canvas, scene, draft, closer);
    drawDraftOutline(canvas, draft, closer);
    canvas.restore();
    outlined(3, (paint) => canvas.drawOval(box, paint));
    outlined(1, (paint) => {
        canvas.drawLine(centre.x - 7, centre.y, centre.x + 7, centre.y, paint);
        canvas.drawLine(centre.x, centre.y - 7, centre.x, centre.y + 7, paint);
    });
}

// One frame of the Editor, in points. Nothing drawn here but the covers reaches an export.
export default function drawStage(canvas, { scene, view, touch, landed, tools }) {
    if (!scene.whole) {
        return;
    }
    const draft = touch.draft ?? landed;
    drawPhoto(canvas, scene, draft, view);
    if (tools.selected && touch.phase !== 'drawing') {
        drawHandles(
            canvas,
            (draft?.id === tools.selected.id ? draft : tools.selected).bounds,
            view,
        );
    } else {
        drawDraftOutline(canvas, draft, view);
    }
    if (touch.loupe) {
        drawLoupe(canvas, scene, draft, touch.loupe, view, tools.stage);
    }
}
