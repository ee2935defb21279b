import AsyncStorage from '@react-native-async-storage/async-storage';
import { range, times } from 'lodash';
import BillingService from '../../../src/api/BillingService';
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

const pickWidths = async (widths) =>
    pick(...(await Promise.all(widths.map((width) => chequers({ width, height: 120 })))));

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
    const MIDDLE = { x: 0.45, y: 0.45, w: 0.1, h: 0.1 };

    beforeEach(async () => {
        await pickWidths(widthsOf(2));
        await press(/^Photo 1/);
        await editorReady();
        await press('Brush');
        await press('Add region');
        await press('Done');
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

    test('Clear asks first, even after its save has failed', async () => {
        await press('Keep in queue');
        await rowsBecome([rowOf(1, 'Edited'), rowOf(2, 'Ready')]);
        device.libraryError = new Error('Refused');
        await press('Blur all faces & save all');
        await findText('0 of 2 photos saved. 2 failed.');
        await press('Clear');
        await choose('Keep editing');
        expect(rows()).toHaveLength(2);
    });
});

test('photos that were picked one by one stay in the queue when they are looked at', async () => {
    for (const width of widthsOf(2)) {
        await pickWidths([width]);
        await editorReady();
        await relaunch();
    }
    await press('Resume 2 unfinished photos');
    await press(/^Photo 1/);
    await editorReady();
    await press('Back');
    await until(() => button('Clear'));
    expect(await storedPhotos()).toHaveLength(2);
});
