import detector from '../../api/detector';
import facesFrom from './facesFrom';
import planPasses from './planPasses';
import scanPasses from './scanPasses';

// Resolves with [{ bounds, angle, confidence }], or rejects if the detector fails or takes too
// long. Meanwhile `onProgress` is given the `share` that is done and the `faces` found so far.
export default async function detectFaces(photo, onProgress) {
    const passes = planPasses(photo.preview, detector.levels);
    const report = (results, share) =>
        onProgress?.({ share, faces: facesFrom(photo, passes, results) });
    return facesFrom(photo, passes, await scanPasses(photo.preview, passes, report));
}
