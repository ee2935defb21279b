import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { registerRootComponent } from 'expo';
import pTimeout from 'p-timeout';
import { SECOND } from '../utilities/durations';
import reportError from '../utilities/reportError';
import detector from './detector';
import { downloadCodecs } from './images/download';

const TAB_LOCK = 'face-blur';
const OTHER_TAB = 'Face Blur is already open in another tab. Close that tab to carry on here.';

// How long Home waits for the detector and the codecs once the rest of the app has come.
const WARM_UP_PATIENCE = 10 * SECOND;

const report = (error) => reportError(error, 'fetching the detector and the codecs');

function showNotice(message) {
    const notice = Object.assign(document.createElement('p'), { textContent: message });
    notice.setAttribute('role', 'alert');
    notice.style.cssText =
        'margin: auto; padding: 24px; max-width: 20em; color: white; font: bold 20px/1.4 sans-serif; text-align: center';
    document.getElementById('root').append(notice);
    return notice;
}

// Two tabs would each overwrite and sweep away what the other stores, so only one runs the app. It
// holds a lock until it closes. Browsers offer locks only to pages from HTTPS or localhost.
async function waitToBeOnlyTab() {
    const take = (options) =>
        new Promise((resolve) =>
            navigator.locks.request(TAB_LOCK, options, (lock) => {
                resolve(lock);
                return lock && new Promise(() => {});
            }),
        );
    if (navigator.locks && !(await take({ ifAvailable: true }))) {
        const notice = showNotice(OTHER_TAB);
        await take({});
        notice.remove();
    }
}

export default {
    // The detector and the codecs are fetched before Home shows, so that after it no connection is needed.
    async start(loadApp) {
        await waitToBeOnlyTab();
        const warmingUp = Promise.all([detector.warmUp(), downloadCodecs()]).catch(report);
        await LoadSkiaWeb({ locateFile: (file) => `runtime/${file}` });
        const App = loadApp();
        await pTimeout(warmingUp, WARM_UP_PATIENCE).catch(report);
        registerRootComponent(App);
    },
};
