import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { APP_STORE, GOOGLE_PLAY } from './subscriptionUrls';

export default {
    async open() {
        await Linking.openURL(Platform.OS === 'ios' ? APP_STORE : GOOGLE_PLAY);
    },
};
