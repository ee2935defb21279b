import { EDGE } from '../../editing/covers';
import { coveredOutline, fillOutlines } from './paths';
import { BLACK } from './pictures';

const GREY = '#808080';

function convexParts({ points, width }) {
    return width
        ? points.slice(1).map((end, index) => ({ points: [points[index], end], width }))
        : [{ points, width }];
}

// Where a smoothed path crosses itself, Skia and browsers leave a few pixels up to a quarter
// transparent. A convex part cannot cross itself, so in an export each gets a solid coat first. The coat
// is narrower than the cover, and does not tint its edge.
export default function drawUndercoat(pen, covers) {
    for (const cover of covers.filter(({ isFace }) => !isFace)) {
        const ink = { colour: cover.style.type === 'bar' ? BLACK : GREY };
        for (const part of convexParts(coveredOutline(cover, EDGE / 2))) {
            fillOutlines(pen, [part], ink);
        }
    }
}
