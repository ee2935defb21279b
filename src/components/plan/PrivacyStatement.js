import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';

const PARAGRAPHS = [
    'Faces are found and hidden on this device. A photo leaves it only when you share it, or ' +
        'when your own photo library backs up a copy that you saved.',
    'Face Blur has no accounts, no adverts and no tracking, and collects nothing about you.',
    "On phones, faces are found by Google's ML Kit, which would send usage figures, never " +
        'photos, to Google. The app is set up to block that; the block has not been confirmed ' +
        'on a phone.',
];

export default function PrivacyStatement() {
    return (
        <View style={styles.statement}>
            {PARAGRAPHS.map((paragraph) => (
                <AppText key={paragraph} style={styles.paragraph}>
                    {paragraph}
                </AppText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    statement: { gap: 8 },
    paragraph: { lineHeight: 22 },
});
