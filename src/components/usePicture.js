import { useEffect, useState } from 'react';
import { coversOf } from '../editing/covers';
import { renderPhoto } from '../photo/drawing/renderPicture';
import useReported from './useReported';

// The photo with its covers, as { uri } or { error }. Empty while it is drawn, so that an earlier
// edit's picture never stands in for this one's. Nothing is drawn while `isWanted` is false.
export default function usePicture(photo, longest, isWanted = true) {
    const { edit, preview, width, height } = photo;
    const [picture, setPicture] = useState({});
    const isCurrent = picture.edit === edit;
    useReported(picture.error, 'drawing a picture');

    useEffect(() => {
        if (!isWanted || isCurrent) {
            return;
        }
        const job = new AbortController();
        renderPhoto({ preview, width, height }, coversOf(edit), longest)
            .then(
                (uri) => ({ uri }),
                (error) => ({ error }),
            )
            .then((result) => !job.signal.aborted && setPicture({ ...result, edit }));
        return () => job.abort();
    }, [edit, preview, width, height, longest, isWanted, isCurrent]);

    return isCurrent ? picture : {};
}
