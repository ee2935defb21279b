import { StyleSheet, View } from 'react-native';
import { STYLE_NAMES } from '../../../editing/styles';
import Choice from '../../Choice';
import CoveredFaceNote from '../../CoveredFaceNote';
import Panel from './Panel';
import PanelButton from './PanelButton';
import PanelHint from './PanelHint';
import SelectionRow from './SelectionRow';
import StrokeWidth from './StrokeWidth';

const TOOLS = [
    { tool: 'rect', label: 'Rectangle', icon: 'square' },
    { tool: 'ellipse', label: 'Oval', icon: 'circle' },
    { tool: 'stroke', label: 'Stroke', icon: 'edit-3' },
];

export default function BrushPanel({ editor, isReady }) {
    const { edit, selected, dispatch } = editor;

    const tools = (
        <>
            <View role="radiogroup" aria-label="Shape" style={styles.tools}>
                {TOOLS.map(({ tool, label, icon }) => (
                    <Choice
                        key={tool}
                        label={label}
                        icon={icon}
                        isChosen={tool === editor.tool}
                        onPress={() => dispatch({ type: 'chooseTool', tool })}
                    />
                ))}
            </View>
            <PanelButton
                label="Add region"
                icon="plus-circle"
                disabled={!isReady}
                onPress={() => dispatch({ type: 'addRegionInView' })}
                style={styles.aside}
            />
        </>
    );

    const help = (
        <CoveredFaceNote edit={edit} dispatch={dispatch}>
            <PanelHint>
                {edit.regions.length
                    ? 'Tap a cover to change it.'
                    : 'Tap or drag to hide anything.'}{' '}
                Two fingers move the photo.
            </PanelHint>
            {!edit.brushStyle && (
                <PanelButton
                    label="Check for missed faces"
                    icon="search"
                    disabled={!isReady}
                    onPress={() => dispatch({ type: 'setMode', mode: 'check' })}
                    style={styles.aside}
                />
            )}
        </CoveredFaceNote>
    );

    const options = (
        <>
            {editor.tool === 'stroke' ? <StrokeWidth editor={editor} /> : help}
            {edit.brushStyle && (
                <PanelButton
                    label={`Stop using ${STYLE_NAMES[edit.brushStyle.type]}`}
                    icon="x-circle"
                    onPress={() => dispatch({ type: 'setBrushStyle', style: null })}
                    style={styles.aside}
                />
            )}
        </>
    );

    return <Panel top={tools} bottom={selected ? <SelectionRow editor={editor} /> : options} />;
}

const styles = StyleSheet.create({
    tools: { flex: 1, flexDirection: 'row', gap: 4, paddingTop: 4, paddingLeft: 2 },
    aside: { flexGrow: 0, flexShrink: 0, width: 100 },
});
