import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Page from '../components/Page';
import BatchBar from '../components/queue/BatchBar';
import QueueRow from '../components/queue/QueueRow';
import useQueueCommands from '../components/queue/useQueueCommands';
import Touchable from '../components/Touchable';
import { useActions, useApp } from '../state/AppContext';
import { palette, shared } from '../styles/theme';

export default function BatchQueue({ navigation }) {
    const { batch, notices } = useActions();
    const photos = useApp((state) => state.photos);
    const isRunning = useApp((state) => state.batch?.end === null);
    const isFocused = useIsFocused();
    const { open, retry, remove, clear, saveAll } = useQueueCommands();
    const isEmpty = photos.length === 0;

    // Leaving stops a run.
    useEffect(
        () =>
            navigation.addListener('beforeRemove', () => {
                if (isRunning) {
                    notices.toast('Saving stopped. Resume to save the rest.');
                }
                batch.close();
            }),
        [navigation, batch, notices, isRunning],
    );

    useEffect(() => {
        if (isEmpty && isFocused) {
            navigation.goBack();
        }
    }, [isEmpty, isFocused, navigation]);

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
            footer={<BatchBar photos={photos} onSaveAll={saveAll} onFinish={clear} />}
        >
            <ScrollView contentContainerStyle={[shared.column, styles.list]}>
                {photos.map((photo, index) => (
                    <QueueRow
                        key={photo.id}
                        photo={photo}
                        number={index + 1}
                        isInView={isFocused}
                        isLocked={isRunning}
                        onOpen={open}
                        onRetry={retry}
                        onRemove={remove}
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
});
