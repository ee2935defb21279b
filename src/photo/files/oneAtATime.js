import pLimit from 'p-limit';

// Imports, zooms, exports and clean-ups take turns, so that only one full-size photo is ever in memory and
// nothing is deleted, or written back, under another's feet.
export default pLimit(1);
