import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Licences from '../components/Licences';
import Page from '../components/Page';
import PrivacyStatement from '../components/plan/PrivacyStatement';
import { PRIVACY, TERMS } from '../plans/legal';
import { shared } from '../styles/theme';

const TITLES = { terms: 'Terms', privacy: 'Privacy', licences: 'Licences' };

function Sections({ sections, children }) {
    return (
        <ScrollView tabIndex={0} contentContainerStyle={[shared.column, styles.page]}>
            {children}
            {Object.entries(sections).map(([heading, paragraph]) => (
                <View key={heading} style={styles.section}>
                    <AppText role="heading" variant="bold">
                        {heading}
                    </AppText>
                    <AppText style={styles.paragraph}>{paragraph}</AppText>
                </View>
            ))}
        </ScrollView>
    );
}

export default function Legal({ navigation, route }) {
    const { page } = route.params;
    return (
        <Page title={TITLES[page]} onBack={() => navigation.isFocused() && navigation.goBack()}>
            {page === 'terms' && <Sections sections={TERMS} />}
            {page === 'privacy' && (
                <Sections sections={PRIVACY}>
                    <PrivacyStatement />
                </Sections>
            )}
            {page === 'licences' && <Licences />}
        </Page>
    );
}

const styles = StyleSheet.create({
    page: { gap: 18 },
    section: { gap: 4 },
    paragraph: { lineHeight: 22 },
});
