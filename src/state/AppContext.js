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

// The part of the state that `select` picks, as in useApp((state) => state.settings). The component
// renders again only when that part changes, so `select` must not build a new object or array.
export function useApp(select) {
    const { store } = useContext(AppContext);
    return useSyncExternalStore(store.subscribe, () => select(store.get()));
}

// Everything that changes the state. It is the same object for as long as the app runs.
export function useActions() {
    return useContext(AppContext).actions;
}
