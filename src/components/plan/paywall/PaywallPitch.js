import { StyleSheet, View } from 'react-native';
import { palette, shared } from '../../../styles/theme';
import AppText from '../../AppText';
import Icon from '../../Icon';
import useRoom from '../useRoom';
import BlockedPhoto from './BlockedPhoto';
import PaywallArt from './PaywallArt';

const THUMBNAIL = { width: 76, height: 56 };

// With less height than these, the picture and the pitch would push the prices out of sight.
const ROOM_FOR_ART = 750;
const ROOM_FOR_HEADLINE = 630;

// What a plan gives, and why it is being offered. `blocked` is what waits to be saved, if anything.
export default function PaywallPitch({ headline, need, benefits, blocked }) {
    const photo = blocked?.photo;
    const room = useRoom();
    const hasArt = room >= ROOM_FOR_ART;
    const hasHeadline = room >= ROOM_FOR_HEADLINE;

    return (
        <View>
            {hasArt && <PaywallArt photo={photo} />}
            {blocked && !hasArt ? (
                <View style={[styles.words, shared.row]}>
                    {photo ? (
                        <BlockedPhoto photo={photo} room={THUMBNAIL} />
                    ) : (
                        <Icon name="layers" size={36} color={palette.deepRaspberry} />
                    )}
                    <View style={styles.shrinking}>
                        <AppText role="heading" variant="bold">
                            {headline}
                        </AppText>
                        <AppText variant="small">{need}</AppText>
                    </View>
                </View>
            ) : (
                <View style={styles.words}>
                    {hasHeadline && (
                        <AppText role="heading" variant="title" style={styles.centred}>
                            {headline}
                        </AppText>
                    )}
                    <AppText variant="small" style={styles.centred}>
                        {need}
                    </AppText>
                </View>
            )}
            {hasHeadline && benefits && (
                <View style={styles.words}>
                    {benefits.map((benefit) => (
                        <View key={benefit} style={shared.row}>
                            <Icon name="check-circle" size={18} color={palette.deepRaspberry} />
                            <AppText style={styles.shrinking}>{benefit}</AppText>
                        </View>
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    words: { alignSelf: 'center', maxWidth: '100%', paddingHorizontal: 16, paddingTop: 10, gap: 4 },
    centred: { textAlign: 'center' },
    shrinking: { flexShrink: 1 },
});
