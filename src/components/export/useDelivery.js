import { useRef, useState } from 'react';
import { useApp } from '../../state/AppContext';
import { messageOf } from '../../utilities/UserError';
import usePaywall from '../plan/usePaywall';

// Saves or shares one photo, by way of the Paywall when needed. `state` is { way, phase, message },
// where way is 'save' or 'share', and phase is asking, working, done, blocked, denied or failed.
export default function useDelivery(id, stripMetadata, onDone) {
    const { saver } = useApp().actions;
    const showPaywall = usePaywall();
    const [state, setState] = useState({});
    const isBusy = useRef(false);

    async function deliver(way) {
        if (isBusy.current) {
            return;
        }
        isBusy.current = true;
        setState({ way, phase: 'asking' });
        const onStart = () => setState({ way, phase: 'working' });
        const attempt = () => saver[way](id, { stripMetadata, onStart });
        try {
            let phase = await attempt();
            if (phase === 'blocked' && (await showPaywall())) {
                phase = await attempt();
            }
            setState({ way, phase });
            if (phase === 'done') {
                onDone(way);
            }
        } catch (error) {
            setState({
                way,
                phase: 'failed',
                message: messageOf(error, `Couldn't ${way} this photo`),
            });
        }
        isBusy.current = false;
    }

    return { ...state, deliver, reset: () => setState({}) };
}
