import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useActions, useApp } from '../../state/AppContext';
import { awaitsSave, batchCosts } from '../../state/photos/createBatch';
import { isSaved, isUnreadable } from '../../state/photos/photo';
import { shared } from '../../styles/theme';
import AccessBanner from '../AccessBanner';
import PillButton from '../PillButton';
import SavesLeft from '../plan/SavesLeft';
import Progress from '../Progress';
import ScrollArea from '../ScrollArea';
import BatchSummary from './BatchSummary';

// The foot of the Batch Queue: the button that starts a run, the run's progress, and how it ended.
export default function BatchBar({ photos, onSaveAll, onFinish }) {
    const { batch } = useActions();
    const run = useApp((state) => state.batch);
    const isFocused = useIsFocused();

    if (run?.end === null) {
        return (
            <View style={[shared.column, shared.row, styles.bar, styles.progress]}>
                <Progress label={`Saving ${Math.min(run.done + 1, run.total)} of ${run.total}`} />
                <PillButton label="Stop" onPress={batch.stop} />
            </View>
        );
    }

    const isOver = run
        ? !photos.some(awaitsSave)
        : photos.every((photo) => isSaved(photo) || isUnreadable(photo));
    return (
        <View style={[shared.column, styles.bar]}>
            <ScrollArea style={styles.notes} contentContainerStyle={styles.spaced}>
                {run?.end === 'denied' && <AccessBanner need="save" onAllowed={batch.close} />}
                {run && run.end !== 'denied' && <BatchSummary photos={photos} end={run.end} />}
                {/* The costs are not worked out again for each change made in the Editor. */}
                <SavesLeft edits={isFocused ? batchCosts(photos) : []} />
            </ScrollArea>
            {isOver ? (
                <PillButton label="Finish" onPress={onFinish} />
            ) : (
                <PillButton label="Blur all faces & save all" onPress={onSaveAll} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { padding: 10, gap: 8 },
    notes: { maxHeight: 170 },
    spaced: { gap: 8 },
    progress: { justifyContent: 'space-between' },
});
