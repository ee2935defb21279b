import { describeUnconfirmed, STORE_UNAVAILABLE } from '../../plans/wording';
import { useApp } from '../../state/AppContext';
import Banner from '../Banner';
import Progress from '../Progress';

// Says that the plan could not be confirmed, and offers to ask the store again.
export default function Unconfirmed() {
    const { plan, actions } = useApp();
    if (plan.status !== 'unconfirmed') {
        return null;
    }
    if (plan.checking) {
        return <Progress label="Checking your plan…" />;
    }

    const retry = async () => {
        if (!(await actions.plan.refresh())) {
            actions.notices.toast(STORE_UNAVAILABLE);
        }
    };
    return (
        <Banner
            message={describeUnconfirmed(plan.entitlement)}
            actionLabel="Retry"
            onAction={retry}
        />
    );
}
