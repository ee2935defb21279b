// The files' part of the main job, through the real screens.
import { fileURLToPath } from 'node:url';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import images from '../../../src/api/images';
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

const FACE = { x: 0.3, y: 0.3, w: 0.4, h: 0.4 };

const jpeg = () => card(320, 240).jpeg().toBuffer();

async function storedPhoto() {
    const key = (await AsyncStorage.getAllKeys()).find((each) => each.startsWith('photo:'));
    return JSON.parse(await AsyncStorage.getItem(key)).data;
}

beforeEach(launch);

test('acceptance 5: a 4000×3000 photo is saved at 4000×3000, faces obscured', async () => {
    const file = await sampleAt(1, 4000, 3000);
    await open(file);
    const [source, saved] = [await decode(file), await decode(await save())];

    expect(saved).toMatchObject({ format: 'jpeg', width: 4000, height: 3000 });
    const { faces } = (await storedPhoto()).edit;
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

test('a photo that killed the app in mid-import is marked failed, and not opened again', async () => {
    let end;
    const opening = jest
        .spyOn(images, 'open')
        .mockImplementation(() => new Promise((_, reject) => (end = reject)));
    await pick(await jpeg());
    await until(() => expect(opening).toHaveBeenCalled());

    // A real kill takes the import's lock with it. Here it ends, and the record is put back.
    const records = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    screen.unmount();
    end(new Error('Killed'));
    await pause(200);
    await AsyncStorage.multiSet(records);

    await launch();
    await press(/^Resume/);
    await findText(/The app closed while opening it/);
    await relaunch();
    expect(opening).toHaveBeenCalledTimes(1);
    opening.mockRestore();
});
