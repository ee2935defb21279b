import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, shared } from '../styles/theme';
import Icon from './Icon';

// Content that ends within this many points of the edge is only padding.
const SLACK = 10;

// A scroll view no taller than its content, with an arrow at its foot while there is more below.
// A phone shows its scroll bar only once scrolling has begun.
export default function ScrollArea({ style, ...props }) {
    const [height, setHeight] = useState(0);
    const [contentHeight, setContentHeight] = useState(0);
    const [offset, setOffset] = useState(0);

    return (
        <View style={[styles.area, style]}>
            <ScrollView
                onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
                onContentSizeChange={(_, measured) => setContentHeight(measured)}
                onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
                scrollEventThrottle={50}
                {...props}
            />
            {height > 0 && contentHeight - height - offset > SLACK && (
                <View testID="more-below" style={[shared.centred, styles.arrow]}>
                    <Icon name="chevron-down" size={18} color={palette.white} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flexShrink: 1 },
    arrow: {
        position: 'absolute',
        bottom: 2,
        alignSelf: 'center',
        width: 40,
        height: 20,
        borderRadius: 10,
        backgroundColor: palette.charcoal,
        pointerEvents: 'none',
    },
});
