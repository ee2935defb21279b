import { StyleSheet, View } from 'react-native';
import { shared } from '../../styles/theme';
import ToolButton from './ToolButton';

export default function Toolbar({ editor, history, isReady, canFinish, onDone }) {
    const { mode, isStyling } = editor;
    return (
        <View style={[shared.readable, styles.bar]}>
            <ToolButton
                label="Faces"
                icon="users"
                isOn={mode === 'faces' && !isStyling}
                disabled={!isReady}
                onPress={() => editor.setMode('faces')}
            />
            <ToolButton
                label="Brush"
                icon="edit-2"
                isOn={mode === 'brush' && !isStyling}
                disabled={!isReady}
                onPress={() => editor.setMode('brush')}
            />
            <ToolButton
                label="Style"
                icon="sliders"
                isOn={isStyling}
                disabled={!isReady}
                onPress={() => editor.setStyling(!isStyling)}
            />
            <ToolButton
                label="Undo"
                icon="corner-up-left"
                disabled={!history.undoStack.length}
                onPress={editor.undo}
            />
            <ToolButton
                label="Redo"
                icon="corner-up-right"
                disabled={!history.redoStack.length}
                onPress={editor.redo}
            />
            <ToolButton label="Done" icon="check" isMain disabled={!canFinish} onPress={onDone} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 2, padding: 6 },
});
