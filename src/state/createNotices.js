import reportError from '../utilities/reportError';

// Owns `toast`, the passing message, and the writes that report their failure through it.
export default function createNotices(store) {
    store.set({ toast: null });

    const toast = (message) => store.set({ toast: { message } });

    const dismiss = () => store.set({ toast: null });

    return {
        toast,
        dismiss,
        withdraw: (message) => store.get().toast?.message === message && dismiss(),

        // Never rejects: a failed write is shown, and the state in memory carries on.
        async persist(record, data) {
            try {
                await record.write(data);
                return true;
            } catch (error) {
                reportError(error, 'storing a change');
                toast("Couldn't store your changes. They last until the app closes.");
                return false;
            }
        },
    };
}
