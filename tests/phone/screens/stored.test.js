// What other releases stored, and what survives a fault, through the real screens.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { omit } from 'lodash';
import { Platform } from 'react-native';
import * as details from '../../../src/components/export/ExportDetails';
import FORMAT_1 from '../../support/format1.json';
import { mlKit } from '../doubles/faceDetection';
import { device } from '../doubles/files';
import { button, editorReady, face, findText, launch, open, press, relaunch } from '../driver';
import { paywallOpen, savesUsed } from '../plan/steps';
import {
    chequers,
    LEFT,
    metadataSwitch,
    openRow,
    perform,
    RIGHT,
    rowsBecome,
    statesIn,
    storedPhotos,
} from './steps';

function putFile(name, bytes) {
    mkdirSync(dirname(device.pathOf(name)), { recursive: true });
    writeFileSync(device.pathOf(name), bytes);
}

// format1.json is the storage of the first release's browser build after real use, and must never
// change. All three free saves are spent, and a trial has begun. Its photos are:
//   1. Picked alone. Shared with face 1 visible, which no undo or redo step leads back to.
//   2. Saved, with face 2 visible, two rectangles, a stroke and a dot.
//   3. Saved with a stroke. Then a second stroke, a move, a resize, a deletion and two undone steps.
//   4. Untouched.
//   5. Unreadable.
describe('format 1', () => {
    const SIZE = { width: 640, height: 428 };

    async function launchWith(records) {
        await AsyncStorage.multiSet(Object.entries(records));
        const picture = await chequers(SIZE);
        for (const { sourceUri, preview } of await storedPhotos()) {
            [sourceUri, preview?.name].filter(Boolean).forEach((name) => putFile(name, picture));
        }
        await launch();
    }

    // Saves the open photo, and resolves with how each of its faces is in the file.
    async function facesWhenSaved(index) {
        await press('Done');
        await press('Save to Photos');
        await findText('Batch Queue');
        const { faces } = (await storedPhotos())[index].edit;
        const boxes = faces.map(({ bounds: { x, y, w, h } }) => ({
            x: x / SIZE.width,
            y: y / SIZE.height,
            w: w / SIZE.width,
            h: h / SIZE.height,
        }));
        return statesIn(device.saved.at(-1).bytes, boxes);
    }

    async function pressTimes(name, count) {
        for (let done = 0; done < count; done += 1) {
            await press(name);
        }
    }

    test('opens whole, undoes, and saves each paid edit again for free', async () => {
        // With no plan and no free saves, only an edit that is paid for can be saved.
        await launchWith(omit(FORMAT_1.records, 'entitlement', 'localStore'));
        await press('Resume 4 unfinished photos');
        await rowsBecome([
            'Photo 1, Edited, 3 faces, 2 hidden · 1 visible',
            'Photo 2, Saved, 3 faces, 2 hidden · 1 visible',
            'Photo 3, Edited, 3 faces, 3 hidden · 0 visible',
            'Photo 4, Ready, 3 faces, 3 hidden · 0 visible',
            expect.stringMatching(/^Photo 5, Failed, .*not a JPEG/),
        ]);

        await openRow(1);
        await perform(face(3));
        await perform(face(1));
        expect(await facesWhenSaved(0)).toEqual(['bare', 'covered', 'covered']);

        await openRow(2);
        await pressTimes('Undo', 6);
        expect(button('Undo')).toBeDisabled();
        await pressTimes('Redo', 6);
        expect(await facesWhenSaved(1)).toEqual(['covered', 'bare', 'covered']);

        await openRow(3);
        await pressTimes('Redo', 2);
        expect(face(1)).not.toBeChecked();
        await press('Done');
        await press('Save to Photos');
        await paywallOpen();

        // By now it is stored in today's format. The first photo, being saved, leaves the queue.
        await relaunch();
        await press(/^Resume/);
        await openRow(2);
        await pressTimes('Undo', 6);
        expect(await facesWhenSaved(1)).toEqual(['covered', 'covered', 'covered']);
        expect([device.saved.length, await savesUsed()]).toEqual([3, 3]);
    });

    test('keeps its settings and its trial', async () => {
        const offset = Date.parse(FORMAT_1.frozenAt) - Date.now();
        const { now } = Date;
        const clock = jest.spyOn(Date, 'now').mockImplementation(() => now() + offset);
        try {
            await launchWith(FORMAT_1.records);
            await press('Settings');
            await findText(/^Trial ends on/);
            expect(screen.getByRole('radio', { name: /^Pixelate/ })).toBeChecked();
            expect(metadataSwitch()).toHaveProp(Platform.OS === 'ios' ? 'value' : 'on', false);
        } finally {
            clock.mockRestore();
        }
    });
});

test("a newer release's records and files are left as they are", async () => {
    const newer = JSON.stringify({ version: 99, data: { unknown: true } });
    const records = ['settings', 'photo:later', 'edit:later:row'].map((key) => [key, newer]);
    await AsyncStorage.multiSet(records);
    putFile('photos/later/picked', 'bytes');

    await launch();
    await findText('Update Face Blur to open 1 unfinished photo');
    expect(screen.queryByRole('button', { name: /^Resume/ })).toBeNull();
    await press('Settings');
    await press(/^Black bar/, 'radio');
    await findText(/^Couldn't store your changes/);
    expect(await AsyncStorage.multiGet(records.map(([key]) => key))).toEqual(records);
    expect(device.files()).toEqual(['photos/later/picked']);
});

test('a screen that fails is reported, and leads back to the edit', async () => {
    mlKit.answer([LEFT, RIGHT]);
    await launch();
    await open(await chequers());
    await perform(face(2));

    const fault = new Error('A fault in Export');
    const spies = [
        jest.spyOn(console, 'warn').mockImplementation(() => {}),
        jest.spyOn(console, 'error').mockImplementation(() => {}),
        jest.spyOn(details, 'default').mockImplementation(() => {
            throw fault;
        }),
    ];
    await press('Done');
    await findText(/^Something went wrong/);
    expect(console.warn).toHaveBeenCalledWith(expect.stringContaining('showing a screen'), fault);
    spies.forEach((spy) => spy.mockRestore());

    await press('Back to Home');
    await press(/^Resume/);
    await editorReady();
    expect(face(2)).not.toBeChecked();
    expect(button('Undo')).toBeEnabled();
});
