import { useRef, useState } from 'react';
import { useActions } from '../../state/AppContext';
import reportError from '../../utilities/reportError';
import { messageOf } from '../../utilities/UserError';
import useWithPaywall from '../plan/useWithPaywall';

// Saves or shares one photo, by way of the Paywall when needed. `way` is 'save' or 'share'. `phase` is
// asking, then working, and ends as the saver's outcome, or as failed with a `message`.
export default function useDelivery(id, onDone) {
    const { saver } = useActions();
    const withPaywall = useWithPaywall();
    const [state, setState] = useState({});
    const isUnderWay = useRef(false);

    async function deliver(way) {
        if (isUnderWay.current) {
            return;
        }
        isUnderWay.current = true;
        setState({ way, phase: 'asking' });
        const onStart = () => setState({ way, phase: 'working' });
        try {
            const phase = await withPaywall(() => saver[way](id, { onStart }), { photoId: id });
            setState({ way, phase });
            if (phase === 'done') {
                onDone(way);
            }
        } catch (error) {
            reportError(error, `trying to ${way} a photo`);
            const message = messageOf(error, `Couldn't ${way} this photo`);
            setState({ way, phase: 'failed', message });
        }
        isUnderWay.current = false;
    }

    return {
        ...state,
        isBusy: state.phase === 'asking' || state.phase === 'working',
        deliver,
        reset: () => setState({}),
    };
}
