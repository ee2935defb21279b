// The system's picker, library and share sheet, through the screens.
import { fireEvent, screen } from '@testing-library/react-native';
import { times } from 'lodash';
import { Platform } from 'react-native';
import { device } from '../doubles/files';
import { button, choose, editorReady, findText, launch, press, relaunch, until } from '../driver';
import { savesUsed } from '../plan/steps';
import { LEFT, rowOf, rows, rowsBecome, statesIn, storedPhotos } from '../screens/steps';
import {
    createHold,
    pickWidths,
    queueTwoAndEditOne,
    SAVE_ALL,
    savedWidths,
    setAppState,
} from './steps';

const isAndroid = Platform.OS === 'android';

const scratchFiles = () => device.files().filter((name) => name.startsWith('scratch/'));

beforeEach(launch);

test('a batch waits at no cost while the library is refused, and is saved once allowed', async () => {
    device.answer = 'denied';
    await pickWidths(160, 168);
    await press(SAVE_ALL);
    await press('Open Settings');
    await rowsBecome([rowOf(1, 'Ready'), rowOf(2, 'Ready')]);
    expect([device.settingsOpened, device.saved]).toEqual([1, []]);

    await setAppState('background');
    await setAppState('active');
    expect(button('Open Settings')).toBeOnTheScreen();

    await setAppState('background');
    device.addAccess = 'granted';
    await setAppState('active');
    await until(() => expect(screen.queryByText('Open Settings')).not.toBeOnTheScreen());
    await press(SAVE_ALL);
    await findText('2 of 2 photos saved.');
    expect(await savedWidths()).toEqual([160, 168]);
    expect([device.prompts, await savesUsed(), scratchFiles()]).toEqual([1, 2, []]);
});

// iOS kills an app whose access to photos is changed in Settings.
test('a refused batch is still there when allowing it restarts the app', async () => {
    device.answer = 'denied';
    await pickWidths(160, 168);
    await press(SAVE_ALL);
    await press('Open Settings');
    await rowsBecome([rowOf(1, 'Ready'), rowOf(2, 'Ready')]);
    device.addAccess = 'granted';
    await relaunch();
    await press('Resume 2 unfinished photos');
    await press(SAVE_ALL);
    await findText('2 of 2 photos saved.');
    expect(await savedWidths()).toEqual([160, 168]);
});

test('with all access off, a photo can still be picked and shared, and no copy stays', async () => {
    Object.assign(device, { readAccess: 'denied', addAccess: 'denied' });
    await press('Add photos');
    await until(() => button('Open Settings'));
    await pickWidths(160);
    await editorReady();
    await press('Done');

    const sheet = createHold();
    device.sheet = sheet.wait();
    await press('Share');
    await until(() => expect(device.shared).toHaveLength(1));
    expect(await statesIn(device.shared[0].bytes, [LEFT])).toEqual(['covered']);
    const shared = scratchFiles();
    expect(shared).toHaveLength(1);

    // Android's receivers read late, so there the file outlasts the sheet.
    sheet.release();
    await press('Back');
    await press('Back');
    await choose('Discard');
    await until(() => expect(device.files()).toEqual(isAndroid ? shared : []));
    await relaunch();
    expect([device.files(), await storedPhotos()]).toEqual([[], []]);
});

test('discarding an edited queue leaves no file and no record', async () => {
    await queueTwoAndEditOne();
    expect(device.files()).not.toEqual([]);
    await press('Clear');
    await choose('Discard');
    await until(() => expect(device.files()).toEqual([]));
    expect(await storedPhotos()).toEqual([]);
});

test('of 22 photos 20 are taken, and a picker that allowed more gets a message', async () => {
    await pickWidths(...times(22, () => 16));
    if (isAndroid) {
        await findText('The limit is 20 photos: 2 photos left out');
    }
    await until(() => expect(rows()).toHaveLength(20));
    await press('Clear');
    await until(() => expect(device.files()).toEqual([]));
});

test('the metadata switch promises the place only where the picker leaves it in', async () => {
    await press('Settings');
    fireEvent(screen.getByLabelText('Remove location & metadata'), 'valueChange', false);
    expect(await findText(/are kept/)).toHaveTextContent(
        isAndroid
            ? 'Date and camera are kept. Android usually removes the place'
            : 'Place, date and camera are kept',
    );
});
