import { StyleSheet, View } from 'react-native';
import { nameOf, stateOf } from '../../editing/wording';
import { palette, shared } from '../../styles/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import PillButton from '../PillButton';

// What can be done with the selected face or region.
export default function SelectionBar({ editor }) {
    const { selected, selectedRegion } = editor;
    const action = (label, onPress) => (
        <PillButton
            kind="plain"
            label={label}
            maxScale={1.2}
            onPress={() => onPress(selected.id)}
        />
    );

    return (
        <View style={[shared.row, styles.bar]}>
            <View accessible style={styles.name}>
                <AppText variant="bold" maxFontSizeMultiplier={1.2} style={styles.title}>
                    {nameOf(selected)}
                </AppText>
                {!selectedRegion && (
                    <AppText variant="small" maxFontSizeMultiplier={1.2} style={styles.state}>
                        {stateOf(selected)}
                    </AppText>
                )}
            </View>
            {selectedRegion
                ? action('Delete', editor.remove)
                : action(selected.enabled ? 'Show' : 'Hide', editor.toggle)}
            {action('Restyle', editor.restyle)}
            <IconButton label="Deselect" icon="x" size={20} onPress={() => editor.select(null)} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        gap: 0,
        paddingLeft: 16,
        borderRadius: 24,
        borderWidth: 1,
        borderColor: palette.grey,
        backgroundColor: palette.white,
    },
    name: { minWidth: 64, marginRight: 4 },
    title: { fontSize: 15 },
    state: { fontSize: 12, marginTop: -2 },
});
