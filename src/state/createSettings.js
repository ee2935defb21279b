import conforms from 'lodash/conforms';
import isBoolean from 'lodash/isBoolean';
import storedRecord from '../api/storedRecord';
import { DEFAULT_STYLE } from '../editing/styles';
import { isStyle } from './photos/isEdit';
import { followDefaultStyle } from './photos/photo';

const DEFAULTS = { defaultStyle: DEFAULT_STYLE, stripMetadata: true };

const SETTINGS_RECORD = {
    version: 1,
    isValid: conforms({ defaultStyle: isStyle, stripMetadata: isBoolean }),
};

// Owns `settings`. The free quota has a record of its own, in plan/.
export default function createSettings(store, notices, queue) {
    const record = storedRecord('settings', SETTINGS_RECORD);

    return {
        async load() {
            store.set({ settings: await record.readOr(DEFAULTS) });
        },

        change(changes) {
            const settings = { ...store.get().settings, ...changes };
            store.set({ settings });
            notices.persist(record, settings);
            if (changes.defaultStyle) {
                for (const { id } of queue.all()) {
                    queue.update(id, followDefaultStyle, changes.defaultStyle);
                }
            }
        },
    };
}
