import { StyleSheet, View } from 'react-native';
import { palette, shared } from '../../styles/theme';
import AppText from '../AppText';
import Choice from '../Choice';
import IconButton from '../IconButton';
import StepSlider from '../StepSlider';
import Panel from './Panel';

const THINNEST = 8;
const WIDEST = 60;

export default function BrushPanel({ editor }) {
    const { brush, brushWidth, setBrush, setBrushWidth } = editor;
    return (
        <Panel
            edit={editor.edit}
            controls={
                <View role="radiogroup" aria-label="Shape" style={styles.shapes}>
                    <Choice
                        label="Rectangle"
                        icon="square"
                        isChosen={brush === 'rect'}
                        onPress={() => setBrush('rect')}
                    />
                    <Choice
                        label="Stroke"
                        icon="edit-3"
                        isChosen={brush === 'stroke'}
                        onPress={() => setBrush('stroke')}
                    />
                </View>
            }
        >
            {brush === 'stroke' ? (
                <>
                    <View aria-hidden style={[shared.centred, styles.sample]}>
                        <View style={[styles.tip, { width: brushWidth, height: brushWidth }]} />
                    </View>
                    <StepSlider
                        label="Stroke width"
                        value={brushWidth}
                        min={THINNEST}
                        max={WIDEST}
                        step={4}
                        onSlide={setBrushWidth}
                        onChange={setBrushWidth}
                    />
                </>
            ) : (
                <AppText variant="small" maxFontSizeMultiplier={1.4} style={styles.hint}>
                    {editor.selected
                        ? 'Drag it or its handles. Tap elsewhere when done.'
                        : 'Drag a box over anything, or tap to drop one.'}
                </AppText>
            )}
            <IconButton
                label="Add region"
                icon="plus-circle"
                color={palette.deepRaspberry}
                onPress={editor.addInView}
                style={styles.add}
            />
        </Panel>
    );
}

const styles = StyleSheet.create({
    shapes: { flexDirection: 'row', gap: 4 },
    // The brush's tip, at the size that it paints on screen.
    sample: { width: WIDEST, marginHorizontal: 10 },
    tip: { borderRadius: WIDEST, backgroundColor: palette.charcoal },
    hint: { flex: 1, paddingLeft: 12 },
    add: { marginHorizontal: 6 },
});
