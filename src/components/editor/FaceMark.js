import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import input from '../../api/input';
import { atLeast, inflate } from '../../editing/geometry';
import { TARGET } from '../../editing/hitTest';
import { rectToScreen } from '../../editing/viewport';
import { placeOf } from '../../editing/wording';
import { palette } from '../../styles/theme';
import FaceBadge from './FaceBadge';
import placed from './placed';

// Narrower than this on screen, a face gets a thin line and a badge without its number.
const ROOMY = 30;

// Narrower than this, a hidden face has no badge: in a crowd it could lie over a missed face, which
// would then look hidden.
const TINY = 18;

// A face's outline and switch: a solid ellipse when hidden, a dashed box when visible.
function FaceMark({
    face,
    total,
    size,
    view,
    isSelected,
    isStillCovered,
    onToggle,
    onRestyle,
    onFocus,
}) {
    const box = rectToScreen(face.bounds, view);
    const target = atLeast(box, TARGET);
    const inner = { ...box, x: box.x - target.x, y: box.y - target.y };
    const isCompact = box.w < ROOMY;
    const line = isCompact ? 1 : 2;
    const shape = face.enabled ? styles.ellipse : styles.box;
    const note = isStillCovered ? ', still covered by another region' : '';

    // Only the face itself takes the pointer, so a neighbour's wider target never lies over it.
    return (
        <View
            role="switch"
            aria-checked={face.enabled}
            aria-label={`Face ${face.number} of ${total}, ${placeOf(face.bounds, size)}${note}`}
            onFocus={() => onFocus(face.bounds)}
            style={[placed(target), styles.target]}
            {...input.operable(() => onToggle(face.id), { Restyle: () => onRestyle(face.id) })}
        >
            {isSelected && <View style={[placed(inflate(inner, line + 5)), shape, styles.halo]} />}
            <View
                style={[
                    placed(inflate(inner, line)),
                    shape,
                    styles.dark,
                    { borderWidth: line + 1 },
                ]}
            />
            <View
                style={[
                    placed(inflate(inner, line - 0.5)),
                    shape,
                    face.enabled ? styles.solid : styles.dashed,
                    { borderWidth: line },
                ]}
            />
            <View style={[placed(inner), styles.core]} />
            {(!face.enabled || box.w >= TINY) && (
                <FaceBadge
                    face={face}
                    isCompact={isCompact}
                    style={[styles.badge, { top: inner.y + inner.h - (isCompact ? 1 : 4) }]}
                />
            )}
        </View>
    );
}

export default memo(FaceMark);

const styles = StyleSheet.create({
    target: { alignItems: 'center', pointerEvents: 'box-none' },
    core: { borderRadius: '50%' },
    ellipse: { borderRadius: '50%', pointerEvents: 'none' },
    box: { borderRadius: 2, pointerEvents: 'none' },
    halo: { borderWidth: 4, borderColor: palette.raspberry },
    dark: { borderColor: palette.charcoal },
    solid: { borderColor: palette.white },
    dashed: { borderColor: palette.mint, borderStyle: 'dashed' },
    badge: { alignSelf: 'center' },
});
