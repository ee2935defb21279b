import { StyleSheet, View } from 'react-native';
import { coversOf, facesStillCovered } from '../../editing/covers';
import { isWeak } from '../../editing/styles';
import { stillCoveredNote, WEAK_STYLE } from '../../editing/wording';
import { hasSearchFailed, savedUnwantedMetadata } from '../../state/photos/photo';
import { shared } from '../../styles/theme';
import plural from '../../utilities/plural';
import AppText from '../AppText';
import Banner from '../Banner';
import EditSummary from '../EditSummary';

// What the file will hold, and anything about it that might surprise.
export default function ExportDetails({ photo }) {
    const { edit, mimeType, width, height } = photo;
    const covers = coversOf(edit);
    const stillCovered = facesStillCovered(edit.faces, covers);

    return (
        <>
            {savedUnwantedMetadata(photo) && (
                <Banner message="Your earlier copy still has its metadata. Make a new one, and delete that one." />
            )}
            <View style={shared.row}>
                <EditSummary edit={edit} />
                <View style={styles.file}>
                    <AppText variant="bold" style={styles.format}>
                        {mimeType === 'image/png' ? 'PNG' : 'JPEG'}
                    </AppText>
                    <AppText variant="small" style={styles.size}>
                        {width} × {height}
                    </AppText>
                </View>
            </View>
            {edit.faces.length > 0 && edit.regions.length > 0 && (
                <AppText variant="small">
                    {plural(edit.regions.length, 'region')} hidden by hand
                </AppText>
            )}
            {!covers.length && <Banner message="Nothing is hidden in this photo." />}
            {covers.length > 0 && hasSearchFailed(photo) && (
                <Banner message="The search for faces failed. Check for any that still show." />
            )}
            {covers.some(({ style }) => isWeak(style)) && (
                <Banner message={`Low intensity. ${WEAK_STYLE}.`} />
            )}
            {stillCovered.length > 0 && (
                <Banner tone="info" message={stillCoveredNote(stillCovered)} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    file: { alignItems: 'flex-end' },
    format: { fontSize: 15 },
    size: { fontSize: 13 },
});
