'worklet';
import { ClipOp, Skia } from '@shopify/react-native-skia';
import { skRect } from '../../../api/skia';
import { distance, rectAround } from '../../../editing/geometry';
import { toScreen } from '../../../editing/viewport';
import { palette } from '../../../styles/theme';

const RADIUS = 52;
const ZOOM = 2.5;
const INSET = RADIUS + 8;
const TOAST_ROOM = 68;

// Magnifies the source point `spot` in a top corner, away from the finger and below any toast.
// `drawAt(view)` draws the photo.
export default function drawLoupe(canvas, pens, spot, { view, stage, hasToast }, drawAt) {
    const left = { x: INSET, y: INSET + (hasToast ? TOAST_ROOM : 0) };
    const isInTheWay = distance(toScreen(spot, view), left) < RADIUS + 50;
    const centre = isInTheWay ? { ...left, x: stage.width - INSET } : left;
    const scale = view.scale * ZOOM;
    const box = skRect(rectAround(centre, 2 * RADIUS, 2 * RADIUS));

    canvas.save();
    canvas.clipRRect({ rect: box, rx: RADIUS, ry: RADIUS }, ClipOp.Intersect, true);
    canvas.drawColor(Skia.Color(palette.charcoal));
    drawAt({ scale, x: centre.x - spot.x * scale, y: centre.y - spot.y * scale });
    canvas.restore();
    pens.twoTone(3).forEach((paint) => canvas.drawOval(box, paint));
    for (const paint of pens.twoTone(1)) {
        canvas.drawLine(centre.x - 7, centre.y, centre.x + 7, centre.y, paint);
        canvas.drawLine(centre.x, centre.y - 7, centre.x, centre.y + 7, paint);
    }
}
