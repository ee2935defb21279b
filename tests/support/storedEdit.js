// Reads and rewrites the stored edit of the app's one photo, for edits too large or exact to make by
// hand. It follows docs/storage.md, and shares no code with the app.
const { chunk, mapValues } = require('lodash');

const POINT_STEPS = 4000;

function pack(points) {
    const fractions = points.flatMap(({ x, y }) => [x, y]);
    const steps = fractions.map((fraction) => Math.round(fraction * POINT_STEPS));
    if (steps.some((count, index) => count / POINT_STEPS !== fractions[index])) {
        return fractions;
    }
    const digits = steps.map((count) => count.toString(16).padStart(3, '0'));
    return Buffer.from(digits.join(''), 'hex').toString('base64');
}

function unpack(packed) {
    if (Array.isArray(packed)) {
        return chunk(packed, 2).map(([x, y]) => ({ x, y }));
    }
    const digits = Buffer.from(packed, 'base64').toString('hex').match(/.../g);
    return unpack(digits.map((steps) => parseInt(steps, 16) / POINT_STEPS));
}

async function read({ page }) {
    const storage = await page.evaluate(() => ({ ...localStorage }));
    const key = Object.keys(storage).find((name) => name.startsWith('photo:'));
    return { storage, key, record: JSON.parse(storage[key]) };
}

async function storedEdit(app) {
    const { storage, record } = await read(app);
    const { rows, ...head } = record.data.edit;
    const { lines, ...lists } = mapValues(rows, (ids) =>
        ids.flatMap((id) => JSON.parse(storage[`edit:${record.data.id}:${id}`])),
    );
    for (const stroke of lists.regions.filter((region) => region.points)) {
        stroke.points = unpack(lines.find(({ id }) => id === stroke.points).packed);
    }
    return { ...head, ...lists };
}

// Reopens the Editor with these faces, hidden unless they say otherwise, and these manual regions.
async function reopenWith(app, faces, regions = []) {
    const { key, record } = await read(app);
    const plain = { angle: 0, styleOverride: null };
    const lists = {
        faces: faces.map((face, index) => ({
            ...plain,
            kind: 'ellipse',
            confidence: 1,
            enabled: true,
            foundAt: face.bounds,
            ...face,
            id: `face-${index + 1}`,
        })),
        regions: regions.map((region, index) => ({
            ...plain,
            ...region,
            id: `region-${index + 1}`,
            number: index + 1,
            points: region.points && `line-${index}`,
        })),
        lines: regions.flatMap(({ points }, index) =>
            points ? { id: `line-${index}`, packed: pack(points) } : [],
        ),
        dismissed: [],
        undoStack: [],
        redoStack: [],
    };
    record.data.edit.rows = mapValues(lists, (_, name) => [name]);
    record.data.saved = null;
    const entries = Object.entries(lists).map(([name, list]) => [
        `edit:${record.data.id}:${name}`,
        JSON.stringify(list),
    ]);
    await app.page.evaluate(
        (items) => items.forEach((item) => localStorage.setItem(...item)),
        [...entries, [key, JSON.stringify(record)]],
    );
    await app.page.reload();
    await app.page.getByRole('button', { name: /^Resume/ }).tap();
}

module.exports = { reopenWith, storedEdit };
