import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import feedback from '../../../api/feedback';
import checkParts from '../../../editing/checkParts';
import { palette, shared } from '../../../styles/theme';
import AppText from '../../AppText';
import IconButton from '../../IconButton';
import PillButton from '../../PillButton';
import Panel, { MAX_TEXT_SCALE } from './Panel';
import PanelHint from './PanelHint';
import SelectionRow from './SelectionRow';

// Walks the photo part by part, for the user to look for faces that still show.
export default function CheckPanel({ editor, camera }) {
    const { edit, selected, checkPart, dispatch } = editor;
    const { stage, move } = camera;

    // Only the search's own boxes count, so the parts stay as they are while faces are corrected.
    const [found] = useState(() =>
        [...edit.faces, ...edit.dismissed].flatMap((face) => face.foundAt ?? []),
    );
    const parts = useMemo(() => checkParts(found, stage), [found, stage]);
    const part = Math.min(checkPart, parts.length);
    const progress = `Part ${part} of ${parts.length}`;
    const goToPart = (next) => dispatch({ type: 'goToPart', part: next });
    const finish = () => dispatch({ type: 'endCheck' });

    useEffect(() => {
        move({ type: 'show', to: parts[part - 1] });
        feedback.announce(progress);
    }, [move, parts, part, progress]);

    const help = (
        <>
            <PanelHint>Tap any face that should not show.</PanelHint>
            <IconButton label="Close" icon="x" onPress={finish} />
        </>
    );
    const steps = (
        <View style={[shared.row, styles.steps]}>
            <IconButton
                label="Previous part"
                icon="chevron-left"
                disabled={part === 1}
                onPress={() => goToPart(part - 1)}
            />
            <View
                accessible
                role="progressbar"
                aria-label={progress}
                aria-valuemin={0}
                aria-valuemax={parts.length}
                aria-valuenow={part}
                style={styles.progress}
            >
                <AppText variant="bold" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.count}>
                    {progress}
                </AppText>
                <View style={styles.track}>
                    <View style={[styles.done, { width: `${(100 * part) / parts.length}%` }]} />
                </View>
            </View>
            <PillButton
                label={part < parts.length ? 'Next part' : 'Finish'}
                maxScale={MAX_TEXT_SCALE}
                onPress={part < parts.length ? () => goToPart(part + 1) : finish}
                style={styles.next}
            />
        </View>
    );

    return <Panel top={selected ? <SelectionRow editor={editor} /> : help} bottom={steps} />;
}

const styles = StyleSheet.create({
    steps: { flex: 1, paddingRight: 6 },
    progress: { flex: 1, gap: 4 },
    count: { fontSize: 14 },
    track: { height: 6, borderRadius: 3, backgroundColor: palette.grey },
    done: { height: 6, borderRadius: 3, backgroundColor: palette.raspberry },
    next: { minWidth: 112 },
});
