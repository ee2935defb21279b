import { StyleSheet, View } from 'react-native';
import coveredFaces from '../../../editing/coveredFaces';
import { findTarget } from '../../../editing/edit';
import { centreOf } from '../../../editing/geometry';
import { toScreen } from '../../../editing/viewport';
import { coveredNote } from '../../../editing/wording';
import { isPrepared } from '../../../state/photos/photo';
import CoveredFaceNote from '../../CoveredFaceNote';
import FadingHint from '../../FadingHint';
import PillButton from '../../PillButton';
import Progress from '../../Progress';
import StageNote from '../../StageNote';

function progressLabel({ preview, searchShare }) {
    if (!preview) {
        return 'Opening photo…';
    }
    return searchShare ? `Finding faces… ${Math.round(searchShare * 100)}%` : 'Finding faces…';
}

function hintFor({ mode, hasBegun, edit }) {
    if (mode === 'addFaces') {
        return 'Tap each face that was missed';
    }
    const isNew = mode === 'faces' && !hasBegun && !edit.undoStack.length;
    return isNew && edit.faces.length > 0 ? 'Tap a face to switch it. Pinch to zoom.' : null;
}

// Stands in for the panel's note while the stroke's slider has that place.
function CoveredFaceLine({ edit }) {
    const covered = coveredFaces(edit);
    return covered.length > 0 && <StageNote message={coveredNote(edit, covered)} />;
}

// What floats over the photo. In Brush none of it takes a touch, since every touch there must hide.
export default function StageOverlay({ photo, editor, camera, showsOriginal }) {
    const { edit, mode, offer, currentId, isStyling, dispatch } = editor;
    const hint = isPrepared(photo) && hintFor(editor);

    // It keeps to the end of the stage that is further from what the user is working on. In
    // Brush the top is the loupe's.
    const subject = mode !== 'brush' && (offer ?? findTarget(edit, currentId));
    const isLow =
        subject && toScreen(centreOf(subject.bounds), camera.view).y > 0.6 * camera.stage.height;

    return (
        <View style={[StyleSheet.absoluteFill, styles.overlay, isLow && styles.atTop]}>
            {!isPrepared(photo) && (
                <View style={styles.untouchable}>
                    <Progress label={progressLabel(photo)} />
                </View>
            )}
            {hint && <FadingHint key={hint} message={hint} />}
            {showsOriginal && <StageNote message="The original, with nothing hidden" />}
            {offer && (
                <PillButton
                    label="Hide a face here"
                    icon="user-plus"
                    maxScale={1.2}
                    onPress={() => dispatch({ type: 'acceptOffer' })}
                />
            )}
            {mode === 'faces' && !offer && !isStyling && camera.stage && (
                <CoveredFaceNote edit={edit} dispatch={dispatch} />
            )}
            {mode === 'brush' && editor.tool === 'stroke' && <CoveredFaceLine edit={edit} />}
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: {
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 6,
        padding: 12,
        pointerEvents: 'box-none',
    },
    atTop: { flexDirection: 'column-reverse' },
    untouchable: { pointerEvents: 'none' },
});
