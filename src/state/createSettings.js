import storage from '../api/storage';
import { DEFAULT_STYLE } from '../editing/styles';
import { isStyle } from './photos/records';

const KEY = 'settings';

// Owns `settings`. The free quota has a record of its own, in plan/.
export default function createSettings(store, notices) {
    return {
        async load() {
            const stored = await storage.read(KEY).catch(() => null);
            const defaultStyle = isStyle(stored?.defaultStyle)
                ? stored.defaultStyle
                : DEFAULT_STYLE;
            store.set({
                settings: { defaultStyle, stripMetadata: stored?.stripMetadata !== false },
            });
        },

        change(changes) {
            const settings = { ...store.get().settings, ...changes };
            store.set({ settings });
            notices.persist(KEY, settings);
        },
    };
}
