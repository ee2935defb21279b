import minBy from 'lodash/minBy';
import { centreOf, intersect, rectAround, rectOf, roundOut } from '../../editing/geometry';
import facesFrom from './facesFrom';
import scanPasses from './scanPasses';

const LOOK_SIDE = 384;
// How much of the photo each look takes in, in guessed sides.
const SPANS = [0.75, 1.5, 3, 6];

// 0 at the ellipse's centre, and 1 on its outline.
function offCentre({ bounds }, point) {
    const centre = centreOf(bounds);
    return 2 * Math.hypot((point.x - centre.x) / bounds.w, (point.y - centre.y) / bounds.h);
}

// Looks closely at a source point, where a padded face is guessed to be `side` pixels wide.
// Resolves with the face that holds the point, as { bounds, angle, confidence }, or with null.
export default async function findFaceAt(photo, point, side) {
    const { preview } = photo;
    const scale = preview.width / photo.width;
    const centre = { x: point.x * scale, y: point.y * scale };
    const passes = SPANS.flatMap((span, level) => {
        const reach = span * side * scale;
        const area = intersect(roundOut(rectAround(centre, reach, reach)), rectOf(preview));
        const scaled = (length) => Math.ceil((length * LOOK_SIDE) / Math.ceil(reach));
        return area
            ? [{ level, area, width: scaled(area.w), height: scaled(area.h), turns: 0 }]
            : [];
    });
    const faces = facesFrom(photo, passes, await scanPasses(preview, passes));
    const holders = faces.filter((face) => offCentre(face, point) <= 1);
    return minBy(holders, (face) => offCentre(face, point)) ?? null;
}
