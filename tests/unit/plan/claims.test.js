// Random lives, with Home's plan line, Settings' card, the Paywall and the store's page all left
// open. After each event, every date and price on them is read back and held against the store.
import { NavigationContext } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { useEffect } from 'react';
import accountRecord from '../../../src/api/billing/accountRecord';
import PlanLine from '../../../src/components/plan/PlanLine';
import PlanSection from '../../../src/components/plan/PlanSection';
import SavesLeft from '../../../src/components/plan/SavesLeft';
import StrayTapGuard from '../../../src/components/StrayTapGuard';
import { MINUTE } from '../../../src/plans/dates';
import Paywall from '../../../src/screens/Paywall';
import StorePage from '../../../src/screens/StorePage';
import { AppProvider, useActions, useApp } from '../../../src/state/AppContext';
import { DAY, SECOND } from '../../../src/utilities/durations';
import { checkLine, CLAIMS } from './claims';
import { afterDelay, freshDevice, pass, testStore } from './harness';
import './usLocale';

const RUNS = Number(process.env.CLAIM_RUNS ?? 30);

const navigation = { isFocused: () => true, addListener: () => () => {}, goBack() {} };

// The Paywall closes when a plan arrives, so it is opened again for each plan that has one.
function Screens({ onStart }) {
    const { plan } = useActions();
    const held = useApp((state) => state.plan.unlocked && state.plan.entitlement.plan);
    useEffect(() => {
        onStart(plan);
    }, [onStart, plan]);
    return (
        <NavigationContext value={navigation}>
            <PlanLine />
            <SavesLeft />
            <PlanSection />
            <StorePage />
            {held !== 'lifetime' && <Paywall key={held} navigation={navigation} route={{}} />}
        </NavigationContext>
    );
}

// What a screen reader would read out, a line for each text, list item and radio.
function linesOf(node) {
    if (typeof node === 'string') {
        return [node.replace(/\s/g, ' ')];
    }
    if (node.props.role === 'radio') {
        return [node.props.accessibilityLabel];
    }
    const lines = (node.children ?? []).flatMap(linesOf);
    return node.type === 'Text' || node.props.role === 'listitem' ? [lines.join(' ')] : lines;
}

const step = (name, weight, ...args) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), ...args),
});

const EVENTS = ['approvePending', 'declinePending', 'failRenewals', 'fixPayment', 'refund'];

const life = fc.array(
    fc.oneof(
        step(
            'buy',
            3,
            fc.constantFrom('weekly', 'weekly', 'weekly', 'weekly', 'lifetime'),
            fc.constantFrom('normal', 'normal', 'normal', 'pending', 'cancelled'),
        ),
        step('ask', 3, fc.constantFrom('cancel', 'resume', 'restore')),
        step('happen', 4, fc.constantFrom(...EVENTS)),
        step('wait', 4, fc.noBias(fc.integer({ min: MINUTE, max: 9 * DAY }))),
        step('nearPeriodEnd', 3, fc.constantFrom(-DAY / 2, -10 * MINUTE, 0, DAY)),
        step('connect', 2, fc.constantFrom(true, true, false)),
        step('relaunch', 1, fc.constantFrom(0, 4 * DAY)),
    ),
    { minLength: 15, maxLength: 25, size: 'max' },
);

async function live(steps, seen) {
    await freshDevice();
    let app;
    let isOnline = true;

    async function launch() {
        render(
            <AppProvider>
                <Screens onStart={(plan) => (app = plan)} />
            </AppProvider>,
            { wrapper: StrayTapGuard },
        );
        await act(() => pass(0));
    }

    const actions = {
        async buy(planId, mode) {
            await testStore.setMode(isOnline ? mode : 'unavailable');
            await afterDelay(app.purchase(planId));
            await actions.connect(isOnline);
        },
        ask: (request) => app[request](),
        // No screen can know what happens at a store that is out of reach.
        happen: async (event) => isOnline && testStore[event](),
        wait: testStore.passTime,
        async nearPeriodEnd(offset) {
            const { weekly, asOf } = await accountRecord.read();
            await testStore.passTime(weekly ? Math.max(0, weekly.periodEnd + offset - asOf) : 0);
        },
        connect(online) {
            isOnline = online;
            return testStore.setMode(online ? 'normal' : 'unavailable');
        },
    };

    await launch();
    try {
        for (const [name, ...args] of steps) {
            if (name === 'relaunch') {
                screen.unmount();
                await testStore.passTime(...args);
                await launch();
            } else {
                await act(() => actions[name](...args));
            }
            await act(() => pass(SECOND));
            const account = await accountRecord.read();
            for (const line of linesOf(screen.toJSON())) {
                seen.add(checkLine(line, account));
            }
        }
    } finally {
        screen.unmount();
    }
}

test('no screen states a date or a price that the store does not then honour', async () => {
    const seen = new Set();
    await fc.assert(
        fc.asyncProperty(life, (steps) => live(steps, seen)),
        { numRuns: RUNS, endOnFailure: true },
    );

    // The lives must have made every kind of statement.
    expect(Object.keys(CLAIMS).filter((claim) => !seen.has(claim))).toEqual([]);
}, 600000);
