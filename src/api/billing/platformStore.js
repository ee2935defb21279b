import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { APP_STORE, GOOGLE_PLAY } from './platformStores';

const { name, url } = Platform.OS === 'ios' ? APP_STORE : GOOGLE_PLAY;

// Apple's or Google's store. For an adapter that sells through it, this is openManage().
export default {
    name,

    async openSubscriptions() {
        await Linking.openURL(url);
    },
};
