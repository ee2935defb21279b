'worklet';
import memoizeByObject from '../../utilities/memoizeByObject';
import { centreOf, inflate, overlaps, rectAround } from '../geometry';
import { toScreen } from '../viewport';

// A face's badge shows its state and number. It lies inside the face, so it can never make a missed
// neighbour look hidden, and it appears only once the zoom leaves it clear of every other face.

// In screen points.
const BADGE = { w: 34, h: 16 };
const EYE_ONLY = { w: 16, h: 14 };

// The narrowest face on screen that has a badge, and the narrowest whose badge has its number.
const NARROWEST_WITH_BADGE = 26;
const NARROWEST_WITH_NUMBER = 50;

// In a photo with more faces than this, hidden ones need more room before they have a badge.
export const CROWD = 8;
const NARROWEST_IN_CROWD = 36;

function badgeSpot({ bounds }) {
    const { x, y } = centreOf(bounds);
    return { x, y: y + 0.36 * Math.min(bounds.h, 1.3 * bounds.w) };
}

// The least scale at which a badge on `spot` clears one on `other`.
function scaleToClear(spot, other) {
    return Math.min(BADGE.w / Math.abs(spot.x - other.x), BADGE.h / Math.abs(spot.y - other.y));
}

// For each face, { spot, fromScale }: where its badge is in the photo, and from what zoom it shows.
export const planBadges = memoizeByObject((faces) =>
    faces.map((face) => {
        const spot = badgeSpot(face);
        const around = inflate(face.bounds, face.bounds.w / 2);
        const narrowest =
            face.enabled && faces.length > CROWD ? NARROWEST_IN_CROWD : NARROWEST_WITH_BADGE;
        const clearances = faces
            .filter((other) => other !== face && overlaps(other.bounds, around))
            .flatMap((other) => [centreOf(other.bounds), badgeSpot(other)])
            .map((other) => scaleToClear(spot, other));
        return { spot, fromScale: Math.max(narrowest / face.bounds.w, ...clearances) };
    }),
);

// The badge on screen as { x, y, w, h, hasNumber }, or null when it does not show.
export function badgeOnScreen(face, { spot, fromScale }, view) {
    if (view.scale < fromScale) {
        return null;
    }
    const hasNumber = face.bounds.w * view.scale >= NARROWEST_WITH_NUMBER;
    const { w, h } = hasNumber ? BADGE : EYE_ONLY;
    return { ...rectAround(toScreen(spot, view), w, h), hasNumber };
}
