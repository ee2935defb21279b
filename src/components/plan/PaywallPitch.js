import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette, shared } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import PaywallArt from './PaywallArt';

const BENEFITS = ['Unlimited saves and shares', 'Whole batches saved in one go'];

// Below this height the picture and the headline would push the prices out of sight.
const ROOMY = 760;

// What a plan gives, and why it is being offered.
export default function PaywallPitch({ need }) {
    const roomy = useWindowDimensions().height >= ROOMY;
    return (
        <View style={[styles.pitch, roomy && styles.roomy]}>
            {roomy && <PaywallArt />}
            <View style={styles.words}>
                {roomy && (
                    <AppText role="heading" variant="title" style={styles.centred}>
                        Every photo, covered
                    </AppText>
                )}
                <AppText variant="small" style={styles.centred}>
                    {need}
                </AppText>
            </View>
            <View style={styles.words}>
                {BENEFITS.map((benefit) => (
                    <View key={benefit} style={shared.row}>
                        <Icon name="check-circle" size={18} color={palette.deepRaspberry} />
                        <AppText style={styles.benefit}>{benefit}</AppText>
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    pitch: { gap: 8 },
    roomy: { gap: 12 },
    words: { alignSelf: 'center', maxWidth: '100%', gap: 4 },
    centred: { textAlign: 'center' },
    benefit: { flexShrink: 1 },
});
