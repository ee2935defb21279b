import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

export const CACHE = join(tmpdir(), `face-blur-${randomUUID()}`);

export const platform = () => process.env.EXPO_OS;

// What tests steer and read. Everything returns to these values before each test.
const fresh = () => ({
    // What the picker returns next: paths or Buffers, where an Error is one that fails to download.
    // Empty means that the user cancels.
    selection: [],
    // What was picked while Android had destroyed the app.
    pendingSelection: [],
    // Each is 'undetermined', 'granted', 'limited' (read only) or 'denied'.
    readAccess: 'undetermined',
    addAccess: 'undetermined',
    // How the user answers the prompt for add-only access, and how often they were asked.
    answer: 'granted',
    prompts: 0,
    // { name, bytes } for each photo in the library, and { name, bytes, uri } for each one shared.
    saved: [],
    shared: [],
    // The library takes a photo once what this returns has settled.
    beforeSave: () => {},
    // The share sheet closes when this settles.
    sheet: Promise.resolve(),
    settingsOpened: 0,
    openedUrls: [],
    diskFull: false,
    javaHeapBytes: 192e6,
    // An Error for the library or the share sheet to reject with.
    libraryError: null,
    sheetError: null,
    // Native images and contexts that have not been released, and the largest decode in pixels.
    unreleased: 0,
    largestDecode: 0,
    // Called after each change to the app's files, its storage or the library.
    onDiskChange: () => {},
});

export const device = {
    // Every file in the app's cache, by relative name.
    files() {
        const names = existsSync(CACHE) ? readdirSync(CACHE, { recursive: true }) : [];
        return names.filter((name) => statSync(join(CACHE, name)).isFile()).sort();
    },

    pathOf: (name) => join(CACHE, name),

    // Deletes a file or folder of the cache, as the system may.
    purge: (name) => rmSync(join(CACHE, name), { recursive: true, force: true }),
};

export function resetDevice() {
    device.purge('');
    mkdirSync(CACHE);
    Object.assign(device, fresh());
}

// Writes a file as a native module would, and returns its URI.
export function writeToCache(folder, extension, bytes) {
    if (device.diskFull) {
        throw new Error('ENOSPC (No space left on device)');
    }
    const path = join(CACHE, folder, `${randomUUID()}${extension}`);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, bytes);
    device.onDiskChange();
    return pathToFileURL(path).href;
}
