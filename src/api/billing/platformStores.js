export const APP_STORE = { name: 'App Store', url: 'https://apps.apple.com/account/subscriptions' };

export const GOOGLE_PLAY = {
    name: 'Google Play',
    url: 'https://play.google.com/store/account/subscriptions',
};
