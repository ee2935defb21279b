// Makes the photos that tests need, and reads saved ones. Everything is a Buffer.
const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const sharp = require('sharp');

// face-api's samples: 1 and 3 hold three faces, 4 and 6 four, and 5 five.
const samplePath = (number) =>
    join(process.cwd(), `node_modules/@vladmandic/face-api/demo/sample${number}.jpg`);

const sample = (number) => readFileSync(samplePath(number));

// A sample filling another size, as a camera's JPEG.
const sampleAt = (number, width, height) =>
    sharp(sample(number)).resize(width, height).jpeg({ quality: 92 }).toBuffer();

// Clockwise from the top left. They are within sRGB, yet far enough out to show a lost profile.
const CARD_COLOURS = [
    [220, 40, 40],
    [40, 180, 60],
    [230, 200, 40],
    [40, 70, 210],
];

// A sharp pipeline for four coloured quarters, which tell every turn and mirror apart.
function card(width = 96, height = 64) {
    const [a, b, c, d] = CARD_COLOURS;
    const seed = sharp(Buffer.from([a, b, d, c].flat()), {
        raw: { width: 2, height: 2, channels: 3 },
    });
    return seed.resize(width, height, { fit: 'fill', kernel: 'nearest' });
}

// How to store an upright picture so that each EXIF orientation shows it upright again.
const STORED_AS = {
    1: (image) => image,
    2: (image) => image.flop(),
    3: (image) => image.rotate(180),
    4: (image) => image.flip(),
    5: (image) => image.flop().rotate(270),
    6: (image) => image.rotate(270),
    7: (image) => image.flop().rotate(90),
    8: (image) => image.rotate(90),
};

async function withOrientation(upright, orientation, format = 'jpeg') {
    const stored = await STORED_AS[orientation](sharp(upright)).png().toBuffer();
    return sharp(stored).withMetadata({ orientation }).toFormat(format, { quality: 98 }).toBuffer();
}

// Decodes as a viewer would, into sRGB, but leaves any orientation tag unapplied.
async function decode(file) {
    const image = sharp(file, { limitInputPixels: false });
    const { format } = await image.metadata();
    const raw = image.toColourspace('srgb').ensureAlpha().raw();
    const { data, info } = await raw.toBuffer({ resolveWithObject: true });
    const { width, height } = info;
    const at = (x, y) => {
        const start = (Math.floor(y) * width + Math.floor(x)) * 4;
        return [...data.subarray(start, start + 4)];
    };
    return { format, width, height, data, at };
}

// The largest difference, in levels, between a decoded picture's quarters and the card's.
function distanceFromCard({ width, height, at }) {
    const spots = [at(width / 4, height / 4), at(width * 0.75, height / 4)];
    spots.push(at(width * 0.75, height * 0.75), at(width / 4, height * 0.75));
    const gaps = CARD_COLOURS.flatMap((colour, spot) =>
        colour.map((level, channel) => Math.abs(level - spots[spot][channel])),
    );
    return Math.max(...gaps);
}

function meanOver({ x, y, w, h }, valueAt) {
    const step = Math.max(1, Math.round(Math.min(w, h) / 100));
    let [sum, count] = [0, 0];
    for (let row = y; row < y + h - step; row += step) {
        for (let column = x; column < x + w - step; column += step) {
            sum += valueAt(column, row, step);
            count += 1;
        }
    }
    return sum / count;
}

// How much fine detail a part of a decoded picture holds. A blur takes it near 0.
const detailIn = ({ at }, rect) =>
    meanOver(rect, (x, y, step) => {
        const green = (dx, dy) => at(x + dx * step, y + dy * step)[1];
        return Math.abs(green(0, 0) + green(1, 1) - green(1, 0) - green(0, 1));
    });

// The mean difference in levels between two decoded pictures of one size.
const differenceIn = (first, second, rect = { x: 0, y: 0, w: first.width, h: first.height }) =>
    meanOver(rect, (x, y) => {
        const [one, other] = [first.at(x, y), second.at(x, y)];
        return [0, 1, 2].reduce((sum, at) => sum + Math.abs(one[at] - other[at]), 0) / 3;
    });

module.exports = {
    card,
    decode,
    detailIn,
    differenceIn,
    distanceFromCard,
    sample,
    sampleAt,
    samplePath,
    withOrientation,
};
