import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { intersect } from '../../editing/geometry';

const SAME_FACE = 0.3;
const INSIDE = 0.75;
const SURE = 0.9;
const CUT_WEIGHT = 0.01;

const areaOf = (box) => (box ? box.w * box.h : 0);

function likeness(a, b) {
    const shared = areaOf(intersect(a, b));
    return shared / (areaOf(a) + areaOf(b) - shared);
}

// Each box joins the best box that is like it. Whole boxes lead before those that a seam cut.
function gather(boxes) {
    const groups = [];
    for (const box of orderBy(boxes, ['isCut', 'confidence', areaOf], ['asc', 'desc', 'desc'])) {
        const group = groups.find(([leader]) => likeness(leader, box) > SAME_FACE);
        if (group) {
            group.push(box);
        } else {
            groups.push([box]);
        }
    }
    return groups;
}

// The group's weighted mean. Each level votes once, so two unsure ones add up to a face.
function blend(group) {
    const weightOf = (box) => box.confidence ** 2 * (box.isCut ? CUT_WEIGHT : 1);
    const mean = (key) => sumBy(group, (box) => box[key] * weightOf(box)) / sumBy(group, weightOf);
    const votes = uniqBy(orderBy(group, 'confidence', 'desc'), 'level');
    const doubt = votes.reduce((left, { confidence }) => left * (1 - confidence), 1);
    return { x: mean('x'), y: mean('y'), w: mean('w'), h: mean('h'), confidence: 1 - doubt };
}

// An ear or an eye, seen large, can pass for a face. A doubtful box never swallows a surer one.
const isPartOf = (box, larger) =>
    areaOf(intersect(box, larger)) > INSIDE * areaOf(box) &&
    larger.confidence >= Math.min(box.confidence, SURE);

// One box for each face of at least that confidence, from the boxes of every pass.
export default function mergeBoxes(boxes, leastConfidence) {
    const blended = gather(boxes).map(blend);
    const faces = [];
    for (const box of orderBy(blended, areaOf, 'desc')) {
        if (box.confidence >= leastConfidence && !faces.some((face) => isPartOf(box, face))) {
            faces.push(box);
        }
    }
    return faces;
}
