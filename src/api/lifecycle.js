import { AppState } from 'react-native';

export default {
    // Calls back each time the app returns to the foreground. Returns a function that stops it.
    onForeground(listener) {
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') {
                listener();
            }
        });
        return () => subscription.remove();
    },
};
