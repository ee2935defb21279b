import orderBy from 'lodash/orderBy';
import { areaOf } from './boxes';
import lookClosely from './lookClosely';

// The smaller faces of a crowd keep the angle of the level that found them.
const MOST_MEASURED = 24;
// From this confidence on, a close-up's angle can be relied on.
const CLEAR = 0.35;

// Gives the largest boxes the angle that their eyes and mouth have in a close-up. A box's `clarity` is
// how well those were seen, from 0 to 1.
export default async function measureTilts(photo, boxes, closeUp, advance) {
    const largest = orderBy(boxes, areaOf, 'desc').slice(0, MOST_MEASURED);
    const seen = await lookClosely(photo, largest, closeUp, advance);
    return boxes.map((box) => {
        const clarity = seen.get(box)?.confidence ?? 0;
        return { ...box, clarity, angle: clarity >= CLEAR ? seen.get(box).angle : box.angle };
    });
}
