import { useLayoutEffect } from 'react';
import { useStrayTapGuard } from './StrayTapGuard';

// Wraps each screen of the stack, so that neither it nor the one that it uncovers takes a stray tap.
export default function GuardedScreen({ children }) {
    const { shield } = useStrayTapGuard();

    useLayoutEffect(() => {
        shield();
        return shield;
    }, [shield]);

    return children;
}
