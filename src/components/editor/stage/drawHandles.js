'worklet';
import { skRect } from '../../../api/skia';
import { frameOf, handlesOf, TURN } from '../../../editing/interaction/handles';
import { palette } from '../../../styles/theme';
import { drawTurned } from './drawOutlines';

const TURN_ARROW = 'M4.2 1.5A4.5 4.5 0 1 1 3.2 -3.2L5 -1.5M5 -4.5V-1.5H2';

function radiusOf(grip) {
    if (grip === TURN) {
        return 10;
    }
    return grip.x && grip.y ? 6 : 3.5;
}

export default function drawHandles(canvas, pens, shape, view, stage) {
    const frame = frameOf(shape, view);
    const thread = pens.line(palette.raspberry, 1.5);
    drawTurned(canvas, frame, shape.angle, () => canvas.drawRect(skRect(frame), thread));

    for (const { grip, at, stem } of handlesOf(shape, view, stage).reverse()) {
        if (stem) {
            canvas.drawLine(stem.x, stem.y, at.x, at.y, thread);
        }
        canvas.drawCircle(at.x, at.y, radiusOf(grip) + 2, pens.fill(palette.white));
        canvas.drawCircle(at.x, at.y, radiusOf(grip), pens.fill(palette.raspberry));
        if (grip === TURN) {
            canvas.save();
            canvas.translate(at.x, at.y);
            canvas.drawPath(pens.path(TURN_ARROW), pens.lettering(palette.white));
            canvas.restore();
        }
    }
}
