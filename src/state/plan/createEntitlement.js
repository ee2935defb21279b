import pTimeout from 'p-timeout';
import BillingService from '../../api/BillingService';
import clock from '../../api/clock';
import {
    hasOrAwaits,
    isEntitlement,
    isNewPlan,
    lapsesAt,
    lastChangeOf,
    NO_ENTITLEMENT,
    statusAt,
    unlocks,
} from '../../plans/entitlement';
import { describePurchase } from '../../plans/statusWording';
import { SECOND } from '../../utilities/durations';
import reportError from '../../utilities/reportError';
import createSteadyClock from './createSteadyClock';
import { entitlementRecord } from './records';
import reportStoreError from './reportStoreError';

export const STORE_TIMEOUT = 15 * SECOND;

const worthKeeping = ({ plan, pendingPlan }) => plan !== 'none' || Boolean(pendingPlan);

// Keeps the store's last answer, and what follows from it true as time passes.
export default function createEntitlement(plan, notices, news) {
    plan.set({
        entitlement: NO_ENTITLEMENT,
        status: 'free',
        unlocked: false,
        checking: false,
        unreachable: false,
        justBought: false,
    });

    const steady = createSteadyClock();
    let cancelAlarm = () => {};
    let stopped = false;
    let refreshing = null;
    let answersTaken = 0;

    // Judges the entitlement as of now, and sets an alarm for when it would lapse.
    function judge(answer = plan.get().entitlement) {
        const before = plan.get();
        const reading = steady.read();
        const status = statusAt(answer, reading.time);
        const unlocked = unlocks(status);
        const entitlement = { ...answer, active: unlocked };
        plan.set({
            entitlement,
            status,
            unlocked,
            now: reading.time,
            news: news.unlessTold(lastChangeOf(entitlement, status)),
        });

        // A purchase's confirmation names a renewal, so it must not outlast a cancellation.
        if (before.unlocked && status !== before.status) {
            plan.set({ justBought: false });
            notices.withdraw(describePurchase(before));
        }

        cancelAlarm();
        if (unlocked && !stopped) {
            cancelAlarm = clock.after(lapsesAt(entitlement) - reading.time, refresh);
        }
        return { entitlement, reading };
    }

    // The same, and notes the time for the next launch.
    function review() {
        const judged = judge();
        if (worthKeeping(judged.entitlement)) {
            entitlementRecord.write(judged).catch((error) => reportError(error, 'noting the time'));
        }
    }

    function confirmPurchase() {
        if (!plan.get().justBought) {
            plan.set({ justBought: true });
            notices.toast(describePurchase(plan.get()));
        }
    }

    // Every answer comes through here, so a purchase is confirmed however late it arrives.
    async function take(answer) {
        if (!isEntitlement(answer)) {
            throw new Error('The store sent something other than an entitlement');
        }
        const before = plan.get();
        answersTaken += 1;
        steady.setTo(answer.lastCheckedAt);
        const judged = judge(answer);
        plan.set({ unreachable: false });
        if (before.unanswered && hasOrAwaits(answer, before.unanswered)) {
            plan.set({ unanswered: null });
        }
        if (isNewPlan(before, plan.get())) {
            confirmPurchase();
        }
        if (!stopped && [before.entitlement, answer].some(worthKeeping)) {
            await notices.persist(entitlementRecord, judged);
        }
    }

    async function ask() {
        const takenBefore = answersTaken;
        try {
            const answer = await pTimeout(BillingService.getEntitlement(), STORE_TIMEOUT);

            // Any answer that came meanwhile is newer than this one.
            if (answersTaken === takenBefore) {
                await take(answer);
            }
            return true;
        } catch (error) {
            reportStoreError(error, 'checking the plan');
            plan.set({ unreachable: answersTaken === takenBefore });
            return false;
        } finally {
            refreshing = null;
            plan.set({ checking: false });
        }
    }

    // Asks the store, once at a time. Resolves with whether it answered.
    function refresh() {
        plan.set({ checking: true });
        review();
        refreshing ??= Promise.resolve().then(ask);
        return refreshing;
    }

    return {
        refresh,
        review,
        take,
        confirmPurchase,

        // Brings `now` up to date. A device that slept can be past the alarm without its ringing.
        updateTime() {
            const wasUnlocked = plan.get().unlocked;
            judge();
            if (wasUnlocked && !plan.get().unlocked) {
                refresh();
            }
        },

        // A damaged record is dropped, since the store still knows what was bought.
        async load() {
            stopped = false;
            const stored = await entitlementRecord.readOr(null);
            if (stored) {
                steady.resume(stored.reading);
            }
            plan.set({ launchedAt: judge(stored?.entitlement).reading.time });
        },

        stop() {
            stopped = true;
            cancelAlarm();
        },
    };
}
