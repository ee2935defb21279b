import { DAY, WEEK } from '../../../src/utilities/durations';
import { freshDevice, launch, pass, relaunch, testStore } from './harness';

let app;
beforeEach(async () => {
    await freshDevice();
    app = await launch();
    await app.buy('weekly');
});
afterEach(() => app.kill());

// The kind of news that a launch shows, if any.
async function newsAtLaunch() {
    app = await relaunch(app);
    app.newsShown();
    await pass(0);
    return app.state.news?.kind;
}

test.each([
    ['converted', () => {}, () => pass(4 * DAY)],
    ['trialEnded', () => app.cancel(), () => pass(4 * DAY)],
    ['ended', () => pass(4 * DAY).then(app.cancel), () => pass(WEEK)],
    ['unpaid', () => testStore.failRenewals(), () => pass(WEEK)],
    ['refunded', () => {}, () => testStore.refund()],
])(
    '%s is told at the first launch after it, and at no other',
    async (kind, before, whileClosed) => {
        await before();
        app.kill();
        await whileClosed();
        expect([await newsAtLaunch(), await newsAtLaunch()]).toEqual([kind, undefined]);
    },
);

test('the end of a cancelled plan is told offline, and not again when the store is back', async () => {
    await app.cancel();
    app.kill();
    await pass(WEEK);
    await testStore.setMode('unavailable');
    expect(await newsAtLaunch()).toBe('trialEnded');
    await testStore.setMode('normal');
    expect(await newsAtLaunch()).toBeUndefined();
});

test('news that breaks while the app runs is repeated at the next launch, unless dismissed', async () => {
    await pass(3 * DAY);
    app.newsShown();
    expect(await newsAtLaunch()).toBe('converted');

    await pass(DAY);
    await testStore.refund();
    app.dismissNews();
    await app.foreground();
    expect([app.state.news, await newsAtLaunch()]).toEqual([null, undefined]);
});

test('an ordinary renewal is no news', async () => {
    await pass(3 * DAY);
    app.dismissNews();
    await pass(2 * WEEK);
    expect(await newsAtLaunch()).toBeUndefined();
});
