// Settles the confidence of doubtful boxes. Each piece of evidence multiplies a box's odds of being
// taken for a face. docs/detection.md says what the numbers were tuned on.
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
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

// A small box is seldom somebody who could be recognised, so it takes more evidence. Large photos
// have less detail to a pixel: small is under 40 px in 0.75 MP, and under 80 px in 12 MP.
function sizeFactor(box, { width, height }) {
    const small = 40 * ((width * height) / 0.75e6) ** 0.25;
    return Math.min(1, Math.sqrt(areaOf(box)) / small) ** 1.5;
}

// People who stand together have heads of a like size at a like height. A face counts for less the
// further above or below the box it is, but always for something, as children stand lower.
function companyFactor(box, sure) {
    const alike = sure.filter((face) => Math.max(face.h / box.h, box.h / face.h) < 1.5);
    const headsApart = (face) => (centreOf(face).y - centreOf(box).y) / box.h;
    const company = sumBy(alike, (face) => 1 / (1 + headsApart(face) ** 2));
    return (1 + company) ** 0.65;
}

const oddsOf = ({ confidence }) => confidence / (1 - confidence);

// Whether the box is a face whatever a close look shows, so that it need not wait for one.
export const isBeyondDoubt = (box, photo) =>
    box.confidence >= SURE || oddsOf(box) * opinionFactor(0) * sizeFactor(box, photo) >= 1;

export default async function secondOpinion(photo, boxes, closeUp, advance) {
    const [sure, doubtful] = partition(boxes, (box) => box.confidence >= SURE);
    const likeliest = orderBy(doubtful, 'confidence', 'desc').slice(0, MOST_LOOKED_AT);
    const seen = await lookClosely(photo, likeliest, closeUp, advance);

    function reconsider(box) {
        const opinion = seen.has(box) ? (seen.get(box)?.confidence ?? 0) : NEUTRAL_OPINION;
        const factor =
            opinionFactor(opinion) *
            clarityFactor(box) *
            sizeFactor(box, photo) *
            companyFactor(box, sure);
        const odds = oddsOf(box) * factor;
        return { ...box, confidence: Math.min(SURE, odds / (1 + odds)) };
    }
    return [...sure, ...doubtful.map(reconsider)];
}
