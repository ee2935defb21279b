import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Page from '../components/Page';
import PrivacyStatement from '../components/plan/PrivacyStatement';
import { PRIVACY, TERMS } from '../plans/legal';
import { shared } from '../styles/theme';

// `route.params.page` is terms or privacy.
export default function Legal({ navigation, route }) {
    const privacy = route.params.page === 'privacy';
    return (
        <Page
            title={privacy ? 'Privacy' : 'Terms'}
            onBack={() => navigation.isFocused() && navigation.goBack()}
        >
            <ScrollView tabIndex={0} contentContainerStyle={[shared.column, styles.page]}>
                {privacy && <PrivacyStatement />}
                {Object.entries(privacy ? PRIVACY : TERMS).map(([heading, paragraph]) => (
                    <View key={heading} style={styles.section}>
                        <AppText role="heading" variant="bold">
                            {heading}
                        </AppText>
                        <AppText style={styles.paragraph}>{paragraph}</AppText>
                    </View>
                ))}
            </ScrollView>
        </Page>
    );
}

const styles = StyleSheet.create({
    page: { gap: 18 },
    section: { gap: 4 },
    paragraph: { lineHeight: 22 },
});
