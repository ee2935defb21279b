import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import detector from '../../api/detector';
import { centreOf, clamp } from '../../editing/geometry';
import { areaOf, isSameFace } from './boxes';
import { SURE } from './mergeBoxes';
import scanPasses from './scanPasses';

// From this confidence on, an opinion's angle can be relied on, and from the next its box too.
const CLEAR_OPINION = 0.35;
const STRONG_OPINION = 0.46;
// A crowd or a pattern can give thousands of boxes.
const MOST_SURE = 20;
const MOST_DOUBTFUL = 100;

// What an opinion adds to a box's confidence. The second network overlooks blurred faces and half
// believes in hands, so only a strong opinion counts for much: one of 0.58 makes a face by itself.
const gainFrom = (strength) => 0.6 * strength + 2.6 * Math.max(0, strength - STRONG_OPINION) - 0.13;

function closeUpOf(box) {
    const { side, face } = detector.closeUp;
    const zoom = face / Math.max(box.w, box.h);
    return {
        centre: centreOf(box),
        zoom,
        angle: box.angle,
        width: side,
        height: side,
        secondNetwork: true,
    };
}

// Maps each box to the box that the second network sees there, if any.
async function lookAt(photo, boxes, onPass) {
    const opinions = new Map();
    for (const group of Object.values(groupBy(boxes, 'copy.name'))) {
        const results = await scanPasses(photo, group[0].copy, group.map(closeUpOf), onPass);
        group.forEach((box, index) => {
            const matches = results[index].filter((seen) => isSameFace(box, seen));
            opinions.set(box, maxBy(matches, 'confidence'));
        });
    }
    return opinions;
}

function reconsider(box, opinion) {
    const strength = opinion?.confidence ?? 0;
    const settled = clamp(box.confidence + gainFrom(strength), 0, SURE);
    return {
        ...(strength > Math.max(STRONG_OPINION, box.confidence) ? opinion : box),
        angle: strength >= CLEAR_OPINION ? opinion.angle : box.angle,
        confidence: box.confidence >= SURE ? box.confidence : settled,
    };
}

// The largest sure faces, for their angles, and the likeliest of the rest.
function worthALook(boxes) {
    const [sure, doubtful] = partition(boxes, (box) => box.confidence >= SURE);
    return [
        ...orderBy(sure, areaOf, 'desc').slice(0, MOST_SURE),
        ...orderBy(doubtful, 'confidence', 'desc').slice(0, MOST_DOUBTFUL),
    ];
}

// Has the detector's second network look closely at the boxes, to settle their confidence and
// measure their angles. With no second network they stay as they are. `advance` is called with each
// further share that is done.
export default async function secondOpinion(photo, boxes, advance) {
    const chosen = detector.closeUp ? worthALook(boxes) : [];
    const opinions = await lookAt(photo, chosen, () => advance(1 / chosen.length));
    return boxes.map((box) => (opinions.has(box) ? reconsider(box, opinions.get(box)) : box));
}
