import { useFocusEffect } from '@react-navigation/native';
import { describeTimeLeft, isRunningOut } from '../../plans/statusWording';
import { describeSavesLeft } from '../../plans/wording';
import { useActions, useApp } from '../../state/AppContext';
import PlanAlerts from './PlanAlerts';
import PlanNews from './PlanNews';
import PlanNote from './PlanNote';
import useRunningTime from './useRunningTime';

// The plan on Home: the free saves or the time left, and anything that is new or needs attention.
// A plan that simply runs shows nothing.
export default function PlanLine() {
    const plan = useApp((state) => state.plan);
    const timeLeft = describeTimeLeft(plan);

    useRunningTime(isRunningOut(plan));
    useFocusEffect(useActions().plan.dismissConfirmation);

    return (
        <>
            <PlanNews />
            <PlanAlerts />
            {timeLeft && <PlanNote text={timeLeft} />}
            {!plan.unlocked && <PlanNote {...describeSavesLeft(plan.quota)} />}
        </>
    );
}
