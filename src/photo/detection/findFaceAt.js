import maxBy from 'lodash/maxBy';
import detector from '../../api/detector';
import { centreOf, intersect, rectAround, rectOf, roundOut } from '../../editing/geometry';
import { PREVIEW_SIDE } from '../files/limits';
import { withLeeway } from './boxes';
import { previewOf, scaleOf, sectionOf } from './copies';
import facesFrom from './facesFrom';
import mergeBoxes from './mergeBoxes';
import scanPasses from './scanPasses';
import withSections from './withSections';

// Each look expects a face of `share` times the guessed side, tilted by `degrees`.
const LOOKS = [
    ...[0.25, 0.45, 0.8, 1.4].map((share) => ({ share, degrees: 0 })),
    ...[-90, -40, 40, 90].map((degrees) => ({ share: 0.8, degrees })),
];
// A look is this many times as wide as the face that it expects.
const LOOK_SPAN = 4;
// The user says that a face is there, so much less is asked than of the search.
const LEAST_CONFIDENCE = 0.1;
// The rim of a box may lie over a neighbour, so a tap counts only within this share of it.
const INNER_SHARE = 0.85;

function isOn(box, point) {
    const centre = centreOf(box);
    return (
        Math.hypot((point.x - centre.x) / box.w, (point.y - centre.y) / box.h) <= INNER_SHARE / 2
    );
}

// The preview if it shows such a face well, or else a section round the point.
function copyAround(photo, point, side) {
    const preview = previewOf(photo);
    if (scaleOf(preview) === 1 || side * scaleOf(preview) >= detector.easyFace) {
        return preview;
    }
    const reach = LOOK_SPAN * maxBy(LOOKS, 'share').share * side;
    const rect = intersect(roundOut(rectAround(point, reach, reach)), rectOf(photo));
    return rect ? sectionOf(rect, Math.min(1, PREVIEW_SIDE / Math.max(rect.w, rect.h))) : preview;
}

// Looks closely at a source point, where a padded face is guessed to be `side` pixels wide.
// Resolves with the face that holds the point, as { bounds, angle, confidence }, or with null.
export default async function findFaceAt(photo, point, side) {
    const passes = LOOKS.map(({ share, degrees }) => ({
        centre: point,
        zoom: detector.easyFace / (share * side),
        angle: (degrees * Math.PI) / 180,
        mirrored: false,
        width: LOOK_SPAN * detector.easyFace,
        height: LOOK_SPAN * detector.easyFace,
    }));
    const results = await withSections(photo, async (cut) => {
        const [copy] = await cut([copyAround(photo, point, side)]);
        return scanPasses(photo, copy, passes);
    });
    const boxes = mergeBoxes(results.flat()).filter((box) => isOn(box, point));
    return maxBy(facesFrom(photo, boxes.map(withLeeway), LEAST_CONFIDENCE), 'confidence') ?? null;
}
