import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { atLeast } from '../../../editing/geometry';
import { extentOf } from '../../../editing/shapes';
import { rectToScreen } from '../../../editing/viewport';
import { placeOf } from '../../../editing/wording';
import { shared, TOUCH_TARGET } from '../../../styles/theme';
import operableCover from './operableCover';
import placed from './placed';

const COMMANDS = {
    Select: 'select',
    'Only this one': 'showOnly',
    'Not a face': 'dismissFace',
    Restyle: 'openStyles',
};

function FaceSwitch({ face, number, total, size, view, dispatch, onFocus }) {
    const box = rectToScreen(extentOf(face), view);

    // Only the middle takes the pointer, so that a neighbour's switch never lies over it.
    return (
        <View
            role="switch"
            aria-checked={face.enabled}
            aria-label={`Face ${number} of ${total}, ${placeOf(face.bounds, size)}`}
            onFocus={() => onFocus(face.bounds)}
            style={[placed(atLeast(box, TOUCH_TARGET)), shared.centred, styles.target]}
            {...operableCover(face, dispatch, 'toggleFace', COMMANDS)}
        >
            <View style={{ width: Math.max(2, box.w / 4), height: Math.max(2, box.h / 4) }} />
        </View>
    );
}

export default memo(FaceSwitch);

const styles = StyleSheet.create({
    target: { pointerEvents: 'box-none' },
});
