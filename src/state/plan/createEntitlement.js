import pTimeout from 'p-timeout';
import BillingService from '../../api/BillingService';
import clock from '../../api/clock';
import storage from '../../api/storage';
import {
    isEntitlement,
    lapsesAt,
    NO_ENTITLEMENT,
    statusAt,
    unlocks,
} from '../../plans/entitlement';
import { isReading } from '../../plans/steadyTime';
import { SECOND } from '../../utilities/durations';
import createSteadyClock from './createSteadyClock';

const KEY = 'entitlement';
export const STORE_TIMEOUT = 15 * SECOND;

const worthKeeping = ({ plan, pendingPlan }) => plan !== 'none' || Boolean(pendingPlan);

// Keeps the store's last answer, and `status` and `unlocked` true to it as time passes.
export default function createEntitlement(plan, notices) {
    plan.set({ entitlement: NO_ENTITLEMENT, status: 'free', unlocked: false, checking: false });

    const steady = createSteadyClock();
    let cancelAlarm = () => {};
    let stopped = false;
    let refreshing = null;
    let answersTaken = 0;

    // Judges the entitlement as of now, and sets an alarm for when it would lapse.
    function judge(answer = plan.get().entitlement) {
        const reading = steady.read();
        const status = statusAt(answer, reading.time);
        const unlocked = unlocks(status);
        const entitlement = { ...answer, active: unlocked };
        plan.set({ entitlement, status, unlocked });

        cancelAlarm();
        if (unlocked && !stopped) {
            cancelAlarm = clock.after(lapsesAt(entitlement) - reading.time, refresh);
        }
        return { entitlement, reading };
    }

    // The same, and notes the time for the next launch. Failing to is no news to the user.
    function review() {
        const record = judge();
        if (worthKeeping(record.entitlement)) {
            storage.write(KEY, record).catch(() => {});
        }
    }

    async function take(answer) {
        if (!isEntitlement(answer)) {
            throw new Error('The store sent something other than an entitlement');
        }
        const before = plan.get().entitlement;
        answersTaken += 1;
        steady.setTo(answer.lastCheckedAt);
        const record = judge(answer);
        if (!stopped && [before, answer].some(worthKeeping)) {
            await notices.persist(KEY, record);
        }
    }

    async function ask() {
        const takenBefore = answersTaken;
        try {
            const answer = await pTimeout(BillingService.getEntitlement(), STORE_TIMEOUT);

            // A purchase that finished meanwhile knows better.
            if (answersTaken === takenBefore) {
                await take(answer);
            }
            return true;
        } catch {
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
        now: () => steady.read().time,

        // A damaged record is dropped, since the store still knows what was bought.
        async load() {
            stopped = false;
            const record = await storage.read(KEY).catch(() => null);
            if (isEntitlement(record?.entitlement) && isReading(record.reading)) {
                steady.resume(record.reading);
                judge(record.entitlement);
            }
        },

        stop() {
            stopped = true;
            cancelAlarm();
        },
    };
}
