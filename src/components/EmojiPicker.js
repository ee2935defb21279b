import { Picker } from '@react-native-picker/picker';
import capitalize from 'lodash/capitalize';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import EMOJI from '../../assets/emoji/emoji.json';
import { fonts, palette, shared, TOUCH_TARGET } from '../styles/theme';
import Touchable from './Touchable';

const CHOICES = Object.entries(EMOJI).map(([emoji, { name, png }]) => ({
    emoji,
    name: capitalize(name),
    picture: { uri: `data:image/png;base64,${png}` },
}));

// The bundled pictures that will really be drawn, and after them the system's picker of their names.
export default function EmojiPicker({ value, onChange }) {
    return (
        <ScrollView horizontal contentContainerStyle={[shared.row, styles.row]}>
            <View role="radiogroup" aria-label="Pictures" style={styles.pictures}>
                {CHOICES.map(({ emoji, name, picture }) => (
                    <Touchable
                        key={emoji}
                        role="radio"
                        aria-label={name}
                        aria-checked={emoji === value}
                        onPress={() => onChange(emoji)}
                        style={[shared.centred, styles.choice, emoji === value && styles.chosen]}
                    >
                        <Image aria-hidden source={picture} style={styles.picture} />
                    </Touchable>
                ))}
            </View>
            <Picker
                accessibilityLabel="Emoji"
                selectedValue={value}
                // Android's dialog can hand back null.
                onValueChange={(emoji) => emoji && onChange(emoji)}
                style={styles.picker}
                itemStyle={styles.wheel}
            >
                {CHOICES.map(({ emoji, name }) => (
                    <Picker.Item key={emoji} value={emoji} label={name} />
                ))}
            </Picker>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 66, gap: 6 },
    pictures: { flexDirection: 'row' },
    choice: { borderWidth: 2, borderColor: palette.white, borderRadius: 10 },
    chosen: { borderColor: palette.raspberry, backgroundColor: palette.blush },
    picture: { width: 34, height: 34 },
    picker: {
        width: 250,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: 6,
        borderWidth: 0,
        borderRadius: 10,
        backgroundColor: palette.offWhite,
        color: palette.charcoal,
        fontFamily: fonts.regular,
        fontSize: 15,
    },
    wheel: { height: 66, color: palette.charcoal, fontSize: 15 },
});
