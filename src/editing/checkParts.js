import min from 'lodash/min';
import partition from 'lodash/partition';
import range from 'lodash/range';
import { clamp, overlaps } from './geometry';
import { closestScale, fitView, openingView, visibleRect } from './viewport';

// "Check for missed faces" shows the photo part by part. These are the parts.

// The smallest face that was found is shown this many points wide. A missed one may be half that.
const JUDGED_WIDTH = 40;
const LEAST_ZOOM = 1.8;

// Neighbouring parts share this much of the stage, so a face on their border is whole in one of them.
const OVERLAP = 0.12;

// Nobody looks through more. A photo that would need more is zoomed less, though never less than
// it is when it opens.
const MOST_PARTS = 24;

// Where the photo starts on screen, for each part along one axis.
function offsetsAlong(length, room) {
    if (length <= room + 0.5) {
        return [(room - length) / 2];
    }
    const steps = Math.ceil((length - room) / (room * (1 - OVERLAP)));
    return range(steps + 1).map((step) => ((room - length) * step) / steps);
}

// Row by row from the top, each row starting where the last one ended.
function partsAt(scale, { width, height, photo }) {
    const columns = offsetsAlong(photo.width * scale, width);
    return offsetsAlong(photo.height * scale, height).flatMap((y, row) =>
        (row % 2 ? [...columns].reverse() : columns).map((x) => ({ scale, x, y })),
    );
}

// The views that together show the whole photo, close enough to judge its smallest face.
// Those with any of the `found` boxes come first, since missed faces tend to be near found ones.
export default function checkParts(found, stage) {
    const smallest = min(found.map((box) => box.w)) ?? Infinity;
    const least = Math.max(fitView(stage).scale * LEAST_ZOOM, openingView(stage).scale);
    let scale = clamp(JUDGED_WIDTH / smallest, least, closestScale(stage));
    while (scale > least && partsAt(scale, stage).length > MOST_PARTS) {
        scale = Math.max(least, scale * 0.9);
    }
    const showsFaces = (view) => found.some((box) => overlaps(box, visibleRect(view, stage)));
    return partition(partsAt(scale, stage), showsFaces).flat();
}
