import mapValues from 'lodash/mapValues';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import input from '../../api/input';
import { describeStyle } from '../../editing/styles';
import { rectToScreen } from '../../editing/viewport';
import { nameOf, placeOf } from '../../editing/wording';
import { palette } from '../../styles/theme';
import placed from './placed';

// A screen reader's action moves or resizes by this many points.
const STEP = 12;

const NUDGES = {
    'Move left': { dx: -STEP },
    'Move right': { dx: STEP },
    'Move up': { dy: -STEP },
    'Move down': { dy: STEP },
    Wider: { dx: STEP, isResize: true },
    Narrower: { dx: -STEP, isResize: true },
    Taller: { dy: STEP, isResize: true },
    Shorter: { dy: -STEP, isResize: true },
};

// A manual region's control. The stage draws the handles of the selected one.
function RegionMark({
    region,
    style,
    size,
    view,
    isSelected,
    onSelect,
    onNudge,
    onDelete,
    onFocus,
}) {
    const { id, bounds } = region;
    return (
        <View
            role="button"
            aria-label={`${nameOf(region)}, ${describeStyle(style)}, ${placeOf(bounds, size)}`}
            aria-pressed={isSelected}
            accessibilityState={{ selected: isSelected }}
            onFocus={() => onFocus(bounds)}
            style={[
                placed(rectToScreen(bounds, view)),
                region.kind === 'rect' && !isSelected && styles.outline,
            ]}
            {...input.operable(() => onSelect(id), {
                ...mapValues(NUDGES, (nudge) => () => onNudge(id, nudge)),
                Delete: () => onDelete(id),
            })}
        />
    );
}

export default memo(RegionMark);

const styles = StyleSheet.create({
    outline: {
        borderWidth: 1,
        borderColor: palette.white,
        boxShadow: `0 0 0 1px ${palette.scrim}`,
    },
});
