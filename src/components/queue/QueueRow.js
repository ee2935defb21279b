import capitalize from 'lodash/capitalize';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { faceCount } from '../../editing/wording';
import { UNREADABLE } from '../../photo/files/failures';
import {
    hasSearchFailed,
    hidesSomething,
    isPrepared,
    isUnreadable,
    statusOf,
} from '../../state/photos/photo';
import { palette, shared } from '../../styles/theme';
import plural from '../../utilities/plural';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import Thumbnail from './Thumbnail';

const ICONS = { saved: 'check-circle', failed: 'alert-circle' };

const SEARCH_FAILED = `${UNREADABLE}. The search for faces failed. Retry, or open it and save it from there.`;

// What a row says beside its status, and in the lines below it.
function wordsFor(photo, status) {
    if (status === 'failed') {
        const reason = hasSearchFailed(photo) ? SEARCH_FAILED : photo.errorMessage;
        return { lines: [reason, photo.fileName].filter(Boolean) };
    }
    if (!isPrepared(photo)) {
        return { lines: [] };
    }
    return {
        faces: plural(photo.edit.faces.length, 'face'),
        lines: [
            hidesSomething(photo) ? faceCount(photo.edit) : 'Nothing hidden',
            photo.downscaled && 'Reduced to 50 MP',
        ].filter(Boolean),
    };
}

// One photo of the queue. While `isLocked`, a run is saving, and the row only shows how it goes.
function QueueRow({ photo, number, isInView, isLocked, onOpen, onRetry, onRemove }) {
    const status = statusOf(photo);
    const hasFailed = status === 'failed';
    const color = hasFailed ? palette.deepRaspberry : palette.charcoal;
    const { faces, lines } = wordsFor(photo, status);
    const name = [`Photo ${number}`, capitalize(status), faces, ...lines];

    return (
        <View style={[shared.card, shared.row, styles.card, hasFailed && styles.failed]}>
            <Touchable
                aria-label={name.filter(Boolean).join(', ')}
                onPress={() => !isLocked && !isUnreadable(photo) && onOpen(photo)}
                style={[shared.fill, shared.row, styles.summary]}
            >
                <AppText variant="small" style={styles.number}>
                    {number}
                </AppText>
                <Thumbnail photo={photo} isInView={isInView} />
                <View style={shared.fill}>
                    <View style={styles.status}>
                        {ICONS[status] && <Icon name={ICONS[status]} size={16} color={color} />}
                        <AppText variant="bold" style={{ color }}>
                            {capitalize(status)}
                        </AppText>
                        {faces && <AppText variant="small">{faces}</AppText>}
                    </View>
                    {lines.map((line) => (
                        <AppText key={line} variant="small">
                            {line}
                        </AppText>
                    ))}
                </View>
            </Touchable>
            <View>
                {hasFailed && (
                    <IconButton
                        label={`Retry photo ${number}`}
                        icon="refresh-cw"
                        size={20}
                        color={color}
                        disabled={isLocked}
                        onPress={() => onRetry(photo)}
                    />
                )}
                <IconButton
                    label={`Remove photo ${number}`}
                    icon="x"
                    size={20}
                    color={palette.slate}
                    disabled={isLocked}
                    onPress={() => onRemove(photo)}
                />
            </View>
        </View>
    );
}

export default memo(QueueRow);

const styles = StyleSheet.create({
    card: { padding: 0, gap: 0 },
    failed: { backgroundColor: palette.blush, borderColor: palette.deepRaspberry },
    summary: { padding: 8, paddingRight: 0 },
    number: { minWidth: 18, marginRight: -4, textAlign: 'center' },
    status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
