import { cpSync, mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import graphics from '../../../src/api/graphics';
import picker from '../../../src/api/picker';
import { sweepAtLaunch } from '../../../src/photo/files/cleanUp';
import { sharePhoto } from '../../../src/photo/files/deliverPhoto';
import { importPhoto, stagePhoto } from '../../../src/photo/files/importPhoto';
import { loadDetail, loadPreview } from '../../../src/photo/files/loadImage';
import UserError from '../../../src/utilities/UserError';
import { makeTaggedPhotos, makeUnreadables } from '../../support/kinds';
import { card, decode } from '../../support/photos';
import { device } from '../doubles/files';
import { open, rectCover, save, stage } from './steps';

const COVER = rectCover({ x: 0, y: 0, w: 32, h: 32 }, { type: 'blur', intensity: 7 });

const jpeg = () => card().jpeg().toBuffer();

async function messageOf(promise) {
    const error = await promise.then(
        () => null,
        (reason) => reason,
    );
    expect(error).toBeInstanceOf(UserError);
    return error.message;
}

afterEach(() => {
    jest.restoreAllMocks();
    expect(device.unreleased).toBe(0);
});

describe('importing', () => {
    test('an unreadable file is refused with its cause, and leaves nothing', async () => {
        for (const { file, message } of await makeUnreadables()) {
            expect(await messageOf(open(file))).toContain(message);
            expect(device.files()).toEqual([]);
        }
        expect(device.largestDecode).toBe(0);
        expect(await open(await jpeg())).toMatchObject({ width: 96 });
    });

    test('a file over 200 MB is refused before it is read', async () => {
        device.selection = [await jpeg()];
        const { picks } = await picker.pick(20);
        truncateSync(device.pathOf(device.files()[0]), 200e6 + 1);
        expect(await messageOf(stagePhoto('a', picks[0]))).toBe(
            "Couldn't read this photo. It is 201 MB, and the limit is 200 MB.",
        );
        expect(device.files()).toEqual([]);
    });

    test('a full disk is named as the cause', async () => {
        await stage(await jpeg());
        device.diskFull = true;
        expect(await messageOf(importPhoto('a'))).toMatch(/not enough free space/);
        expect(device.files()).toEqual([]);
    });

    test('a purged photo asks to be added again, wherever it is needed', async () => {
        const photo = await open(await jpeg());
        device.purge('photos');
        const uses = [
            () => importPhoto('a'),
            () => loadPreview(photo),
            () => loadDetail(photo, COVER.bounds, { width: 8, height: 8 }),
            () => save(photo),
        ];
        for (const attempt of uses) {
            expect(await messageOf(attempt())).toMatch(/^Couldn't read this photo.*add it again/);
        }
        expect(device.saved).toEqual([]);
    });
});

describe('exporting', () => {
    // Lets the first `count` surfaces be made, and no more.
    function runOutOfMemoryAfter(count) {
        const { Skia } = require('@shopify/react-native-skia');
        const make = Skia.Surface.Make;
        let made = 0;
        jest.spyOn(Skia.Surface, 'Make').mockImplementation((...size) =>
            made++ < count ? make(...size) : null,
        );
    }

    const FAULTS = [
        ['no surface for the photo', () => runOutOfMemoryAfter(0), /lack of memory/],
        ['no surface for a cover', () => runOutOfMemoryAfter(1), /lack of memory/],
        ['a full disk', () => (device.diskFull = true), /not enough free space/],
    ];

    test.each(FAULTS)('with %s, nothing is saved or shared', async (_, begin, cause) => {
        const photo = await open(await jpeg());
        const before = device.files();
        const onOpen = jest.fn();
        begin();

        expect(await messageOf(save(photo, [COVER]))).toMatch(cause);
        expect(await messageOf(sharePhoto(photo, [COVER], { onOpen }))).toMatch(cause);
        expect([device.saved, device.shared, onOpen.mock.calls]).toEqual([[], [], []]);
        expect(device.files()).toEqual(before);

        jest.restoreAllMocks();
        device.diskFull = false;
        expect(await decode(await save(photo, [COVER]))).toMatchObject({ width: 96, height: 64 });
    });

    test('an encoder that gives nothing fails the save', async () => {
        const photo = await open(await jpeg());
        const { makeSurface } = graphics;
        jest.spyOn(graphics, 'makeSurface').mockImplementation((...size) =>
            Object.assign(makeSurface(...size), {
                makeImageSnapshot: () => ({ encodeToBytes: () => null, dispose() {} }),
            }),
        );
        expect(await messageOf(save(photo))).toMatch(/^Couldn't save this photo/);
        expect(device.saved).toEqual([]);
    });

    test('a working copy of another size is never saved, since the covers would miss', async () => {
        const photo = await open(await jpeg());
        writeFileSync(device.pathOf(photo.sourceUri), await card(64, 96).jpeg().toBuffer());
        expect(await messageOf(save(photo, [COVER]))).toMatch(/^Couldn't save this photo/);
        expect(device.saved).toEqual([]);
    });

    test('a library or a share sheet that refuses is named, and leaves no file', async () => {
        const photo = await open(await jpeg());
        const before = device.files();
        device.libraryError = device.sheetError = new Error('Refused');
        expect(await messageOf(save(photo))).toMatch(/photo library did not accept/);
        expect(await messageOf(sharePhoto(photo, [], { onOpen() {} }))).toMatch(/did not open/);
        expect(device.files()).toEqual(before);
    });
});

describe('a kill', () => {
    let states;
    beforeEach(() => (states = []));
    afterEach(() => states.forEach((state) => rmSync(state, { recursive: true })));

    // Keeps a copy of the disk as it was after each change that `work` made.
    async function recordDisk(work) {
        device.onDiskChange = () => {
            states.push(mkdtempSync(join(tmpdir(), 'face-blur-state-')));
            cpSync(device.pathOf(''), states.at(-1), { recursive: true });
        };
        await work();
        device.onDiskChange = () => {};
    }

    function restore(state) {
        device.purge('');
        cpSync(state, device.pathOf(''), { recursive: true });
    }

    test('at each step of an import leaves nothing once the photo has left the queue', async () => {
        const { PNG } = await makeTaggedPhotos();
        await recordDisk(() => open(PNG));
        expect(states.length).toBeGreaterThan(6);
        for (const state of states) {
            restore(state);
            await sweepAtLaunch([]);
            expect(device.files()).toEqual([]);
        }
    });

    test('at each step of an export leaves a photo that saves as before', async () => {
        const photo = await open(await jpeg());
        const original = readFileSync(device.pathOf(photo.sourceUri));
        const before = device.files();
        await recordDisk(() => save(photo, [COVER]));
        expect(states.length).toBeGreaterThan(1);
        for (const state of states) {
            restore(state);
            await sweepAtLaunch(['a']);
            expect(device.files()).toEqual(before);
            expect(readFileSync(device.pathOf(photo.sourceUri))).toEqual(original);
            expect(await save(photo, [COVER])).toEqual(device.saved[0].bytes);
        }
    });
});
