export const APP_STORE = 'https://apps.apple.com/account/subscriptions';
export const GOOGLE_PLAY = 'https://play.google.com/store/account/subscriptions';
