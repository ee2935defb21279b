// Android's Back button does what the screen's own way out does. iOS takes that way.
import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import painter from '../../../src/api/painter';
import { device } from '../doubles/files';
import { button, choose, editorReady, findText, launch, press, until } from '../driver';
import { launchWithSavesUsed, paywallGone, paywallOpen } from '../plan/steps';
import { visibleFaces } from '../screens/steps';
import {
    createHold,
    pickWidths,
    pressSystemBack,
    queueTwoAndEditOne,
    SAVE_ALL,
    savedWidths,
} from './steps';

const isAndroid = Platform.OS === 'android';
const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});

const goBack = (wayOut = 'Back') => (isAndroid ? pressSystemBack() : press(wayOut));
const arriveAt = (name) => until(() => screen.getAllByRole('heading', { name }));
const buttonGone = (name) =>
    until(() => expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen());

// Android's action sheet ignores Back while it slides in.
const isSliding = (view) => view.instance?.state?.isAnimating ?? isSliding(view.parent);

async function dismissQuestion(cancel) {
    if (!isAndroid) {
        return choose(cancel);
    }
    await until(() => expect(isSliding(button(cancel))).toBe(false));
    await pressSystemBack();
    await buttonGone(cancel);
}

async function openEditor() {
    await pickWidths(160);
    await editorReady();
}

beforeEach(() => exitApp.mockClear());

test('Back leaves Settings and each of its pages in turn, and the app only from Home', async () => {
    await launch();
    await press('Settings');
    for (const [link, title] of [
        ['Licences', 'Licences'],
        ['Manage', /Subscription/],
    ]) {
        await press(link);
        await buttonGone('Clear temporary files');
        await arriveAt(title);
        await goBack(/^(Back|Close)$/);
        await arriveAt('Settings');
    }

    await press('Upgrade');
    for (const page of ['Terms', 'Privacy']) {
        await press(page);
        await arriveAt(page);
        await goBack();
        await paywallOpen();
    }
    await goBack('Close');
    await arriveAt('Settings');
    await goBack();
    await arriveAt('Face Blur');
    expect(exitApp).not.toHaveBeenCalled();
    await pressSystemBack();
    expect(exitApp).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test("Back closes the Editor's sheets first, and then asks before the edit is lost", async () => {
    await launch();
    await openEditor();
    await press('All off');
    for (const opener of ['Style', 'Check for missed faces']) {
        await press(opener);
        await until(() => button('Close'));
        await goBack('Close');
        await buttonGone('Close');
    }

    await goBack();
    await dismissQuestion('Keep editing');
    expect(visibleFaces()).toHaveLength(1);

    await goBack();
    await choose('Discard');
    await arriveAt('Face Blur');
    await until(() => expect(device.files()).toEqual([]));
    expect(exitApp).not.toHaveBeenCalled();
});

test('Back goes from the Paywall to Export to the Editor, and saves nothing', async () => {
    await launchWithSavesUsed(3);
    await openEditor();
    // The Editor takes Back while this sheet is open, but not from under another screen.
    await press('Style');
    await press('Done');
    await press('Save to Photos');
    await paywallOpen();
    await goBack('Close');
    await paywallGone();
    await until(() => expect(button('Save to Photos')).toBeEnabled());
    await goBack();
    await arriveAt('Editor');
    expect(device.saved).toEqual([]);
});

test.each([
    ['Save to Photos', 'Saved'],
    ['Share', 'Ready to share'],
])('Export stays while %s is at work', async (action, outcome) => {
    await launch();
    await openEditor();
    await press('Done');
    const drawing = createHold();
    const { repaint } = painter;
    const spy = jest.spyOn(painter, 'repaint').mockImplementation(async (...values) => {
        await drawing.wait();
        return repaint(...values);
    });
    try {
        await press(action);
        await findText(/^(Saving|Preparing)…$/);
        expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
        await pressSystemBack();
        expect(screen.getByRole('heading', { name: 'Export' })).toBeOnTheScreen();
    } finally {
        drawing.release();
        spy.mockRestore();
    }
    await findText(outcome);
});

test("Back dismisses the queue's questions, and changes nothing", async () => {
    await launch();
    await queueTwoAndEditOne();

    await press(SAVE_ALL);
    await dismissQuestion('Cancel');
    await press('Clear');
    await dismissQuestion('Keep editing');
    expect(button(/^Photo 1.*Nothing hidden/)).toBeOnTheScreen();
    expect(device.saved).toEqual([]);
});

test('Back stops a batch after the photo in hand, and Home offers the rest', async () => {
    await launch();
    const first = createHold();
    device.beforeSave = first.wait;
    await pickWidths(160, 168, 176);
    await press(SAVE_ALL);
    await until(() => expect(first.isReached).toBe(true));
    await goBack();
    first.release();
    await until(() => button('Resume 2 unfinished photos'));
    expect(await savedWidths()).toEqual([160]);
});
