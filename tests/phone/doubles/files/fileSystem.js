// expo-file-system: `bytes` and `move` are async, and `open`, `write`, `delete` and `list` are not.
import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { startOnSharedThread } from '../sharedThread';
import { CACHE, device, platform } from './device';

export const FileMode = { ReadOnly: 'r' };

function needJavaHeap(bytes) {
    if (platform() === 'android' && bytes > device.javaHeapBytes) {
        throw new Error(`java.lang.OutOfMemoryError: Failed to allocate ${bytes} bytes`);
    }
}

class Entry {
    constructor(base, ...names) {
        this.path = join(fileURLToPath(base.uri ?? base), ...names);
    }

    get uri() {
        return pathToFileURL(this.path).href;
    }

    get name() {
        return basename(this.path);
    }

    get stats() {
        return fs.statSync(this.path, { throwIfNoEntry: false });
    }

    get parentDirectory() {
        return new Directory(pathToFileURL(dirname(this.path)).href);
    }

    // Throws for one that does not exist.
    delete() {
        fs.rmSync(this.path, { recursive: true });
        device.onDiskChange();
    }
}

export class Directory extends Entry {
    get exists() {
        return Boolean(this.stats?.isDirectory());
    }

    create({ intermediates, idempotent } = {}) {
        if (this.exists && !idempotent) {
            throw new Error('The directory already exists');
        }
        if (!this.exists) {
            fs.mkdirSync(this.path, { recursive: intermediates });
        }
    }

    list() {
        return fs
            .readdirSync(this.path, { withFileTypes: true })
            .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
    }
}

export class File extends Entry {
    get exists() {
        return Boolean(this.stats?.isFile());
    }

    get size() {
        return this.stats?.size ?? 0;
    }

    // Kotlin's readBytes fills a buffer, and then copies it.
    async bytes() {
        await startOnSharedThread();
        needJavaHeap(2 * this.size);
        return new Uint8Array(fs.readFileSync(this.path));
    }

    open(mode) {
        const descriptor = fs.openSync(this.path, mode);
        device.unreleased += 1;
        return {
            size: this.size,
            readBytes: (wanted) => {
                const bytes = new Uint8Array(Math.min(wanted, this.size));
                needJavaHeap(bytes.length);
                return bytes.slice(0, fs.readSync(descriptor, bytes));
            },
            close() {
                fs.closeSync(descriptor);
                device.unreleased -= 1;
            },
        };
    }

    // A full disk leaves part of the file. iOS throws, and Android's channel just stops short.
    write(bytes) {
        fs.writeFileSync(this.path, device.diskFull ? bytes.subarray(0, bytes.length / 2) : bytes);
        device.onDiskChange();
        if (device.diskFull && platform() === 'ios') {
            throw new Error('Le fichier ne peut pas être enregistré : le volume est plein.');
        }
    }

    async move(destination) {
        await startOnSharedThread();
        if (destination.exists) {
            throw new Error('The destination already exists');
        }
        fs.renameSync(this.path, destination.path);
        this.path = destination.path;
        device.onDiskChange();
    }
}

export const Paths = {
    get cache() {
        return new Directory(pathToFileURL(CACHE).href);
    },
    get availableDiskSpace() {
        return device.diskFull ? 0 : 64e9;
    },
};
