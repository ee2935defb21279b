import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { times } from 'lodash';
import { mlKit } from '../doubles/faceDetection';
import { device } from '../doubles/files';
import {
    button,
    choose,
    editorReady,
    face,
    faces,
    findText,
    launch,
    onStage,
    open,
    pause,
    pick,
    press,
    relaunch,
    save,
    showStage,
    swipe,
    until,
} from '../driver';
import {
    chequers,
    LEFT,
    perform,
    RIGHT,
    rowsBecome,
    SIZE,
    statesIn,
    storedPhotos,
    visibleFaces,
} from './steps';

async function openWith(boxes, size) {
    mlKit.answer(boxes);
    await open(await chequers(size));
}

beforeEach(launch);

test('a failed search shows the toast, and Retry finds the faces', async () => {
    mlKit.fail();
    await open(await chequers());
    await findText('No faces found — use Brush');
    await findText('The search for faces failed.');
    expect(faces()).toEqual([]);

    mlKit.answer([LEFT, RIGHT]);
    await press('Retry');
    await findText('2 hidden · 0 visible');
    expect(screen.queryByText(/The search for faces failed|No faces found/)).toBeNull();
    expect(await statesIn(await save(), [LEFT, RIGHT])).toEqual(['covered', 'covered']);
});

test('1 face of 12 is shown, and after a relaunch still that one, with its undo stack', async () => {
    const crowd = times(12, (index) => ({
        x: 0.06 + 0.25 * (index % 4),
        y: 0.08 + 0.33 * Math.floor(index / 4),
        w: 0.12,
        h: 0.16,
    }));
    const seventh = [expect.stringMatching(/^Face 7 of 12/)];
    await openWith(crowd, { width: 480, height: 360 });
    await perform(face(3));
    await press('All on');
    await perform(face(7));

    mlKit.passes = [];
    await relaunch();
    await press('Resume 1 unfinished photo');
    await editorReady();
    expect(faces()).toHaveLength(12);
    expect(visibleFaces()).toEqual(seventh);
    expect(mlKit.passes).toEqual([]);

    for (const visible of [[], [expect.stringMatching(/^Face 3 of 12/)], []]) {
        await press('Undo');
        expect(visibleFaces()).toEqual(visible);
    }
    expect(button('Undo')).toBeDisabled();
    for (let step = 0; step < 3; step++) {
        await press('Redo');
    }
    expect(await statesIn(await save(), crowd)).toEqual(
        crowd.map((_, index) => (index === 6 ? 'bare' : 'covered')),
    );
});

test('a failed storage write shows a toast, and the edit can still be saved', async () => {
    await openWith([LEFT, RIGHT]);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
    await perform(face(1));
    await findText(/^Couldn't store your changes/);
    expect(await statesIn(await save(), [LEFT, RIGHT])).toEqual(['bare', 'covered']);
});

describe('Back from an unsaved edit', () => {
    async function leaveWith(answer) {
        await perform(face(2));
        await press('Back');
        await choose(answer);
    }

    test('Keep editing stays in the Editor, with the edit', async () => {
        await openWith([LEFT, RIGHT]);
        await leaveWith('Keep editing');
        expect(visibleFaces()).toEqual(['Face 2 of 2, right']);
        expect(button('Undo')).toBeEnabled();
    });

    test('Save goes on to Export, with the edit', async () => {
        await openWith([LEFT, RIGHT]);
        await leaveWith('Save');
        await press('Save to Photos');
        await findText('Saved');
        expect(await statesIn(device.saved[0].bytes, [LEFT, RIGHT])).toEqual(['covered', 'bare']);
    });

    test('Discard goes Home, and leaves nothing of a photo that was picked alone', async () => {
        await openWith([LEFT, RIGHT]);
        await leaveWith('Discard');
        await until(() => button('Add photos'));
        await until(() => expect(device.files()).toEqual([]));
        expect(await storedPhotos()).toEqual([]);
        expect(device.saved).toEqual([]);
    });

    test('it still asks after a share, which may have been cancelled', async () => {
        await openWith([LEFT, RIGHT]);
        await perform(face(2));
        await press('Done');
        await press('Share');
        await findText('Ready to share');
        await press('Back');
        await press('Back');
        await choose('Keep editing');
        expect(visibleFaces()).toEqual(['Face 2 of 2, right']);

        await press('Done');
        await press('Share');
        await press('Finish');
        await until(async () => expect(await storedPhotos()).toEqual([]));
    });

    test('Save during the search, then Discard, opens no Export afterwards', async () => {
        mlKit.answer([LEFT]);
        const release = mlKit.hold();
        await pick(await chequers());
        await showStage();
        await press('Brush');
        await press('Add region');
        for (const answer of ['Save', 'Discard']) {
            await press('Back');
            await choose(answer);
        }
        release();
        await pause(300);
        expect(screen.queryByText('Export')).toBeNull();
        expect(button('Add photos')).toBeOnTheScreen();
    });

    test('Discard keeps a photo of the queue, with its faces hidden again', async () => {
        const ready = [1, 2].map((n) => `Photo ${n}, Ready, 2 faces, 2 hidden · 0 visible`);
        mlKit.answer([LEFT, RIGHT]);
        await pick(await chequers(), await chequers());
        await rowsBecome(ready);
        await press(/^Photo 1/);
        await editorReady();
        await leaveWith('Discard');
        await rowsBecome(ready);
        await press(/^Photo 1/);
        await editorReady();
        expect(screen.getByText('2 hidden · 0 visible')).toBeOnTheScreen();
    });
});

test('a box and a stroke drawn by touch are hidden in the saved file', async () => {
    const at = (x, y) => onStage({ x: x * SIZE.width, y: y * SIZE.height }, SIZE);
    await openWith([]);
    await press('Brush');
    await swipe([at(0.3, 0.6), at(0.2, 0.4), at(0.1, 0.3)]);
    await press('Stroke', 'radio');
    await swipe(times(9, (step) => at(0.7 + step / 40, 0.45)));
    await findText('2 regions hidden');
    const stroke = { ...RIGHT, y: 0.4, h: 0.1 };
    const beside = { ...RIGHT, y: 0.6, h: 0.1 };
    expect(await statesIn(await save(), [LEFT, stroke, beside])).toEqual([
        'covered',
        'covered',
        'bare',
    ]);
});
