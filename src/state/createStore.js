// Holds the app's state outside React, so that long jobs always read the newest values.
export default function createStore(initial) {
    let state = initial;
    const listeners = new Set();
    return {
        get: () => state,
        set(changes) {
            state = { ...state, ...changes };
            listeners.forEach((listener) => listener());
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
