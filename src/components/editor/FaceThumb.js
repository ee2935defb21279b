import { memo, useMemo } from 'react';
import { Image, StyleSheet } from 'react-native';
import { atLeast } from '../../editing/geometry';
import { stateOf } from '../../editing/wording';
import { renderPart } from '../../photo/drawing/renderPicture';
import { palette, shared } from '../../styles/theme';
import Touchable from '../Touchable';
import FaceBadge from './FaceBadge';

export const THUMB_PITCH = 58;
const PIXELS = 128;

// One face in the strip. It is shown bare, to tell who it is; its shape and badge tell its state.
function FaceThumb({ face, source, isSelected, onChoose }) {
    const { bounds } = face;
    const picture = useMemo(
        () => ({
            uri: renderPart(source, [], atLeast(bounds, Math.max(bounds.w, bounds.h)), PIXELS),
        }),
        [source, bounds],
    );

    return (
        <Touchable
            aria-label={`Go to face ${face.number}, ${stateOf(face)}`}
            aria-pressed={isSelected}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onChoose(face)}
            style={[shared.centred, styles.thumb, isSelected && styles.selected]}
        >
            <Image
                aria-hidden
                source={picture}
                style={[styles.picture, face.enabled ? styles.hidden : styles.visible]}
            />
            <FaceBadge face={face} style={styles.badge} />
        </Touchable>
    );
}

export default memo(FaceThumb);

const styles = StyleSheet.create({
    thumb: { width: THUMB_PITCH, height: 62, paddingBottom: 8, borderRadius: 10 },
    selected: { backgroundColor: palette.charcoal },
    picture: { width: 48, height: 48, borderWidth: 2 },
    hidden: { borderRadius: 24, borderColor: palette.raspberry },
    visible: { borderRadius: 4, borderColor: palette.slate },
    badge: { bottom: 1 },
});
