import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { max, range, sum, sumBy, times } from 'lodash';
import * as edits from '../../../src/editing/edit';
import editKey from '../../../src/editing/editKey';
import { withFaces } from '../../../src/editing/foundFaces';
import { redo, undo } from '../../../src/editing/history';
import { MAX_REGIONS } from '../../../src/editing/limits';
import { packPoints, unpackPoints } from '../../../src/editing/packedPoints';
import { moveBy, strokeAlong } from '../../../src/editing/shapes';
import { DEFAULT_STYLE, STYLE_NAMES } from '../../../src/editing/styles';
import createRecords from '../../../src/state/photos/createRecords';
import { newPhoto } from '../../../src/state/photos/photo';
import * as any from '../../support/arbitraries';

const SIZE = { width: 4000, height: 3000 };
const MB = 1024 * 1024;

const blank = (id = 'a') => newPhoto({ id, position: 1, isSingle: false, style: DEFAULT_STYLE });

// 430 points, which the first release stored in 24 KB.
const scribble = (seed) =>
    strokeAlong(
        times(430, (at) => ({
            x: 2000 + 900 * Math.sin(seed + at / 3),
            y: 1500 + 700 * Math.cos(seed * 7 + at / 11),
        })),
        100 / 3,
    );

const withScribbles = (photo, count) => ({
    ...photo,
    edit: range(count).reduce((edit, seed) => edits.addRegion(edit, scribble(seed)), photo.edit),
});

const everything = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
const bytesOf = (row) => Buffer.byteLength(row.join(''));
const reopened = async () => (await createRecords().readAll()).photos;

// Runs `work` with every write to storage going through `replacement(rows, write)`.
async function withWrites(replacement, work) {
    const { multiSet } = AsyncStorage;
    AsyncStorage.multiSet = (rows) => replacement(rows, multiSet);
    try {
        return await work();
    } finally {
        AsyncStorage.multiSet = multiSet;
    }
}

const onOne = (list, change) =>
    fc.nat().map((pick) => (edit) => {
        const target = edit[list][pick % edit[list].length];
        return target ? change(edit, target) : edit;
    });

const operation = fc.oneof(
    {
        weight: 4,
        arbitrary: any.region(SIZE).map((shape) => (edit) => edits.addRegion(edit, shape)),
    },
    any.bounds(SIZE).map((bounds) => (edit) => withFaces(edit, [{ bounds, confidence: 1 }])),
    any.style.map((style) => (edit) => edits.setStyle(edit, style)),
    onOne('regions', (edit, region) => edits.addRegion(edit, region)),
    onOne('regions', (edit, region) => edits.moveRegion(edit, moveBy(region, 5, 7))),
    onOne('regions', (edit, { id }) => edits.deleteRegion(edit, id)),
    onOne('faces', (edit, { id }) => edits.toggleFace(edit, id)),
    onOne('faces', (edit, { id }) => edits.dismissFace(edit, id)),
    fc.constantFrom(undo, undo, redo, 'restart'),
);

test('any edit reopens as it was, with the same key, and leaves nothing behind', () =>
    fc.assert(
        fc.asyncProperty(
            fc.array(operation, { minLength: 60, maxLength: 250 }),
            async (changes) => {
                let records = createRecords();
                let photo = blank();
                await records.write(photo);
                for (const change of [...changes, 'restart']) {
                    if (change === 'restart') {
                        records = createRecords();
                        const [read] = (await records.readAll()).photos;
                        expect(read).toEqual(photo);
                        expect(editKey(read.edit)).toBe(editKey(photo.edit));
                        photo = read;
                    } else {
                        photo = { ...photo, edit: change(photo.edit) };
                        await records.write(photo);
                    }
                }
                const before = await everything();
                await records.sweep([]);
                expect(await everything()).toEqual(before);
                await records.remove(photo.id);
                expect(await everything()).toEqual([]);
            },
        ),
        { numRuns: 25 },
    ));

test('any points are packed without loss', () => {
    const fraction = fc.oneof(any.number(0, 1), fc.double({ min: 1e-9, max: 2, noNaN: true }));
    fc.assert(
        fc.property(fc.array(fc.record({ x: fraction, y: fraction })), (points) => {
            expect(unpackPoints(JSON.parse(JSON.stringify(packPoints(points))))).toEqual(points);
        }),
    );
});

test("20 photos with 100 scribbles and full undo fit a phone's and a browser's storage", async () => {
    const records = createRecords();
    const { edit } = withScribbles(blank(), 100);
    expect(edit.undoStack).toHaveLength(100);
    await Promise.all(times(20, (index) => records.write({ ...blank(`photo-${index}`), edit })));

    const sizes = (await everything()).map(bytesOf);
    expect(sum(sizes)).toBeLessThan(4.6 * MB);
    expect(max(sizes)).toBeLessThan(0.05 * MB);
    expect((await reopened()).map((photo) => photo.edit.regions.length)).toEqual(
        times(20, () => 100),
    );
});

test('a write costs no more as a photo fills up to its limit of regions', async () => {
    const records = createRecords();
    let photo = blank();
    const costs = [];
    const count = (rows, write) => {
        costs[costs.length - 1] += sumBy(rows, bytesOf);
        return write(rows);
    };
    await withWrites(count, async () => {
        for (const seed of range(MAX_REGIONS)) {
            costs.push(0);
            photo = { ...photo, edit: edits.addRegion(photo.edit, scribble(seed)) };
            await records.write(photo);
        }
    });
    // From the 100th on, each also drops the oldest undo step.
    expect(sum(costs.slice(-100))).toBeLessThan(1.1 * sum(costs.slice(100, 200)));
    expect(max(costs)).toBeLessThan(32 * 1024);
});

test('a write that is cut short at any row leaves the last edit whole', async () => {
    const before = withScribbles(blank(), 3);
    const after = withScribbles(before, 1);
    // The change takes a row each for the line, the region and the step, and then the record.
    for (const allowed of range(4)) {
        await AsyncStorage.clear();
        const records = createRecords();
        await records.write(before);
        const stored = await everything();

        let room = allowed;
        const stopWhenFull = async (rows, write) => {
            await write(rows.slice(0, room));
            room -= rows.length;
            if (room < 0) {
                throw new Error('Full');
            }
        };
        await expect(withWrites(stopWhenFull, () => records.write(after))).rejects.toThrow('Full');
        expect(await everything()).toEqual(stored);

        await records.write(after);
        expect(await reopened()).toEqual([after]);
    }
});

test('a photo with an unknown step, or without one of its rows, fails alone', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const records = createRecords();
    await records.write(withScribbles(blank('a'), 2));
    const stored = await everything();
    await records.write({ ...blank('b'), position: 2 });
    const steps = async () => (await reopened()).map(({ step }) => step);

    for (const [key] of stored.filter(([name]) => name.startsWith('edit:'))) {
        await AsyncStorage.removeItem(key);
        expect(await steps()).toEqual(['unreadable', 'picked']);
        await AsyncStorage.multiSet(stored);
    }
    expect(await steps()).toEqual(['picked', 'picked']);
    await records.write({ ...blank('a'), step: 'polishing' });
    expect(await steps()).toEqual(['unreadable', 'picked']);
    expect(warn).toHaveBeenCalledTimes(4);
    warn.mockRestore();
});

test('an edit keeps the key that earlier releases stored, whatever styles are called', () => {
    const names = jest.replaceProperty(STYLE_NAMES, 'blur', 'Soften');
    const bounds = { x: 1, y: 2, w: 30, h: 40 };
    const points = [
        { x: 0, y: 0.25 },
        { x: 1, y: 1 },
    ];
    const edit = edits.addRegion(withFaces(blank().edit, [{ bounds, angle: 0.5, confidence: 1 }]), {
        kind: 'stroke',
        bounds,
        strokeWidth: 5,
        points,
    });
    expect(editKey(edit)).toBe('a:1b9k1sb');
    names.restore();
});
