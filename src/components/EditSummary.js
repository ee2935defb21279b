import { StyleSheet, View } from 'react-native';
import { faceCount } from '../editing/wording';
import AppText from './AppText';

// The live count, and the reminder that no detector finds every face.
export default function EditSummary({ edit, maxScale }) {
    return (
        <View style={styles.summary}>
            <AppText variant="bold" maxFontSizeMultiplier={maxScale} style={styles.count}>
                {faceCount(edit)}
            </AppText>
            <AppText variant="small" maxFontSizeMultiplier={maxScale} style={styles.reminder}>
                Check for missed faces
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flex: 1 },
    count: { fontSize: 15 },
    reminder: { fontSize: 13 },
});
