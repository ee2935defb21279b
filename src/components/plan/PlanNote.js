import { StyleSheet } from 'react-native';
import { fonts, palette } from '../../styles/theme';
import AppText from '../AppText';

// One small line about the plan or the free saves.
export default function PlanNote({ text, urgent }) {
    return (
        <AppText variant="small" aria-live="polite" style={[styles.line, urgent && styles.urgent]}>
            {text}
        </AppText>
    );
}

const styles = StyleSheet.create({
    line: { textAlign: 'center' },
    urgent: { fontFamily: fonts.bold, color: palette.deepRaspberry },
});
