import { centreOf, overlaps, rectAround, rectOf, shorterSide } from '../../editing/geometry';
import { MIN_SIDE, paintsOn } from '../../editing/shapes';
import { turnSides } from './boxes';
import { withoutDoubles } from './mergeBoxes';

const PADDING = 0.15;
const OVERHANG = 0.35;
// A measured tilt is about this uncertain, so a face within it of a quarter turn is given that turn.
const ANGLE_ERROR = 0.35;
// The box of a face at 45° is square, and shorter than the face is from brow to chin.
const DIAGONAL_STRETCH = 0.08;

// A detector boxes only what it sees of a face that the photo's edge cuts. An ellipse on that box
// would taper just where the face is widest, so the box is carried on past the edge.
function pastEdges(start, length, total) {
    const end = start + length;
    const overhang = OVERHANG * (Math.min(end, total) - Math.max(start, 0));
    const from = start <= 0 ? Math.min(start, -overhang) : start;
    const to = end >= total ? Math.max(end, total + overhang) : end;
    return [from, to - from];
}

function steadyAngle(measured) {
    const angle = Math.atan2(Math.sin(measured), Math.cos(measured));
    const quarter = (Math.PI / 2) * Math.floor(angle / (Math.PI / 2) + 0.5);
    return Math.abs(angle - quarter) < ANGLE_ERROR ? quarter : angle;
}

function faceFrom(box, photo) {
    const [x, w] = pastEdges(box.x, box.w, photo.width);
    const [y, h] = pastEdges(box.y, box.h, photo.height);
    const angle = steadyAngle(box.angle);
    const turned = turnSides({ x, y, w, h }, angle);
    const length = turned.h * (1 + DIAGONAL_STRETCH * Math.abs(Math.sin(2 * angle)));
    const padded = (side) => side * (1 + 2 * PADDING);
    const bounds = rectAround(centreOf(turned), padded(turned.w), padded(length));
    return { bounds, angle, confidence: box.confidence };
}

// The faces of at least that confidence among merged boxes. Bounds are padded, in source pixels,
// and not clipped to the photo.
export default function facesFrom(photo, boxes, leastConfidence) {
    return withoutDoubles(boxes.filter((box) => box.confidence >= leastConfidence))
        .filter((box) => overlaps(box, rectOf(photo)))
        .map((box) => faceFrom(box, photo))
        .filter((face) => shorterSide(face.bounds) >= MIN_SIDE)
        .filter((face) => paintsOn({ kind: 'ellipse', ...face }, photo));
}
