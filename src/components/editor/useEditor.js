import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import feedback from '../../api/feedback';
import { coversOf, facesStillCovered } from '../../editing/covers';
import * as edits from '../../editing/edit';
import { redo, undo } from '../../editing/history';
import { faceAt } from '../../editing/hitTest';
import { faceCount, nameOf, stepName } from '../../editing/wording';
import { useApp } from '../../state/AppContext';
import useRegionCommands from './useRegionCommands';

const DEFAULT_BRUSH_WIDTH = 32;

const numbered = (edit) => ({
    ...edit,
    faces: edit.faces.map((face, index) => ({ ...face, number: index + 1 })),
});

// The Editor's mode and selection, and every command that its controls can give.
export default function useEditor(photo, camera) {
    const { actions } = useApp();
    const [mode, setModeOnly] = useState('faces');
    const [brush, setBrush] = useState('rect');
    const [brushWidth, setBrushWidth] = useState(DEFAULT_BRUSH_WIDTH);
    const [selectedId, select] = useState(null);
    const [isStyling, setStyling] = useState(false);
    const [trialStyle, tryStyle] = useState(null);

    // While the slider is dragged, the screen shows a style that is not yet part of the edit.
    const selected = useMemo(
        () => edits.findTarget(numbered(photo.edit), selectedId),
        [photo.edit, selectedId],
    );
    const targetId = selected?.id;
    const edit = useMemo(
        () =>
            numbered(
                trialStyle && isStyling
                    ? edits.setStyle(photo.edit, trialStyle, targetId)
                    : photo.edit,
            ),
        [photo.edit, trialStyle, isStyling, targetId],
    );
    const covers = useMemo(() => coversOf(edit), [edit]);
    const stillCovered = useMemo(() => facesStillCovered(edit.faces, covers), [edit, covers]);

    const apply = (change) => actions.queue.edit(photo.id, change);
    const regions = useRegionCommands({
        photo,
        camera,
        apply,
        brush,
        brushWidth,
        selected,
        select,
    });

    const toggle = useLatestCallback((id) => {
        apply((current) => edits.toggleFace(current, id));
        feedback.tick();
    });

    const restyle = useLatestCallback((id) => {
        select(id);
        setStyling(true);
    });

    function travel(verb, stack, move) {
        const op = photo.edit[stack].at(-1);
        if (op) {
            const next = apply(move);
            // An id that has gone may be given to a later region, which nobody selected.
            select(edits.findTarget(next, selectedId)?.id ?? null);
            feedback.announce(`${verb} ${stepName(op)}`);
        }
    }

    function tapFace(at, view) {
        const face = faceAt(edit.faces, at, view);
        if (face) {
            toggle(face.id);
        } else {
            select(null);
        }
    }

    return {
        ...regions,
        edit,
        covers,
        stillCovered,
        mode,
        brush,
        setBrush,
        brushWidth,
        setBrushWidth,
        tool: mode === 'faces' ? 'pan' : brush,
        selected,
        selectedRegion: selected && !edits.isFace(selected) ? selected : null,
        select,
        isStyling,
        setStyling,
        style: edits.findTarget(edit, targetId)?.styleOverride ?? edit.globalStyle,
        tryStyle,
        toggle,
        restyle,
        tapAt: mode === 'faces' ? tapFace : regions.tapWithBrush,
        undo: () => travel('Undid', 'undoStack', undo),
        redo: () => travel('Redid', 'redoStack', redo),

        setMode(next) {
            setModeOnly(next);
            setStyling(false);
            if (next !== mode) {
                select(null);
            }
        },

        holdAt(at, view) {
            const face = faceAt(edit.faces, at, view);
            if (face) {
                select(face.id);
                feedback.tick();
                feedback.announce(`${nameOf(face)} selected`);
            }
        },

        setAllFaces(enabled) {
            feedback.announce(faceCount(apply((current) => edits.setAllFaces(current, enabled))));
            feedback.tick();
        },

        setStyle(style) {
            tryStyle(null);
            apply((current) => edits.setStyle(current, style, targetId));
        },
    };
}
