import { OUTCOMES } from '../../plans/statusWording';
import Banner from '../Banner';

// These outlast the screen, so PlanAlerts shows them.
const LASTING = ['pending', 'unanswered'];

// How a request to the store ended, as useStoreRequest gives it.
export default function RequestOutcome({ outcome, retry }) {
    if (!outcome || LASTING.includes(outcome)) {
        return null;
    }
    return outcome === 'unavailable' ? (
        <Banner message={OUTCOMES[outcome]} actionLabel="Retry" onAction={retry} />
    ) : (
        <Banner tone="info" message={OUTCOMES[outcome]} />
    );
}
