import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { coversOf, isFace } from '../../../editing/covers';
import { hasBrushStyle, styleOf } from '../../../editing/edit';
import { hasWeakCover } from '../../../editing/weakCovers';
import { nameOf } from '../../../editing/wording';
import { palette, shared } from '../../../styles/theme';
import AppText from '../../AppText';
import IconButton from '../../IconButton';
import StylePicker from '../../StylePicker';
import { MAX_TEXT_SCALE } from './Panel';
import PanelButton from './PanelButton';

// The style sheet. It takes the panel's place, so the photo stays in view above it.
export default function StyleSheetPanel({ editor, size }) {
    const { edit, selected, dispatch } = editor;
    const id = selected?.id;
    const isHandedOn = hasBrushStyle(edit, id);
    const isWeak = useMemo(() => hasWeakCover(coversOf(edit), size, id), [edit, size, id]);

    const drop = useSharedValue(60);
    const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
    useEffect(() => drop.set(withTiming(0, { duration: 160 })), [drop]);

    return (
        <View style={styles.ground}>
            <Animated.View style={[styles.sheet, rising]}>
                <View style={[shared.row, styles.heading]}>
                    <AppText
                        role="heading"
                        variant="bold"
                        maxFontSizeMultiplier={MAX_TEXT_SCALE}
                        style={styles.title}
                    >
                        {selected ? `${nameOf(edit, id)} only` : 'All faces and regions'}
                    </AppText>
                    {selected && !isFace(selected) && (
                        <PanelButton
                            label="Use for next"
                            icon="repeat"
                            isOn={isHandedOn}
                            onPress={() =>
                                dispatch({
                                    type: 'setBrushStyle',
                                    style: isHandedOn ? null : styleOf(edit, id),
                                })
                            }
                            style={styles.command}
                        />
                    )}
                    {selected && (
                        <PanelButton
                            label="Change all"
                            icon="layers"
                            onPress={() => dispatch({ type: 'giveStyleToAll' })}
                            style={styles.command}
                        />
                    )}
                    <IconButton
                        label="Close"
                        icon="x"
                        onPress={() => dispatch({ type: 'closeStyles' })}
                    />
                </View>
                <StylePicker
                    style={styleOf(edit, id)}
                    warns={isWeak}
                    onPreview={(style) => dispatch({ type: 'tryStyle', style })}
                    onChange={(style) => dispatch({ type: 'setStyle', style })}
                />
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    ground: { overflow: 'hidden', backgroundColor: palette.charcoal },
    sheet: {
        ...shared.sheet,
        ...shared.readable,
        paddingHorizontal: 10,
        backgroundColor: palette.white,
    },
    heading: { gap: 0, minHeight: 54, paddingLeft: 8 },
    title: { flex: 1 },
    command: { flexGrow: 0, flexShrink: 0, paddingHorizontal: 6 },
});
