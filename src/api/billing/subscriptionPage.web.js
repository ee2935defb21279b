import { APP_STORE, GOOGLE_PLAY } from './subscriptionUrls';

export default {
    // In a new tab: expo-linking would put the page in the app's place.
    async open() {
        const url = /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? APP_STORE : GOOGLE_PLAY;
        window.open(url, '_blank', 'noreferrer');
    },
};
