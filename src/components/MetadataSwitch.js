import { Pressable, StyleSheet, Switch, View } from 'react-native';
import picker from '../api/picker';
import { palette, shared, TOUCH_TARGET } from '../styles/theme';
import AppText from './AppText';

const LABEL = 'Remove location & metadata';
const REMOVED = 'No place, date or camera is saved';
const KEPT = picker.keepsLocation
    ? 'Place, date and camera are kept'
    : 'Date and camera are kept. Android usually removes the place';

// On Export the switch never scrolls away, so larger text would leave no room for the photo.
const MAX_TEXT_SCALE = 1.5;

export default function MetadataSwitch({ value, onChange }) {
    return (
        <View style={shared.row}>
            <Pressable
                accessible={false}
                tabIndex={-1}
                style={styles.words}
                onPress={() => onChange(!value)}
            >
                <AppText variant="bold" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                    {LABEL}
                </AppText>
                <AppText variant="small" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                    {value ? REMOVED : KEPT}
                </AppText>
            </Pressable>
            <Switch
                aria-label={LABEL}
                value={value}
                onValueChange={onChange}
                trackColor={{ false: palette.slate, true: palette.raspberry }}
                thumbColor={palette.white}
                activeThumbColor={palette.white}
                style={styles.switch}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    words: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
    switch: { height: 28 },
});
