// Ways in which people colour a subject in. Each takes its box, and gives the stored regions.
const { range } = require('lodash');

const OVERLAP = 1.5;
const START = { x: 0, y: 0 };

// The box cut into columns and rows that overlap their neighbours.
const cut = ({ x, y, w, h }, columns, rows) =>
    range(columns * rows).map((index) => {
        const margin = ((OVERLAP - 1) / 2) * Math.min(w / columns, h / rows);
        return {
            x: x + ((index % columns) * w) / columns - margin,
            y: y + (Math.floor(index / columns) * h) / rows - margin,
            w: w / columns + 2 * margin,
            h: h / rows + 2 * margin,
        };
    });

const thinBox = (bounds) => ({ kind: 'rect', bounds, angle: 0 });

const strokeTo = (end) => (bounds) => ({
    kind: 'stroke',
    bounds,
    angle: 0,
    strokeWidth: Math.min(bounds.w, bounds.h),
    points: [START, end],
});

module.exports = {
    'upright strokes': (box) => cut(box, 24, 1).map(strokeTo({ x: 0, y: 1 })),
    'level strokes': (box) => cut(box, 1, box.w > 2 * box.h ? 6 : 24).map(strokeTo({ x: 1, y: 0 })),
    dots: (box) => cut(box, Math.round((7 * box.w) / box.h), 7).map(strokeTo(START)),
    'upright boxes': (box) => cut(box, 24, 1).map(thinBox),
    'level boxes': (box) => cut(box, 1, 12).map(thinBox),
};
