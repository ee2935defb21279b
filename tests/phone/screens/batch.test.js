import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { range, times } from 'lodash';
import BillingService from '../../../src/api/BillingService';
import library from '../../../src/api/library';
import * as drawing from '../../../src/photo/drawing/drawCovers';
import { decode } from '../../support/photos';
import { mlKit } from '../doubles/faceDetection';
import { device } from '../doubles/files';
import {
    button,
    choose,
    editorReady,
    findText,
    launch,
    pick,
    press,
    relaunch,
    showStage,
    until,
} from '../driver';
import {
    chequers,
    faceNames,
    LEFT,
    RIGHT,
    rowOf,
    rows,
    rowsBecome,
    statesIn,
    storedPhotos,
} from './steps';

// Each photo has a width of its own, which tells the saved files apart.
const widthsOf = (count) => times(count, (index) => 160 + 8 * index);

const photoOfWidth = (width) => chequers({ width, height: 120 });

const pickWidths = async (widths) => pick(...(await Promise.all(widths.map(photoOfWidth))));

const NOT_A_PHOTO = Buffer.from('Not a photo');
const MIDDLE = { x: 0.45, y: 0.45, w: 0.1, h: 0.1 };

// From the queue to Export, with a region over the first photo's MIDDLE.
async function addRegionToFirst() {
    await press(/^Photo 1/);
    await editorReady();
    await press('Brush');
    await press('Add region');
    await press('Done');
}

async function expectEmptyHome() {
    await until(() => expect(device.files()).toEqual([]));
    await until(() => button('Add photos'));
    expect(screen.queryByRole('button', { name: /^Resume/ })).toBeNull();
}

async function expectSavedAndCovered(widths) {
    const files = device.saved.map(({ bytes }) => bytes);
    expect((await Promise.all(files.map(decode))).map(({ width }) => width)).toEqual(widths);
    for (const bytes of files) {
        expect(await statesIn(bytes, [LEFT, RIGHT])).toEqual(['covered', 'bare']);
    }
}

beforeEach(async () => {
    await BillingService.purchase('lifetime');
    mlKit.answer([LEFT]);
    await launch();
});

test('acceptance 10: a subscriber saves 5 photos at once, with their faces obscured', async () => {
    await pickWidths(widthsOf(5));
    await press('Blur all faces & save all');
    await findText('5 of 5 photos saved.');
    expect(rows()).toEqual(range(1, 6).map((number) => rowOf(number, 'Saved')));
    await expectSavedAndCovered(widthsOf(5));
});

test('of 20 photos, one that cannot be drawn fails alone, and none is saved bare', async () => {
    const widths = widthsOf(20);
    const drawCovers = drawing.default;
    const spy = jest.spyOn(drawing, 'default').mockImplementation((pen, source, ...rest) => {
        if (source.width === widths[6]) {
            throw new Error('Out of memory');
        }
        drawCovers(pen, source, ...rest);
    });
    try {
        await pickWidths(widths);
        await press('Blur all faces & save all');
        await findText('19 of 20 photos saved. 1 failed.');
    } finally {
        spy.mockRestore();
    }
    expect(rows().filter((name) => !name.includes('Saved'))).toEqual([
        expect.stringMatching(/^Photo 7, Failed, Couldn't/),
    ]);
    await expectSavedAndCovered(widths.filter((width) => width !== widths[6]));
});

test("switching photo during the search keeps each photo's own faces", async () => {
    const release = mlKit.hold();
    await pickWidths(widthsOf(2));
    await press(/^Photo 1/);
    await showStage();
    await until(() => expect(mlKit.passes).toHaveLength(1));
    await press('Back');
    await press(/^Photo 2/);
    await findText(/Opening photo|Finding faces/);

    // The held pass finds the first photo's face, and later passes the second's.
    release();
    mlKit.answer([RIGHT]);
    await editorReady();
    expect(faceNames()).toEqual(['Face 1 of 1, right']);
    await press('Back');
    await press(/^Photo 1/);
    await editorReady();
    expect(faceNames()).toEqual(['Face 1 of 1, left']);
});

test('one damaged record fails alone', async () => {
    const widths = widthsOf(3);
    await pickWidths(widths);
    await rowsBecome(range(1, 4).map((number) => rowOf(number, 'Ready')));
    const key = `photo:${(await storedPhotos())[0].id}`;
    await AsyncStorage.setItem(key, (await AsyncStorage.getItem(key)).slice(0, 100));

    await relaunch();
    await press(/^Resume/);
    await rowsBecome([
        expect.stringMatching(/^Photo 1, Failed, .*damaged/),
        rowOf(2, 'Ready'),
        rowOf(3, 'Ready'),
    ]);
    await press('Blur all faces & save all');
    await findText('2 of 3 photos saved. 1 failed.');
    await expectSavedAndCovered(widths.slice(1));
});

describe('with a region added to the first of two photos', () => {
    beforeEach(async () => {
        await pickWidths(widthsOf(2));
        await addRegionToFirst();
    });

    test('Keep in queue saves nothing, and the batch then saves the region', async () => {
        await press('Keep in queue');
        await rowsBecome([rowOf(1, 'Edited'), rowOf(2, 'Ready')]);
        expect(device.saved).toEqual([]);
        await press('Blur all faces & save all');
        await findText('2 of 2 photos saved.');
        const states = await Promise.all(
            device.saved.map(({ bytes }) => statesIn(bytes, [MIDDLE])),
        );
        expect(states).toEqual([['covered'], ['bare']]);
        await press('Finish');
        await until(() => expect(device.files()).toEqual([]));
    });

    test('a share does not stand in for its save', async () => {
        await press('Share');
        await press('Finish');
        await press('Blur all faces & save all');
        await findText('2 of 2 photos saved.');
        await expectSavedAndCovered(widthsOf(2));
    });

    test('after its save has failed, Clear and Remove ask first, and Retry saves it', async () => {
        await press('Keep in queue');
        await rowsBecome([rowOf(1, 'Edited'), rowOf(2, 'Ready')]);
        device.libraryError = new Error('Refused');
        await press('Blur all faces & save all');
        await findText('0 of 2 photos saved. 2 failed.');
        await press('Clear');
        await choose('Keep editing');
        await press('Remove photo 1');
        await choose('Keep editing');
        device.libraryError = null;
        await press('Retry photo 1');
        await findText('1 of 2 photos saved. 1 failed.');
        expect(await statesIn(device.saved[0].bytes, [MIDDLE])).toEqual(['covered']);
    });
});

test('a failed row stays until it is picked again, removed or finished with', async () => {
    const [good, replacement] = await Promise.all(widthsOf(2).map(photoOfWidth));
    await pick(good, NOT_A_PHOTO, NOT_A_PHOTO, NOT_A_PHOTO);
    const failed = (number) => expect.stringMatching(`^Photo ${number}, Failed, Couldn't read`);
    await rowsBecome([rowOf(1, 'Ready'), failed(2), failed(3), failed(4)]);
    await press('Back');
    await press('Resume 4 unfinished photos');
    await press('Blur all faces & save all');
    await findText('1 of 4 photos saved. 3 failed.');

    device.selection = [replacement];
    await press('Retry photo 3');
    await rowsBecome([rowOf(1, 'Saved'), failed(2), rowOf(3, 'Ready'), failed(4)]);
    await press('Remove photo 2');
    await press('Blur all faces & save all');
    await findText('2 of 3 photos saved. 1 failed.');
    await expectSavedAndCovered(widthsOf(2));
    await press('Finish');
    await expectEmptyHome();
});

test('a brushed photo whose search failed is skipped with a reason, and can be retried', async () => {
    mlKit.fail();
    await pickWidths(widthsOf(2));
    await addRegionToFirst();
    await press('Keep in queue');
    const failed = expect.stringMatching(/Failed, .*The search for faces failed. Retry/);
    await rowsBecome([failed, failed]);
    await press('Blur all faces & save all');
    await findText(/^0 of 2 photos saved. 2 failed. Where the search failed/);

    mlKit.answer([LEFT]);
    await press('Retry photo 1');
    await press('Blur all faces & save all');
    await findText(/^1 of 2 photos saved. 1 failed./);
    expect(await statesIn(device.saved[0].bytes, [LEFT, MIDDLE])).toEqual(['covered', 'covered']);

    mlKit.answer([]);
    await press('Retry photo 2');
    await rowsBecome([rowOf(1, 'Saved'), 'Photo 2, Ready, 0 faces, Nothing hidden']);
});

test('a batch whose last save ends after the return to Home is not offered again', async () => {
    await pickWidths(widthsOf(2));
    const { save } = library;
    let endSave;
    const saving = jest
        .spyOn(library, 'save')
        .mockImplementationOnce(save)
        .mockImplementationOnce(() => new Promise((resolve) => (endSave = resolve)));
    await press('Blur all faces & save all');
    await until(() => expect(saving).toHaveBeenCalledTimes(2));
    saving.mockRestore();
    await press('Back');
    await until(() => button('Resume 1 unfinished photo'));
    endSave();
    await expectEmptyHome();
});

test('Home says that the queue is full only while it is', async () => {
    await pick(...times(20, () => NOT_A_PHOTO));
    await press('Back');
    await press('Add photos');
    await findText(/^The queue holds 20/);
    await press(/^Resume/);
    await press('Remove photo 20');
    await press('Back');
    await until(() => button('Resume 19 unfinished photos'));
    expect(screen.queryByText(/^The queue holds 20/)).toBeNull();
});

test('Back stops a run and says so, and Resume saves the rest', async () => {
    const release = mlKit.hold();
    await pickWidths(widthsOf(2));
    await press('Blur all faces & save all');
    await press('Back');
    await findText('Saving stopped. Resume to save the rest.');
    release();
    await press(/^Resume/);
    await rowsBecome([rowOf(1, 'Ready'), rowOf(2, 'Ready')]);
    expect(device.saved).toEqual([]);

    await press('Blur all faces & save all');
    await findText('2 of 2 photos saved.');
    await expectSavedAndCovered(widthsOf(2));
});
