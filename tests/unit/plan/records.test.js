import AsyncStorage from '@react-native-async-storage/async-storage';
import { describeStatus } from '../../../src/plans/statusWording';
import { DAY } from '../../../src/utilities/durations';
import { charges, edit, freshDevice, launch, pass, START, testStore } from './harness';
import './usLocale';

const END = START + 3 * DAY;

// A trial that has just begun and one paid edit, as version 1 of each record holds them.
const VERSION_1 = {
    quota: { freeSavesUsed: 3, freeSaveLimit: 3, paidEdits: ['old:1'] },
    entitlement: {
        entitlement: {
            active: true,
            plan: 'weekly',
            expiresAt: END,
            lastCheckedAt: START,
            phase: 'trial',
            weeklyRenews: true,
            pendingPlan: null,
        },
        reading: { time: START, deviceTime: START },
    },
    localStore: {
        asOf: START,
        lifetime: false,
        weekly: { periodEnd: END, phase: 'trial', renews: true },
        trialUsed: true,
        pending: null,
        cardDeclines: false,
        charges: [],
    },
};

const asStored = (version) =>
    Object.entries(VERSION_1).map(([key, data]) => [key, JSON.stringify({ version, data })]);

let app;
beforeEach(freshDevice);
afterEach(() => app.kill());

test('a version 1 trial opens offline with its price, and is charged on its date', async () => {
    await AsyncStorage.multiSet(asStored(1));
    await testStore.setMode('unavailable');
    app = await launch();
    expect(describeStatus(app.state).detail).toMatch(/^Trial ends on .+, then \$2\.99 a week\.$/);

    await testStore.setMode('normal');
    await pass(3 * DAY);
    expect(app.state).toMatchObject({ status: 'renewing', news: { kind: 'converted' } });
    expect(await charges()).toMatchObject([{ planId: 'weekly', at: END }]);
});

test('a version 1 trial can be cancelled, and its paid edit stays paid', async () => {
    await AsyncStorage.multiSet(asStored(1));
    app = await launch();
    await app.cancel();
    await pass(3 * DAY);
    expect([await app.save(edit('old')), await app.save(edit('new'))]).toEqual([true, false]);
    expect(await charges()).toEqual([]);
    expect(await app.getPlans()).toMatchObject([{ trialUsed: true }, {}]);
});

test('records from a newer release are left as they are', async () => {
    await AsyncStorage.multiSet(asStored(99));
    app = await launch();
    await app.save(edit('new'));
    expect(await app.buy('lifetime')).toBe('unavailable');
    expect(await AsyncStorage.multiGet(Object.keys(VERSION_1))).toEqual(asStored(99));
});
