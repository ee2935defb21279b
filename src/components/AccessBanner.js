import { useEffect } from 'react';
import library from '../api/library';
import lifecycle from '../api/lifecycle';
import picker from '../api/picker';
import Banner from './Banner';

const NEEDS = {
    pick: {
        source: picker,
        message:
            'Photo access is off. Allow it to save to Photos, or tap Add photos again to edit and share without it.',
    },
    save: {
        source: library,
        message: 'Adding to Photos is off. Allow it to save. Your edit is kept.',
    },
};

// Explains a denied permission, and calls `onAllowed` when the user comes back having granted it.
export default function AccessBanner({ need, onAllowed }) {
    const { source, message } = NEEDS[need];

    useEffect(
        () =>
            lifecycle.onForeground(async () => {
                if (!(await source.isDenied())) {
                    onAllowed();
                }
            }),
        [source, onAllowed],
    );

    return <Banner message={message} actionLabel="Open Settings" onAction={library.openSettings} />;
}
