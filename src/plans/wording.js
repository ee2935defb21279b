// What the app says about the store and the free saves.
import { forecast, savesLeft, verdictFor } from './quota';

export const NO_MONEY = "This version's store takes no money.";
export const STORE_UNAVAILABLE = 'Store unavailable, try again';

const freeSaves = (count) => `${count || 'No'} free ${count === 1 ? 'save' : 'saves'}`;

// The line of free saves: alone, beside one `edit`, or before a batch of `edits`.
// It is `urgent` when the last one is at stake or gone.
export function describeSavesLeft(quota, { edit, edits } = {}) {
    const left = savesLeft(quota);
    const count = `${freeSaves(left)} left`;
    const verdict = edit && verdictFor(quota, edit, false);
    const batch = edits && forecast(quota, edits);

    if (verdict === 'paid') {
        return { text: `${count}. Saving this edit again is free.`, urgent: false };
    }
    if (verdict === 'free') {
        return { text: `${count}. Nothing is hidden, so this one is free.`, urgent: false };
    }
    if (left > 0 && batch && batch.fit < edits.length) {
        const text = `${count}: enough for ${batch.fit} of these ${edits.length}.`;
        return { text, urgent: true };
    }
    if (left > 0 && batch?.left === 0) {
        return { text: `${count}. This batch uses your last one.`, urgent: true };
    }
    if (left === 1) {
        const remark = edit ? 'This uses your last one.' : "It's your last one.";
        return { text: `${count}. ${remark}`, urgent: true };
    }
    return { text: count, urgent: left === 0 };
}
