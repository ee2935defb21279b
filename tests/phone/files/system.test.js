// The picker, the library and the share sheet, and what is left on disk after each.
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import library from '../../../src/api/library';
import picker from '../../../src/api/picker';
import {
    clearTemporaryFiles,
    removePhotoFiles,
    sweepAtLaunch,
} from '../../../src/photo/files/cleanUp';
import { sharePhoto } from '../../../src/photo/files/deliverPhoto';
import { importPhoto, stagePhoto } from '../../../src/photo/files/importPhoto';
import { card, decode } from '../../support/photos';
import { leaksIn, withCameraTags } from '../../support/tags';
import { device } from '../doubles/files';
import { writeToCache } from '../doubles/files/device';
import { open, rectCover, save, stage } from './steps';

const isAndroid = Platform.OS === 'android';

let jpeg;
beforeAll(async () => {
    jpeg = withCameraTags(await card().jpeg().toBuffer());
});

afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
});

describe('picking', () => {
    test.each(['undetermined', 'granted', 'limited'])('works when access is %s', async (access) => {
        Object.assign(device, { readAccess: access, selection: [jpeg, jpeg] });
        const { status, picks, dropped } = await picker.pick(20);
        expect([status, picks.length, dropped, device.prompts]).toEqual(['picked', 2, 0, 0]);
    });

    test('is cancelled or denied without a copy being made', async () => {
        expect(await picker.pick(20)).toEqual({ status: 'cancelled' });
        Object.assign(device, { readAccess: 'denied', selection: [jpeg] });
        expect(await picker.pick(20)).toEqual({ status: 'denied' });
        expect(device.files()).toEqual([]);
    });

    test('works after adding to Photos was allowed, and on request after it was refused', async () => {
        Object.assign(device, { addAccess: 'granted', selection: [jpeg] });
        expect((await picker.pick(20)).status).toBe('picked');
        device.addAccess = 'denied';
        expect((await picker.pick(20)).status).toBe(isAndroid ? 'picked' : 'denied');
        expect((await picker.pick(20, { evenIfDenied: true })).status).toBe('picked');
    });

    test('leaves the limit to the photo picker of Android 13', async () => {
        jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
        device.selection = Array(5).fill(jpeg);
        const { picks, dropped } = await picker.pick(3);
        expect([picks.length, dropped]).toEqual([3, 0]);
    });

    test('counts what a file browser lets past the limit, and keeps no copies of it', async () => {
        device.selection = Array(5).fill(jpeg);
        const { picks, dropped } = await picker.pick(3);
        expect([picks.length, device.files().length, dropped]).toEqual([3, 3, isAndroid ? 2 : 0]);
    });

    test('explains a cloud photo that will not download, and leaves no orphan', async () => {
        device.selection = [jpeg, new Error('Failed to read picked image')];
        await expect(picker.pick(20)).rejects.toThrow(/stored in the cloud/);
        expect(device.files()).toEqual([]);
    });

    test("recovers Android's lost pick after the launch sweep, once", async () => {
        device.pendingSelection = [jpeg];
        await sweepAtLaunch([]);
        const sizes = [];
        for (const pick of await picker.takePending()) {
            await stagePhoto('a', pick);
            sizes.push((await importPhoto('a')).width);
        }
        expect(sizes).toEqual(isAndroid ? [96] : []);
        expect(await picker.takePending()).toEqual([]);
    });
});

describe('access to the library', () => {
    test('is asked for once, and a refusal can be read without a prompt', async () => {
        device.answer = 'denied';
        expect(await library.isDenied()).toBe(false);
        expect([await library.requestAccess(), await library.requestAccess()]).toEqual([
            false,
            false,
        ]);
        expect([await library.isDenied(), device.prompts]).toEqual([true, 1]);
        device.addAccess = 'granted';
        expect(await library.isDenied()).toBe(false);
    });

    test('is not asked for from Android 11 on', async () => {
        jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
        await save(await open(jpeg));
        expect([device.prompts, device.saved.length]).toEqual([isAndroid ? 0 : 1, 1]);
    });
});

test('a shared file is covered and clean, and an Android receiver that reads late still gets it', async () => {
    const photo = await open(jpeg);
    const before = device.files();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    const onOpen = jest.fn(() => expect(device.shared).toEqual([]));
    await sharePhoto(photo, [rectCover({ x: 0, y: 0, w: 32, h: 32 })], {
        stripMetadata: true,
        onOpen,
    });

    const [{ bytes, uri }] = device.shared;
    expect(onOpen).toHaveBeenCalledTimes(1);
    expect(Math.max(...(await decode(bytes)).at(8, 8).slice(0, 3))).toBeLessThan(8);
    expect(leaksIn(bytes)).toEqual([]);

    await jest.advanceTimersByTimeAsync(60000);
    expect(existsSync(fileURLToPath(uri))).toBe(isAndroid);
    await jest.advanceTimersByTimeAsync(5 * 60000);
    expect(device.files()).toEqual(before);
});

describe('cleaning up', () => {
    const litter = () =>
        ['scratch', 'ImagePicker', 'ImageManipulator', 'image_manager_disk_cache'].forEach(
            (folder) => writeToCache(folder, '.jpg', jpeg),
        );

    test("nothing is left of a saved photo once it is removed, the picker's copy included", async () => {
        await save(await open(await card().webp().toBuffer()));
        await removePhotoFiles('a');
        expect(device.files()).toEqual([]);
    });

    test('a photo that is removed in mid-import does not come back', async () => {
        await stage(jpeg);
        await Promise.all([importPhoto('a'), removePhotoFiles('a')]);
        expect(device.files()).toEqual([]);
    });

    test('"Clear temporary files" spares the queue, and an import in progress', async () => {
        await stage(jpeg);
        litter();
        const [photo] = await Promise.all([importPhoto('a'), clearTemporaryFiles()]);
        expect(device.files()).toEqual([
            'photos/a/picked',
            photo.sourceUri,
            photo.preview.name,
            photo.tagsName,
        ]);
    });

    test('a launch keeps only the photos in the queue', async () => {
        await open(jpeg, 'kept');
        const kept = device.files();
        await open(jpeg, 'kept-not');
        litter();
        await sweepAtLaunch(['kept', 'purged']);
        expect(device.files()).toEqual(kept);
    });
});
