import { memo } from 'react';
import { View } from 'react-native';
import { extentOf, shapeName } from '../../../editing/shapes';
import { describeStyle } from '../../../editing/styles';
import { rectToScreen } from '../../../editing/viewport';
import { placeOf } from '../../../editing/wording';
import operableCover from './operableCover';
import placed from './placed';

const COMMANDS = { Delete: 'deleteRegion', Duplicate: 'duplicate', Restyle: 'openStyles' };

function RegionButton({ region, style, size, view, isSelected, dispatch, onFocus }) {
    const { number, bounds } = region;
    return (
        <View
            role="button"
            aria-label={`${shapeName(region)} ${number}, ${describeStyle(style)}, ${placeOf(bounds, size)}`}
            aria-pressed={isSelected}
            accessibilityState={{ selected: isSelected }}
            onFocus={() => onFocus(bounds)}
            style={placed(rectToScreen(extentOf(region), view))}
            {...operableCover(region, dispatch, 'select', COMMANDS)}
        />
    );
}

export default memo(RegionButton);
