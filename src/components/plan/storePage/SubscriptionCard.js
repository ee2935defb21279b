import { Image, StyleSheet, View } from 'react-native';
import { describeAccount } from '../../../plans/storePageWording';
import { useApp } from '../../../state/AppContext';
import { palette, shared } from '../../../styles/theme';
import AppText from '../../AppText';
import Banner from '../../Banner';
import FactRow from './FactRow';

const MARK = require('../../../../assets/icons/mark.png');

// The plan, how it stands, and what will be charged next.
export default function SubscriptionCard() {
    const { title, standing, notice, facts } = describeAccount(useApp((state) => state.plan));
    return (
        <View style={[shared.card, styles.card]}>
            <View style={shared.row}>
                <View aria-hidden style={[shared.centred, styles.icon]}>
                    <Image source={MARK} style={styles.mark} />
                </View>
                <View style={shared.fill}>
                    <AppText role="heading" variant="title">
                        {title}
                    </AppText>
                    <AppText variant="small">{standing}</AppText>
                </View>
            </View>
            {notice && <Banner {...notice} />}
            <View role="list" aria-label="Your plan">
                {Object.entries(facts).map(([label, value]) => (
                    <FactRow key={label} label={label} value={value} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { paddingBottom: 4 },
    icon: {
        width: 52,
        height: 52,
        borderRadius: 12,
        overflow: 'hidden',
        backgroundColor: palette.raspberry,
    },
    mark: { width: 76, height: 76 },
});
