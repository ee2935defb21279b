'worklet';
import { skRect } from '../../../api/skia';
import { centreOf, rectAround } from '../../../editing/geometry';
import { palette } from '../../../styles/theme';

// The eyes and digits are lines, 8 points tall, so that a frame never waits for a font to load.
const OPEN_EYE = 'M0 4Q5 -2.5 10 4Q5 10.5 0 4ZM4 4A1 1 0 1 0 6 4A1 1 0 1 0 4 4';
const CLOSED_EYE = 'M0 2Q5 8 10 2M1.8 4L0.6 5.8M5 5V7.2M8.2 4L9.4 5.8';
const DIGITS = [
    'M2.5 0C-0.8 0 -0.8 8 2.5 8C5.8 8 5.8 0 2.5 0',
    'M1 1.4L3 0V8',
    'M0.2 2C0.3 -0.7 4.8 -0.7 4.7 2.2C4.6 4 1.8 6 0.2 8H5',
    'M0.3 1.5C1 -0.7 4.6 -0.4 4.6 1.9Q4.6 3.7 2.2 3.8Q4.9 3.9 4.9 5.9C4.9 8.5 0.7 8.7 0.1 6.3',
    'M3.8 8V0L0 5.8H5.3',
    'M4.6 0H1L0.5 3.9C2 2.4 4.9 3 4.9 5.5C4.9 8.4 0.9 8.7 0.2 6.5',
    'M4.6 1.2C3.2 -1 0.1 -0.2 0.1 4.6C0.1 9.2 4.9 8.7 4.9 5.6C4.9 2.6 0.8 2.4 0.2 5.2',
    'M0.1 0H4.9L1.8 8',
    'M2.5 3.7C-0.4 3.7 -0.4 0 2.5 0S5.4 3.7 2.5 3.7C-0.8 3.7 -0.8 8 2.5 8S5.8 3.7 2.5 3.7',
    'M0.4 6.8C1.8 9 4.9 8.2 4.9 3.4C4.9 -1.2 0.1 -0.7 0.1 2.4C0.1 5.4 4.2 5.6 4.8 2.8',
];
const EYE_WIDTH = 10;
const DIGIT_PITCH = 7;

// Hidden is a round raspberry badge with a closed eye; Visible a square mint one with an open eye.
export default function drawBadge(canvas, pens, badge, isHidden, number) {
    const digits = badge.hasNumber ? String(number).split('') : [];
    const width = EYE_WIDTH + (digits.length && 1 + digits.length * DIGIT_PITCH);
    const centre = centreOf(badge);
    const radius = isHidden ? badge.h / 2 : 2;
    const plate = { rect: skRect(rectAround(centre, width + 7, badge.h)), rx: radius, ry: radius };
    const ink = isHidden ? palette.white : palette.charcoal;

    canvas.drawRRect(plate, pens.fill(isHidden ? palette.raspberry : palette.mint));
    canvas.drawRRect(plate, pens.line(ink, 1));
    canvas.save();
    canvas.translate(centre.x - width / 2, centre.y - 4);
    canvas.drawPath(pens.path(isHidden ? CLOSED_EYE : OPEN_EYE), pens.lettering(ink));
    canvas.translate(EYE_WIDTH + 3, 0);
    for (const digit of digits) {
        canvas.drawPath(pens.path(DIGITS[digit]), pens.lettering(ink));
        canvas.translate(DIGIT_PITCH, 0);
    }
    canvas.restore();
}
