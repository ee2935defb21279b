import { act, screen } from '@testing-library/react-native';
import localStore from '../../../src/api/billing/localStore';
import { testStore } from '../../../src/api/billing/testStore/controls';
import { NEW_QUOTA } from '../../../src/plans/quota';
import { quotaRecord } from '../../../src/state/plan/records';
import { card } from '../../support/photos';
import { mlKit } from '../doubles/faceDetection';
import { button, launch, open, press, until } from '../driver';

export const atStore = (control, ...args) => act(() => testStore[control](...args));

export const charges = localStore.getCharges;

export const savesUsed = async () => (await quotaRecord.read()).freeSavesUsed;

export async function launchWithSavesUsed(freeSavesUsed) {
    await quotaRecord.write({ ...NEW_QUOTA, freeSavesUsed });
    await launch();
}

// A small photo in which the detector will find one face.
export function photoWithFace() {
    mlKit.answer([{ x: 0.35, y: 0.3, w: 0.3, h: 0.4 }]);
    return card(240, 180).jpeg().toBuffer();
}

export async function reachExport(photo) {
    await open(photo ?? (await photoWithFace()));
    await press('Done');
}

export const paywallOpen = () => until(() => screen.getByRole('radio', { name: /^Lifetime/ }));

export const paywallGone = () =>
    until(() =>
        expect(screen.queryByRole('button', { name: 'Restore purchases' })).not.toBeOnTheScreen(),
    );

export async function blockedAt(action) {
    await launchWithSavesUsed(3);
    await reachExport();
    await press(action);
    await paywallOpen();
}

// Waits for words that may be both on the screen and in a toast.
export const see = (words) => until(() => screen.getAllByText(words));

export async function buy(title) {
    await press(new RegExp(`^${title}`), 'radio');
    await press('Continue');
}

// From Home to Home.
export async function subscribe(title) {
    await press('Settings');
    await press('Upgrade');
    await buy(title);
    await paywallGone();
    await press('Back');
    await until(() => button('Add photos'));
}
