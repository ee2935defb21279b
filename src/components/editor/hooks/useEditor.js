import { useMemo, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import feedback from '../../../api/feedback';
import { findTarget, setStyle } from '../../../editing/edit';
import reduceEditor, { INITIAL_CONTROLS } from '../../../editing/interaction/reducer';
import { describeChange, nameOf } from '../../../editing/wording';
import { useActions } from '../../../state/AppContext';
import useFaceFitting from './useFaceFitting';

// Runs the Editor's reducer on a photo of the queue. Returns the reducer's state with `dispatch`, and
// `selected`, the face or region that `selectedId` names.
export default function useEditor(photo, camera) {
    const { queue, notices } = useActions();
    const fitNewFace = useFaceFitting(photo);
    const [controls, setControls] = useState(INITIAL_CONTROLS);
    // Two actions can arrive before the next render.
    const newestControls = useRef(controls);

    function respond(before, after) {
        if (after.edit !== before.edit) {
            const spoken = describeChange(before.edit, after.edit, photo);
            if (spoken) {
                feedback.announce(spoken);
            }
            feedback.tick();
            fitNewFace(before.edit, after.edit);
        } else if (after.selectedId && after.selectedId !== before.selectedId) {
            feedback.announce(`${nameOf(after.edit, after.selectedId)} selected`);
            feedback.tick();
        }
        if (after.cameraMove !== before.cameraMove) {
            camera.move(after.cameraMove);
        }
        if (after.refusal !== before.refusal) {
            notices.toast(after.refusal.message);
        }
    }

    const dispatch = useLatestCallback((action) => {
        const { view, stage } = camera;
        const before = { ...newestControls.current, edit: (queue.find(photo.id) ?? photo).edit };
        const after = reduceEditor(before, { view, stage, time: Date.now(), ...action });
        newestControls.current = after;
        setControls(after);
        queue.edit(photo.id, () => after.edit);
        respond(before, after);
    });

    const { trialStyle, selectedId } = controls;
    const edit = useMemo(
        () => (trialStyle ? setStyle(photo.edit, trialStyle, selectedId) : photo.edit),
        [photo.edit, trialStyle, selectedId],
    );
    return { ...controls, edit, selected: findTarget(edit, selectedId), dispatch };
}
