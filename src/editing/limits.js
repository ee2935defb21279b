// The most manual regions that one photo may have, so that its edit always fits the storage.
export const MAX_REGIONS = 500;
