import { StyleSheet, View } from 'react-native';
import { describeSavesLeft } from '../../plans/wording';
import { useApp } from '../../state/AppContext';
import { fonts, palette } from '../../styles/theme';
import AppText from '../AppText';
import Unconfirmed from './Unconfirmed';

// The free saves left: alone, beside one edit, or before a batch of `edits`. Subscribers see nothing.
export default function SavesLeft({ editKey, hidesSomething, edits }) {
    const { plan } = useApp();
    if (plan.unlocked) {
        return null;
    }

    const edit = editKey ? { editKey, hidesSomething } : undefined;
    const { text, urgent } = describeSavesLeft(plan.quota, { edit, edits });
    return (
        <View style={styles.block}>
            <Unconfirmed />
            <AppText
                variant="small"
                aria-live="polite"
                style={[styles.line, urgent && styles.urgent]}
            >
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    block: { alignSelf: 'stretch', gap: 8 },
    line: { textAlign: 'center' },
    urgent: { fontFamily: fonts.bold, color: palette.deepRaspberry },
});
