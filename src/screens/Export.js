import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AccessBanner from '../components/AccessBanner';
import Banner from '../components/Banner';
import BusyOverlay from '../components/BusyOverlay';
import ExportDetails from '../components/export/ExportDetails';
import Preview from '../components/export/Preview';
import useDelivery from '../components/export/useDelivery';
import MetadataSwitch from '../components/MetadataSwitch';
import Page from '../components/Page';
import PillButton from '../components/PillButton';
import SavesLeft from '../components/plan/SavesLeft';
import Progress from '../components/Progress';
import { useApp } from '../state/AppContext';
import { costOf } from '../state/photos/createSaver';
import { shared } from '../styles/theme';

export default function Export({ navigation, route }) {
    const { id, fromQueue } = route.params;
    const { photos, settings, actions } = useApp();
    const photo = photos.find((each) => each.id === id);
    const [stripMetadata, setStripMetadata] = useState(settings.stripMetadata);

    const finish = () => navigation.popTo(fromQueue ? 'BatchQueue' : 'Home');
    const { way, phase, message, deliver, reset } = useDelivery(id, stripMetadata, (done) => {
        if (fromQueue && done === 'save') {
            actions.notices.toast('Saved');
            finish();
        }
    });
    const isBusy = phase === 'asking' || phase === 'working';

    if (!photo) {
        return <Page title="Export" />;
    }
    return (
        <Page
            title="Export"
            onBack={isBusy ? undefined : navigation.goBack}
            footer={
                <View style={[shared.column, shared.row, styles.buttons]}>
                    <PillButton
                        label="Save to Photos"
                        icon="download"
                        disabled={isBusy}
                        onPress={() => deliver('save')}
                        style={styles.save}
                    />
                    <PillButton
                        kind="outline"
                        label="Share"
                        icon="share"
                        disabled={isBusy}
                        onPress={() => deliver('share')}
                    />
                </View>
            }
        >
            <Preview photo={photo} />
            <ScrollView
                style={styles.details}
                contentContainerStyle={[shared.column, styles.column]}
            >
                {phase === 'done' && (
                    <Banner
                        tone="success"
                        message={way === 'save' ? 'Saved' : 'Ready to share'}
                        actionLabel="Finish"
                        onAction={finish}
                    />
                )}
                {phase === 'failed' && <Banner message={message} />}
                {phase === 'denied' && <AccessBanner need="save" onAllowed={reset} />}
                {phase === 'working' && way === 'share' && <Progress label="Preparing…" />}
                {fromQueue && phase !== 'done' && (
                    <PillButton
                        kind="outline"
                        label="Keep in queue"
                        icon="layers"
                        disabled={isBusy}
                        onPress={finish}
                    />
                )}
                <ExportDetails photo={photo} />
                <MetadataSwitch value={stripMetadata} onChange={setStripMetadata} />
                <SavesLeft {...costOf(photo.edit)} />
            </ScrollView>
            {phase === 'working' && way === 'save' && <BusyOverlay label="Saving…" />}
        </Page>
    );
}

const styles = StyleSheet.create({
    details: { flexGrow: 0 },
    column: { paddingVertical: 12, gap: 8 },
    buttons: { padding: 10, gap: 8 },
    save: { flex: 1, paddingHorizontal: 8 },
});
