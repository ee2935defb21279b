'worklet';
import { ClipOp } from '@shopify/react-native-skia';
import { scoped, skRect } from '../../../api/skia';
import {
    atLeast,
    centreOf,
    inflate,
    overlaps,
    rectOf,
    shorterSide,
} from '../../../editing/geometry';
import { badgeOnScreen, CROWD } from '../../../editing/interaction/badges';
import { rectToScreen } from '../../../editing/viewport';
import { pathOf } from '../../../photo/drawing/paths';
import { palette } from '../../../styles/theme';
import drawBadge from './drawBadge';

// Widths on screen, in points. Below the first a hidden face's line is thin, and in a crowd faint.
// Below the second a hidden face in a crowd has no line.
const SMALL_FACE = 36;
const TINY_FACE = 10;

// A visible face's box is never smaller than this, so that it stands out at any zoom.
const SMALLEST_VISIBLE_BOX = 16;

const FAINT_LINE = 'rgba(255, 255, 255, 0.7)';

// Runs `draw()` on a canvas that is turned by `angle` about the centre of `box`.
export function drawTurned(canvas, box, angle, draw) {
    if (!angle) {
        draw();
        return;
    }
    const { x, y } = centreOf(box);
    canvas.save();
    canvas.rotate((angle * 180) / Math.PI, x, y);
    draw();
    canvas.restore();
}

function hiddenFacePaints(pens, width, isCrowd) {
    if (width >= SMALL_FACE) {
        return pens.twoTone(isCrowd ? 1 : 2);
    }
    if (!isCrowd) {
        return pens.twoTone(1);
    }
    return width < TINY_FACE ? [] : [pens.line(FAINT_LINE, 1)];
}

// Hidden is a solid ellipse, and Visible a dashed box that lies over all of those. While the user judges
// the picture, in the check or the style sheet, only visible faces are marked.
export function drawFaces(canvas, pens, { faces, badges, mode, isStyling, draft, view, stage }) {
    const inView = faces
        .map((face, index) => ({ face, index, box: rectToScreen(face.bounds, view) }))
        .filter(({ face }) => !face.enabled || !(mode === 'check' || isStyling))
        .filter(
            ({ face, box }) =>
                face.id !== draft?.id && overlaps(inflate(box, box.w), rectOf(stage)),
        );

    canvas.save();
    canvas.clipRect(skRect(rectToScreen(rectOf(stage.photo), view)), ClipOp.Intersect, false);
    for (const { face, box } of inView.filter((each) => each.face.enabled)) {
        const paints = hiddenFacePaints(pens, box.w, faces.length > CROWD);
        const inside = skRect(inflate(box, -(paints[0]?.getStrokeWidth() ?? 0) / 2));
        drawTurned(canvas, box, face.angle, () =>
            paints.forEach((paint) => canvas.drawOval(inside, paint)),
        );
    }
    canvas.restore();
    for (const { face, box } of inView.filter((each) => !each.face.enabled)) {
        drawTurned(canvas, box, face.angle, () =>
            pens
                .twoTone(2.5, palette.mint, 7)
                .forEach((paint) =>
                    canvas.drawRect(skRect(atLeast(box, SMALLEST_VISIBLE_BOX)), paint),
                ),
        );
    }
    for (const { face, index } of inView) {
        const badge = badgeOnScreen(face, badges[index], view);
        if (badge) {
            drawBadge(canvas, pens, badge, face.enabled, index + 1);
        }
    }
}

// A thin line just inside a shape. Outside, it would make the bare pixels under it look covered.
export function drawShapeOutline(canvas, pens, shape, view) {
    const inset = 1 / view.scale;
    if (shorterSide(shape.bounds) < 4 * inset) {
        return;
    }
    canvas.save();
    canvas.translate(view.x, view.y);
    canvas.scale(view.scale, view.scale);
    scoped((own) => {
        const path = own(pathOf({ ...shape, bounds: inflate(shape.bounds, -inset) }));
        canvas.drawPath(path, pens.line(palette.scrim, 2 / view.scale));
        canvas.drawPath(path, pens.line(FAINT_LINE, 1 / view.scale));
    });
    canvas.restore();
}

// The face that a tap on bare photo offers to add: a dashed ellipse with a plus.
export function drawOffer(canvas, pens, { bounds }, view) {
    const box = atLeast(rectToScreen(bounds, view), 24);
    const { x, y } = centreOf(box);
    pens.twoTone(2, palette.white, 5).forEach((paint) => canvas.drawOval(skRect(box), paint));
    for (const paint of pens.twoTone(2)) {
        canvas.drawLine(x - 5, y, x + 5, y, paint);
        canvas.drawLine(x, y - 5, x, y + 5, paint);
    }
}
