import { useNavigation } from '@react-navigation/native';
import useLatestCallback from 'use-latest-callback';
import { useActions, useApp } from '../../state/AppContext';
import { awaitsSave, hasOwnFaceChoices } from '../../state/photos/createBatch';
import { hasSearchFailed, hasUnsavedWork, isUnreadable } from '../../state/photos/photo';
import plural from '../../utilities/plural';
import reportError from '../../utilities/reportError';
import { messageOf } from '../../utilities/UserError';
import useWithPaywall from '../plan/useWithPaywall';
import useAsk from '../useAsk';

const KEEP = 'Keep my edits';
const BLUR_ALL = 'Blur every face';

const DISCARD_QUESTION = {
    title: 'Some edits have not been saved',
    options: ['Discard', 'Keep editing'],
    destructive: 'Discard',
    cancel: 'Keep editing',
};

// What the Batch Queue's controls do, with the questions that they ask first.
export default function useQueueCommands() {
    const navigation = useNavigation();
    const { queue, batch, preparer, intake, notices } = useActions();
    const defaultStyle = useApp((state) => state.settings.defaultStyle);
    const withPaywall = useWithPaywall();
    const ask = useAsk();

    async function save(photos) {
        const edited = photos.filter((photo) => hasOwnFaceChoices(photo, defaultStyle));
        const question = {
            title: `You left faces visible, or in another style, in ${plural(edited.length, 'photo')}`,
            options: [KEEP, BLUR_ALL, 'Cancel'],
            destructive: BLUR_ALL,
            cancel: 'Cancel',
        };
        const answer = edited.length ? await ask(question) : KEEP;
        if (answer !== question.cancel) {
            const faceStyle = answer === BLUR_ALL ? defaultStyle : null;
            const ids = photos.map((photo) => photo.id);
            await batch.run(ids, { faceStyle, withPaywall });
        }
    }

    async function remove(photos) {
        if (!photos.some(hasUnsavedWork) || (await ask(DISCARD_QUESTION)) === 'Discard') {
            await queue.remove(photos.map((photo) => photo.id));
        }
    }

    async function pickAgain(photo) {
        try {
            await intake.pickAgain(photo);
        } catch (error) {
            reportError(error, 'picking a photo again');
            notices.toast(messageOf(error, "Couldn't open the photo picker"));
        }
    }

    return {
        saveAll: () => save(queue.all().filter(awaitsSave)),
        clear: () => remove(queue.all()),
        remove: useLatestCallback((photo) => remove([photo])),

        open: useLatestCallback(({ id }) => {
            batch.close();
            navigation.navigate('Editor', { id, fromQueue: true });
        }),

        // Repeats whichever part failed: the reading, the search or the save.
        retry: useLatestCallback((photo) => {
            if (isUnreadable(photo)) {
                pickAgain(photo);
            } else if (hasSearchFailed(photo)) {
                preparer.retry(photo.id);
            } else {
                save([photo]);
            }
        }),
    };
}
