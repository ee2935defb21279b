import { StyleSheet } from 'react-native';
import AppText from '../../AppText';
import { MAX_TEXT_SCALE } from './Panel';

export default function PanelHint({ children }) {
    return (
        <AppText variant="small" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.hint}>
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    hint: { flex: 1, paddingHorizontal: 8, fontSize: 13 },
});
