import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { registerRootComponent } from 'expo';
import pTimeout from 'p-timeout';
import { SECOND } from '../utilities/durations';
import reportError from '../utilities/reportError';
import detector from './detector';

const TAB_LOCK = 'face-blur';
const OTHER_TAB = 'Face Blur is already open in another tab. Close that tab to carry on here.';

// How long Home waits for the detector's files once the app's own have come.
const WARM_UP_PATIENCE = 10 * SECOND;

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
    // The detector is fetched before Home shows, so that from then on no connection is needed.
    async start(loadApp) {
        await waitToBeOnlyTab();
        const warmingUp = detector.warmUp();
        await LoadSkiaWeb({ locateFile: (file) => `runtime/${file}` });
        const App = loadApp();
        await pTimeout(warmingUp, WARM_UP_PATIENCE).catch((error) =>
            reportError(error, 'fetching the face detector'),
        );
        registerRootComponent(App);
    },
};
