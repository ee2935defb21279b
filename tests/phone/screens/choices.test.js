// No choice that the user has made for a photo is lost or overridden.
import { fireEvent, screen } from '@testing-library/react-native';
import { decode } from '../../support/photos';
import { leaksIn, readTags, withCameraTags } from '../../support/tags';
import { mlKit } from '../doubles/faceDetection';
import { device } from '../doubles/files';
import {
    button,
    choose,
    editorReady,
    face,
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
import { launchWithSavesUsed, paywallOpen } from '../plan/steps';
import {
    chequers,
    LEFT,
    metadataSwitch,
    openRow,
    perform,
    RIGHT,
    rows,
    rowsBecome,
    statesIn,
    storedPhotos,
} from './steps';

const SAVE_ALL = 'Blur all faces & save all';

async function stripMetadata(isOn) {
    fireEvent(await until(metadataSwitch), 'valueChange', isOn);
    await pause();
}

// A blur turns the chequers grey, so only a bar leaves the left face black all over.
async function hasBar(bytes) {
    const { at, width, height } = await decode(bytes);
    return [0, 1, 2, 3].every((dx) => at(0.2 * width + dx, 0.45 * height)[0] < 20);
}

beforeEach(() => mlKit.answer([LEFT, RIGHT]));

describe('with Settings keeping metadata', () => {
    let tagged;

    beforeEach(async () => {
        tagged ??= withCameraTags(await chequers());
        await launch();
        await press('Settings');
        await stripMetadata(false);
        await press('Back');
    });

    test("one photo's switch holds for the batch, after a restart too", async () => {
        await pick(tagged, tagged);
        await openRow(1);
        await press('Done');
        await stripMetadata(true);
        await press('Keep in queue');
        await relaunch();
        await press(/^Resume/);
        await press(SAVE_ALL);
        await findText('2 of 2 photos saved.');
        expect(leaksIn(device.saved[0].bytes)).toEqual([]);
        expect(readTags(device.saved[1].bytes)).toHaveProperty(['IFD0:Make']);
    });

    test('turning the switch on clears "Saved", and the next file is clean and free', async () => {
        await open(tagged);
        expect(readTags(await save())).toHaveProperty(['IFD0:Make']);
        await stripMetadata(true);
        expect(screen.queryByText('Saved')).toBeNull();
        await findText(/^Your earlier copy still has its metadata/);
        await press('Save to Photos');
        await findText('Saved');
        expect(leaksIn(device.saved[1].bytes)).toEqual([]);
        await findText(/2 free saves left/);
    });
});

describe('with one face left visible and the other under a bar', () => {
    const ROWS = [
        'Photo 1, Edited, 2 faces, 1 hidden · 1 visible',
        'Photo 2, Ready, 2 faces, 2 hidden · 0 visible',
    ];

    async function keepInQueue(savesUsed) {
        await launchWithSavesUsed(savesUsed);
        await pick(await chequers(), await chequers());
        await openRow(1);
        await press('Style');
        await press(/^Black bar/, 'radio');
        await press('Close');
        await perform(face(2));
        await press('Done');
        await press('Keep in queue');
        await rowsBecome(ROWS);
    }

    test.each([
        ['Keep my edits', ['covered', 'bare'], true],
        ['Blur every face', ['covered', 'covered'], false],
    ])('the batch asks, and obeys %s', async (answer, states, isBarred) => {
        await keepInQueue(0);
        await press(SAVE_ALL);
        await choose(answer);
        await findText('2 of 2 photos saved.');
        const [edited, untouched] = device.saved.map(({ bytes }) => bytes);
        expect(await statesIn(edited, [LEFT, RIGHT])).toEqual(states);
        expect(await hasBar(edited)).toBe(isBarred);
        expect(await statesIn(untouched, [LEFT, RIGHT])).toEqual(['covered', 'covered']);
    });

    test('neither Cancel nor a save that the Paywall blocks changes the photo', async () => {
        await keepInQueue(3);
        const before = await storedPhotos();
        await press(SAVE_ALL);
        await choose('Cancel');
        await press(SAVE_ALL);
        await choose('Blur every face');
        await paywallOpen();
        await press('Close');
        await findText(/0 of 2 photos saved/);
        expect(rows()).toEqual(ROWS);
        expect(await storedPhotos()).toEqual(before);
    });
});

test("a new default style reaches an open queue's thumbnails, and its files are like them", async () => {
    const thumbnailsHaveBars = (expected) =>
        until(async () => {
            const pictures = screen
                .getAllByTestId('thumbnail')
                .map(({ props }) => Buffer.from(props.source.uri.split(',')[1], 'base64'));
            expect(await Promise.all(pictures.map(hasBar))).toEqual(expected);
        });

    await launch();
    await pick(await chequers(), await chequers());
    await thumbnailsHaveBars([false, false]);
    await press('Back');
    await press('Settings');
    await press(/^Black bar/, 'radio');
    await press('Back');
    await press(/^Resume/);
    await thumbnailsHaveBars([true, true]);
    await press(SAVE_ALL);
    await findText('2 of 2 photos saved.');
    expect(await Promise.all(device.saved.map(({ bytes }) => hasBar(bytes)))).toEqual([true, true]);
});

test('of two photos picked one by one, a look keeps one and Discard removes it', async () => {
    await launch();
    for (const photo of [await chequers(), await chequers()]) {
        await open(photo);
        await relaunch();
    }
    const [, second] = await storedPhotos();
    await press('Resume 2 unfinished photos');
    await openRow(1);
    await press('Back');
    await until(() => expect(rows()).toHaveLength(2));

    await openRow(1);
    await perform(face(1));
    await press('Back');
    await choose('Discard');
    await until(() =>
        expect(device.files().filter((name) => !name.includes(second.id))).toEqual([]),
    );
    expect(rows()).toHaveLength(1);
    expect(await storedPhotos()).toEqual([second]);
});

test('Discard returns a photo of a batch to how it was, with the faces found since', async () => {
    const release = mlKit.hold();
    await launch();
    await pick(await chequers(), await chequers());
    await press(/^Photo 1,/);
    release();
    await editorReady();
    await perform(face(1));
    await press('Back');
    await choose('Discard');
    await press(SAVE_ALL);
    await findText('2 of 2 photos saved.');
    expect(await statesIn(device.saved[0].bytes, [LEFT, RIGHT])).toEqual(['covered', 'covered']);
});

test('Back asks after every step is undone, and after a visit to Export', async () => {
    await launch();
    await open(await chequers());
    await perform(face(1));
    await press('Undo');
    await press('Back');
    await choose('Keep editing');
    await press('Redo');
    expect(face(1)).not.toBeChecked();
    await press('Back');
    await choose('Discard');

    await open(await chequers());
    await press('Done');
    await press('Back');
    await until(() => button('Done'));
    await press('Back');
    await choose('Save');
    await until(() => button('Save to Photos'));
});
