// How a browser draws each of Skia's path verbs, by the verb's number.
const VERBS = [
    (path, values) => path.moveTo(...values),
    (path, values) => path.lineTo(...values),
    (path, values) => path.quadraticCurveTo(...values),
    conicTo,
    (path, values) => path.bezierCurveTo(...values),
    (path) => path.closePath(),
];

// A browser has no conics. On a quarter circle, this cubic lies outside by 0.03% of the radius at most.
function conicTo(path, [controlX, controlY, x, y, weight], [fromX, fromY]) {
    const pull = (4 * weight) / (3 * (1 + weight));
    const pulled = (end, control) => end + pull * (control - end);
    path.bezierCurveTo(
        pulled(fromX, controlX),
        pulled(fromY, controlY),
        pulled(x, controlX),
        pulled(y, controlY),
        x,
        y,
    );
}

// `commands` come from SkPath.toCmds. Each is a verb, its points' coordinates and, for a conic, a weight.
export default function toPath2D(commands) {
    const path = new Path2D();
    let lastPoint;
    for (const [verb, ...values] of commands) {
        VERBS[verb](path, values, lastPoint);
        lastPoint = VERBS[verb] === conicTo ? values.slice(-3, -1) : values.slice(-2);
    }
    return path;
}
