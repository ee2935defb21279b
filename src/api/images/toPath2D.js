// Skia's path verbs, by their number: how many values each takes, and how a browser draws it. `from`
// is where the last one ended.
const VERBS = [
    { length: 2, draw: (path, values) => path.moveTo(...values) },
    { length: 2, draw: (path, values) => path.lineTo(...values) },
    { length: 4, draw: (path, values) => path.quadraticCurveTo(...values) },
    { length: 5, draw: conicTo },
    { length: 6, draw: (path, values) => path.bezierCurveTo(...values) },
    { length: 0, draw: (path) => path.closePath() },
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

// `commands` is a Skia path's verbs, each followed by its values.
export default function toPath2D(commands) {
    const path = new Path2D();
    let from;
    for (let at = 0; at < commands.length;) {
        const { length, draw } = VERBS[commands[at++]];
        const values = commands.subarray(at, (at += length));
        draw(path, values, from);
        const coordinates = length - (length % 2);
        from = values.subarray(coordinates - 2, coordinates);
    }
    return path;
}
