// The free saves. An edit is { editKey, hidesSomething }, and its key starts with "<photo id>:".
export const NEW_QUOTA = { freeSavesUsed: 0, freeSaveLimit: 3, paidEdits: [] };

const isCount = (value) => Number.isInteger(value) && value >= 0;

export const isQuota = (value) =>
    isCount(value?.freeSavesUsed) &&
    isCount(value.freeSaveLimit) &&
    Array.isArray(value.paidEdits) &&
    value.paidEdits.every((key) => typeof key === 'string');

export const savesLeft = (quota) => Math.max(0, quota.freeSaveLimit - quota.freeSavesUsed);

// What saving or sharing an edit would mean: paid (already), covered (by a plan), blocked,
// free (it hides nothing) or due (it takes a free save).
export function verdictFor(quota, { editKey, hidesSomething }, unlocked) {
    if (quota.paidEdits.includes(editKey)) {
        return 'paid';
    }
    if (!unlocked && savesLeft(quota) === 0) {
        return 'blocked';
    }
    if (!hidesSomething) {
        return 'free';
    }
    return unlocked ? 'covered' : 'due';
}

const COSTS = { due: 1, covered: 0 };

// An edit saved under a plan is paid for too, so saving it again stays free when the plan ends.
export const pay = (quota, editKey, verdict) =>
    verdict in COSTS
        ? {
              ...quota,
              freeSavesUsed: quota.freeSavesUsed + COSTS[verdict],
              paidEdits: [...quota.paidEdits, editKey],
          }
        : quota;

export const giveBack = (quota, editKey, verdict) =>
    verdict in COSTS
        ? {
              ...quota,
              freeSavesUsed: quota.freeSavesUsed - COSTS[verdict],
              paidEdits: quota.paidEdits.filter((key) => key !== editKey),
          }
        : quota;

export const withoutPhoto = (quota, photoId) => ({
    ...quota,
    paidEdits: quota.paidEdits.filter((key) => !key.startsWith(`${photoId}:`)),
});

// How many of a batch's edits a free user can save, in order, before one is blocked,
// and the free saves that would be left.
export function forecast(quota, edits) {
    let after = quota;
    let fit = 0;
    for (const edit of edits) {
        const verdict = verdictFor(after, edit, false);
        if (verdict === 'blocked') {
            break;
        }
        after = pay(after, edit.editKey, verdict);
        fit += 1;
    }
    return { fit, left: savesLeft(after) };
}
