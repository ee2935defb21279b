import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { mlKit } from '../doubles/faceDetection';
import { button, face, faces, launch, open, press, regions, save, until } from '../driver';
import {
    chequers,
    LEFT,
    perform,
    RIGHT,
    SIZE,
    statesIn,
    storedPhotos,
    visibleFaces,
} from './steps';

async function openWith(boxes) {
    mlKit.answer(boxes);
    await open(await chequers());
}

const storedEdit = async () => (await storedPhotos())[0].edit;

beforeEach(launch);

test("VoiceOver's double tap switches a face", async () => {
    await openWith([LEFT, RIGHT]);
    fireEvent(face(2), 'accessibilityTap');
    await until(() => expect(visibleFaces()).toEqual(['Face 2 of 2, right']));
});

test('screen-reader actions add, move, resize and delete a region', async () => {
    const bounds = async () => (await storedEdit()).regions[0].bounds;
    await openWith([]);
    await press('Brush');
    await press('Add region');
    expect(regions()).toHaveLength(1);

    for (const [action, signs] of [
        ['Move left', [-1, 0, 0, 0]],
        ['Move right', [1, 0, 0, 0]],
        ['Move up', [0, -1, 0, 0]],
        ['Move down', [0, 1, 0, 0]],
        ['Wider', [0, 0, 1, 0]],
        ['Narrower', [0, 0, -1, 0]],
        ['Taller', [0, 0, 0, 1]],
        ['Shorter', [0, 0, 0, -1]],
    ]) {
        const before = await bounds();
        await perform(regions()[0], action);
        const after = await bounds();
        const changes = [...'xywh'].map(
            (key) => Math.sign(Math.trunc(after[key] - before[key])) || 0,
        );
        expect([action, changes]).toEqual([action, signs]);
    }

    const { x, y, w, h } = await bounds();
    const box = { x: x / SIZE.width, y: y / SIZE.height, w: w / SIZE.width, h: h / SIZE.height };
    expect(await statesIn(await save(), [box, LEFT])).toEqual(['covered', 'bare']);

    await press('Back');
    await until(() => expect(regions()).toHaveLength(1));
    await perform(regions()[0], 'Delete');
    expect(regions()).toEqual([]);
    expect(await statesIn(await save(), [box])).toEqual(['bare']);
});

test('screen-reader actions turn and duplicate a region', async () => {
    await openWith([]);
    await press('Oval', 'radio');
    await press('Add region');
    await perform(regions()[0], 'Turn right');
    await perform(regions()[0], 'Duplicate');
    const oval = { kind: 'ellipse', angle: expect.closeTo(Math.PI / 12) };
    expect((await storedEdit()).regions).toMatchObject([oval, oval]);
});

test('screen-reader actions add, widen, dismiss and single out a face', async () => {
    const middle = { ...LEFT, x: 0.4, y: 0.35 };
    await openWith([LEFT, RIGHT]);
    mlKit.answer([]);
    await press('Add face');
    await perform(button('Hide a face in the middle of the view'));
    const { bounds } = (await storedEdit()).faces[1];
    await perform(face(2), 'Wider');
    expect((await storedEdit()).faces[1].bounds.w).toBeGreaterThan(bounds.w);

    await perform(face(3), 'Not a face');
    await perform(face(1), 'Only this one');
    expect(visibleFaces()).toEqual(['Face 1 of 2, left']);
    expect(await statesIn(await save(), [LEFT, middle, RIGHT])).toEqual([
        'bare',
        'covered',
        'bare',
    ]);
});

// iOS draws a border or shadow as a bitmap of the whole view, and these views grow with the zoom.
test('the views over faces and regions draw nothing', async () => {
    await openWith([LEFT, RIGHT]);
    await perform(face(1));
    await press('Brush');
    await press('Add region');
    const views = [...faces(), ...regions()].flatMap((view) =>
        view.findAll(({ props }) => props.style),
    );
    const styles = views.flatMap(({ props }) => Object.keys(StyleSheet.flatten(props.style)));
    expect(styles).toContain('width');
    expect(styles.filter((name) => /border|background|shadow|outline/i.test(name))).toEqual([]);
});

test('Export warns of a cover that was moved off its face, until it is back', async () => {
    const warning = () => screen.queryByText(/^A cover was moved off its face/);
    async function move(way) {
        for (let step = 0; step < 10; step++) {
            await perform(face(1), way);
        }
    }
    await openWith([LEFT]);
    await move('Move right');
    expect(await statesIn(await save(), [LEFT])).toEqual(['bare']);
    expect(warning()).toBeOnTheScreen();

    await press('Back');
    await move('Move left');
    expect(await statesIn(await save(), [LEFT])).toEqual(['covered']);
    expect(warning()).toBeNull();
});
