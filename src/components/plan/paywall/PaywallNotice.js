import { StyleSheet, View } from 'react-native';
import { shared } from '../../../styles/theme';
import AppText from '../../AppText';
import PlanSheet from '../PlanSheet';
import useRoom from '../useRoom';
import PaywallArt from './PaywallArt';

// With less height than this, the picture would push the button out of sight.
const ROOM_FOR_ART = 540;

// The Paywall when it has something to say in place of something to sell.
export default function PaywallNotice({ headline, photo, children }) {
    return (
        <PlanSheet title="Your plan">
            {useRoom() >= ROOM_FOR_ART && <PaywallArt photo={photo} />}
            <View style={shared.column}>
                <AppText role="heading" variant="title" style={styles.headline}>
                    {headline}
                </AppText>
                {children}
            </View>
        </PlanSheet>
    );
}

const styles = StyleSheet.create({
    headline: { textAlign: 'center' },
});
