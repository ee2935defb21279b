import { StyleSheet, View } from 'react-native';
import { shared } from '../../../styles/theme';
import ToolButton from './ToolButton';

export default function Toolbar({ editor, isReady, canFinish, onDone }) {
    const { edit, mode, isStyling, dispatch } = editor;
    return (
        <View style={[shared.readable, styles.bar]}>
            <ToolButton
                label="Faces"
                icon="users"
                isOn={mode !== 'brush' && !isStyling}
                disabled={!isReady}
                onPress={() => dispatch({ type: 'setMode', mode: 'faces' })}
            />
            <ToolButton
                label="Brush"
                icon="edit-2"
                isOn={mode === 'brush' && !isStyling}
                disabled={!isReady}
                onPress={() => dispatch({ type: 'setMode', mode: 'brush' })}
            />
            <ToolButton
                label="Style"
                icon="sliders"
                isOn={isStyling}
                disabled={!isReady}
                onPress={() => dispatch({ type: isStyling ? 'closeStyles' : 'openStyles' })}
            />
            <ToolButton
                label="Undo"
                icon="corner-up-left"
                disabled={!isReady || !edit.undoStack.length}
                onPress={() => dispatch({ type: 'undo' })}
            />
            <ToolButton
                label="Redo"
                icon="corner-up-right"
                disabled={!isReady || !edit.redoStack.length}
                onPress={() => dispatch({ type: 'redo' })}
            />
            <ToolButton label="Done" icon="check" isMain disabled={!canFinish} onPress={onDone} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 2, padding: 6 },
});
