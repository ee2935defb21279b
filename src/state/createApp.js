import createNotices from './createNotices';
import createStore from './createStore';

// Builds the state and everything that changes it.
export default function createApp() {
    const store = createStore({ loaded: false });
    const notices = createNotices(store);

    return {
        store,
        actions: { notices },
        async start() {
            store.set({ loaded: true });
        },
        stop() {},
    };
}
