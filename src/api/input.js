import { BackHandler } from 'react-native';

// Input other than touch. On a phone that is the screen reader and Android's Back button. A browser
// has keys and the wheel.
export default {
    // Props that let a view be operated without touching it. `actions` is { label: handler }.
    operable(onActivate, actions = {}) {
        const labelled = Object.keys(actions).map((label) => ({ name: label, label }));
        return {
            accessible: true,
            // VoiceOver's double tap comes this way, and TalkBack's as the action `activate`.
            onAccessibilityTap: onActivate,
            accessibilityActions: [{ name: 'activate' }, ...labelled],
            onAccessibilityAction: ({ nativeEvent }) =>
                (actions[nativeEvent.actionName] ?? onActivate)(),
        };
    },

    // Props that make a control answer keys, given as { key: handler }.
    keys: () => ({}),

    // The pointer type of touches that stand for key presses. A phone has none.
    keyPointer: null,

    // Clips a view's overflow.
    clipped: { overflow: 'hidden' },

    // These return a function that stops listening.
    claimTouches: () => () => {},
    onKey: () => () => {},
    onWheel: () => () => {},

    // While this listens, Back does not leave the screen.
    onBack(listener) {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            listener();
            return true;
        });
        return () => subscription.remove();
    },
};
