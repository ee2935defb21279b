import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import useLatestCallback from 'use-latest-callback';
import input from '../../../api/input';
import { isFace } from '../../../editing/covers';
import { canLeave } from '../../../editing/interaction/reducer';
import { IsAskingContext } from '../../Questions';

const ARROWS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] };

// For each press. Distances are in points.
const COVER_STEP = 4;
const PAN_STEP = 40;
const ZOOM_STEP = 1.5;
const TURN_DEGREES = 5;

function keyHandlers({ selected, mode, isStyling, dispatch }, camera) {
    const send = (type, details) => () => dispatch({ type, id: selected?.id, ...details });
    const nudge = (step) => () => camera.settle(camera.nudge(step));
    const handlers = {
        'Command+z': send('undo'),
        'Command+Shift+z': send('redo'),
        'Command+y': send('redo'),
        Escape: send('leave'),
        '+': nudge({ factor: ZOOM_STEP }),
        '=': nudge({ factor: ZOOM_STEP }),
        '-': nudge({ factor: 1 / ZOOM_STEP }),
        0: () => camera.move({ type: 'fit' }),
    };
    if (selected) {
        handlers.Delete = send(isFace(selected) ? 'dismissFace' : 'deleteRegion');
        handlers.Backspace = handlers.Delete;
        handlers['['] = send('turn', { degrees: -TURN_DEGREES });
        handlers[']'] = send('turn', { degrees: TURN_DEGREES });
    }
    // The style sheet's controls have their own use for letters and arrows.
    if (isStyling) {
        return handlers;
    }
    handlers.a = send(mode === 'brush' ? 'addRegionInView' : 'addFaceInView');
    for (const [key, [x, y]] of Object.entries(ARROWS)) {
        const step = { dx: x * COVER_STEP, dy: y * COVER_STEP };
        if (selected) {
            handlers[key] = send('move', step);
            handlers[`Shift+${key}`] = send('grow', step);
        } else {
            handlers[key] = nudge({ dx: -x * PAN_STEP, dy: -y * PAN_STEP });
        }
    }
    return handlers;
}

// The keyboard and Android's Back button, while the Editor is the screen in front.
export default function useEditorKeys(editor, camera) {
    const isAsking = useContext(IsAskingContext);
    const getHandlers = useLatestCallback(() =>
        camera.stage && !isAsking ? keyHandlers(editor, camera) : {},
    );
    useFocusEffect(useCallback(() => input.onKey(getHandlers), [getHandlers]));

    const { dispatch } = editor;
    const takesBack = canLeave(editor);
    useFocusEffect(
        useCallback(
            () => (takesBack ? input.onBack(() => dispatch({ type: 'leave' })) : undefined),
            [takesBack, dispatch],
        ),
    );
}
