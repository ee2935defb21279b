import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import AccessBanner from '../components/AccessBanner';
import AppText from '../components/AppText';
import Page from '../components/Page';
import PillButton from '../components/PillButton';
import SavesLeft from '../components/plan/SavesLeft';
import usePaywall from '../components/plan/usePaywall';
import Progress from '../components/Progress';
import BatchSummary from '../components/queue/BatchSummary';
import QueueRow from '../components/queue/QueueRow';
import Touchable from '../components/Touchable';
import useAsk from '../components/useAsk';
import { useApp } from '../state/AppContext';
import { batchCosts } from '../state/photos/createBatch';
import { hasUnsavedEdits } from '../state/photos/status';
import { palette, shared } from '../styles/theme';

export default function BatchQueue({ navigation }) {
    const { photos, batch, settings, actions } = useApp();
    const isFocused = useIsFocused();
    const showPaywall = usePaywall();
    const ask = useAsk();
    const isRunning = batch?.end === null;
    const costs = isFocused && !isRunning ? batchCosts(photos, settings.defaultStyle) : [];

    // Leaving stops a run, and drops the unreadable photos, whose message has now been seen.
    useEffect(
        () =>
            navigation.addListener('beforeRemove', () => {
                actions.batch.close();
                actions.queue.remove((photo) => photo.step === 'unreadable');
            }),
        [navigation, actions],
    );

    const open = useLatestCallback(({ id, step }) => {
        if (!isRunning && step !== 'unreadable') {
            actions.batch.close();
            navigation.navigate('Editor', { id, fromQueue: true });
        }
    });

    async function clear() {
        const question = {
            title: 'Some edits have not been saved',
            options: ['Discard', 'Keep editing'],
            destructive: 'Discard',
            cancel: 'Keep editing',
        };
        if (!photos.some(hasUnsavedEdits) || (await ask(question)) === 'Discard') {
            actions.queue.remove(() => true);
            navigation.goBack();
        }
    }

    return (
        <Page
            title="Batch Queue"
            onBack={navigation.goBack}
            action={
                <Touchable
                    disabled={isRunning}
                    onPress={clear}
                    style={[shared.centred, styles.clear]}
                >
                    <AppText variant="bold" maxFontSizeMultiplier={1.2} style={styles.clearLabel}>
                        Clear
                    </AppText>
                </Touchable>
            }
            footer={
                <View style={[shared.column, styles.footer]}>
                    {batch?.end === 'denied' && (
                        <AccessBanner need="save" onAllowed={actions.batch.close} />
                    )}
                    {batch?.end && batch.end !== 'denied' && (
                        <BatchSummary photos={photos} end={batch.end} />
                    )}
                    {isRunning ? (
                        <View style={[shared.row, styles.progress]}>
                            <Progress
                                label={`Saving ${Math.min(batch.done + 1, batch.total)} of ${batch.total}`}
                            />
                            <PillButton label="Stop" onPress={actions.batch.stop} />
                        </View>
                    ) : (
                        <>
                            <SavesLeft edits={costs} />
                            {batch && !costs.length ? (
                                <PillButton label="Finish" onPress={navigation.goBack} />
                            ) : (
                                <PillButton
                                    label="Blur all faces & save all"
                                    disabled={!costs.length}
                                    onPress={() => actions.batch.run(showPaywall)}
                                />
                            )}
                        </>
                    )}
                </View>
            }
        >
            <ScrollView contentContainerStyle={[shared.column, styles.list]}>
                {photos.map((photo, index) => (
                    <QueueRow
                        key={photo.id}
                        photo={photo}
                        number={index + 1}
                        isInView={isFocused}
                        onOpen={open}
                    />
                ))}
            </ScrollView>
        </Page>
    );
}

const styles = StyleSheet.create({
    clear: { paddingHorizontal: 8 },
    clearLabel: { color: palette.white },
    list: { padding: 10, gap: 8 },
    footer: { padding: 10, gap: 8 },
    progress: { justifyContent: 'space-between' },
});
