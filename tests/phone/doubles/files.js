// Doubles for the native modules that handle photos. They work on real files in a temporary folder.
import { device, resetDevice } from './files/device';
import * as mockFileSystem from './files/fileSystem';
import * as mockManipulator from './files/manipulator';
import * as mockSystem from './files/systemSheets';
import { decodeAsNativeSkia, keepOnlyNativeMethods } from './files/nativeSkia';

jest.mock('expo-file-system', () => mockFileSystem);
jest.mock('expo-image-manipulator', () => mockManipulator);
jest.mock('expo-image', () => ({ Image: mockManipulator.ExpoImage }));
jest.mock('expo-image-picker', () => mockSystem.imagePicker);
jest.mock('expo-media-library', () => mockSystem.mediaLibrary);
jest.mock('expo-sharing', () => mockSystem.sharing);
jest.mock('expo-linking', () => mockSystem.linking);

// Jest gets the worklets' browser build, which has no other runtimes.
jest.mock('react-native-worklets', () => ({
    ...jest.requireActual('react-native-worklets'),
    createWorkletRuntime: () => ({}),
    async runOnRuntimeAsync(_, worklet, ...values) {
        if (!worklet.__workletHash) {
            throw new Error('The function passed to `runOnRuntimeAsync` is not a worklet.');
        }
        await null;
        return worklet(...values);
    },
}));

// Android deletes a shared file minutes later, which must not keep Jest waiting.
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (callback, delay, ...values) => {
    const timer = startTimer(callback, delay, ...values);
    return delay > 60000 ? timer.unref() : timer;
};

beforeAll(() => decodeAsNativeSkia(require('@shopify/react-native-skia').Skia));
beforeAll(keepOnlyNativeMethods);
beforeEach(resetDevice);
afterAll(() => device.purge(''));

export { device };
