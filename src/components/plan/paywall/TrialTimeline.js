import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fonts, palette, shared } from '../../../styles/theme';
import AppText from '../../AppText';

// The trial from today to its first charge, as dots on a line. `steps` are { when, what }.
export default function TrialTimeline({ steps }) {
    const dateColumn = { minWidth: 96 * useWindowDimensions().fontScale };
    const last = steps.length - 1;
    return (
        <View role="list" aria-label="How the trial works" style={styles.timeline}>
            {steps.map(({ when, what }, index) => (
                <View key={what} accessible role="listitem" style={shared.row}>
                    <View style={styles.rail}>
                        <View style={[styles.line, index > 0 && styles.drawn]} />
                        <View style={[styles.dot, index === 0 && styles.drawn]} />
                        <View style={[styles.line, index < last && styles.drawn]} />
                    </View>
                    <View style={styles.words}>
                        <AppText style={[styles.text, styles.when, dateColumn]}>{when}</AppText>
                        <AppText style={styles.text}>{what}</AppText>
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    timeline: { paddingLeft: 20, paddingRight: 6 },
    rail: { alignSelf: 'stretch', alignItems: 'center' },
    line: { flex: 1, width: 2 },
    dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 2, borderColor: palette.raspberry },
    drawn: { backgroundColor: palette.raspberry },
    words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingVertical: 3 },
    text: { fontSize: 14 },
    when: { fontFamily: fonts.bold },
});
