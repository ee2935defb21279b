import FaceStrip from './FaceStrip';
import Panel from './Panel';
import PanelButton from './PanelButton';
import PanelHint from './PanelHint';
import SelectionRow from './SelectionRow';

export default function FacesPanel({ editor, source, isReady, isSearching }) {
    const { edit, mode, selected, dispatch } = editor;
    const hasFaces = edit.faces.length > 0;
    const isAdding = mode === 'addFaces';

    const commands = (
        <>
            <PanelButton
                label="All on"
                icon="eye-off"
                disabled={!hasFaces}
                onPress={() => dispatch({ type: 'setAllFaces', enabled: true })}
            />
            <PanelButton
                label="All off"
                icon="eye"
                disabled={!hasFaces}
                onPress={() => dispatch({ type: 'setAllFaces', enabled: false })}
            />
            <PanelButton
                label="Add face"
                icon="user-plus"
                isOn={isAdding}
                disabled={!isReady}
                onPress={() =>
                    dispatch(
                        isAdding
                            ? { type: 'setMode', mode: 'faces' }
                            : { type: 'startAddingFaces' },
                    )
                }
            />
            <PanelButton
                label="Check for missed faces"
                icon="search"
                disabled={!isReady || isSearching}
                onPress={() => dispatch({ type: 'setMode', mode: 'check' })}
            />
        </>
    );
    const nobody = (
        <PanelHint>
            {isSearching
                ? 'Each face will be listed here.'
                : 'Tap a face to hide it, or hide anything with Brush.'}
        </PanelHint>
    );

    return (
        <Panel
            top={selected ? <SelectionRow editor={editor} /> : commands}
            bottom={hasFaces && isReady ? <FaceStrip editor={editor} source={source} /> : nobody}
        />
    );
}
