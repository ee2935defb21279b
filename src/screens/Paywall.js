import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import CancelWeeklyNotice from '../components/plan/paywall/CancelWeeklyNotice';
import Offer from '../components/plan/paywall/Offer';
import UnconfirmedNotice from '../components/plan/paywall/UnconfirmedNotice';
import useStoreCheck from '../components/plan/useStoreCheck';
import { paysForBoth } from '../plans/entitlement';
import { useActions, useApp } from '../state/AppContext';
import { photoById } from '../state/photos/createQueue';

// What the Paywall has to show, or null once the plan that it was opened for has arrived.
// A Weekly subscriber who came by choice `isUpgrading`: only Lifetime ends that visit.
function viewFor({ status, unlocked, entitlement }, isUpgrading) {
    if (status === 'unconfirmed') {
        return 'unconfirmed';
    }
    if (!unlocked) {
        return 'offer';
    }
    if (isUpgrading && status !== 'lifetime') {
        return 'upgrade';
    }
    return isUpgrading && paysForBoth(entitlement) ? 'cancelWeekly' : null;
}

// `route.params.blocked` is the save that opened it, if one did: see useWithPaywall.js.
export default function Paywall({ navigation, route }) {
    const waiting = route.params?.blocked;
    const photo = useApp(photoById(waiting?.photoId));
    const blocked = waiting && { photo, count: waiting.count };

    const unlocked = useApp((state) => state.plan.unlocked);
    const [isUpgrading, setUpgrading] = useState(unlocked && !blocked);
    const [wantsPlans, setWantsPlans] = useState(false);
    const view = useApp((state) => viewFor(state.plan, isUpgrading));
    if (isUpgrading && view === 'offer') {
        setUpgrading(false);
    }

    // The last view stays while the Paywall slides away.
    const [shown, setShown] = useState(view);
    if (view && view !== shown) {
        setShown(view);
    }

    // It leaves when a plan arrives, however that came about, but not from under the Terms.
    const isFocused = useIsFocused();
    useEffect(() => {
        if (!view && isFocused) {
            navigation.goBack();
        }
    }, [view, isFocused, navigation]);

    const { paywallClosed } = useActions().plan;
    useEffect(() => paywallClosed, [paywallClosed]);
    useStoreCheck();

    if (shown === 'cancelWeekly') {
        return <CancelWeeklyNotice />;
    }
    if (shown === 'unconfirmed' && !wantsPlans) {
        return <UnconfirmedNotice blocked={blocked} onSeePlans={() => setWantsPlans(true)} />;
    }
    return <Offer blocked={blocked} heldPlan={shown === 'upgrade' ? 'weekly' : null} />;
}
