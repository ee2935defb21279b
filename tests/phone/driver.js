// Drives the real screens under Jest, by role and name. Only native modules are doubled.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS, AppState, Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import App from '../../App';
import { device } from './doubles/files';

export const STAGE = { width: 390, height: 560 };
const PATIENCE = { timeout: 45000, interval: 25 };

export const until = (check) => waitFor(check, PATIENCE);
export const findText = (text) => screen.findByText(text, {}, PATIENCE);
export const button = (name) => screen.getByRole('button', { name });
export const faces = () => screen.queryAllByRole('switch', { name: /^Face \d/ });
export const face = (number) =>
    screen.getByRole('switch', { name: new RegExp(`^Face ${number} `) });
export const regions = () => screen.queryAllByRole('button', { name: /^(Region|Oval|Stroke) \d/ });
export const pause = (ms = 50) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));

// Waits until the control is there and enabled, then presses it.
export async function press(name, role = 'button') {
    await until(() => expect(screen.getByRole(role, { name })).toBeEnabled());
    fireEvent.press(screen.getByRole(role, { name }));
    await pause(0);
}

export async function launch() {
    render(<App />);
    await until(() => button('Add photos'));
}

// Kills the app and starts it again. Storage and files stay.
export async function relaunch() {
    await pause();
    screen.unmount();
    await launch();
}

export async function returnToForeground() {
    const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
    await act(async () => listeners.forEach(([, listener]) => listener('active')));
}

// Photos are paths or buffers.
export async function pick(...photos) {
    device.selection = photos;
    await press('Add photos');
}

// Gives the Editor's stage its size, as the phone's layout would, and waits for the photo.
export async function showStage() {
    const room = await screen.findByTestId('stage-room', {}, PATIENCE);
    fireEvent(room, 'layout', { nativeEvent: { layout: STAGE } });
    await until(() => screen.getByRole('img', { name: 'Photo' }));
}

export async function editorReady() {
    await showStage();
    await until(() => expect(button('Done')).toBeEnabled());
}

// Picks one photo and waits for its faces.
export async function open(photo) {
    await pick(photo);
    await editorReady();
}

// From the Editor to the saved file's bytes. The app stays on Export.
export async function save() {
    const count = device.saved.length;
    await press('Done');
    await press('Save to Photos');
    await findText('Saved');
    expect(device.saved).toHaveLength(count + 1);
    return device.saved.at(-1).bytes;
}

// Answers the action sheet, which on iOS is the system's.
export async function choose(option) {
    if (Platform.OS === 'ios') {
        await until(() => expect(ActionSheetIOS.showActionSheetWithOptions).toHaveBeenCalled());
        const [{ options }, answer] = ActionSheetIOS.showActionSheetWithOptions.mock.lastCall;
        expect(options).toContain(option);
        ActionSheetIOS.showActionSheetWithOptions.mockClear();
        await act(async () => answer(options.indexOf(option)));
    } else {
        await until(() => button(option));
        await pause(400);
        await press(option);
        await until(() =>
            expect(screen.queryByRole('button', { name: option })).not.toBeOnTheScreen(),
        );
    }
    await pause();
}

// Where a source pixel lies on the stage, for a photo of this size.
export function onStage({ x, y }, { width }) {
    const box = screen.getByRole('img', { name: 'Photo' }).props.style;
    return { x: box.left + (x * box.width) / width, y: box.top + (y * box.width) / width };
}

// Plays one path for each finger, as the native handlers report them: a lifted finger is still
// among allTouches in its last event.
export async function swipe(...paths) {
    await pause();
    const { handlers } = getByGestureTestId('stage');
    const manager = { end() {} };
    const at = (step) => paths.map((path, id) => ({ id, ...path.at(step) }));
    const send = (name, allTouches, changedTouches) =>
        act(async () => handlers[name]({ allTouches, changedTouches }, manager));
    for (const finger of at(0)) {
        await send('onTouchesDown', at(0).slice(0, finger.id + 1), [finger]);
    }
    for (let step = 1; step < paths[0].length; step++) {
        await send('onTouchesMove', at(step), at(step));
    }
    for (const finger of at(-1)) {
        await send('onTouchesUp', at(-1).slice(finger.id), [finger]);
    }
    await pause();
}
