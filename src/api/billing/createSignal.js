// A list of listeners. `subscribe` returns a function that takes its listener off the list.
export default function createSignal() {
    const listeners = new Set();
    return {
        send: (value) => [...listeners].forEach((listener) => listener(value)),

        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
