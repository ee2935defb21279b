import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { rectOf } from '../../editing/geometry';
import { fitView, rectToScreen } from '../../editing/viewport';
import FaceMark from './FaceMark';
import placed from './placed';
import RegionMark from './RegionMark';

// The transform that carries what was laid out for the view `from` to the view `to`.
function carry(from, to, stage) {
    'worklet';
    const scale = to.scale / from.scale;
    return [
        { translateX: to.x - from.x * scale + ((scale - 1) * stage.width) / 2 },
        { translateY: to.y - from.y * scale + ((scale - 1) * stage.height) / 2 },
        { scale },
    ];
}

// The outlines over the photo, which are also its controls for screen readers and keyboards.
//
// They are laid out for the view at rest. The inner transform takes that to the fitted view, and the
// outer one follows the fingers from there, so a pinch needs no render and its end no jump. They fade
// while the zoom is far from theirs, since their lines would be the wrong weight.
export default function Marks({ camera, editor }) {
    const { stage, view, liveView, reveal } = camera;
    const { edit, selected, stillCovered, mode } = editor;
    const fit = useMemo(() => fitView(stage), [stage]);

    const following = useAnimatedStyle(() => {
        const drift = Math.abs(Math.log2(liveView.get().scale / view.scale));
        return {
            opacity: Math.max(0, Math.min(1, 1.5 - 2.5 * drift)),
            transform: carry(fit, liveView.get(), stage),
        };
    });

    return (
        <Animated.View style={[StyleSheet.absoluteFill, following]}>
            <View style={[StyleSheet.absoluteFill, { transform: carry(view, fit, stage) }]}>
                <View
                    accessible
                    role="img"
                    aria-label="Photo"
                    style={placed(rectToScreen(rectOf(stage.photo), view))}
                />
                {edit.faces.map((face) => (
                    <FaceMark
                        key={face.id}
                        face={face}
                        total={edit.faces.length}
                        size={stage.photo}
                        view={view}
                        isSelected={face.id === selected?.id}
                        isStillCovered={stillCovered.includes(face)}
                        onToggle={editor.toggle}
                        onRestyle={editor.restyle}
                        onFocus={reveal}
                    />
                ))}
                {mode === 'brush' &&
                    edit.regions.map((region) => (
                        <RegionMark
                            key={region.id}
                            region={region}
                            style={region.styleOverride ?? edit.globalStyle}
                            size={stage.photo}
                            view={view}
                            isSelected={region.id === selected?.id}
                            onSelect={editor.select}
                            onNudge={editor.nudgeRegion}
                            onDelete={editor.remove}
                            onFocus={reveal}
                        />
                    ))}
            </View>
        </Animated.View>
    );
}
