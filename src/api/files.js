import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const SCRATCH = 'scratch';

// The picker and the manipulator leave copies in folders of their own. Neither cleans up.
const LEFTOVERS = [SCRATCH, 'ImagePicker', 'ImageManipulator'];
const NEARLY_FULL_BYTES = 100e6;
const READ_BYTES = 4e6;

// Everything lives in the cache, which no backup uploads. Names are relative to it, because an
// update moves it on iOS.
const fileAt = (name) => new File(Paths.cache, name);

function makeRoomFor(name) {
    const file = fileAt(name);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    discard(file);
    return file;
}

function discard(entry) {
    if (entry.exists) {
        entry.delete();
    }
}

// File.bytes() would hold the whole file twice in Android's Java heap, which can be under 200 MB.
function bytesOf(file) {
    const handle = file.open(FileMode.ReadOnly);
    try {
        const bytes = new Uint8Array(handle.size);
        for (let at = 0; at < bytes.length; at += READ_BYTES) {
            bytes.set(handle.readBytes(READ_BYTES), at);
        }
        return bytes;
    } finally {
        handle.close();
    }
}

const files = {
    uri: (name) => fileAt(name).uri,

    // The name for a file on its way out of the app, which `removeLeftovers` may delete.
    scratch: (name) => `${SCRATCH}/${name}`,

    async exists(name) {
        return fileAt(name).exists;
    },

    async read(name) {
        return bytesOf(fileAt(name));
    },

    // Reads and deletes a file that the manipulator made.
    async consume({ uri }) {
        const file = new File(uri);
        try {
            return bytesOf(file);
        } finally {
            discard(file);
        }
    },

    async write(name, bytes) {
        const file = makeRoomFor(name);
        await file.write(bytes);
        // On Android, a write that fills the disk stops short without an error.
        if (file.size !== bytes.length) {
            throw new Error(`Only part of ${name} was written`);
        }
    },

    // Moves in a file that the picker or the manipulator made.
    async adopt(name, { uri }) {
        await new File(uri).move(makeRoomFor(name));
    },

    async sizeOfPick({ uri }) {
        return new File(uri).size;
    },

    async discardPick({ uri }) {
        discard(new File(uri));
    },

    async remove(name) {
        discard(fileAt(name));
    },

    async removeFolder(name) {
        discard(new Directory(Paths.cache, name));
    },

    // The names of what a folder holds directly.
    async list(name) {
        const folder = new Directory(Paths.cache, name);
        return folder.exists ? folder.list().map((entry) => entry.name) : [];
    },

    async removeLeftovers() {
        await Promise.all([...LEFTOVERS.map(files.removeFolder), Image.clearDiskCache()]);
    },

    // The systems word a full disk in the user's language, so the disk itself is asked.
    isOutOfSpace: () => Paths.availableDiskSpace < NEARLY_FULL_BYTES,
};

export default files;
