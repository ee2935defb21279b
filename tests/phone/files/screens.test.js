// The files' part of the main job, through the real screens.
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import images from '../../../src/api/images';
import oneAtATime from '../../../src/photo/files/oneAtATime';
import { card, decode, detailIn, differenceIn, sample, sampleAt } from '../../support/photos';
import { leaksIn, readTags, withCameraTags } from '../../support/tags';
import { mlKit } from '../doubles/faceDetection';
import { device } from '../doubles/files';
import {
    choose,
    editorReady,
    findText,
    launch,
    open,
    pause,
    pick,
    press,
    relaunch,
    save,
    until,
} from '../driver';
import { rowOf, rowsBecome, storedPhotos } from '../screens/steps';

const FACE = { x: 0.3, y: 0.3, w: 0.4, h: 0.4 };

const jpeg = () => card(320, 240).jpeg().toBuffer();

beforeEach(launch);

test('acceptance 5: a 4000×3000 photo is saved at 4000×3000, faces obscured', async () => {
    const file = await sampleAt(1, 4000, 3000);
    await open(file);
    const [source, saved] = [await decode(file), await decode(await save())];

    expect(saved).toMatchObject({ format: 'jpeg', width: 4000, height: 3000 });
    const { faces } = (await storedPhotos())[0].edit;
    expect(faces).toHaveLength(3);
    for (const { x, y, w, h } of faces.map((face) => face.bounds)) {
        const middle = { x: x + w / 4, y: y + h / 4, w: w / 2, h: h / 2 };
        expect(differenceIn(saved, source, middle)).toBeGreaterThan(10);
        expect(detailIn(saved, middle)).toBeLessThan(detailIn(source, middle) / 2);
    }
    expect(differenceIn(saved, source, { x: 0, y: 2700, w: 4000, h: 300 })).toBeLessThan(1.5);
});

test('acceptance 6: a photo with GPS tags is saved without any, and no copy lingers', async () => {
    const file = withCameraTags(sample(3), await jpeg());
    expect(readTags(file)).toHaveProperty(['GPS:GPSLatitude']);
    await open(file);
    const saved = await save();
    expect(Object.keys(readTags(saved)).filter((name) => /GPS/i.test(name))).toEqual([]);
    expect(leaksIn(saved)).toEqual([]);

    await press('Finish');
    await until(() => expect(device.files()).toEqual([]));
});

test('the picked file shows, uncached, until the stage has its copy', async () => {
    await pick(await jpeg());
    const { props } = await until(() => screen.getByTestId('expo-image'));
    expect(props.cachePolicy).toBe('none');
    expect(await decode(fileURLToPath(props.source.uri))).toMatchObject({ width: 320 });
    await editorReady();
    expect(screen.queryByTestId('expo-image')).toBeNull();
});

test('a discarded photo leaves no copy', async () => {
    mlKit.answer([FACE]);
    await open(await jpeg());
    await press('All off');
    await press('Back');
    await choose('Discard');
    await until(() => expect(device.files()).toEqual([]));
});

test('a save onto a full disk says so, costs nothing and keeps the edit', async () => {
    mlKit.answer([FACE]);
    await open(await jpeg());
    await press('Done');
    device.diskFull = true;
    await press('Save to Photos');
    await findText(/Couldn't save this photo.*not enough free space/);
    expect(device.saved).toEqual([]);
    expect(screen.getAllByText(/^3 free saves left/)).not.toEqual([]);

    device.diskFull = false;
    await press('Save to Photos');
    await findText('Saved');
    const middle = { x: 140, y: 100, w: 40, h: 40 };
    const [source, saved] = [await decode(await jpeg()), await decode(device.saved[0].bytes)];
    expect(differenceIn(saved, source, middle)).toBeGreaterThan(10);
});

describe('killed while it imports the first of two photos', () => {
    // Runs `start`, kills the app once it is decoding a photo, and leaves it closed.
    async function killDuringImport(start) {
        const { open: openImage } = images;
        let carryOn;
        const opening = jest.spyOn(images, 'open').mockImplementation(async (...values) => {
            await new Promise((resolve) => (carryOn = resolve));
            return openImage(...values);
        });
        await start();
        await until(() => expect(opening).toHaveBeenCalled());
        const records = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
        const files = device.files().map((name) => [name, readFileSync(device.pathOf(name))]);

        // A real kill takes the import with it. Here it runs to its end, which is then wiped out.
        screen.unmount();
        opening.mockRestore();
        carryOn();
        await oneAtATime(() => {});
        await pause();
        await AsyncStorage.multiSet(records);
        device.files().forEach(device.purge);
        files.forEach(([name, bytes]) => writeFileSync(device.pathOf(name), bytes));
    }

    beforeEach(async () => {
        mlKit.answer([FACE]);
        const photo = await jpeg();
        await killDuringImport(() => pick(photo, photo));
    });

    test('the app carries on at the next launch', async () => {
        await launch();
        await press(/^Resume/);
        await press('Blur all faces & save all');
        await findText('2 of 2 photos saved.');
        expect(await decode(device.saved[0].bytes)).toMatchObject({ width: 320, height: 240 });
    });

    test('a second death fails that photo for good, and no other', async () => {
        await killDuringImport(launch);
        await launch();
        await relaunch();
        await press(/^Resume/);
        await rowsBecome([
            expect.stringMatching(/^Photo 1, Failed, .*The app closed while opening it/),
            rowOf(2, 'Ready'),
        ]);
    });
});
