import { coveredOutline, fillOutlines } from './paths';
import { BLACK } from './pictures';

const GREY = '#808080';

// The coat is this many pixels narrower than its cover, so that it does not tint the edge.
const INSET = 0.75;

function convexParts({ points, width }) {
    return width
        ? points.slice(1).map((end, index) => ({ points: [points[index], end], width }))
        : [{ points, width }];
}

// Where a smoothed path crosses itself, Skia and browsers leave a few pixels up to a quarter
// transparent. A convex part cannot cross itself, so in an export each gets a solid coat first.
export default function drawUndercoat(pen, covers) {
    for (const cover of covers.filter(({ isFace }) => !isFace)) {
        const ink = { colour: cover.style.type === 'bar' ? BLACK : GREY };
        for (const part of convexParts(coveredOutline(cover, INSET))) {
            fillOutlines(pen, [part], ink);
        }
    }
}
