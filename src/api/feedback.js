import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import reportError from '../utilities/reportError';

const announce = async (message) => AccessibilityInfo.announceForAccessibility(message);

export default {
    // A light haptic. A phone without a motor rejects.
    async tick() {
        await Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch((error) =>
            reportError(error, 'playing a haptic'),
        );
    },

    // Speaks a message through the screen reader, if one is on.
    announce,

    // For text that has just appeared with the role alert, which a phone does not speak by itself.
    announceAlert: announce,
};
