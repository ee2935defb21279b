import { useMemo } from 'react';
import { coversOf } from '../../editing/covers';
import hasLeftItsFace from '../../editing/hasLeftItsFace';
import { hasWeakCover } from '../../editing/weakCovers';
import { WEAK_STYLE } from '../../editing/wording';
import { hasSearchFailed, savedUnwantedMetadata } from '../../state/photos/photo';
import plural from '../../utilities/plural';
import AppText from '../AppText';
import Banner from '../Banner';
import EditSummary from './EditSummary';

// What the file will hold, and anything about it that might surprise.
export default function ExportDetails({ photo }) {
    const { edit, mimeType, width, height } = photo;
    const covers = useMemo(() => coversOf(edit), [edit]);
    const isWeak = useMemo(() => hasWeakCover(covers, { width, height }), [covers, width, height]);

    return (
        <>
            {savedUnwantedMetadata(photo) && (
                <Banner message="Your earlier copy still has its metadata. Make a new one, and delete that one." />
            )}
            <EditSummary photo={photo}>
                <AppText variant="small">{mimeType === 'image/png' ? 'PNG' : 'JPEG'}</AppText>
                <AppText variant="small">
                    {width} × {height}
                </AppText>
            </EditSummary>
            {edit.faces.length > 0 && edit.regions.length > 0 && (
                <AppText variant="small">
                    {plural(edit.regions.length, 'region')} hidden by hand
                </AppText>
            )}
            {edit.dismissed.length > 0 && (
                <AppText variant="small">
                    {plural(edit.dismissed.length, 'cover')} removed with Not a face
                </AppText>
            )}
            {edit.faces.some((face) => face.enabled && hasLeftItsFace(face)) && (
                <Banner message="A cover was moved off its face. Check that the face is hidden." />
            )}
            {!covers.length && <Banner message="Nothing is hidden in this photo." />}
            {covers.length > 0 && hasSearchFailed(photo) && (
                <Banner message="The search for faces failed. Check for any that still show." />
            )}
            {isWeak && <Banner message={`${WEAK_STYLE}.`} />}
        </>
    );
}
