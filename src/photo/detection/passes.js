// A pass is one picture for a detector: { centre, zoom, angle, mirrored, width, height }. It shows
// the photo about the source point `centre`, enlarged by `zoom`, turned anticlockwise by `angle`,
// and then perhaps mirrored.
import {
    boundsOf,
    centreOf,
    cornersOf,
    distanceToRect,
    overlaps,
    rectAround,
    rectOf,
    turnPoint,
} from '../../editing/geometry';
import { turnSides } from './boxes';
import split from './split';

// A box this near a seam, as a share of its own size, may be only part of a face.
const NEAR_SEAM = 0.05;

// The same for all tiles of a level.
export const levelKeyOf = ({ zoom, angle, mirrored, grey, network }) =>
    [zoom, angle, mirrored, grey, network].join();

function toSource({ x, y }, { centre, zoom, angle, mirrored, width, height }) {
    const across = ((x - width / 2) / zoom) * (mirrored ? -1 : 1);
    const down = (y - height / 2) / zoom;
    return turnPoint({ x: centre.x + across, y: centre.y + down }, centre, angle);
}

// The upright rectangle round what a pass shows, in source pixels.
const areaShownBy = (pass) =>
    boundsOf(cornersOf(rectOf(pass)).map((corner) => toSource(corner, pass)));

// The passes that show a whole copy at one level, in tiles of at most `side` that share `overlap`.
export function passesOver({ rect }, level, { side, overlap }) {
    const turned = boundsOf(cornersOf(rect, -level.angle));
    const zoomed = (length) => Math.max(1, Math.round(length * level.zoom));
    const whole = {
        ...level,
        centre: centreOf(rect),
        width: zoomed(turned.w),
        height: zoomed(turned.h),
    };
    const tiles = split(whole.height, side, overlap).flatMap(([y, height]) =>
        split(whole.width, side, overlap).map(([x, width]) => ({
            ...level,
            centre: toSource({ x: x + width / 2, y: y + height / 2 }, whole),
            width,
            height,
        })),
    );
    return tiles.filter((tile) => overlaps(areaShownBy(tile), rect));
}

const holds = (rect, point) => distanceToRect(point, rect) === 0;

// Whether the photo goes on just beside the box, where the pass or its copy has ended.
function touchesSeam(box, pass, copy, photo) {
    const { x, y } = centreOf(box);
    const [across, down] = [box.w, box.h].map((length) => length * (0.5 + NEAR_SEAM));
    const beside = [-1, 1].flatMap((way) => [
        { x: x + way * across, y },
        { x, y: y + way * down },
    ]);
    return beside.some((point) => {
        const source = toSource(point, pass);
        const isSeen = holds(rectOf(pass), point) && holds(copy.rect, source);
        return !isSeen && holds(rectOf(photo), source);
    });
}

// Takes a detector's box from a pass's pixels to the photo's.
export function placeBox(box, pass, copy, photo) {
    const { zoom, angle, mirrored, weight = 1 } = pass;
    const seen = rectAround(toSource(centreOf(box), pass), box.w / zoom, box.h / zoom);
    return {
        ...turnSides(seen, angle),
        angle: angle + (mirrored ? -box.angle : box.angle),
        confidence: box.confidence * weight,
        level: levelKeyOf(pass),
        isCut: touchesSeam(box, pass, copy, photo),
        copy,
    };
}
