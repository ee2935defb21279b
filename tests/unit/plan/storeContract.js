// What the app relies on from any store (docs/billing.md). `sandbox` drives the store from outside:
// reset(), passTime(ms), setMode(mode), and the events used below.
// `finish(promise)` runs whatever timers a purchase waits for.
import { DAY, WEEK } from '../../../src/utilities/durations';

export default function describeStoreContract(name, { store, sandbox, finish = (call) => call }) {
    const buy = (planId) => finish(store.purchase(planId));
    const charged = async () => (await store.getCharges()).map(({ planId }) => planId);
    const weeklyOffer = async () => (await store.getPlans()).find(({ id }) => id === 'weekly');
    const expectEntitlement = async (fields) =>
        expect(await store.getEntitlement()).toMatchObject(fields);

    async function passUntil(time) {
        await sandbox.passTime(time - (await store.getEntitlement()).lastCheckedAt);
    }

    async function reachPaidWeek() {
        await passUntil((await buy('weekly')).expiresAt);
        return store.getEntitlement();
    }

    const NOTHING = { active: false, plan: 'none', expiresAt: null, weeklyRenews: false };
    const LIFETIME = { active: true, plan: 'lifetime', expiresAt: null };

    describe(`${name} keeps the store contract`, () => {
        beforeEach(() => sandbox.reset());

        test('it opens its subscription page', async () => {
            await expect(store.openManage()).resolves.toBeUndefined();
        });

        test('it offers Weekly with a trial, then Lifetime, each with a price to show', async () => {
            const shown = {
                title: expect.any(String),
                price: expect.stringMatching(/\d/),
                amount: expect.any(Number),
                trialUsed: false,
            };
            const plans = await store.getPlans();
            expect(plans).toMatchObject([
                { ...shown, id: 'weekly', period: 'week', trialText: expect.any(String) },
                { ...shown, id: 'lifetime', period: null, trialText: null, trialDays: 0 },
            ]);
            expect(plans[0].trialDays).toBeGreaterThan(0);
        });

        test('a new customer has nothing, and nothing to restore', async () => {
            await expectEntitlement({ ...NOTHING, pendingPlan: null });
            expect(await store.restore()).toMatchObject(NOTHING);
        });

        test("every answer carries the store's time of answering", async () => {
            const first = await store.getEntitlement();
            await sandbox.passTime(DAY);
            await expectEntitlement({ lastCheckedAt: first.lastCheckedAt + DAY });
        });

        test('Lifetime is charged once, never ends, and can be restored', async () => {
            expect(await buy('lifetime')).toMatchObject(LIFETIME);
            await sandbox.passTime(520 * WEEK);
            expect(await store.restore()).toMatchObject(LIFETIME);
            expect(await charged()).toEqual(['lifetime']);
        });

        test('the trial is free to its last millisecond, then becomes a paid week', async () => {
            const { trialDays } = await weeklyOffer();
            const trial = await buy('weekly');
            expect(trial).toMatchObject({ active: true, plan: 'weekly', weeklyRenews: true });
            expect(trial.expiresAt).toBe(trial.lastCheckedAt + trialDays * DAY);

            await passUntil(trial.expiresAt - 1);
            await expectEntitlement({ phase: 'trial' });
            expect(await charged()).toEqual([]);

            await sandbox.passTime(1);
            await expectEntitlement({ phase: 'paid', expiresAt: trial.expiresAt + WEEK });
            expect(await charged()).toEqual(['weekly']);
        });

        test('it renews once a week, also while nobody asks', async () => {
            const { expiresAt } = await reachPaidWeek();
            await passUntil(expiresAt + 3 * WEEK - 1);
            await expectEntitlement({ active: true, expiresAt: expiresAt + 3 * WEEK });
            expect(await charged()).toHaveLength(4);
        });

        test('a cancelled plan lasts to the end of its period, and is not charged again', async () => {
            const { expiresAt } = await reachPaidWeek();
            await store.cancelSubscription();
            await passUntil(expiresAt - 1);
            await expectEntitlement({ active: true, expiresAt, weeklyRenews: false });
            await sandbox.passTime(1);
            await expectEntitlement(NOTHING);
            expect(await charged()).toEqual(['weekly']);
        });

        test('it charges the price offered, on the date given, and lists the charge', async () => {
            const [weekly, lifetime] = await store.getPlans();
            const { price, nextCharge, expiresAt } = await buy('weekly');
            expect([price, nextCharge]).toEqual([weekly.price, { price, at: expiresAt }]);
            await passUntil(expiresAt + DAY);
            expect(await buy('lifetime')).toMatchObject({
                price: lifetime.price,
                nextCharge: { price, at: expiresAt + WEEK },
            });
            expect(await store.getCharges()).toEqual([
                { planId: 'weekly', price, at: expiresAt },
                { planId: 'lifetime', price: lifetime.price, at: expect.any(Number) },
            ]);
        });

        test('cancelling and resuming, even twice over, move no date and charge nothing', async () => {
            const { expiresAt, nextCharge } = await buy('weekly');
            const same = { active: true, phase: 'trial', expiresAt };
            await store.cancelSubscription();
            expect(await store.cancelSubscription()).toMatchObject({
                ...same,
                weeklyRenews: false,
                nextCharge: null,
            });
            await sandbox.passTime(DAY);
            await store.resumeSubscription();
            expect(await store.resumeSubscription()).toMatchObject({
                ...same,
                weeklyRenews: true,
                nextCharge,
            });
            expect(await charged()).toEqual([]);
            await passUntil(expiresAt);
            expect(await charged()).toEqual(['weekly']);
        });

        test('a plan that has ended cannot be resumed', async () => {
            const { expiresAt } = await buy('weekly');
            await store.cancelSubscription();
            await passUntil(expiresAt);
            expect(await store.resumeSubscription()).toMatchObject(NOTHING);
            expect(await store.cancelSubscription()).toMatchObject(NOTHING);
            expect(await charged()).toEqual([]);
        });

        test('cancelling in the grace period ends the plan, and the unpaid week is not taken', async () => {
            await sandbox.failRenewals();
            await passUntil((await buy('weekly')).expiresAt);
            expect(await store.cancelSubscription()).toMatchObject(NOTHING);
            await sandbox.fixPayment();
            expect(await charged()).toEqual([]);
        });

        test('it says what last happened to a plan, and when, until the next sale', async () => {
            const trial = await buy('weekly');
            await passUntil(trial.expiresAt + DAY);
            const change = (kind, at) => ({ lastChange: { kind, plan: 'weekly', at } });
            await expectEntitlement(change('converted', trial.expiresAt));

            const { expiresAt } = await store.cancelSubscription();
            await passUntil(expiresAt + DAY);
            await expectEntitlement(change('ended', expiresAt));
            expect(await buy('lifetime')).toMatchObject({ lastChange: null });
        });

        test('it announces a change that the app did not ask for, until told to stop', async () => {
            const listener = jest.fn();
            const stop = store.onChange(listener);
            await sandbox.setMode('pending');
            await buy('lifetime');
            await sandbox.approvePending();
            stop();
            await sandbox.refund();
            expect(listener).toHaveBeenLastCalledWith(expect.objectContaining(LIFETIME));
        });

        test('the trial is offered once: a returning customer pays from the first day', async () => {
            const { expiresAt } = await buy('weekly');
            await store.cancelSubscription();
            await passUntil(expiresAt);
            await expectEntitlement({ lastChange: { kind: 'trialEnded', at: expiresAt } });
            expect(await charged()).toEqual([]);
            expect(await weeklyOffer()).toMatchObject({
                trialDays: 0,
                trialText: null,
                trialUsed: true,
            });
            expect(await buy('weekly')).toMatchObject({ active: true, phase: 'paid' });
            expect(await charged()).toEqual(['weekly']);
        });

        test('a failed renewal has a grace period, and then ends', async () => {
            const { expiresAt } = await reachPaidWeek();
            await sandbox.failRenewals();
            await passUntil(expiresAt);
            const grace = await store.getEntitlement();
            expect(grace).toMatchObject({ active: true, phase: 'grace' });

            await passUntil(grace.expiresAt - 1);
            await expectEntitlement({ active: true });
            await sandbox.passTime(1);
            await expectEntitlement({ ...NOTHING, lastChange: { kind: 'unpaid' } });
            expect(await charged()).toEqual(['weekly']);
        });

        test('a payment fixed in the grace period is taken once', async () => {
            const { expiresAt } = await reachPaidWeek();
            await sandbox.failRenewals();
            await passUntil(expiresAt + DAY);
            await sandbox.fixPayment();
            await expectEntitlement({ phase: 'paid', expiresAt: expiresAt + WEEK });
            expect(await charged()).toEqual(['weekly', 'weekly']);
        });

        describe.each(['weekly', 'lifetime'])('buying %s', (planId) => {
            test('twice at once, and again later, sells it once', async () => {
                await finish(Promise.allSettled([store.purchase(planId), store.purchase(planId)]));
                const { expiresAt } = await store.getEntitlement();
                expect(await buy(planId)).toMatchObject({ plan: planId, expiresAt });
                expect(await charged()).toEqual(planId === 'lifetime' ? [planId] : []);
            });

            test('waits for approval, and unlocks when it comes', async () => {
                await sandbox.setMode('pending');
                expect(await buy(planId)).toMatchObject({ ...NOTHING, pendingPlan: planId });
                await sandbox.setMode('normal');
                expect(await buy(planId)).toMatchObject({ ...NOTHING, pendingPlan: planId });
                expect(await charged()).toEqual([]);
                await sandbox.approvePending();
                await expectEntitlement({ active: true, plan: planId, pendingPlan: null });
            });

            test('costs nothing when approval is refused', async () => {
                await sandbox.setMode('pending');
                await buy(planId);
                await sandbox.declinePending();
                await expectEntitlement({
                    ...NOTHING,
                    pendingPlan: null,
                    lastChange: { kind: 'declined', plan: planId },
                });
                expect(await charged()).toEqual([]);
            });

            test.each(['cancelled', 'unavailable'])('changes nothing when %s', async (code) => {
                await sandbox.setMode(code);
                await expect(buy(planId)).rejects.toMatchObject({ code });
                await sandbox.setMode('normal');
                await expectEntitlement(NOTHING);
                expect((await weeklyOffer()).trialDays).toBeGreaterThan(0);
                expect(await charged()).toEqual([]);
            });

            test('is undone by a refund', async () => {
                await buy(planId);
                await sandbox.refund();
                expect(await store.restore()).toMatchObject({
                    ...NOTHING,
                    lastChange: { kind: 'refunded', plan: planId },
                });
            });
        });

        test('Lifetime wins over Weekly, which renews until it is cancelled', async () => {
            await buy('weekly');
            expect(await buy('lifetime')).toMatchObject({ ...LIFETIME, weeklyRenews: true });
            await store.cancelSubscription();
            await sandbox.passTime(2 * WEEK);
            await expectEntitlement({ ...LIFETIME, weeklyRenews: false });
            expect(await charged()).toEqual(['lifetime']);
        });

        test('Weekly is not sold to the owner of Lifetime', async () => {
            await buy('lifetime');
            expect(await buy('weekly')).toMatchObject({ ...LIFETIME, weeklyRenews: false });
            expect(await charged()).toEqual(['lifetime']);
        });

        test('an unreachable store rejects, and never answers that nothing is owned', async () => {
            await buy('lifetime');
            await sandbox.setMode('unavailable');
            for (const method of [
                ...['getPlans', 'restore', 'getEntitlement', 'getCharges'],
                ...['cancelSubscription', 'resumeSubscription'],
            ]) {
                await expect(store[method]()).rejects.toMatchObject({ code: 'unavailable' });
            }
        });

        test('a plan that it does not sell is refused', async () => {
            await expect(buy('monthly')).rejects.toMatchObject({ code: 'unknown-plan' });
        });
    });
}
