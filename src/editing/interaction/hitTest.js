import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import { centreOf, distanceToRect, inflate, overlaps, turnPoint } from '../geometry';
import { distanceTo } from '../shapes';
import { toPhoto } from '../viewport';
import { badgeOnScreen, planBadges } from './badges';

// Which face or region lies under a finger. How far a finger is from a face is measured in that
// face's radii: 0 at its centre and 1 on its outline.

// Among other people, the rim of a cover may lie on somebody whom the search missed.
const REACH_IN_COMPANY = 0.85;

// A face on its own takes a tap from a little outside, but not from where a neighbour's would be.
const REACH_ALONE = 1.25;

// A tap this close is aimed at the face itself, and at nobody next to it.
const CORE = 0.55;

// A tap picks one of two overlapping faces only when it is this much closer to it.
const CLEAR_LEAD = 0.15;

function radiiFrom({ bounds, angle }, spot) {
    const centre = centreOf(bounds);
    const { x, y } = turnPoint(spot, centre, -angle);
    return 2 * Math.hypot((x - centre.x) / bounds.w, (y - centre.y) / bounds.h);
}

function reachOf(face, faces) {
    const around = inflate(face.bounds, face.bounds.w / 2);
    const hasCompany = faces.some((other) => other !== face && overlaps(other.bounds, around));
    return hasCompany ? REACH_IN_COMPANY : REACH_ALONE;
}

// The face at a screen point as { face, isCertain }, or null.
export function faceAt(faces, point, view) {
    const badged = planBadges(faces).findIndex((plan, index) => {
        const badge = badgeOnScreen(faces[index], plan, view);
        return badge && !distanceToRect(point, badge);
    });
    if (badged >= 0) {
        return { face: faces[badged], isCertain: true };
    }
    const spot = toPhoto(point, view);
    const [nearest, next] = sortBy(
        faces.map((face) => ({ face, away: radiiFrom(face, spot) })),
        'away',
    );
    if (!nearest || nearest.away > reachOf(nearest.face, faces)) {
        return null;
    }
    return { face: nearest.face, isCertain: !next || next.away - nearest.away >= CLEAR_LEAD };
}

// The face whose middle is at a point of the photo, or null.
export function faceCentredAt(faces, spot) {
    const nearest = minBy(faces, (face) => radiiFrom(face, spot));
    return nearest && radiiFrom(nearest, spot) <= CORE ? nearest : null;
}

// The region that a tap on this point of the photo selects: the newest one there, or the one under
// the selected one. A tap beside a region selects nothing, since it is meant to hide something new.
export function regionAt(regions, spot, selectedId) {
    const hits = regions.filter((region) => !distanceTo(region, spot)).reverse();
    const next = hits.findIndex((region) => region.id === selectedId) + 1;
    return hits[next % hits.length] ?? null;
}
