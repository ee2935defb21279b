import { hasSearchFailed, hidesSomething, isSaved, statusOf } from '../../state/photos/photo';
import plural from '../../utilities/plural';
import Banner from '../Banner';

const ENDINGS = { stopped: 'Stopped.', blocked: 'Your free saves are used up.' };

const UNSEARCHED = 'Where the search failed, faces may still show, so the photo was skipped.';

// How the queue stands after "Blur all faces & save all" came to its `end`.
export default function BatchSummary({ photos, end }) {
    const saved = photos.filter(isSaved);
    const bare = saved.filter((photo) => !hidesSomething(photo));
    const failed = photos.filter((photo) => statusOf(photo) === 'failed');
    const message = [
        ENDINGS[end],
        `${saved.length} of ${plural(photos.length, 'photo')} saved.`,
        bare.length > 0 && `${bare.length} with nothing hidden.`,
        failed.length > 0 && `${failed.length} failed.`,
        failed.some(hasSearchFailed) && UNSEARCHED,
    ];
    const tone = saved.length === photos.length ? 'success' : 'info';
    return (
        <Banner
            tone={bare.length || failed.length ? 'problem' : tone}
            message={message.filter(Boolean).join(' ')}
        />
    );
}
