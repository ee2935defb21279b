import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { nameOf } from '../../editing/wording';
import { palette, shared } from '../../styles/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import PillButton from '../PillButton';
import StylePicker from '../StylePicker';

// The style sheet. It takes the panel's place, so the photo stays in view above it.
export default function StyleSheetPanel({ editor }) {
    const { selected } = editor;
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
                        maxFontSizeMultiplier={1.3}
                        style={styles.title}
                    >
                        {selected ? `${nameOf(selected)} only` : 'All faces and regions'}
                    </AppText>
                    {selected && (
                        <PillButton
                            kind="plain"
                            label="Change all"
                            maxScale={1.2}
                            onPress={() => editor.select(null)}
                        />
                    )}
                    <IconButton label="Close" icon="x" onPress={() => editor.setStyling(false)} />
                </View>
                <StylePicker
                    style={editor.style}
                    onPreview={editor.tryStyle}
                    onChange={editor.setStyle}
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
        paddingHorizontal: 12,
        backgroundColor: palette.white,
    },
    heading: { gap: 0, paddingLeft: 8, paddingVertical: 2 },
    title: { flex: 1, fontSize: 18 },
});
