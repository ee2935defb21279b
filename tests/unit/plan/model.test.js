// Random lives of purchases, time, outages, restarts and saves, held to Model.js at every step.
import * as fc from 'fast-check';
import { DAY, WEEK } from '../../../src/utilities/durations';
import { charges, freshDevice, launch, pass, PURCHASE_DELAY, START, testStore } from './harness';
import Model from './Model';

const RUNS = Number(process.env.MODEL_RUNS ?? 250);

const never = () => new Promise(() => {});
const fail = () => Promise.reject(new Error('failed'));

// How a save can go: whether it should count, its work, and whether the app dies during it.
const SAVES = {
    saved: { counts: true, work: async () => {} },
    shared: { counts: true, work: (charge) => charge() },
    failed: { counts: false, work: fail },
    shareFailed: { counts: false, work: (charge) => charge().then(fail) },
    killedSaving: { counts: false, work: never, killed: true },
    killedSharing: { counts: true, work: (charge) => charge().then(never), killed: true },
};

// Lengths that land on the boundaries, and a millisecond to either side.
const duration = fc
    .tuple(fc.constantFrom(1, 2, 3, 4, 7, 10, 30), fc.constantFrom(0, -1, 1, -PURCHASE_DELAY))
    .map(([days, nudge]) => days * DAY + nudge);

const step = (name, weight, ...args) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), ...args),
});

const life = fc.array(
    fc.oneof(
        step(
            'save',
            8,
            fc.constantFrom(...'abcd'),
            fc.nat(3),
            fc.constantFrom('saved', 'saved', ...Object.keys(SAVES)),
            fc.boolean(),
        ),
        step(
            'buy',
            3,
            fc.constantFrom('weekly', 'weekly', 'weekly', 'lifetime'),
            fc.constantFrom('normal', 'normal', 'cancelled', 'pending', 'interrupted'),
        ),
        step(
            'happen',
            5,
            fc.constantFrom(
                ...['approvePending', 'declinePending', 'failRenewals'],
                ...['fixPayment', 'expireWeekly', 'refund'],
            ),
        ),
        step('manage', 2, fc.constantFrom('cancel', 'cancel', 'resume')),
        step('wait', 3, duration),
        step('waitForLapse', 2, fc.constantFrom(-1, 0)),
        step('stayAway', 2, duration, fc.constantFrom(0, 0, DAY, 52 * WEEK)),
        step('setDateBack', 1, duration),
        step('connect', 2, fc.boolean()),
        step('foreground', 1),
        step('restore', 1),
        step('forget', 1, fc.constantFrom(...'abcd')),
    ),
    { minLength: 10, maxLength: 60, size: 'max' },
);

async function live(steps, seen) {
    await freshDevice();
    const model = new Model(START);
    let app = await launch();
    model.ask();

    const resetMode = () => testStore.setMode(model.online ? 'normal' : 'unavailable');

    async function restart(whileClosed) {
        app.kill();
        await whileClosed?.();
        app = await launch();
        model.ask();
    }

    const actions = {
        async save(photo, version, how, doubleTap) {
            const edit = { editKey: `${photo}:${version}`, hidesSomething: version > 0 };
            const { counts, killed } = SAVES[how];
            const work = jest.fn(SAVES[how].work);
            const allowed = model.save(edit, counts);
            const taps = Array.from({ length: doubleTap ? 2 : 1 }, () =>
                app.spend(edit, work).catch(() => 'threw'),
            );
            await pass(0);
            expect(work.mock.calls.length > 0).toBe(allowed);
            seen.add(allowed ? how : 'blocked');
            if (killed) {
                await restart();
            } else {
                const result = allowed && (counts || 'threw');
                expect(await Promise.all(taps)).toEqual(taps.map(() => result));
            }
        },

        async buy(planId, mode) {
            if (model.online) {
                await testStore.setMode(mode);
            }
            app.purchase(planId);
            app.purchase(planId);
            await pass(0);
            await resetMode();
            if (!model.online || mode === 'cancelled') {
                return;
            }
            if (mode === 'pending') {
                model.order(planId);
            } else {
                await actions.wait(PURCHASE_DELAY);
                model.sell(planId);
            }
            return mode === 'interrupted' ? restart() : model.ask();
        },

        async happen(event) {
            await testStore[event]();
            model.happen(event);
            model.ask();
            await pass(0);
        },

        async manage(change) {
            expect(await app[change]()).toBe(model.online ? 'done' : 'unavailable');
            await pass(0);
            if (model.online) {
                model.happen(change);
                model.ask();
            }
        },

        async wait(milliseconds) {
            await pass(milliseconds);
            model.wait(milliseconds, true);
        },

        async waitForLapse(nudge) {
            if (model.unlocked) {
                await actions.wait(model.lapse - model.now + nudge);
            }
        },

        // Time that passes while the app is closed is the only time that a changed date can hide.
        async stayAway(milliseconds, setBack) {
            await actions.foreground();
            await restart(async () => {
                await pass(milliseconds);
                await testStore.moveDeviceClock(-setBack);
                model.wait(milliseconds, false);
                model.hidden += Math.min(setBack, milliseconds);
            });
        },

        async setDateBack(milliseconds) {
            await testStore.moveDeviceClock(-milliseconds);
            await actions.foreground();
        },

        async connect(online) {
            model.online = online;
            await resetMode();
        },

        async foreground() {
            await app.foreground();
            model.ask();
        },

        async restore() {
            const outcome = await app.restore();
            await pass(0);
            model.ask();
            const answer = model.pending ? 'stillPending' : model.unlocked ? 'done' : 'nothing';
            expect(outcome).toBe(model.online ? answer : 'unavailable');
        },

        async forget(photo) {
            await app.forget(photo);
            model.paid = new Set([...model.paid].filter((key) => key[0] !== photo));
        },
    };

    try {
        for (const [name, ...args] of steps) {
            await actions[name](...args);
            const { status, unlocked, entitlement } = app.state;
            const prices = (await charges()).map(({ price }) => Number(price.replace(/\D/g, '')));
            expect({
                unlocked,
                unconfirmed: status === 'unconfirmed',
                plan: entitlement.plan,
                used: app.used,
                cents: prices.reduce((sum, cents) => sum + cents, 0),
            }).toEqual({
                unlocked: model.unlocked,
                unconfirmed: model.unconfirmed,
                plan: model.known.plan,
                used: model.used,
                cents: model.cents,
            });
            seen.add(status);
        }
    } finally {
        app.kill();
    }
}

test('nobody is charged twice, locked out of what they paid for, or let in unpaid', async () => {
    const seen = new Set();
    await fc.assert(
        fc.asyncProperty(life, (steps) => live(steps, seen)),
        { numRuns: RUNS },
    );

    // The lives must have reached every state and every way for a save to end.
    const statuses = ['free', 'trial', 'renewing', 'ending', 'grace', 'lifetime', 'unconfirmed'];
    expect([...seen].sort()).toEqual([...statuses, ...Object.keys(SAVES), 'blocked'].sort());
}, 600000);
