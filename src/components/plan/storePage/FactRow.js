import { StyleSheet, View } from 'react-native';
import { palette } from '../../../styles/theme';
import AppText from '../../AppText';

// A line of a list: a label at the left, and its value at the right.
export default function FactRow({ label, value }) {
    return (
        <View accessible role="listitem" style={styles.row}>
            <AppText style={styles.label}>{label}</AppText>
            <AppText variant="bold" style={styles.value}>
                {value}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: 12,
        paddingVertical: 9,
        borderTopWidth: 1,
        borderTopColor: palette.grey,
    },
    label: { flexShrink: 1, fontSize: 15, color: palette.slate },
    value: { flexShrink: 1, fontSize: 15 },
});
