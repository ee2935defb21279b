import detector from '../../api/detector';
import { withLeeway } from './boxes';
import measureTilts from './measureTilts';
import secondOpinion from './secondOpinion';

// A close look hardly ever makes a face of a box that is fainter than this.
const WORTH_A_LOOK = 0.2;

// Gives merged boxes their final angle, confidence and size, from two close-ups: one to turn each box
// upright, and one to judge it. A detector without close-ups keeps its boxes as they are.
export default async function settleBoxes(photo, boxes, advance) {
    if (!detector.closeUps) {
        return boxes;
    }
    const { tilt, opinion } = detector.closeUps;
    const advanceHalf = (step) => advance(step / 2);
    const candidates = boxes.filter((box) => box.confidence >= WORTH_A_LOOK);
    const upright = await measureTilts(photo, candidates, tilt, advanceHalf);
    const judged = await secondOpinion(photo, upright, opinion, advanceHalf);
    return judged.map(withLeeway);
}
