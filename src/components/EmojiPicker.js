import { Picker } from '@react-native-picker/picker';
import capitalize from 'lodash/capitalize';
import { Image, StyleSheet, View } from 'react-native';
import EMOJI from '../../assets/emoji/emoji.json';
import { fonts, palette, shared, TOUCH_TARGET } from '../styles/theme';

// The system's picker, beside the bundled picture that will really be drawn.
export default function EmojiPicker({ value, onChange }) {
    return (
        <View style={[shared.row, styles.row]}>
            <Image
                aria-hidden
                source={{ uri: `data:image/png;base64,${EMOJI[value].png}` }}
                style={styles.sample}
            />
            <Picker
                accessibilityLabel="Emoji"
                selectedValue={value}
                // Android's dialog can hand back null.
                onValueChange={(emoji) => emoji && onChange(emoji)}
                style={styles.picker}
                itemStyle={styles.wheel}
            >
                {Object.entries(EMOJI).map(([emoji, { name }]) => (
                    <Picker.Item key={emoji} value={emoji} label={capitalize(name)} />
                ))}
            </Picker>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { marginTop: 8, paddingLeft: 6 },
    sample: { width: 36, height: 36 },
    picker: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: 10,
        borderWidth: 0,
        borderRadius: 10,
        backgroundColor: palette.offWhite,
        color: palette.charcoal,
        fontFamily: fonts.regular,
        fontSize: 16,
    },
    wheel: { height: 96, color: palette.charcoal, fontSize: 18 },
});
