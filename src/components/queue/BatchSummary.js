import { isSavedBare } from '../../state/photos/status';
import plural from '../../utilities/plural';
import Banner from '../Banner';

const ENDINGS = { stopped: 'Stopped.', blocked: 'Your free saves are used up.' };

// How the queue stands after "Blur all faces & save all" came to its `end`.
export default function BatchSummary({ photos, end }) {
    const count = (status) => photos.filter((photo) => photo.status === status).length;
    const bare = photos.filter(isSavedBare).length;
    const failed = count('failed');
    const message = [
        ENDINGS[end],
        `${count('saved')} of ${plural(photos.length, 'photo')} saved.`,
        bare > 0 && `${bare} with nothing hidden.`,
        failed > 0 && `${failed} failed.`,
    ];
    const tone = end === 'finished' ? 'success' : 'info';
    return (
        <Banner
            tone={bare || failed ? 'problem' : tone}
            message={message.filter(Boolean).join(' ')}
        />
    );
}
