// On Android, the async functions of all Expo modules start on one thread (AppContext.kt). One that
// waits there keeps every later call waiting. A coroutine leaves the thread as soon as it waits.
import { readFileSync } from 'node:fs';
import { platform } from './files/device';

const ML_KIT_MODULE =
    'node_modules/@infinitered/react-native-mlkit-face-detection/android/src/main/java/' +
    'red/infinite/reactnativemlkit/facedetection/RNMLKitFaceDetectionModule.kt';

const mlKitBlocks = readFileSync(ML_KIT_MODULE, 'utf8').includes('runBlocking');

let free;
beforeEach(() => {
    free = undefined;
});

// An app that is still at work when its last test ends gets no more answers, as if it were killed.
// Jest fails a run in which it loads a module or logs after that.
const mlKitCalls = [];
afterAll(async () => {
    free = new Promise(() => {});
    console.warn = () => {};
    await Promise.allSettled(mlKitCalls);
});

export const startOnSharedThread = () => free;

// Runs an ML Kit call as the installed Kotlin does, so a search that hangs stops every other module
// unless the wrapper is patched.
export async function callMlKit(work) {
    const result = Promise.resolve(free).then(() => work());
    mlKitCalls.push(result);
    if (mlKitBlocks && platform() === 'android') {
        free = Promise.allSettled([result]);
    }
    return result;
}
