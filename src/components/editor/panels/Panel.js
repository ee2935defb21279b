import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shared } from '../../../styles/theme';

// Text in the panels grows by no more than this, or it would leave the photo no room.
export const MAX_TEXT_SCALE = 1.2;

// The two rows under the photo. They are as tall whatever they hold, so the photo never shifts under
// a finger.
export default function Panel({ top, bottom }) {
    const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_TEXT_SCALE);
    return (
        <View style={shared.readable}>
            <View style={[styles.row, { height: 54 * scale }]}>{top}</View>
            <View style={[styles.row, { height: 62 * scale }]}>{bottom}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
});
