import { fireEvent, screen } from '@testing-library/react-native';
import sharp from 'sharp';
import createRecords from '../../../src/state/photos/createRecords';
import { decode, differenceIn } from '../../support/photos';
import { editorReady, faces, pause, press, until } from '../driver';

export const SIZE = { width: 320, height: 240 };
export const LEFT = { x: 0.1, y: 0.3, w: 0.2, h: 0.3 };
export const RIGHT = { x: 0.7, y: 0.3, w: 0.2, h: 0.3 };

// Fine black and white squares, which any cover changes a great deal and saving hardly at all.
export function chequers({ width, height } = SIZE) {
    const levels = Buffer.alloc(width * height).map(
        (_, at) => (((at % width) >> 1) + (Math.floor(at / width) >> 1)) % 2 && 255,
    );
    return sharp(levels, { raw: { width, height, channels: 1 } })
        .toColourspace('srgb')
        .jpeg({ quality: 95 })
        .toBuffer();
}

export const middleOf = ({ x, y, w, h }) => ({ x: x + w / 4, y: y + h / 4, w: w / 2, h: h / 2 });

// Whether each box, in fractions of the photo, is 'covered' or 'bare' in a saved copy of chequers.
export async function statesIn(bytes, boxes) {
    const saved = await decode(bytes);
    const { width, height } = saved;
    const source = await decode(await chequers(saved));
    return boxes.map(({ x, y, w, h }) => {
        const rect = { x: x * width, y: y * height, w: w * width, h: h * height };
        const change = differenceIn(source, saved, middleOf(rect));
        if (change < 8) {
            return 'bare';
        }
        return change > 80 ? 'covered' : `changed by ${change}`;
    });
}

export const storedPhotos = async () => (await createRecords().readAll()).photos;

export const nameOf = ({ props }) => props.accessibilityLabel ?? props['aria-label'];

export const rows = () => screen.queryAllByRole('button', { name: /^Photo \d/ }).map(nameOf);

// The name of the row of a photo with one face, which is hidden.
export const rowOf = (number, status) => `Photo ${number}, ${status}, 1 face, 1 hidden · 0 visible`;

export const rowsBecome = (names) => until(() => expect(rows()).toEqual(names));

export async function openRow(number) {
    await press(new RegExp(`^Photo ${number},`));
    await editorReady();
}

export const metadataSwitch = () => screen.getByLabelText('Remove location & metadata');

export const visibleFaces = () =>
    screen.queryAllByRole('switch', { name: /^Face \d/, checked: false }).map(nameOf);

export const faceNames = () => faces().map(nameOf);

// Chooses one of the actions that a control offers to a screen reader.
export async function perform(control, actionName = 'activate') {
    expect(control.props.accessibilityActions.map(({ name }) => name)).toContain(actionName);
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
    await pause();
}
