import { APP_STORE, GOOGLE_PLAY } from './platformStores';

const { name, url } = /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? APP_STORE : GOOGLE_PLAY;

export default {
    name,

    // In a new tab: expo-linking would put the page in the app's place.
    async openSubscriptions() {
        window.open(url, '_blank', 'noreferrer');
    },
};
