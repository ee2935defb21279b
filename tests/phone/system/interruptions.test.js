// The app is sent to the background, or killed, while it saves a batch or buys a plan.
import { screen } from '@testing-library/react-native';
import { uniq } from 'lodash';
import BillingService from '../../../src/api/BillingService';
import { device } from '../doubles/files';
import { editorReady, findText, launch, press, until } from '../driver';
import { buy, charges, launchWithSavesUsed, paywallOpen, savesUsed } from '../plan/steps';
import { rowOf, rowsBecome } from '../screens/steps';
import {
    createHold,
    killsDuring,
    launchAfter,
    pickWidths,
    SAVE_ALL,
    savedWidths,
    setAppState,
} from './steps';

// From Home, saves whatever is unfinished and returns there. `pay` answers the Paywall.
async function saveTheRest(pay) {
    const resume = screen.queryByRole('button', { name: /^Resume/ });
    if (resume) {
        await press(/^Resume/);
        await findText(/^(Batch Queue|Editor)$/);
        if (screen.queryByText('Batch Queue')) {
            await press(SAVE_ALL);
        } else {
            await editorReady();
            await press('Done');
            await press('Save to Photos');
        }
        await pay?.();
        await press('Finish');
    }
    await until(() => expect(device.files()).toEqual([]));
}

test('a batch that is sent to the background saves each photo once', async () => {
    await launch();
    const second = createHold();
    device.beforeSave = () => device.saved.length === 1 && second.wait();
    await pickWidths(160, 168, 176);
    await press(SAVE_ALL);
    await until(() => expect(second.isReached).toBe(true));

    await setAppState('background');
    await setAppState('active');
    await findText('Saving 2 of 3');
    second.release();
    await findText('3 of 3 photos saved.');
    expect(await savedWidths()).toEqual([160, 168, 176]);
    expect(await savesUsed()).toBe(3);
});

test('a batch that is killed at any point loses no photo, and charges none twice', async () => {
    await launch();
    await pickWidths(160, 168);
    await rowsBecome([rowOf(1, 'Ready'), rowOf(2, 'Ready')]);
    const kills = await killsDuring(async () => {
        await press(SAVE_ALL);
        await findText('2 of 2 photos saved.');
    });
    expect(uniq(kills.map(({ saved }) => saved.length))).toEqual([0, 1, 2]);

    for (const kill of kills) {
        await launchAfter(kill);
        await saveTheRest();
        // The app cannot read the library, so the photo that was going in may be saved again.
        const widths = await savedWidths();
        expect(uniq(widths)).toEqual([160, 168]);
        expect(widths.length).toBeLessThanOrEqual(3);
        expect(await savesUsed()).toBeLessThanOrEqual(2);
    }
}, 180000);

describe('a purchase that a batch is waiting for', () => {
    beforeEach(async () => {
        await launchWithSavesUsed(2);
        await pickWidths(160, 168);
        await press(SAVE_ALL);
        await paywallOpen();
    });

    test('ends in the background, and the batch carries on once', async () => {
        const answer = createHold();
        const { purchase } = BillingService;
        jest.spyOn(BillingService, 'purchase').mockImplementationOnce((planId) =>
            purchase(planId).finally(answer.wait),
        );
        await buy('Lifetime');
        await setAppState('background');
        await until(() => expect(answer.isReached).toBe(true));

        // The app asks the store as it returns, and so hears of the purchase twice.
        await setAppState('active');
        answer.release();
        await findText('2 of 2 photos saved.');
        expect(await savedWidths()).toEqual([160, 168]);
        expect(await charges()).toMatchObject([{ planId: 'lifetime' }]);
    });

    test('is killed at any point, and is neither lost nor paid for twice', async () => {
        const kills = await killsDuring(async () => {
            await buy('Lifetime');
            await findText('2 of 2 photos saved.');
        });
        const chargedBefore = [];
        for (const kill of kills) {
            await launchAfter(kill);
            const isPaid = (await charges()).length > 0;
            chargedBefore.push(isPaid);
            await saveTheRest(() => isPaid || buy('Lifetime'));
            expect(uniq(await savedWidths())).toEqual([160, 168]);
            expect(await charges()).toMatchObject([{ planId: 'lifetime' }]);
        }
        expect(uniq(chargedBefore)).toEqual([false, true]);
    }, 180000);
});
