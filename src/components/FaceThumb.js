import { memo, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { atLeast } from '../editing/geometry';
import { stateOf } from '../editing/wording';
import { renderPart } from '../photo/drawing/renderPicture';
import { palette, shared } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const PITCH = 56;
const PIXELS = 128;

// The props of a FlatList of thumbnails. It draws few more than are in view.
export const THUMB_LIST = {
    horizontal: true,
    getItemLayout: (_, index) => ({ index, length: PITCH, offset: PITCH * index }),
    initialNumToRender: 6,
    windowSize: 2,
    showsHorizontalScrollIndicator: false,
};

// One face, shown bare to tell who it is. Hidden is round, with a raspberry badge and a closed eye.
// Visible is square, with a mint badge and an open eye.
function FaceThumb({ face, number, source, isCurrent, isSelected, onChoose }) {
    const { bounds, enabled } = face;
    const picture = useMemo(
        () => ({
            uri: renderPart(source, [], atLeast(bounds, Math.max(bounds.w, bounds.h)), PIXELS),
        }),
        [source, bounds],
    );
    const color = enabled ? palette.white : palette.charcoal;

    return (
        <Touchable
            aria-label={`Go to face ${number}, ${stateOf(face)}`}
            aria-pressed={isSelected}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onChoose(face)}
            style={[
                shared.centred,
                styles.thumb,
                isCurrent && styles.current,
                isSelected && styles.selected,
            ]}
        >
            <Image
                aria-hidden
                source={picture}
                style={[styles.picture, enabled ? styles.hiddenPicture : styles.visiblePicture]}
            />
            <View
                aria-hidden
                style={[styles.badge, enabled ? styles.hiddenBadge : styles.visibleBadge]}
            >
                <Icon name={enabled ? 'eye-off' : 'eye'} size={11} color={color} />
                <AppText variant="bold" allowFontScaling={false} style={[styles.number, { color }]}>
                    {number}
                </AppText>
            </View>
        </Touchable>
    );
}

export default memo(FaceThumb);

const styles = StyleSheet.create({
    thumb: { width: PITCH, height: 60, paddingBottom: 6, borderRadius: 10 },
    current: { backgroundColor: palette.blush },
    selected: { backgroundColor: palette.charcoal },
    picture: { width: 48, height: 48, borderWidth: 2 },
    hiddenPicture: { borderRadius: 24, borderColor: palette.raspberry },
    visiblePicture: { borderRadius: 4, borderColor: palette.slate },
    badge: {
        position: 'absolute',
        bottom: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        height: 17,
        paddingHorizontal: 4,
        borderWidth: 1,
    },
    hiddenBadge: {
        borderRadius: 9,
        borderColor: palette.white,
        backgroundColor: palette.raspberry,
    },
    visibleBadge: { borderRadius: 2, borderColor: palette.charcoal, backgroundColor: palette.mint },
    number: { fontSize: 11, lineHeight: 14 },
});
