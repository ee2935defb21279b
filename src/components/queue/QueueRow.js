import capitalize from 'lodash/capitalize';
import { memo } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { isPrepared, isSavedBare } from '../../state/photos/status';
import { palette, shared } from '../../styles/theme';
import plural from '../../utilities/plural';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import usePicture from '../usePicture';

const PIXELS = 240;
const ICONS = { saved: 'check-circle', failed: 'alert-circle' };

function detailsOf(photo) {
    const { errorMessage, step, edit, downscaled } = photo;
    if (errorMessage || step !== 'detected') {
        return errorMessage;
    }
    return [
        plural(edit.faces.length, 'face'),
        isSavedBare(photo) && 'nothing hidden',
        downscaled && 'reduced to 50 MP',
    ]
        .filter(Boolean)
        .join(' · ');
}

function QueueRow({ photo, number, isInView, onOpen }) {
    const { uri } = usePicture(
        photo,
        PIXELS,
        isInView && isPrepared(photo) && Boolean(photo.preview),
    );
    const status = capitalize(photo.status);
    const details = detailsOf(photo);

    return (
        <Touchable
            aria-label={[`Photo ${number}`, status, details].filter(Boolean).join(', ')}
            onPress={() => onOpen(photo)}
            style={[shared.card, shared.row, styles.row]}
        >
            <AppText variant="small" style={styles.number}>
                {number}
            </AppText>
            <View style={[shared.centred, styles.thumb]}>
                {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
                {!uri &&
                    (photo.status === 'detecting' ? (
                        <ActivityIndicator color={palette.raspberry} />
                    ) : (
                        <Icon name="image" color={palette.slate} />
                    ))}
            </View>
            <View style={shared.fill}>
                <AppText variant="bold" style={photo.status === 'failed' && styles.failed}>
                    {status}
                </AppText>
                {details && <AppText variant="small">{details}</AppText>}
            </View>
            <Icon
                name={ICONS[photo.status] ?? 'chevron-right'}
                size={22}
                color={photo.status === 'failed' ? palette.deepRaspberry : palette.charcoal}
            />
        </Touchable>
    );
}

export default memo(QueueRow);

const styles = StyleSheet.create({
    row: { padding: 8, paddingRight: 12 },
    number: { minWidth: 18, marginRight: -4, textAlign: 'center' },
    thumb: {
        width: 72,
        height: 72,
        overflow: 'hidden',
        borderRadius: 20,
        backgroundColor: palette.offWhite,
    },
    failed: { color: palette.deepRaspberry },
});
