import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import createApp from './createApp';

const AppContext = createContext(null);

// Shows its children once everything stored has been read.
export function AppProvider({ children }) {
    const [app] = useState(createApp);
    const loaded = useSyncExternalStore(app.store.subscribe, () => app.store.get().loaded);

    useEffect(() => {
        app.start();
        return app.stop;
    }, [app]);

    return <AppContext value={app}>{loaded && children}</AppContext>;
}

// The app's state, with `actions` to change it.
export function useApp() {
    const { store, actions } = useContext(AppContext);
    return { ...useSyncExternalStore(store.subscribe, store.get), actions };
}
