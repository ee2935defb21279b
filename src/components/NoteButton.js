import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import feedback from '../api/feedback';
import { palette, shared } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// A short message that leads to what it is about.
export default function NoteButton({ message, onPress }) {
    useEffect(() => {
        feedback.announce(message);
    }, [message]);

    return (
        <Touchable aria-label={message} onPress={onPress} style={[shared.row, styles.note]}>
            <AppText maxFontSizeMultiplier={1.2} style={styles.text}>
                {message}
            </AppText>
            <Icon name="chevron-right" size={18} color={palette.deepRaspberry} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    note: {
        flexShrink: 1,
        justifyContent: 'space-between',
        gap: 4,
        paddingLeft: 14,
        paddingRight: 8,
        borderRadius: 22,
        backgroundColor: palette.paleMint,
    },
    text: { flexShrink: 1, fontSize: 14 },
});
