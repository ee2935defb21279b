import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import AppText from '../components/AppText';
import MetadataSwitch from '../components/MetadataSwitch';
import Page from '../components/Page';
import PillButton from '../components/PillButton';
import PlanSection from '../components/plan/PlanSection';
import PrivacyStatement from '../components/plan/PrivacyStatement';
import StylePicker from '../components/StylePicker';
import { useActions, useApp } from '../state/AppContext';
import { shared } from '../styles/theme';
import reportError from '../utilities/reportError';

export default function Settings({ navigation }) {
    const settings = useApp((state) => state.settings);
    const actions = useActions();
    const [previewStyle, setPreviewStyle] = useState(null);

    function setDefaultStyle(defaultStyle) {
        setPreviewStyle(null);
        actions.settings.change({ defaultStyle });
    }

    const clearTemporaryFiles = () =>
        actions.clearTemporaryFiles().then(
            () => actions.notices.toast('Temporary files cleared'),
            (error) => {
                reportError(error, 'clearing temporary files');
                actions.notices.toast("Couldn't clear the temporary files");
            },
        );

    return (
        <Page title="Settings" onBack={navigation.goBack}>
            <ScrollView contentContainerStyle={shared.column}>
                <PlanSection />
                <View style={shared.card}>
                    <AppText role="heading" variant="bold">
                        Default style
                    </AppText>
                    <StylePicker
                        style={previewStyle ?? settings.defaultStyle}
                        onPreview={setPreviewStyle}
                        onChange={setDefaultStyle}
                    />
                    <MetadataSwitch
                        value={settings.stripMetadata}
                        onChange={(stripMetadata) => actions.settings.change({ stripMetadata })}
                    />
                </View>
                <View style={shared.card}>
                    <AppText role="heading" variant="bold">
                        Privacy
                    </AppText>
                    <PrivacyStatement />
                    <PillButton
                        kind="outline"
                        label="Clear temporary files"
                        onPress={clearTemporaryFiles}
                    />
                </View>
                <PillButton
                    kind="plain"
                    label="Licences"
                    onPress={() => navigation.navigate('Legal', { page: 'licences' })}
                />
            </ScrollView>
        </Page>
    );
}
