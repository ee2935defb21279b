// Every statement with a date or a price that a screen may make, and how to hold the store to it.
// A check plays the store's rules forward on a copy of its account.
import { cancel, fixPayment, resume, sell, settle } from '../../../src/api/billing/account';
import { MINUTE } from '../../../src/plans/dates';
import { DAY, WEEK } from '../../../src/utilities/durations';

const DATE = '[A-Z][a-z]{2} \\d+, \\d{4}';
const UNITS = { day: DAY, hour: 60 * MINUTE, minute: MINUTE };

// A date or a moment is read as its first and last millisecond.
const BLANKS = {
    PRICE: ['\\$[\\d.]+\\d', (text) => Math.round(text.slice(1) * 100)],
    DATE: [DATE, (text) => [Date.parse(text), new Date(text).setHours(24) - 1]],
    MOMENT: [
        `${DATE} at \\d+:\\d+ [AP]M`,
        (text) => [0, MINUTE - 1].map((offset) => Date.parse(text.replace('at ', '')) + offset),
    ],
    LENGTH: [
        '\\d+ \\w+(?: \\d+ \\w+)?',
        (text) =>
            [...text.matchAll(/(\d+) (day|hour|minute)/g)].reduce(
                (sum, [, count, unit]) => sum + count * UNITS[unit],
                0,
            ),
    ],
};

const within = (time, [first, last]) => first <= time && time <= last;

const comingCharges = (account) =>
    settle(fixPayment(account), account.asOf + 2 * WEEK).charges.slice(account.charges.length);

function chargesNext(account, { PRICE, DATE: date, MOMENT: moment = date }) {
    const [next] = comingCharges(account);
    return next?.cents === PRICE && (!moment || within(next.at, moment));
}

const endsAt = (account, { MOMENT: [first, last] }) =>
    settle(account, Math.max(first - 1, account.asOf)).weekly &&
    !settle(account, last).weekly &&
    !comingCharges(account).length;

const sellsAt =
    (planId) =>
    (account, { PRICE }) =>
        sell({ ...account, pending: null, trialUsed: true, weekly: null }, planId).charges.at(-1)
            .cents === PRICE;

const chargesAtOnce =
    (planId) =>
    (account, { PRICE }) =>
        sell(account, planId).charges[account.charges.length]?.cents === PRICE;

const hasCharged =
    (planId) =>
    (account, { PRICE, DATE: date }) =>
        account.charges.some(
            (charge) =>
                charge.planId === planId &&
                charge.cents === PRICE &&
                (!date || within(charge.at, date)),
        );

const afterSale = (check) => (account, blanks) => check(sell(account, 'weekly'), blanks);

const isOverdue = (account, blanks) =>
    account.weekly?.phase === 'grace' && chargesNext(account, blanks);

// The first that fits a line of text is the one that counts.
export const CLAIMS = {
    'Weekly, PRICE a week': sellsAt('weekly'),
    'Lifetime, PRICE once': sellsAt('lifetime'),
    'PRICE today, once': chargesAtOnce('lifetime'),
    'PRICE today. Renews': chargesAtOnce('weekly'),
    'days, then PRICE on DATE': afterSale(chargesNext),
    'DATE First charge: PRICE': afterSale(chargesNext),
    'DATE Last day to cancel': afterSale(
        (account, { DATE: [, last] }) => settle(account, last).weekly.phase === 'trial',
    ),

    'Trial ends on MOMENT, then PRICE a week': chargesNext,
    'PRICE will be charged on MOMENT': chargesNext,
    ': LENGTH left': (account, { LENGTH }) =>
        Math.abs(account.weekly.periodEnd - account.asOf - LENGTH) < UNITS.hour,
    'If you resume, Weekly renews on DATE for PRICE': (account, blanks) =>
        chargesNext(resume(account), blanks),
    '[Rr]enews on DATE for PRICE': chargesNext,
    'Next charge PRICE on DATE': chargesNext,
    'Next charge None': (account) => !comingCharges(account).length,
    'Price PRICE a week': sellsAt('weekly'),

    'Cancel before MOMENT to pay nothing': (account, blanks) => endsAt(cancel(account), blanks),
    'If you cancel, you keep Weekly until MOMENT': (account, blanks) =>
        endsAt(cancel(account), blanks),
    'You keep unlimited saves until MOMENT': endsAt,
    'Ends on MOMENT, unless resumed at PRICE a week': (account, { MOMENT, PRICE }) =>
        endsAt(account, { MOMENT }) && chargesNext(resume(account), { MOMENT, PRICE }),

    'Next charge PRICE, overdue': isOverdue,
    'keeps trying to charge PRICE': isOverdue,
    'Your PRICE renewal failed. Update your payment method by MOMENT': (
        account,
        { PRICE, MOMENT },
    ) => isOverdue(settle(account, Math.max(MOMENT[0] - 1, account.asOf)), { PRICE }),

    'PRICE a week. The renewal was due by DATE': (account, blanks) =>
        sellsAt('weekly')(account, blanks) && blanks.DATE[0] <= account.asOf,
    'PRICE, paid once. Last confirmed on DATE': (account, { PRICE }) =>
        hasCharged('lifetime')(account, { PRICE }),
    'PRICE,? paid once': hasCharged('lifetime'),
    'Price PRICE once': hasCharged('lifetime'),
    'DATE · Lifetime PRICE': hasCharged('lifetime'),
    'DATE · Weekly PRICE': hasCharged('weekly'),
    'became a paid Weekly plan on DATE, at PRICE': hasCharged('weekly'),
    '(?:ended|refunded) on DATE': (account, { DATE: date }) => within(account.lastChange.at, date),
};

const PATTERNS = Object.keys(CLAIMS).map((claim) => [
    claim,
    new RegExp(
        claim.replace(/PRICE|DATE|MOMENT|LENGTH/g, (name) => `(?<${name}>${BLANKS[name][0]})`),
    ),
]);

const DATE_OR_PRICE = new RegExp(`\\$|${DATE}`);

// Returns the claim that a line of text makes, if any. Throws if the store would not honour it,
// or if the line holds a date or a price that no claim accounts for.
export function checkLine(line, account) {
    const [claim, pattern] = PATTERNS.find(([, each]) => each.test(line)) ?? [];
    if (DATE_OR_PRICE.test(claim ? line.replace(pattern, '') : line)) {
        throw new Error(`No claim covers "${line}"`);
    }
    if (claim) {
        const blanks = Object.entries(line.match(pattern).groups ?? {}).map(([name, text]) => [
            name,
            BLANKS[name][1](text),
        ]);
        if (!CLAIMS[claim](account, Object.fromEntries(blanks))) {
            throw new Error(`The store does not honour "${line}": ${JSON.stringify(account)}`);
        }
    }
    return claim;
}
