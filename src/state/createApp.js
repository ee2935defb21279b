import picker from '../api/picker';
import { clearTemporaryFiles, sweepAtLaunch } from '../photo/files/cleanUp';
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
    const settings = createSettings(store, notices);
    const plan = createPlan(store, notices);
    const queue = createQueue(store, notices, plan);
    const preparer = createPreparer(queue);
    const intake = createIntake(store, notices, queue, preparer);
    const saver = createSaver(queue, plan);
    const batch = createBatch(store, queue, saver);

    // Files are swept only when the queue is known, or a failed read would delete every photo.
    async function restorePhotos() {
        await queue.load();
        await sweepAtLaunch(queue.all().map((photo) => photo.id));
        await intake.admit(await picker.takePending());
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
            await restorePhotos().catch(() => notices.toast("Couldn't open the unfinished photos"));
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
