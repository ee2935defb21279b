import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import uniq from 'lodash/uniq';

// Files are blobs in IndexedDB, under the names that they would have on a phone.
const store = createStore('face-blur', 'files');

const namesUnder = async (folder) =>
    (await keys(store)).filter((name) => name.startsWith(`${folder}/`));

const files = {
    async blob(name) {
        const blob = await get(name, store);
        if (!blob) {
            throw new Error(`There is no file named ${name}`);
        }
        return blob;
    },

    async exists(name) {
        return (await get(name, store)) !== undefined;
    },

    async read(name) {
        return new Uint8Array(await (await files.blob(name)).arrayBuffer());
    },

    async write(name, bytes) {
        await set(name, new Blob([bytes]), store);
    },

    // The bytes are copied: a stored File would only point at the user's original.
    async adopt(name, pick) {
        await files.write(name, await pick.arrayBuffer());
    },

    async sizeOfPick(pick) {
        return pick.size;
    },

    // A browser's picker makes no copies, so there are none to discard or to leave behind.
    async discardPick() {},
    async removeLeftovers() {},

    async remove(name) {
        await del(name, store);
    },

    async removeFolder(name) {
        await delMany(await namesUnder(name), store);
    },

    async list(name) {
        const inside = await namesUnder(name);
        return uniq(inside.map((path) => path.slice(name.length + 1).split('/')[0]));
    },

    isOutOfSpace: (error) => error?.name === 'QuotaExceededError',
};

export default files;
