import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import clock from '../../api/clock';
import { MINUTE } from '../../plans/dates';
import { useActions, useApp } from '../../state/AppContext';

// Brings `plan.now` up to date when the screen comes into view, and then on every minute for as
// long as `isShown`: whether the screen shows anything that depends on it.
export default function useRunningTime(isShown) {
    const { updateTime } = useActions().plan;
    const now = useApp((state) => state.plan.now);

    useFocusEffect(updateTime);
    useFocusEffect(
        useCallback(
            () => (isShown ? clock.after(MINUTE - (now % MINUTE), updateTime) : undefined),
            [isShown, now, updateTime],
        ),
    );
}
