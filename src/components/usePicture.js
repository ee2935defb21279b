import { useCallback } from 'react';
import { coversOf } from '../editing/covers';
import { renderPhoto } from '../photo/drawing/renderPicture';
import useRendered from './useRendered';

// The whole photo with its covers, as useRendered gives it.
export default function usePicture({ edit, preview, width, height }, longest, isWanted) {
    const render = useCallback(
        () => renderPhoto({ preview, width, height }, coversOf(edit), longest),
        [edit, preview, width, height, longest],
    );
    return useRendered(render, isWanted);
}
