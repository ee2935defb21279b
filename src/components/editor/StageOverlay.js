import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import feedback from '../../api/feedback';
import { centreOf } from '../../editing/geometry';
import { toScreen } from '../../editing/viewport';
import { stillCoveredNote } from '../../editing/wording';
import { isPrepared } from '../../state/photos/status';
import Progress from '../Progress';
import PinchHint from './PinchHint';
import SelectionBar from './SelectionBar';
import StageNote from './StageNote';

// What floats over the photo: the search's spinner, notes, and the selection's buttons.
export default function StageOverlay({ photo, editor, camera }) {
    const { selected, stillCovered, isStyling, edit } = editor;
    const note = stillCovered.length > 0 && stillCoveredNote(stillCovered);

    useEffect(() => {
        if (note) {
            feedback.announceAlert(note);
        }
    }, [note]);

    // The buttons keep to the end of the stage that is further from what they act on.
    const isLow =
        selected && toScreen(centreOf(selected.bounds), camera.view).y > 0.6 * camera.stage.height;

    return (
        <View style={[StyleSheet.absoluteFill, styles.overlay, isLow && styles.atTop]}>
            {!isPrepared(photo) && (
                <View style={styles.untouchable}>
                    <Progress label={photo.preview ? 'Finding faces…' : 'Opening photo…'} />
                </View>
            )}
            {edit.faces.length > 0 &&
                !edit.undoStack.length &&
                !edit.redoStack.length &&
                editor.mode === 'faces' &&
                !selected && <PinchHint />}
            {note && <StageNote message={note} />}
            {selected && !isStyling && <SelectionBar editor={editor} />}
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: {
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 6,
        padding: 8,
        pointerEvents: 'box-none',
    },
    atTop: { flexDirection: 'column-reverse' },
    untouchable: { pointerEvents: 'none' },
});
