import { ScrollView, StyleSheet, View } from 'react-native';
import { CANCEL_WEEKLY } from '../../plans/wording';
import { shared } from '../../styles/theme';
import AppText from '../AppText';
import Banner from '../Banner';
import PillButton from '../PillButton';
import PaywallArt from './PaywallArt';

// Takes the Paywall's place when Lifetime arrives while Weekly still renews.
export default function CancelWeeklyNotice({ onManage, onContinue }) {
    return (
        <ScrollView>
            <PaywallArt />
            <View style={shared.column}>
                <AppText role="heading" variant="title" style={styles.title}>
                    Lifetime is yours
                </AppText>
                <Banner message={CANCEL_WEEKLY} />
                <PillButton label="Manage" icon="external-link" onPress={onManage} />
                <PillButton kind="outline" label="Continue" onPress={onContinue} />
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    title: { textAlign: 'center' },
});
