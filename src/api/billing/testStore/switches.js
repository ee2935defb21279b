// The test controls' settings. They are stored, so that they outlast a reload or a restart.
import storage from '../../storage';

const KEY = 'testStore';
const DEFAULTS = { mode: 'normal', timePassed: 0, deviceClockError: 0 };

let current = DEFAULTS;
const listeners = new Set();

function announce(next) {
    current = next;
    [...listeners].forEach((listener) => listener());
}

export default {
    get: () => current,

    async load() {
        announce({ ...DEFAULTS, ...(await storage.read(KEY).catch(() => null)) });
    },

    async set(changes) {
        announce({ ...current, ...changes });
        await storage.write(KEY, current);
    },

    subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
    },
};
