import { useIsFocused } from '@react-navigation/native';
import { describeAlerts, OUTCOMES } from '../../plans/statusWording';
import { useActions, useApp } from '../../state/AppContext';
import Banner from '../Banner';
import Progress from '../Progress';

// The alert that each outcome of a request would only repeat.
const SAME_AS = { unavailable: 'unconfirmed', stillPending: 'pending' };

// Whatever about the plan needs attention, each with the button that deals with it.
// `except` lists the kinds of alert that the screen shows in its own way, and `outcome` is that of
// a request, which it shows beside these.
export default function PlanAlerts({ except = [], outcome }) {
    const plan = useApp((state) => state.plan);
    const actions = useActions();

    // A banner is spoken as it appears, also from a screen that lies under another.
    if (!useIsFocused()) {
        return null;
    }
    if (plan.busy) {
        return <Progress label="Waiting for the store…" />;
    }
    if (plan.status === 'unconfirmed' && !plan.unreachable) {
        return <Progress label="Checking your plan…" />;
    }

    const asking = (actionLabel, request) => ({
        actionLabel,
        async onAction() {
            const message = OUTCOMES[await request()];
            if (message) {
                actions.notices.toast(message);
            }
        },
    });
    const manage = { actionLabel: 'Manage', onAction: actions.plan.manage };
    const banners = {
        unconfirmed: asking('Retry', actions.plan.checkPlan),
        unanswered: asking('Check again', actions.plan.checkPurchase),
        grace: manage,
        lastTrialDay: { tone: 'info', ...manage },
        paysForBoth: asking('Cancel subscription', actions.plan.cancel),
        pending: { tone: 'info' },
    };

    return Object.entries(describeAlerts(plan))
        .filter(([kind]) => !except.includes(kind) && kind !== SAME_AS[outcome])
        .map(([kind, message]) => <Banner key={kind} message={message} {...banners[kind]} />);
}
