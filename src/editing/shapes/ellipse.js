'worklet';
import { centreOf, clamp, rectAround, turnPoint } from '../geometry';
import boxed from './boxed';

// The outline is a polygon whose corners stand at most this many pixels outside the ellipse.
const ROUNDNESS = 0.2;
const FEWEST_SIDES_A_QUARTER = 8;
const MOST_SIDES_A_QUARTER = 128;

const NEAREST_POINT_STEPS = 4;

function extent({ bounds, angle = 0 }) {
    const cos = Math.cos(angle);
    const sin = Math.sin(angle);
    const { w, h } = bounds;
    return rectAround(centreOf(bounds), Math.hypot(w * cos, h * sin), Math.hypot(w * sin, h * cos));
}

// Each side of the polygon is a tangent moved out by the margin, so it never cuts into the ellipse.
function outline({ bounds, angle }, margin) {
    const centre = centreOf(bounds);
    const a = bounds.w / 2;
    const b = bounds.h / 2;
    const wanted = (Math.PI / 4) * Math.sqrt((Math.max(a, b) + margin) / (2 * ROUNDNESS));
    const count = 4 * clamp(Math.ceil(wanted), FEWEST_SIDES_A_QUARTER, MOST_SIDES_A_QUARTER);

    // A side faces along the unit vector (x, y), and is `away` from the centre.
    const sides = Array.from({ length: count }, (_, index) => {
        const turn = (2 * Math.PI * index) / count;
        const x = b * Math.cos(turn);
        const y = a * Math.sin(turn);
        const length = Math.hypot(x, y);
        return { x: x / length, y: y / length, away: (a * b) / length + margin };
    });
    const points = sides.map((side, index) => {
        const next = sides[(index + 1) % count];
        const cross = side.x * next.y - side.y * next.x;
        const corner = {
            x: centre.x + (side.away * next.y - next.away * side.y) / cross,
            y: centre.y + (next.away * side.x - side.away * next.x) / cross,
        };
        return turnPoint(corner, centre, angle);
    });
    return { points, width: 0 };
}

// There is no formula for the nearest point of an ellipse. Each step treats the rim near the last
// guess as a circle, and takes the nearest point of that.
function distance({ bounds, angle }, point) {
    const centre = centreOf(bounds);
    const level = turnPoint(point, centre, -angle);
    const x = Math.abs(level.x - centre.x);
    const y = Math.abs(level.y - centre.y);
    const a = bounds.w / 2;
    const b = bounds.h / 2;
    if (Math.hypot(x / a, y / b) <= 1) {
        return 0;
    }
    let cos = Math.SQRT1_2;
    let sin = Math.SQRT1_2;
    for (let step = 0; step < NEAREST_POINT_STEPS; step++) {
        const circleX = ((a * a - b * b) * cos ** 3) / a;
        const circleY = ((b * b - a * a) * sin ** 3) / b;
        const radius = Math.hypot(a * cos - circleX, b * sin - circleY);
        const share = radius / Math.hypot(x - circleX, y - circleY);
        const across = clamp((circleX + (x - circleX) * share) / a, 0, 1);
        const down = clamp((circleY + (y - circleY) * share) / b, 0, 1);
        const length = Math.hypot(across, down);
        cos = across / length;
        sin = down / length;
    }
    return Math.hypot(x - a * cos, y - b * sin);
}

const ellipse = {
    ...boxed,
    name: 'Oval',
    hasSoftEdge: true,

    fillsExtent: () => false,
    extent,
    outline,
    distance,
};

export default ellipse;
