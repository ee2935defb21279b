import { screen } from '@testing-library/react-native';
import { decode, detailIn, differenceIn, sample } from '../../support/photos';
import { mlKit } from '../doubles/faceDetection';
import { device } from '../doubles/files';
import {
    button,
    face,
    faces,
    findText,
    launch,
    open,
    pause,
    pick,
    press,
    returnToForeground,
    save,
    until,
} from '../driver';
import { chequers, LEFT, middleOf, perform, RIGHT, statesIn, storedPhotos } from './steps';

const bannerGone = () =>
    until(() =>
        expect(screen.queryByRole('button', { name: 'Open Settings' })).not.toBeOnTheScreen(),
    );

beforeEach(launch);

test('acceptance 1: a fresh install shows Add photos, 3 free saves and no photos', async () => {
    await findText('3 free saves left');
    expect(button('Add photos')).toBeEnabled();
    expect(screen.queryByRole('button', { name: /^(Resume|Photo \d)/ })).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(device.prompts).toBe(0);
});

test('acceptance 2: a photo of three people shows three faces, all obscured', async () => {
    await open(sample(1));
    expect(faces()).toHaveLength(3);
    faces().forEach((each) => expect(each).toBeChecked());
    expect(screen.getByText('3 hidden · 0 visible')).toBeOnTheScreen();

    const [source, saved] = [await decode(sample(1)), await decode(await save())];
    const [{ edit }] = await storedPhotos();
    expect(edit.faces).toHaveLength(3);
    for (const middle of edit.faces.map(({ bounds }) => middleOf(bounds))) {
        expect(differenceIn(saved, source, middle)).toBeGreaterThan(10);
        expect(detailIn(saved, middle)).toBeLessThan(detailIn(source, middle) / 2);
    }
    const foot = { x: 0, y: source.height - 60, w: source.width, h: 60 };
    expect(differenceIn(saved, source, foot)).toBeLessThan(3);
});

test('acceptance 11: denied photo access shows Open Settings, until access returns', async () => {
    device.readAccess = 'denied';
    await pick(await chequers());
    await findText(/^Photo access is off/);
    expect(await storedPhotos()).toEqual([]);
    await press('Open Settings');
    expect(device.settingsOpened).toBe(1);

    await returnToForeground();
    await pause();
    expect(button('Open Settings')).toBeOnTheScreen();

    device.readAccess = 'granted';
    await returnToForeground();
    await bannerGone();
    mlKit.answer([LEFT]);
    await open(await chequers());
    expect(faces()).toHaveLength(1);
});

test('denied saving keeps the edit, which is saved once access is given', async () => {
    mlKit.answer([LEFT, RIGHT]);
    await open(await chequers());
    await perform(face(2));
    await press('Done');
    device.answer = 'denied';
    await press('Save to Photos');
    await findText(/^Adding to Photos is off/);
    expect(device.saved).toEqual([]);
    await press('Open Settings');
    expect(device.settingsOpened).toBe(1);

    device.addAccess = 'granted';
    await returnToForeground();
    await bannerGone();
    await press('Save to Photos');
    await findText('Saved');
    expect(await statesIn(device.saved[0].bytes, [LEFT, RIGHT])).toEqual(['covered', 'bare']);
});
