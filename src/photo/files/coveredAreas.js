import { inflate, intersect, overlaps, rectOf, roundOut } from '../../editing/geometry';
import { reachOf } from '../drawing/drawCovers';

// Room for a filter that samples just beyond a cover.
const MARGIN = 4;

// Whole-pixel rectangles, within the photo, that hold everything the covers read or paint.
export default function coveredAreas(size, covers) {
    const whole = rectOf(size);
    const areas = covers
        .map((cover) => roundOut(inflate(reachOf(cover), MARGIN)))
        .filter((area) => overlaps(area, whole))
        .map((area) => intersect(area, whole));
    const pixels = areas.reduce((sum, { w, h }) => sum + w * h, 0);
    return pixels > whole.w * whole.h ? [whole] : areas;
}
