import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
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
import ScrollArea from '../components/ScrollArea';
import { useActions, useApp } from '../state/AppContext';
import { photoById } from '../state/photos/createQueue';
import { chooseMetadata, costOf, stripsMetadata } from '../state/photos/photo';
import { palette, shared } from '../styles/theme';

export default function Export({ navigation, route }) {
    const { id, fromQueue } = route.params;
    const { queue, notices } = useActions();
    const photo = useApp(photoById(id));
    const settings = useApp((state) => state.settings);
    const details = useRef(null);

    const nextScreen = fromQueue ? 'BatchQueue' : 'Home';
    const finish = () => navigation.popTo(nextScreen);
    const { way, phase, message, isBusy, deliver, reset } = useDelivery(id, (done) => {
        if (fromQueue && done === 'save') {
            notices.toast('Saved');
            finish();
        }
    });

    // No way leads back to the Editor during a delivery. `finish` runs before `isBusy` has cleared.
    usePreventRemove(isBusy, ({ data: { action } }) => {
        if (action.payload?.name === nextScreen) {
            navigation.dispatch(action);
        }
    });

    // Each outcome is shown at the top of the details.
    useEffect(() => {
        details.current?.scrollTo({ y: 0 });
    }, [phase]);

    // The switch always describes the file: it holds still while one is made, and "Saved" goes with it.
    function setStripMetadata(stripMetadata) {
        if (!isBusy) {
            queue.update(id, chooseMetadata, stripMetadata);
            reset();
        }
    }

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
            <ScrollArea ref={details} contentContainerStyle={[shared.column, styles.details]}>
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
                <SavesLeft {...costOf(photo)} />
            </ScrollArea>
            <View style={styles.pinned}>
                <View style={[shared.column, styles.metadata]}>
                    <MetadataSwitch
                        value={stripsMetadata(photo, settings)}
                        onChange={setStripMetadata}
                    />
                </View>
            </View>
            {phase === 'working' && way === 'save' && <BusyOverlay label="Saving…" />}
        </Page>
    );
}

const styles = StyleSheet.create({
    details: { paddingVertical: 8, gap: 8 },
    pinned: { borderTopWidth: 1, borderTopColor: palette.grey },
    metadata: { paddingVertical: 4 },
    buttons: { padding: 10, gap: 8 },
    save: { flex: 1, paddingHorizontal: 8 },
});
