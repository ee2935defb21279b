import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { NO_MONEY } from '../../plans/wording';
import { shared } from '../../styles/theme';
import AppText from '../AppText';
import PillButton from '../PillButton';

const PAGES = { terms: 'Terms', privacy: 'Privacy' };

// The small print under the plans.
export default function LegalLinks() {
    const navigation = useNavigation();
    return (
        <View>
            <AppText variant="small" style={styles.note}>
                {NO_MONEY}
            </AppText>
            <View style={[shared.row, styles.links]}>
                {Object.entries(PAGES).map(([page, label]) => (
                    <PillButton
                        key={page}
                        kind="plain"
                        label={label}
                        onPress={() => navigation.navigate('Legal', { page })}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    note: { textAlign: 'center' },
    links: { flexWrap: 'wrap', justifyContent: 'center' },
});
