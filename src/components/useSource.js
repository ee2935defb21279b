import { useEffect, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import loadSource from '../photo/drawing/loadSource';

// The UI thread may be drawing from this, so it is the one to dispose of it.
function release({ image }) {
    scheduleOnUI(() => {
        'worklet';
        image.dispose();
    });
}

// The photo's screen copy while the component is mounted, as { source } or { error }.
export default function useSource({ preview, width, height }) {
    const [result, setResult] = useState({});

    useEffect(() => {
        if (!preview) {
            return;
        }
        const loading = loadSource({ preview, width, height });
        loading.then(
            (source) => setResult({ source }),
            (error) => setResult({ error }),
        );
        return () => {
            loading.then(release, () => {});
        };
    }, [preview, width, height]);

    return result;
}
