import { StyleSheet } from 'react-native';
import { palette } from '../styles/theme';
import AppText from './AppText';

// A line of text over the photo, which touches pass through.
export default function StageNote({ message }) {
    return (
        <AppText role="alert" maxFontSizeMultiplier={1.4} style={styles.note}>
            {message}
        </AppText>
    );
}

const styles = StyleSheet.create({
    note: {
        overflow: 'hidden',
        paddingHorizontal: 12,
        paddingVertical: 6,
        borderRadius: 15,
        backgroundColor: palette.paleMint,
        fontSize: 14,
        textAlign: 'center',
        pointerEvents: 'none',
    },
});
