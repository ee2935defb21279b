// Runs the plan's state on the built-in store and fake timers, with no screens.
import AsyncStorage from '@react-native-async-storage/async-storage';
import localStore from '../../../src/api/billing/localStore';
import { testStore } from '../../../src/api/billing/testStore/controls';
import clock from '../../../src/api/clock';
import lifecycle from '../../../src/api/lifecycle';
import createNotices from '../../../src/state/createNotices';
import createStore from '../../../src/state/createStore';
import createPlan from '../../../src/state/plan/createPlan';

export { testStore };

// What the store has charged, also while the app cannot reach it.
export const charges = localStore.getCharges;

export const START = Date.UTC(2027, 0, 6, 12);
export const PURCHASE_DELAY = 600;

export const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);

export const edit = (name, hidesSomething = true) => ({ editKey: `${name}:1`, hidesSomething });

export async function freshDevice() {
    jest.useFakeTimers({ now: START });
    await AsyncStorage.clear();
    await clock.load();
}

// Resolves with a call's result after the clock has run for as long as a purchase takes.
export async function afterDelay(promise) {
    promise.catch(() => {});
    await pass(PURCHASE_DELAY);
    return promise;
}

export async function launch() {
    const store = createStore({});
    const plan = createPlan(store, createNotices(store));
    let onForeground;
    jest.spyOn(lifecycle, 'onForeground').mockImplementationOnce((listener) => {
        onForeground = listener;
        return () => {};
    });
    await plan.load();
    await pass(0);

    const app = {
        get state() {
            return store.get().plan;
        },
        get used() {
            return store.get().plan.quota.freeSavesUsed;
        },
        get toast() {
            return store.get().toast?.message;
        },
        buy: (planId) => afterDelay(plan.purchase(planId)),
        save: (what) => plan.spend(what, async () => {}),

        async foreground() {
            onForeground();
            await pass(0);
        },

        // Nothing that the process was waiting for ever happens.
        kill() {
            plan.stop();
            const now = Date.now();
            jest.clearAllTimers();
            jest.setSystemTime(now);
        },
    };
    return Object.assign(app, plan);
}

export async function relaunch(app) {
    app.kill();
    return launch();
}

export async function spendFreeSaves(app) {
    for (const name of ['one', 'two', 'three']) {
        await app.save(edit(name));
    }
}
