import { StyleSheet, View } from 'react-native';
import { palette, shared } from '../../../styles/theme';
import StepSlider from '../../StepSlider';

const THINNEST = 8;
const WIDEST = 60;

// The slider, beside the brush's tip at the size that it paints on screen.
export default function StrokeWidth({ editor }) {
    const { brushWidth, dispatch } = editor;
    const setWidth = (width) => dispatch({ type: 'setBrushWidth', brushWidth: width });
    return (
        <View style={[shared.row, styles.row]}>
            <View aria-hidden style={[shared.centred, styles.sample]}>
                <View style={[styles.tip, { width: brushWidth, height: brushWidth }]} />
            </View>
            <StepSlider
                label="Stroke width"
                value={brushWidth}
                min={THINNEST}
                max={WIDEST}
                step={4}
                onSlide={setWidth}
                onChange={setWidth}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flex: 1, paddingRight: 12 },
    sample: { width: WIDEST },
    tip: { borderRadius: WIDEST, backgroundColor: palette.charcoal },
});
