// The most manual regions that one photo may have, so that its edit always fits the storage.
export const MAX_REGIONS = 500;

// A stroke's points are whole multiples of 1 / POINT_STEPS of its box. That is finer than a screen
// can show, and lets a point be stored in four characters.
export const POINT_STEPS = 4000;
