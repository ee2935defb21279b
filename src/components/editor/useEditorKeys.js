import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import useLatestCallback from 'use-latest-callback';
import input from '../../api/input';

const ARROWS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] };

// In points for each press.
const REGION_STEP = 4;
const PAN_STEP = 40;
const ZOOM_STEP = 1.5;

// The keyboard, while the Editor is the screen in front.
export default function useEditorKeys(editor, camera) {
    const getHandlers = useLatestCallback(() => {
        const region = editor.selectedRegion;
        const move = (step) => () => camera.settle(camera.nudge(step));
        const handlers = {
            'Command+z': editor.undo,
            'Command+Shift+z': editor.redo,
            'Command+y': editor.redo,
            Escape: () => (editor.isStyling ? editor.setStyling(false) : editor.select(null)),
            '+': move({ factor: ZOOM_STEP }),
            '=': move({ factor: ZOOM_STEP }),
            '-': move({ factor: 1 / ZOOM_STEP }),
            0: camera.fit,
        };
        if (region) {
            handlers.Delete = handlers.Backspace = () => editor.remove(region.id);
        }
        // The style sheet's controls have their own use for the arrows.
        for (const [key, [x, y]] of editor.isStyling ? [] : Object.entries(ARROWS)) {
            const step = { dx: x * REGION_STEP, dy: y * REGION_STEP };
            if (region) {
                handlers[key] = () => editor.nudgeRegion(region.id, step);
                handlers[`Shift+${key}`] = () =>
                    editor.nudgeRegion(region.id, { ...step, isResize: true });
            } else {
                handlers[key] = move({ dx: -x * PAN_STEP, dy: -y * PAN_STEP });
            }
        }
        return camera.stage ? handlers : {};
    });

    useFocusEffect(useCallback(() => input.onKey(getHandlers), [getHandlers]));
}
