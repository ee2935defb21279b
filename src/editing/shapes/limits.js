// No shape is made narrower than this many source pixels.
export const MIN_SIDE = 4;
