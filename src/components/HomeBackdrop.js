import { StyleSheet, View } from 'react-native';
import { palette } from '../styles/theme';

// Two diagonal blocks: raspberry above, mint below, and a white wedge between them.
export default function HomeBackdrop() {
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
            <View style={[styles.block, styles.mint]} />
            <View style={[styles.block, styles.raspberry]} />
        </View>
    );
}

const styles = StyleSheet.create({
    backdrop: { overflow: 'hidden', backgroundColor: palette.white },
    block: { position: 'absolute', left: 0, right: 0, height: '100%' },
    mint: { top: '47%', backgroundColor: palette.mint, transform: [{ skewY: '12deg' }] },
    raspberry: { top: '-53%', backgroundColor: palette.raspberry, transform: [{ skewY: '-9deg' }] },
});
