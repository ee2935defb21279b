// The test controls' settings. They are stored, so that they outlast a reload or a restart.
import isPlainObject from 'lodash/isPlainObject';
import storedRecord from '../../storedRecord';
import createSignal from '../createSignal';

const DEFAULTS = { mode: 'normal', timePassed: 0, deviceClockError: 0 };

const record = storedRecord('testStore', { version: 1, isValid: isPlainObject });
const moved = createSignal();
let current = DEFAULTS;

function announce(next) {
    current = next;
    moved.send();
}

export default {
    get: () => current,

    async load() {
        announce({ ...DEFAULTS, ...(await record.readOr(null)) });
    },

    async set(changes) {
        announce({ ...current, ...changes });
        await record.write(current);
    },

    subscribe: moved.subscribe,
};
