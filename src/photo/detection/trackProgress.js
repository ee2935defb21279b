import throttle from 'lodash/throttle';

const CHECK_EVERY_MS = 40;
// Each report draws the Editor again, on time that the search could use.
const LEAST_STEP = 0.08;

// Calls `onProgress({ share, faces })` when `sureFaces()` has grown or the search has moved well on.
// `faces` stays the same array until there are more: every pass moves the boxes a little, and covers
// that followed would tremble.
export default function trackProgress(sureFaces, onProgress) {
    let share = 0;
    let reported = { share, faces: [] };

    const check = throttle(() => {
        const faces = sureFaces();
        const hasMore = faces.length > reported.faces.length;
        if (hasMore || share >= reported.share + LEAST_STEP) {
            reported = { share, faces: hasMore ? faces : reported.faces };
            onProgress(reported);
        }
    }, CHECK_EVERY_MS);

    return {
        advance(step) {
            share = Math.min(1, share + step);
            check();
        },
        stop: check.cancel,
    };
}
