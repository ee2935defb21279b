import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { awaitsStore } from '../../plans/entitlement';
import { giveBack, NEW_QUOTA, pay, verdictFor, withoutPhoto } from '../../plans/quota';
import { SECOND } from '../../utilities/durations';
import { quotaRecord } from './records';

// How long a save waits for the store before it goes by what the app already knows.
export const PATIENCE = 3 * SECOND;

// Keeps `quota`, and decides every save and share.
export default function createGate(plan, notices, entitlement) {
    plan.set({ quota: NEW_QUOTA });

    const inTurn = pLimit(1);

    // Resolves, once earlier saves have been charged, with a function that lets the next one in.
    const takeTurn = () => new Promise((begin) => inTurn(() => new Promise(begin)));

    async function keep(quota) {
        if (quota !== plan.get().quota) {
            plan.set({ quota });
            await notices.persist(quotaRecord, quota);
        }
    }

    const verdictNow = (edit) => verdictFor(plan.get().quota, edit, plan.get().unlocked);

    // Nobody is charged or turned away while the store may be about to say that they have paid.
    async function decide(edit) {
        entitlement.review();
        const inDoubt = plan.get().checking || awaitsStore(plan.get());
        if (inDoubt && ['due', 'blocked'].includes(verdictNow(edit))) {
            await pTimeout(entitlement.refresh(), PATIENCE, () => {});
        }
        return verdictNow(edit);
    }

    // Resolves true once `work` has succeeded, or false, without calling it, when blocked.
    // `work` may call `charge` early; whenever it throws, it has cost nothing.
    async function spend(edit, work) {
        const endTurn = await takeTurn();
        let verdict;
        let charged = null;

        const charge = () => {
            if (!charged) {
                verdict = verdict === 'due' && plan.get().unlocked ? 'covered' : verdict;
                charged = keep(pay(plan.get().quota, edit.editKey, verdict));

                // A share sheet may stay open for good, and must not hold up later saves.
                endTurn();
            }
            return charged;
        };

        try {
            verdict = await decide(edit);
            if (verdict === 'blocked') {
                return false;
            }
            await work(charge);
            await charge();
            return true;
        } catch (error) {
            if (charged) {
                await keep(giveBack(plan.get().quota, edit.editKey, verdict));
            }
            throw error;
        } finally {
            endTurn();
        }
    }

    return {
        spend,
        forget: (photoId) => keep(withoutPhoto(plan.get().quota, photoId)),

        async load() {
            plan.set({ quota: await quotaRecord.readOr(NEW_QUOTA) });
        },
    };
}
