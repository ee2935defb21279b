import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import feedback from '../api/feedback';
import { palette, shared } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import PillButton from './PillButton';

// A lasting message, with an optional button. `tone` is problem or info.
export default function Banner({ message, tone = 'problem', actionLabel, onAction }) {
    useEffect(() => {
        feedback.announceAlert(message);
    }, [message]);

    return (
        <View style={[styles.banner, styles[tone]]}>
            <View style={[shared.row, styles.message]}>
                <Icon name={tone === 'problem' ? 'alert-circle' : 'info'} />
                <AppText role="alert" style={styles.text}>
                    {message}
                </AppText>
            </View>
            {actionLabel && <PillButton kind="outline" label={actionLabel} onPress={onAction} />}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 8,
        padding: 10,
        borderRadius: 10,
    },
    problem: { backgroundColor: palette.blush },
    info: { backgroundColor: palette.paleMint },
    message: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
    text: { flex: 1, fontSize: 15 },
});
