import clock from '../../api/clock';
import lifecycle from '../../api/lifecycle';
import createEntitlement from './createEntitlement';
import createGate from './createGate';
import createShop from './createShop';

// Owns `plan`: { entitlement, status, unlocked, checking, busy, quota }.
export default function createPlan(store, notices) {
    const plan = {
        get: () => store.get().plan,
        set: (changes) => store.set({ plan: { ...store.get().plan, ...changes } }),
    };
    const entitlement = createEntitlement(plan, notices);
    const gate = createGate(plan, notices, entitlement);

    let stopListening = () => {};
    let answerPaywall = () => {};

    return {
        ...createShop(plan, notices, entitlement),
        spend: gate.spend,
        forget: gate.forget,
        renameEdits: gate.renameEdits,
        refresh: entitlement.refresh,
        now: entitlement.now,

        // Reads what is stored, and asks the store without waiting for its answer.
        async load() {
            stopListening = lifecycle.onForeground(entitlement.refresh);
            await Promise.all([clock.load().then(entitlement.load), gate.load()]);
            entitlement.refresh();
        },

        stop() {
            stopListening();
            entitlement.stop();
        },

        // Resolves when the Paywall has gone, with whether saving is unlocked. Only the latest
        // caller can be told so: a double tap resumes one save.
        waitForPaywall() {
            answerPaywall(false);
            return new Promise((resolve) => {
                answerPaywall = resolve;
            });
        },

        paywallClosed: () => answerPaywall(plan.get().unlocked),
    };
}
