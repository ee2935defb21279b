import { StyleSheet, View } from 'react-native';
import { useApp } from '../../state/AppContext';
import { palette, shared } from '../../styles/theme';
import PillButton from '../PillButton';
import Progress from '../Progress';

// A screen's main button, disabled behind a spinner while the store has a request in hand.
export default function StoreButton({ disabled, ...props }) {
    const busy = useApp((state) => state.plan.busy);
    return (
        <View>
            <PillButton disabled={busy || disabled} style={styles.button} {...props} />
            {busy && (
                <View style={[StyleSheet.absoluteFill, shared.centred, styles.waiting]}>
                    <Progress label="Waiting for the store…" />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: 50 },
    waiting: { borderRadius: 26, backgroundColor: palette.white },
});
