import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import detector from '../../api/detector';
import { centreOf, clamp } from '../../editing/geometry';
import { areaOf, isSameFace } from './boxes';
import { SURE } from './mergeBoxes';
import scanPasses from './scanPasses';

// From this confidence on, an opinion's angle and box can be relied on.
const CLEAR_OPINION = 0.35;
// What a close-up saw at least faintly, and tilted by more than these radians, is shown again upright.
const FAINT_OPINION = 0.2;
const ASKEW = 0.3;
// A crowd or a pattern can give thousands of boxes.
const MOST_SURE = 20;
const MOST_DOUBTFUL = 100;

// What an opinion adds to a box's confidence. Seeing nothing takes 0.22 away, and an opinion of 0.57
// makes a face by itself.
const gainFrom = (confidence) => confidence * (0.7 + confidence) - 0.22;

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
    const isClear = strength >= CLEAR_OPINION;
    const settled = clamp(box.confidence + gainFrom(strength), 0, SURE);
    return {
        ...(isClear && strength > box.confidence ? opinion : box),
        angle: isClear ? opinion.angle : box.angle,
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

const isWorthAnotherLook = ([box, opinion]) =>
    opinion?.confidence >= FAINT_OPINION && Math.abs(opinion.angle - box.angle) > ASKEW;

// Has the detector's second network look closely at the boxes, to settle their confidence and
// measure their angles. With no second network they stay as they are. `advance` is called with each
// further share that is done.
export default async function secondOpinion(photo, boxes, advance) {
    const chosen = detector.closeUp ? worthALook(boxes) : [];
    const first = await lookAt(photo, chosen, () => advance(1 / chosen.length));
    const tilted = [...first].filter(isWorthAnotherLook).map(([, opinion]) => opinion);
    const second = await lookAt(photo, tilted);
    return boxes.map((box) => {
        const opinion = first.get(box);
        return first.has(box)
            ? reconsider(box, maxBy([opinion, second.get(opinion)], 'confidence'))
            : box;
    });
}
