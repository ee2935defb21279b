import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import feedback from '../api/feedback';
import { palette, shared } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import PillButton from './PillButton';

const ICONS = { problem: 'alert-circle', info: 'info', success: 'check-circle' };

// A lasting message, with an optional button. `tone` is problem, info or success.
export default function Banner({ message, tone = 'problem', actionLabel, onAction }) {
    useEffect(() => {
        feedback.announceAlert(message);
    }, [message]);

    return (
        <View style={[styles.banner, tone === 'problem' && styles.problem]}>
            <View style={[shared.row, styles.message]}>
                <Icon name={ICONS[tone]} />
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
        backgroundColor: palette.paleMint,
    },
    problem: { backgroundColor: palette.blush },
    message: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
    text: { flex: 1, fontSize: 15 },
});
