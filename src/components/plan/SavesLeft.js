import { describePurchase } from '../../plans/statusWording';
import { describeSavesLeft } from '../../plans/wording';
import { useApp } from '../../state/AppContext';
import PlanAlerts from './PlanAlerts';
import PlanNews from './PlanNews';
import PlanNote from './PlanNote';

// The free saves left, beside one edit or before a batch of `edits`. A subscriber sees only the
// confirmation of a plan that was just bought, whose toast the save's own messages can cover.
export default function SavesLeft({ editKey, hidesSomething, edits }) {
    const plan = useApp((state) => state.plan);
    if (plan.unlocked) {
        return plan.justBought && <PlanNote text={describePurchase(plan)} />;
    }

    const edit = editKey ? { editKey, hidesSomething } : undefined;
    return (
        <>
            <PlanNews />
            <PlanAlerts />
            <PlanNote {...describeSavesLeft(plan.quota, { edit, edits })} />
        </>
    );
}
