import AsyncStorage from '@react-native-async-storage/async-storage';
import { PATIENCE } from '../../../src/state/plan/createGate';
import { WEEK } from '../../../src/utilities/durations';
import { edit, freshDevice, launch, pass, relaunch, testStore, spendFreeSaves } from './harness';

const never = () => new Promise(() => {});
const failing = async () => {
    throw new Error('disk full');
};

let app;
beforeEach(async () => {
    await freshDevice();
    app = await launch();
});
afterEach(() => app.kill());

test('three edits are saved, the fourth is blocked untried, and a paid one still saves', async () => {
    await spendFreeSaves(app);
    app = await relaunch(app);
    const work = jest.fn();
    expect(await app.spend(edit('four'), work)).toBe(false);
    expect(work).not.toHaveBeenCalled();
    expect(await app.save(edit('two'))).toBe(true);
    expect(app.used).toBe(3);
});

test('a double tap costs once', async () => {
    expect(await Promise.all([app.save(edit('a')), app.save(edit('a'))])).toEqual([true, true]);
    expect(app.used).toBe(1);
});

test('five saves at once get three through', async () => {
    const results = await Promise.all([...'abcde'].map((name) => app.save(edit(name))));
    expect(results).toEqual([true, true, true, false, false]);
    expect(app.used).toBe(3);
});

test('a failed save costs nothing, and its retry costs one', async () => {
    await expect(app.spend(edit('a'), failing)).rejects.toThrow('disk full');
    expect(app.used).toBe(0);
    await app.save(edit('a'));
    expect(app.used).toBe(1);
});

test('an early charge is given back when the share then fails', async () => {
    const share = (charge) => charge().then(failing);
    await expect(app.spend(edit('a'), share)).rejects.toThrow('disk full');
    app = await relaunch(app);
    expect(app.state.quota).toMatchObject({ freeSavesUsed: 0, paidEdits: [] });
});

test('a failed share of a paid edit leaves it paid, and returns no save', async () => {
    await app.save(edit('a'));
    await expect(app.spend(edit('a'), (charge) => charge().then(failing))).rejects.toThrow();
    expect(app.state.quota).toMatchObject({ freeSavesUsed: 1, paidEdits: ['a:1'] });
});

test('a share sheet that never closes is charged once, and holds up no other save', async () => {
    app.spend(edit('a'), (charge) => charge().then(charge).then(never));
    expect(await app.save(edit('b'))).toBe(true);
    app = await relaunch(app);
    await app.save(edit('a'));
    expect(app.used).toBe(2);
});

test('a kill in mid-save costs nothing', async () => {
    app.spend(edit('a'), never);
    await pass(0);
    app = await relaunch(app);
    expect(app.used).toBe(0);
});

test('a plan that arrives in mid-save spares the free save', async () => {
    await app.spend(edit('a'), () => app.buy('lifetime'));
    expect(app.used).toBe(0);
});

test('an edit saved under a plan stays paid for when the plan has gone', async () => {
    await spendFreeSaves(app);
    await app.buy('weekly');
    await app.save(edit('a'));
    await testStore.expireWeekly();
    await app.foreground();
    expect([await app.save(edit('a')), await app.save(edit('b'))]).toEqual([true, false]);
});

test("forgetting a photo drops its keys and no other's, and returns no saves", async () => {
    await app.save(edit('ab'));
    await app.save(edit('abc'));
    await app.forget('ab');
    app = await relaunch(app);
    expect(app.state.quota).toMatchObject({ freeSavesUsed: 2, paidEdits: ['abc:1'] });
});

test('a failed write is shown, and the count carries on in memory', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
    expect(await app.save(edit('a'))).toBe(true);
    expect(app.toast).toMatch(/Couldn't store/);
    expect(app.used).toBe(1);
});

test.each(['{"version":1,"da', '{"version":1,"data":{"freeSavesUsed":"many"}}'])(
    'a damaged quota record starts again: %s',
    async (text) => {
        await AsyncStorage.setItem('quota', text);
        app = await relaunch(app);
        expect(await app.save(edit('a'))).toBe(true);
        expect(app.used).toBe(1);
    },
);

describe('a subscriber whose plan is unconfirmed, on a slow store', () => {
    beforeEach(async () => {
        await app.buy('weekly');
        app.kill();
        await pass(WEEK);
        await testStore.setMode('slow');
        app = await launch();
    });

    test('is not charged when the answer comes in time', async () => {
        const saving = app.save(edit('a'));
        await pass(PATIENCE - 1);
        await testStore.setMode('normal');
        expect(await saving).toBe(true);
        expect(app.used).toBe(0);
    });

    test('is kept waiting no longer than 3 seconds', async () => {
        const work = jest.fn();
        app.spend(edit('a'), work);
        await pass(2999);
        expect(work).not.toHaveBeenCalled();
        await pass(1);
        expect(work).toHaveBeenCalled();
    });
});
