import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette } from '../styles/theme';

// Two diagonal blocks: raspberry above, mint below, and a white wedge between them. They meet where
// this is placed, and reach from there to the top and the foot of the screen.
export default function HomeBackdrop() {
    const { height } = useWindowDimensions();
    return (
        <View aria-hidden style={styles.seam}>
            <View style={[styles.block, styles.mint, { height }]} />
            <View style={[styles.block, styles.raspberry, { height }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    seam: { height: 56, pointerEvents: 'none' },
    block: { position: 'absolute', left: 0, right: 0 },
    mint: { top: '50%', backgroundColor: palette.mint, transform: [{ skewY: '12deg' }] },
    raspberry: {
        bottom: '50%',
        backgroundColor: palette.raspberry,
        transform: [{ skewY: '-9deg' }],
    },
});
