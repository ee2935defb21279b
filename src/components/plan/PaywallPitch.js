import { StyleSheet, View } from 'react-native';
import { palette, shared } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import PaywallArt from './PaywallArt';

const BENEFITS = ['Unlimited saves and shares', 'Whole batches saved in one go'];

// With less height than these, the picture and the headline would push the prices out of sight.
const ROOM_FOR_ART = 760;
const ROOM_FOR_HEADLINE = 630;

// What a plan gives, and why it is being offered.
export default function PaywallPitch({ need, room }) {
    return (
        <View>
            {room >= ROOM_FOR_ART && <PaywallArt />}
            <View style={[styles.words, styles.opening]}>
                {room >= ROOM_FOR_HEADLINE && (
                    <AppText role="heading" variant="title" style={styles.centred}>
                        No more counting saves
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
    words: { alignSelf: 'center', maxWidth: '100%', paddingHorizontal: 16, gap: 4 },
    opening: { paddingVertical: 10 },
    centred: { textAlign: 'center' },
    benefit: { flexShrink: 1 },
});
