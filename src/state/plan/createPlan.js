import BillingService from '../../api/BillingService';
import clock from '../../api/clock';
import lifecycle from '../../api/lifecycle';
import reportError from '../../utilities/reportError';
import createEntitlement from './createEntitlement';
import createGate from './createGate';
import createNews from './createNews';
import createShop from './createShop';

// Owns `plan`:
//   entitlement, status, unlocked   the store's last answer, and what it is worth at `now`
//   now, launchedAt                 the store's time, as well as the app can tell it
//   checking, unreachable           the store is being asked; the last asking failed
//   justBought                      the plan is new, and its confirmation still shows
//   news                            see createNews.js
//   busy, unanswered                see createShop.js
//   quota                           see createGate.js
export default function createPlan(store, notices) {
    const plan = {
        get: () => store.get().plan,
        set: (changes) => store.set({ plan: { ...store.get().plan, ...changes } }),
    };
    const news = createNews(plan);
    const entitlement = createEntitlement(plan, notices, news);
    const gate = createGate(plan, notices, entitlement);

    let subscriptions = [];
    let answerPaywall = () => {};

    const takeChange = (answer) =>
        entitlement.take(answer).catch((error) => reportError(error, 'following the store'));

    return {
        ...createShop(plan, notices, entitlement),
        spend: gate.spend,
        forget: gate.forget,
        refresh: entitlement.refresh,
        updateTime: entitlement.updateTime,
        newsShown: news.shown,
        dismissNews: news.dismiss,
        dismissConfirmation: () => plan.set({ justBought: false }),

        // Reads what is stored, and asks the store without waiting for its answer.
        async load() {
            subscriptions = [
                lifecycle.onForeground(entitlement.refresh),
                BillingService.onChange(takeChange),
            ];
            await Promise.all([clock.load(), news.load(), gate.load()]);
            await entitlement.load();
            entitlement.refresh();
        },

        stop() {
            subscriptions.forEach((unsubscribe) => unsubscribe());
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
