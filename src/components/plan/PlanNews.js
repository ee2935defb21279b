import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { describeNews } from '../../plans/statusWording';
import { useActions, useApp } from '../../state/AppContext';
import Banner from '../Banner';

// Says once that a plan has ended, been refunded or refused, or turned from trial to paid.
// Leaving the screen dismisses it too.
export default function PlanNews() {
    const { newsShown, dismissNews } = useActions().plan;
    const news = useApp(({ plan }) => plan.news && describeNews(plan));
    const message = useIsFocused() ? news : null;

    useEffect(() => {
        if (message) {
            newsShown();
        }
    }, [message, newsShown]);
    useFocusEffect(useCallback(() => dismissNews, [dismissNews]));

    return (
        message && <Banner tone="info" message={message} actionLabel="OK" onAction={dismissNews} />
    );
}
