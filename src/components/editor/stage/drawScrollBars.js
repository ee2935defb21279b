'worklet';
import { clamp } from '../../../editing/geometry';
import { palette } from '../../../styles/theme';

const INSET = 6;
const SHORTEST = 16;

// Where a bar starts and ends along the stage, or null when all of the photo's length shows.
function barAlong(offset, length, room) {
    if (length <= room + 1) {
        return null;
    }
    const track = room - 2 * INSET;
    const size = Math.max(SHORTEST, (track * room) / length);
    const start = INSET + (track - size) * clamp(-offset / (length - room), 0, 1);
    return [start, start + size];
}

// Shows which part of a zoomed photo is in view.
export default function drawScrollBars(canvas, pens, view, { width, height, photo }) {
    const across = barAlong(view.x, photo.width * view.scale, width);
    const down = barAlong(view.y, photo.height * view.scale, height);
    for (const paint of pens.twoTone(4, palette.mint)) {
        if (across) {
            canvas.drawLine(across[0], height - INSET, across[1], height - INSET, paint);
        }
        if (down) {
            canvas.drawLine(width - INSET, down[0], width - INSET, down[1], paint);
        }
    }
}
