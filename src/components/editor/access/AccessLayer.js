import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import input from '../../../api/input';
import { rectAround, rectOf } from '../../../editing/geometry';
import { fitView, rectToScreen, stageCentre } from '../../../editing/viewport';
import { TOUCH_TARGET } from '../../../styles/theme';
import FaceSwitch from './FaceSwitch';
import placed from './placed';
import RegionButton from './RegionButton';

// The transform that moves what was laid out for the view `from` to its place in the view `to`.
function transformBetween(from, to, stage) {
    'worklet';
    const scale = to.scale / from.scale;
    return [
        { translateX: to.x - from.x * scale + ((scale - 1) * stage.width) / 2 },
        { translateY: to.y - from.y * scale + ((scale - 1) * stage.height) / 2 },
        { scale },
    ];
}

// The photo, its faces and its regions as invisible views, for screen readers and keyboards. They
// must have no border or background: iOS draws those as bitmaps of the whole zoomed view.
//
// They are laid out for the view at rest. The inner transform takes that to the fitted view, and the
// outer one follows the fingers from there, so a pinch needs no render.
export default function AccessLayer({ camera, editor }) {
    const { stage, view, liveView, move } = camera;
    const { edit, selectedId, mode, dispatch } = editor;
    const fit = useMemo(() => fitView(stage), [stage]);
    const following = useAnimatedStyle(() => ({
        transform: transformBetween(fit, liveView.get(), stage),
    }));
    const onFocus = useCallback((bounds) => move({ type: 'reveal', places: [bounds] }), [move]);
    const common = { size: stage.photo, view, dispatch, onFocus };

    return (
        <Animated.View style={[StyleSheet.absoluteFill, following]}>
            <View
                style={[StyleSheet.absoluteFill, { transform: transformBetween(view, fit, stage) }]}
            >
                <View
                    accessible
                    role="img"
                    aria-label="Photo"
                    style={placed(rectToScreen(rectOf(stage.photo), view))}
                />
                {edit.faces.map((face, index) => (
                    <FaceSwitch
                        key={face.id}
                        face={face}
                        number={index + 1}
                        total={edit.faces.length}
                        {...common}
                    />
                ))}
                {mode === 'brush' &&
                    edit.regions.map((region) => (
                        <RegionButton
                            key={region.id}
                            region={region}
                            style={region.styleOverride ?? edit.globalStyle}
                            isSelected={region.id === selectedId}
                            {...common}
                        />
                    ))}
                {(mode === 'addFaces' || mode === 'check') && (
                    <View
                        role="button"
                        aria-label="Hide a face in the middle of the view"
                        style={[
                            placed(rectAround(stageCentre(stage), TOUCH_TARGET, TOUCH_TARGET)),
                            styles.untouchable,
                        ]}
                        {...input.operable(() => dispatch({ type: 'addFaceInView' }))}
                    />
                )}
            </View>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    untouchable: { pointerEvents: 'box-none' },
});
