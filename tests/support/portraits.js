// Photos with one known face placed where a test wants it. The positions are model-labelled.
const sharp = require('sharp');
const { sample } = require('./photos');

const HEAD = { left: 126, top: 396, width: 456, height: 456 };
const FACE_HEIGHT = 290;
// Both eyes, the nose and the mouth, from the centre of the crop.
const FEATURES = [
    { x: -35, y: -18 },
    { x: 68, y: -20 },
    { x: 22, y: 42 },
    { x: 20, y: 92 },
];

async function drawHead({ x, y, size, degrees = 0 }) {
    const zoom = size / FACE_HEIGHT;
    const { data, info } = await sharp(sample(6))
        .extract(HEAD)
        .resize(Math.round(HEAD.width * zoom))
        .png()
        .toBuffer()
        .then((head) => sharp(head).rotate(degrees, { background: '#0000' }))
        .then((turned) => turned.toBuffer({ resolveWithObject: true }));
    const [cos, sin] = [Math.cos, Math.sin].map((of) => zoom * of((degrees * Math.PI) / 180));
    return {
        layer: { input: data, left: x - (info.width >> 1), top: y - (info.height >> 1) },
        features: FEATURES.map((at) => ({
            x: x + at.x * cos - at.y * sin,
            y: y + at.x * sin + at.y * cos,
        })),
        reach: info.width,
    };
}

// Each head is { x, y, size, degrees }: its centre, its face's height and its tilt clockwise.
// Resolves with the JPEG, and for each head the features that lie inside the photo.
async function portraits(width, height, placements) {
    const heads = await Promise.all(placements.map(drawHead));
    // A margin lets a head hang over the edge.
    const margin = Math.max(...heads.map(({ reach }) => reach));
    const size = { width: width + 2 * margin, height: height + 2 * margin, channels: 4 };
    const layers = heads.map(({ layer: { input, left, top } }) => ({
        input,
        left: left + margin,
        top: top + margin,
    }));
    const wall = sharp({ create: { ...size, background: '#9aa5a0' } });
    const bytes = await sharp(await wall.composite(layers).raw().toBuffer(), { raw: size })
        .extract({ left: margin, top: margin, width, height })
        .jpeg({ quality: 92 })
        .toBuffer();
    const isInside = ({ x, y }) => x >= 0 && y >= 0 && x < width && y < height;
    return { bytes, features: heads.map(({ features }) => features.filter(isInside)) };
}

// The faces of two samples: the centre, width and height of each.
const SAMPLE_FACES = {
    1: [
        [510, 476, 172, 208],
        [938, 533, 168, 200],
        [1575, 322, 184, 204],
    ],
    3: [
        [690, 461, 176, 226],
        [1174, 358, 208, 262],
        [1600, 440, 173, 250],
    ],
};

// A sample turned clockwise as a whole. Resolves as `portraits` does, with five points of each face:
// its middle, brow, chin and cheeks.
async function turnedSample(number, degrees) {
    const { width, height } = await sharp(sample(number)).metadata();
    const { data, info } = await sharp(sample(number))
        .rotate(degrees, { background: '#9aa5a0' })
        .jpeg({ quality: 92 })
        .toBuffer({ resolveWithObject: true });
    const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
    const spots = [
        [0, 0],
        [0, -0.4],
        [0, 0.4],
        [-0.4, 0],
        [0.4, 0],
    ];
    const features = SAMPLE_FACES[number].map(([centreX, centreY, w, h]) =>
        spots.map(([across, down]) => {
            const [x, y] = [centreX + across * w - width / 2, centreY + down * h - height / 2];
            return {
                x: info.width / 2 + x * cos - y * sin,
                y: info.height / 2 + x * sin + y * cos,
            };
        }),
    );
    return { bytes: data, features };
}

// Whether a point lies in a found face's ellipse, which may be turned.
function inFace({ bounds, angle }, point) {
    const [x, y] = [point.x - bounds.x - bounds.w / 2, point.y - bounds.y - bounds.h / 2];
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    return Math.hypot((x * cos + y * sin) / bounds.w, (y * cos - x * sin) / bounds.h) <= 0.5;
}

// Heads that zigzag along a photo's longer side.
const alongPhoto = (width, height, count, size) =>
    Array.from({ length: count }, (_, index) => {
        const [along, across] = [(index + 0.5) / count, [0.3, 0.5, 0.7][index % 3]];
        const [x, y] = width > height ? [along, across] : [across, along];
        return { x: Math.round(x * width), y: Math.round(y * height), size };
    });

const grid = (columns, rows, step, size) =>
    Array.from({ length: columns * rows }, (_, index) => ({
        x: Math.round(((index % columns) + 0.5) * step),
        y: Math.round((Math.floor(index / columns) + 0.5) * step),
        size,
    }));

const TURNED_HEADS = [-90, -30, 45, 90, 135, 180].map((degrees, at) => ({
    x: 280 + 520 * (at % 3),
    y: at < 3 ? 300 : 900,
    size: 220,
    degrees,
}));

// Photos that every detector must cover: [name, width, height, heads].
const HARD_PHOTOS = [
    ['a face that fills a 250 px photo', 250, 250, [{ x: 120, y: 110, size: 250 }]],
    ['a face that fills a large photo', 1500, 2000, [{ x: 700, y: 900, size: 1800 }]],
    ['a very tall photo', 500, 4500, [{ x: 250, y: 3600, size: 300 }]],
    ['a very wide photo', 4500, 500, [{ x: 700, y: 250, size: 300 }]],
    ['a face cut by the edge', 1200, 900, [{ x: 50, y: 400, size: 400 }]],
    ['heads at every angle', 1600, 1200, TURNED_HEADS],
];

module.exports = { alongPhoto, grid, HARD_PHOTOS, inFace, portraits, TURNED_HEADS, turnedSample };
