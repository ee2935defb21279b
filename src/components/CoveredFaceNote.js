import coveredFaces from '../editing/coveredFaces';
import { coveredNote } from '../editing/wording';
import NoteButton from './NoteButton';

// Says that a cover lies on a visible face, and leads to that cover. With nothing to say, it shows
// its children.
export default function CoveredFaceNote({ edit, dispatch, children }) {
    const covered = coveredFaces(edit);
    if (!covered.length) {
        return children;
    }
    return (
        <NoteButton
            message={coveredNote(edit, covered)}
            onPress={() => dispatch({ type: 'goTo', id: covered[0].cover.id })}
        />
    );
}
