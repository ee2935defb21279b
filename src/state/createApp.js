import { clearTemporaryFiles } from '../photo/files/cleanUp';
import reportError from '../utilities/reportError';
import createNotices from './createNotices';
import createSettings from './createSettings';
import createStore from './createStore';
import createBatch from './photos/createBatch';
import createIntake from './photos/createIntake';
import createPreparer from './photos/createPreparer';
import createQueue from './photos/createQueue';
import createSaver from './photos/createSaver';
import createPlan from './plan/createPlan';

// Builds the state and everything that changes it.
export default function createApp() {
    const store = createStore({ loaded: false });
    const notices = createNotices(store);
    const plan = createPlan(store, notices);
    const queue = createQueue(store, notices, plan);
    const settings = createSettings(store, notices, queue);
    const preparer = createPreparer(queue);
    const intake = createIntake(store, notices, queue, preparer);
    const saver = createSaver(store, queue, plan);
    const batch = createBatch(store, queue, saver);

    async function restorePhotos() {
        try {
            await queue.load();
            await intake.admitPending();
        } catch (error) {
            reportError(error, 'opening the unfinished photos');
            notices.toast("Couldn't open the unfinished photos");
        }
    }

    return {
        store,
        actions: {
            notices,
            settings,
            plan,
            queue,
            preparer,
            intake,
            saver,
            batch,
            clearTemporaryFiles,
        },

        async start() {
            await Promise.all([settings.load(), plan.load()]);
            await restorePhotos();
            store.set({ loaded: true });
            preparer.run();
        },

        stop() {
            plan.stop();
            preparer.stop();
            batch.stop();
        },
    };
}
