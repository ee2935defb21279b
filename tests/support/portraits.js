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

const inEllipse = ({ x, y, w, h }, point) =>
    Math.hypot((point.x - x) / w - 0.5, (point.y - y) / h - 0.5) <= 0.5;

const grid = (columns, rows, step, size) =>
    Array.from({ length: columns * rows }, (_, index) => ({
        x: Math.round(((index % columns) + 0.5) * step),
        y: Math.round((Math.floor(index / columns) + 0.5) * step),
        size,
    }));

// Photos that every detector must cover: [name, width, height, heads].
const HARD_PHOTOS = [
    ['a face that fills a 250 px photo', 250, 250, [{ x: 120, y: 110, size: 250 }]],
    ['a face that fills a large photo', 1500, 2000, [{ x: 700, y: 900, size: 1800 }]],
    ['a very tall photo', 500, 4500, [{ x: 250, y: 3600, size: 300 }]],
    ['a very wide photo', 4500, 500, [{ x: 700, y: 250, size: 300 }]],
    ['a face cut by the edge', 1200, 900, [{ x: 50, y: 400, size: 400 }]],
    [
        'heads tilted and lying down',
        1600,
        1200,
        [-90, -30, 30, 90].map((degrees, at) => ({
            x: 400 + 800 * (at % 2),
            y: at < 2 ? 300 : 900,
            size: 220,
            degrees,
        })),
    ],
];

module.exports = { grid, HARD_PHOTOS, inEllipse, portraits };
