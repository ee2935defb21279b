// What the phone itself does to a running app.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Modal } from 'react-native';
import oneAtATime from '../../../src/photo/files/oneAtATime';
import { decode } from '../../support/photos';
import { mlKit } from '../doubles/faceDetection';
import { device } from '../doubles/files';
import { editorReady, launch, pause, pick, press } from '../driver';
import { chequers, LEFT, statesIn } from '../screens/steps';

export const SAVE_ALL = 'Blur all faces & save all';

// Each photo has one face, and a width that tells its saved file from the others.
export async function pickWidths(...widths) {
    mlKit.answer([LEFT]);
    await pick(...(await Promise.all(widths.map((width) => chequers({ width, height: 120 })))));
}

export async function queueTwoAndEditOne() {
    await pickWidths(160, 168);
    await press(/^Photo 1/);
    await editorReady();
    await press('All off');
    await press('Done');
    await press('Keep in queue');
}

// The widths of the photos in the library, every one of which must have its face covered.
export async function savedWidths() {
    const widths = [];
    for (const { bytes } of device.saved) {
        expect(await statesIn(bytes, [LEFT])).toEqual(['covered']);
        widths.push((await decode(bytes)).width);
    }
    return widths;
}

// Something to await until `release` is called. `isReached` says whether anything waits.
export function createHold() {
    const hold = { isReached: false };
    const released = new Promise((resolve) => (hold.release = resolve));
    hold.wait = () => {
        hold.isReached = true;
        return released;
    };
    return hold;
}

export async function setAppState(state) {
    const { calls, results } = AppState.addEventListener.mock;
    const listening = calls.filter(
        ([type], at) => type === 'change' && results[at].value.remove.mock.calls.length === 0,
    );
    await act(async () => listening.forEach(([, listener]) => listener(state)));
}

// Android gives its Back button to an open modal, and to the app only when there is none.
export async function pressSystemBack() {
    const modal = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
    await act(async () =>
        modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
    );
}

// All that outlives the app's process.
const readDisk = () => ({
    records: Object.entries(AsyncStorage.__INTERNAL_MOCK_STORAGE__),
    files: device.files().map((name) => [name, readFileSync(device.pathOf(name))]),
    saved: [...device.saved],
});

// Runs `journey` once, and resolves with each state of the disk that a kill during it could leave.
export async function killsDuring(journey) {
    const kills = [readDisk()];
    device.onDiskChange = () => kills.push(readDisk());
    await journey();
    device.onDiskChange = () => {};
    return kills;
}

export async function launchAfter({ records, files, saved }) {
    screen.unmount();
    await pause();
    await oneAtATime(() => {});

    await AsyncStorage.clear();
    await AsyncStorage.multiSet(records);
    device.purge('');
    for (const [name, bytes] of files) {
        mkdirSync(dirname(device.pathOf(name)), { recursive: true });
        writeFileSync(device.pathOf(name), bytes);
    }
    device.saved = [...saved];
    await launch();
}
