// Settles the confidence of doubtful boxes. Each piece of evidence multiplies a box's odds of being
// taken for a face. docs/detection.md says what the numbers were tuned on.
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import { centreOf } from '../../editing/geometry';
import { areaOf } from './boxes';
import lookClosely from './lookClosely';
import { SURE } from './mergeBoxes';

// A crowd or a pattern can give thousands of boxes.
const MOST_LOOKED_AT = 80;

// An opinion of this confidence changes nothing. Seeing nothing counts as the faintest one.
const NEUTRAL_OPINION = 0.22;
const FAINTEST_OPINION = 0.04;

const opinionFactor = (confidence) =>
    Math.sqrt((FAINTEST_OPINION + confidence) / (FAINTEST_OPINION + NEUTRAL_OPINION));

// Hands and cloth can look a little like eyes and a mouth, so only very clear ones count. They
// outweigh an opinion that is blind to the face, as it can be in coloured light.
const clarityFactor = ({ clarity }) => Math.exp(10 * Math.max(0, clarity - 0.4));

// Below this size in source pixels a face is ever harder to recognise, so it takes more evidence.
const RECOGNISABLE = 40;

const sizeFactor = (box) => Math.min(1, Math.sqrt(areaOf(box)) / RECOGNISABLE) ** 1.5;

// People who stand together have heads of a like size at a like height.
function rowFactor(box, sure) {
    const isInRow = (face) =>
        Math.max(face.h / box.h, box.h / face.h) < 1.5 &&
        Math.abs(centreOf(face).y - centreOf(box).y) < 1.3 * box.h;
    return (1 + sure.filter(isInRow).length) ** 0.65;
}

export default async function secondOpinion(photo, boxes, closeUp, advance) {
    const [sure, doubtful] = partition(boxes, (box) => box.confidence >= SURE);
    const likeliest = orderBy(doubtful, 'confidence', 'desc').slice(0, MOST_LOOKED_AT);
    const seen = await lookClosely(photo, likeliest, closeUp, advance);

    function reconsider(box) {
        const opinion = seen.has(box) ? (seen.get(box)?.confidence ?? 0) : NEUTRAL_OPINION;
        const factor =
            opinionFactor(opinion) * clarityFactor(box) * sizeFactor(box) * rowFactor(box, sure);
        const odds = (factor * box.confidence) / (1 - box.confidence);
        return { ...box, confidence: Math.min(SURE, odds / (1 + odds)) };
    }
    return [...sure, ...doubtful.map(reconsider)];
}
