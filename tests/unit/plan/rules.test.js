import * as fc from 'fast-check';
import { formatDate, formatTimeLeft, MINUTE } from '../../../src/plans/dates';
import { lapsesAt, NO_ENTITLEMENT, statusAt, unlocks } from '../../../src/plans/entitlement';
import { describeOffer, describeTerms } from '../../../src/plans/offerWording';
import { forecast, giveBack, NEW_QUOTA, pay, verdictFor } from '../../../src/plans/quota';
import { nextReading } from '../../../src/plans/steadyTime';
import { describeSavesLeft } from '../../../src/plans/wording';
import { DAY, WEEK } from '../../../src/utilities/durations';

const CHECKED = Date.UTC(2027, 0, 6, 12);
const END = CHECKED + 3 * DAY;
const lifetime = { ...NO_ENTITLEMENT, plan: 'lifetime', lastCheckedAt: CHECKED };
const weekly = (changes) => ({
    ...lifetime,
    plan: 'weekly',
    expiresAt: END,
    phase: 'paid',
    weeklyRenews: true,
    ...changes,
});

describe('an entitlement, to the millisecond', () => {
    test.each([
        ['trial', weekly({ phase: 'trial' }), END, 'unconfirmed'],
        ['renewing', weekly(), END, 'unconfirmed'],
        ['grace', weekly({ phase: 'grace' }), END, 'unconfirmed'],
        ['ending', weekly({ weeklyRenews: false }), END, 'free'],
        ['ending', weekly({ weeklyRenews: false, phase: 'trial' }), END, 'free'],
        ['lifetime', lifetime, CHECKED + WEEK + 1, 'unconfirmed'],
        ['renewing', weekly({ expiresAt: END + WEEK }), CHECKED + WEEK + 1, 'unconfirmed'],
    ])('%s lapses on time (%#)', (before, entitlement, moment, after) => {
        expect(lapsesAt(entitlement)).toBe(moment);
        expect(statusAt(entitlement, moment - 1)).toBe(before);
        expect(unlocks(before)).toBe(true);
        expect(statusAt(entitlement, moment)).toBe(after);
        expect(unlocks(after)).toBe(false);
    });

    test('no plan is free, however long ago the store said so', () => {
        expect(statusAt(NO_ENTITLEMENT, CHECKED)).toBe('free');
    });
});

test('steady time never runs back, nor slower than the date or the uptime', () => {
    const steps = fc.array(fc.tuple(fc.integer({ min: -WEEK, max: WEEK }), fc.nat(DAY)));
    fc.assert(
        fc.property(steps, (moves) => {
            let reading = { time: CHECKED, deviceTime: CHECKED };
            for (const [jump, elapsed] of moves) {
                const next = nextReading(reading, reading.deviceTime + elapsed + jump, elapsed);
                expect(next.time - reading.time).toBe(elapsed + Math.max(jump, 0));
                reading = next;
            }
        }),
    );
});

describe('the quota', () => {
    const edit = (editKey, hidesSomething = true) => ({ editKey, hidesSomething });
    const quota = (freeSavesUsed) => ({ ...NEW_QUOTA, freeSavesUsed, paidEdits: ['old:1'] });
    const fresh = ['a:1', 'b:1', 'c:1', 'd:1', 'e:1'].map((key) => edit(key));

    test.each([
        [2, edit('a:1'), false, 'due'],
        [2, edit('a:0', false), false, 'free'],
        [3, edit('a:1'), false, 'blocked'],
        [4, edit('a:1'), false, 'blocked'],
        [3, edit('a:0', false), false, 'blocked'],
        [3, edit('old:1'), false, 'paid'],
        [3, edit('old:2'), false, 'blocked'],
        [3, edit('a:1'), true, 'covered'],
        [3, edit('a:0', false), true, 'free'],
    ])('with %i used, %j, unlocked %s, is %s', (used, what, unlocked, verdict) => {
        expect(verdictFor(quota(used), what, unlocked)).toBe(verdict);
    });

    test.each(['due', 'covered', 'free', 'paid'])('giving back a %s save undoes it', (verdict) => {
        const key = verdict === 'paid' ? 'old:1' : 'a:1';
        expect(giveBack(pay(quota(1), key, verdict), key, verdict)).toEqual(quota(1));
    });

    test('a batch fits up to its first blocked photo', () => {
        expect(forecast(quota(0), fresh).fit).toBe(3);
        expect(forecast(quota(2), [edit('a:0', false), fresh[1], edit('old:1')]).fit).toBe(3);
        expect(forecast(quota(2), [fresh[1], edit('a:0', false), edit('old:1')]).fit).toBe(1);
    });

    test.each([
        [0, {}, '3 free saves left', false],
        [2, {}, "1 free save left. It's your last one.", true],
        [3, {}, 'No free saves left', true],
        [2, { edit: fresh[0] }, '1 free save left. This uses your last one.', true],
        [3, { edit: edit('old:1') }, 'No free saves left. Saving this edit again is free.', false],
        [
            1,
            { edit: edit('a:0', false) },
            '2 free saves left. Nothing is hidden, so this one is free.',
            false,
        ],
        [3, { edit: edit('a:0', false) }, 'No free saves left', true],
        [1, { edits: fresh }, '2 free saves left: enough for 2 of these 5.', true],
        [0, { edits: fresh.slice(3) }, '3 free saves left', false],
        [0, { edits: fresh.slice(2) }, '3 free saves left. This batch uses your last one.', true],
        [3, { edits: fresh }, 'No free saves left', true],
    ])('with %i used, the line reads right (%#)', (used, subject, text, urgent) => {
        expect(describeSavesLeft(quota(used), subject)).toEqual({ text, urgent });
    });
});

test("the terms are made from the store's plan alone", () => {
    const plan = { price: '4,50 €', period: 'week', trialDays: 5 };
    const renewal = 'Renews every week until you cancel in Settings, under Manage.';
    expect(describeTerms(plan, CHECKED)).toBe(
        `Free for 5 days, then 4,50 € on ${formatDate(CHECKED + 5 * DAY)}. ${renewal}`,
    );
    expect(describeTerms({ ...plan, trialDays: 0 }, CHECKED)).toBe(`4,50 € today. ${renewal}`);
    expect(describeTerms({ ...plan, period: null, trialDays: 0 }, CHECKED)).toBe(
        '4,50 € today, once. Nothing renews.',
    );
});

test.each([
    [299, 1999, 'Cheaper plan after 7 weeks'],
    [500, 2000, 'Cheaper plan after 5 weeks'],
    [500, 499, 'Cheaper plan after 1 week'],
])('at %i a week, Lifetime at %i is %s', (weekly, amount, words) => {
    const lifetime = { period: null, amount };
    expect(describeOffer(lifetime, [{ period: 'week', amount: weekly }, lifetime])).toBe(words);
});

test.each([
    [3 * DAY - 1, '3 days'],
    [2.5 * DAY, '2 days 12 hours'],
    [DAY + 60 * MINUTE, '1 day 1 hour'],
    [DAY - 1, '23 hours'],
    [60 * MINUTE - 1, '59 minutes'],
    [MINUTE - 1, 'less than a minute'],
])('%i ms left is %s', (left, words) => {
    expect(formatTimeLeft(left)).toBe(words);
});
