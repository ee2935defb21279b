import { useEffect, useState } from 'react';
import useReported from './useReported';

// The picture that `render()` resolves with, as { uri } or { error }. Empty until this very function
// has given it, so that an earlier edit's picture never stands in for a later one's. Nothing is
// drawn while `isWanted` is false.
export default function useRendered(render, isWanted = true) {
    const [picture, setPicture] = useState({});
    const isCurrent = picture.render === render;
    useReported(picture.error, 'drawing a picture');

    useEffect(() => {
        if (!isWanted || isCurrent) {
            return;
        }
        const job = new AbortController();
        render()
            .then(
                (uri) => ({ uri }),
                (error) => ({ error }),
            )
            .then((result) => !job.signal.aborted && setPicture({ ...result, render }));
        return () => job.abort();
    }, [render, isWanted, isCurrent]);

    return isCurrent ? picture : {};
}
