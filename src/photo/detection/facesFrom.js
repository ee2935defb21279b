import { centreOf, overlaps, rectAround, rectOf } from '../../editing/geometry';
import { MIN_SIDE } from '../../editing/regions';
import mergeBoxes from './mergeBoxes';
import placeBox from './placeBox';

const LEAST_CONFIDENCE = 0.5;
const PADDING = 0.15;
const OVERHANG = 0.35;

// A detector boxes only what it sees of a face that the photo's edge cuts. An ellipse on that box
// would taper just where the face is widest, so the box is carried on past the edge.
function pastEdges(start, length, total) {
    const end = start + length;
    const overhang = OVERHANG * (Math.min(end, total) - Math.max(start, 0));
    const from = start <= 0 ? Math.min(start, -overhang) : start;
    const to = end >= total ? Math.max(end, total + overhang) : end;
    return [from, to - from];
}

function boundsOf(box, { width, height, preview }) {
    const [across, down] = [width / preview.width, height / preview.height];
    const [x, w] = pastEdges(box.x * across, box.w * across, width);
    const [y, h] = pastEdges(box.y * down, box.h * down, height);
    return rectAround(centreOf({ x, y, w, h }), w * (1 + 2 * PADDING), h * (1 + 2 * PADDING));
}

// The photo's faces, from the boxes that each pass found. Bounds are padded, in source pixels, and
// not clipped to the photo.
export default function facesFrom(photo, passes, results) {
    const boxes = passes.flatMap((pass, index) =>
        results[index].map((box) => placeBox(box, pass, photo.preview)),
    );
    return mergeBoxes(boxes, LEAST_CONFIDENCE)
        .filter((box) => overlaps(box, rectOf(photo.preview)))
        .map((box) => ({ bounds: boundsOf(box, photo), angle: 0, confidence: box.confidence }))
        .filter(({ bounds }) => Math.min(bounds.w, bounds.h) >= MIN_SIDE);
}
