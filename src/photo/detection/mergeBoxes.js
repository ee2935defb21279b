import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { areaOf, isSameFace, sharedArea } from './boxes';

// From this confidence on, a box is a face without a second opinion.
export const SURE = 0.9;
// A box is part of a larger face when more than this share of it lies inside.
const PART_INSIDE = 0.75;
const DOUBTFUL_PART_INSIDE = 0.5;
const CUT_WEIGHT = 0.01;

// Each box joins the best box of the same face. Whole boxes lead before those that a seam cut.
function groupByFace(boxes) {
    const groups = [];
    for (const box of orderBy(boxes, ['isCut', 'confidence', areaOf], ['asc', 'desc', 'desc'])) {
        const group = groups.find((each) => isSameFace(each[0], box));
        if (group) {
            group.push(box);
        } else {
            groups.push([box]);
        }
    }
    return groups;
}

// The group's weighted mean. Each level votes once, so two unsure ones add up to a face.
function average(group) {
    const weightOf = (box) => box.confidence ** 2 * (box.isCut ? CUT_WEIGHT : 1);
    const mean = (key) => sumBy(group, (box) => box[key] * weightOf(box)) / sumBy(group, weightOf);
    const votes = uniqBy(orderBy(group, 'confidence', 'desc'), 'level');
    const doubt = votes.reduce((left, { confidence }) => left * (1 - confidence), 1);
    const [x, y, w, h] = ['x', 'y', 'w', 'h'].map(mean);
    return { ...group[0], x, y, w, h, confidence: 1 - doubt };
}

export const averageByFace = (boxes) => groupByFace(boxes).map(average);

// An ear or an eye, seen large, can pass for a face. Only a face as sure as the part removes it.
function isPartOf(box, larger) {
    const inside = box.confidence < SURE ? DOUBTFUL_PART_INSIDE : PART_INSIDE;
    return (
        larger.confidence >= Math.min(box.confidence, SURE) &&
        sharedArea(box, larger) > inside * areaOf(box)
    );
}

function withoutParts(boxes) {
    const wholes = [];
    for (const box of orderBy(boxes, areaOf, 'desc')) {
        if (!wholes.some((whole) => isPartOf(box, whole))) {
            wholes.push(box);
        }
    }
    return wholes;
}

// The surest box of each face. A second opinion can move a doubtful box onto a known face.
export const withoutDoubles = (boxes) => withoutParts(groupByFace(boxes).map(([surest]) => surest));

// One box for each possible face, from the boxes of every pass.
export default function mergeBoxes(boxes) {
    return withoutParts(averageByFace(boxes));
}
