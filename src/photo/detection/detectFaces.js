import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';
import detector from '../../api/detector';
import facesFrom from './facesFrom';
import mergeBoxes, { SURE } from './mergeBoxes';
import { passesOver } from './passes';
import planRounds, { finestZoomOf } from './planRounds';
import scanPasses from './scanPasses';
import { isBeyondDoubt } from './secondOpinion';
import settleBoxes from './settleBoxes';
import trackProgress from './trackProgress';
import withSections from './withSections';

const LEAST_CONFIDENCE = 0.5;
// Whether another round follows is not known until a round ends, so each one fills this share of
// what is left of the progress.
const ROUND_SHARE = 0.6;

// Faces near the smallest that a round could see suggest smaller ones. It takes one sure face, or
// several doubtful ones.
function suggestsSmallerFaces(boxes, round) {
    const isSmall = ({ w, h }) => Math.max(w, h) * finestZoomOf(round) < detector.easyFace;
    return sumBy(mergeBoxes(boxes).filter(isSmall), 'confidence') >= SURE;
}

// Adds what it finds to `boxes`, and calls `advance` with each further share that is done.
async function search(photo, cut, boxes, advance) {
    const rounds = planRounds(photo, detector);
    let left = 1;
    for (const [index, round] of rounds.entries()) {
        if (round.isOptional && !suggestsSmallerFaces(boxes, rounds[index - 1])) {
            break;
        }
        for (const copy of await cut(round.copies)) {
            const passes = round.levels.flatMap((level) =>
                passesOver(copy, level, level.tile ?? detector.tile),
            );
            const step = (left * ROUND_SHARE) / (round.copies.length * passes.length);
            await scanPasses(photo, copy, passes, (found) => {
                boxes.push(...found);
                advance(step);
            });
        }
        left *= 1 - ROUND_SHARE;
    }
    const settled = await settleBoxes(photo, mergeBoxes(boxes), (step) => advance(left * step));
    return facesFrom(photo, settled, LEAST_CONFIDENCE);
}

// Resolves with [{ bounds, angle, confidence }], or rejects if the detector fails or hangs.
// Until then `onProgress` is given the `share` that is done, and the sure `faces` so far.
export default async function detectFaces(photo, onProgress = noop) {
    const boxes = [];
    const sureFaces = memoize(
        () => {
            const sure = mergeBoxes(boxes).filter((box) => isBeyondDoubt(box, photo));
            return facesFrom(photo, sure, LEAST_CONFIDENCE);
        },
        () => boxes.length,
    );
    const progress = trackProgress(sureFaces, onProgress);
    detector.warmUp();
    try {
        return await withSections(photo, (cut) => search(photo, cut, boxes, progress.advance));
    } finally {
        progress.stop();
    }
}
