import plural from '../../utilities/plural';
import Banner from '../Banner';

const ENDINGS = { stopped: 'Stopped.', blocked: 'Your free saves are used up.' };

// How the last "Blur all faces & save all" went.
export default function BatchSummary({ batch: { total, saved, bare, failed, end } }) {
    const message = [
        ENDINGS[end],
        `${saved} of ${plural(total, 'photo')} saved.`,
        bare > 0 && `${bare} with nothing hidden.`,
        failed > 0 && `${failed} failed.`,
    ];
    return (
        <Banner
            tone={bare || failed ? 'problem' : 'info'}
            message={message.filter(Boolean).join(' ')}
        />
    );
}
