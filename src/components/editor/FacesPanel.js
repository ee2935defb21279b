import { StyleSheet } from 'react-native';
import AppText from '../AppText';
import PillButton from '../PillButton';
import FaceStrip from './FaceStrip';
import Panel from './Panel';

export default function FacesPanel({ editor, camera, source, isSearching }) {
    const { edit } = editor;
    const hasFaces = edit.faces.length > 0;
    const all = (label, enabled) => (
        <PillButton
            kind="plain"
            label={label}
            maxScale={1.2}
            disabled={!hasFaces}
            onPress={() => editor.setAllFaces(enabled)}
        />
    );

    return (
        <Panel
            edit={edit}
            controls={
                <>
                    {all('All on', true)}
                    {all('All off', false)}
                </>
            }
        >
            {hasFaces && source ? (
                <FaceStrip
                    faces={edit.faces}
                    source={source}
                    selectedId={editor.selected?.id}
                    onChoose={(face) => {
                        editor.select(face.id);
                        camera.focus(face.bounds);
                    }}
                />
            ) : (
                <AppText variant="small" maxFontSizeMultiplier={1.4} style={styles.empty}>
                    {isSearching
                        ? 'Each face will be listed here.'
                        : 'Anything can be hidden by hand with the brush.'}
                </AppText>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    empty: { flex: 1, paddingHorizontal: 12, textAlign: 'center' },
});
