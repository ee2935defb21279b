import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { faceCount } from '../../editing/wording';
import { useActions } from '../../state/AppContext';
import { hasSearchFailed, isPrepared } from '../../state/photos/photo';
import { palette } from '../../styles/theme';
import { messageOf } from '../../utilities/UserError';
import Banner from '../Banner';
import Page from '../Page';
import useReported from '../useReported';
import useSource from '../useSource';
import HeaderButtons from './HeaderButtons';
import useCamera from './hooks/useCamera';
import useEditor from './hooks/useEditor';
import useEditorKeys from './hooks/useEditorKeys';
import useSearchNotices from './hooks/useSearchNotices';
import BrushPanel from './panels/BrushPanel';
import CheckPanel from './panels/CheckPanel';
import FacesPanel from './panels/FacesPanel';
import StyleSheetPanel from './panels/StyleSheetPanel';
import Toolbar from './panels/Toolbar';
import Placeholder from './stage/Placeholder';
import Stage from './stage/Stage';
import StageOverlay from './stage/StageOverlay';

const NOT_DRAWN = "Couldn't draw this photo. Go back and open it again.";

const PANELS = { faces: FacesPanel, addFaces: FacesPanel, check: CheckPanel, brush: BrushPanel };

// The Editor for one photo: header, zoomable photo, panel and toolbar.
export default function Workspace({ photo, onDone }) {
    const navigation = useNavigation();
    const { preparer } = useActions();
    const { source, error: loadError } = useSource(photo);
    const [drawError, setDrawError] = useState(null);
    const [showsOriginal, showOriginal] = useState(false);
    const camera = useCamera(photo);
    const editor = useEditor(photo, camera);
    const { dispatch } = editor;

    useEditorKeys(editor, camera);
    useSearchNotices(photo, dispatch);

    // Export can come back with an action for the Editor, such as going to a face.
    const { request } = useRoute().params;
    useEffect(() => {
        if (request) {
            dispatch(request);
        }
    }, [request, dispatch]);

    const error = loadError ?? drawError;
    useReported(error, 'drawing the photo');
    const isReady = Boolean(source && camera.stage && !error);
    const isSearching = !isPrepared(photo);
    const ModePanel = PANELS[editor.mode];

    return (
        <Page
            title="Editor"
            subtitle={faceCount(editor.edit)}
            onBack={navigation.goBack}
            action={isReady && <HeaderButtons camera={camera} onShowOriginal={showOriginal} />}
            footer={
                <Toolbar
                    editor={editor}
                    isReady={isReady}
                    canFinish={isReady && !isSearching}
                    onDone={onDone}
                />
            }
        >
            <View style={styles.stage}>
                {!isReady && !error && <Placeholder photo={photo} />}
                {photo.preview && (
                    <View
                        testID="stage-room"
                        style={StyleSheet.absoluteFill}
                        onLayout={camera.onLayout}
                    >
                        {isReady && (
                            <Stage
                                photo={photo}
                                source={source}
                                camera={camera}
                                editor={editor}
                                showsOriginal={showsOriginal}
                                onError={setDrawError}
                            />
                        )}
                    </View>
                )}
                <StageOverlay
                    photo={photo}
                    editor={editor}
                    camera={camera}
                    showsOriginal={showsOriginal}
                />
            </View>
            {error && <Banner message={messageOf(error, NOT_DRAWN)} />}
            {hasSearchFailed(photo) && (
                <Banner
                    message="The search for faces failed."
                    actionLabel="Retry"
                    onAction={() => preparer.retry(photo.id)}
                />
            )}
            {photo.downscaled && <Banner tone="info" message="This photo was reduced to 50 MP." />}
            {editor.isStyling ? (
                <StyleSheetPanel editor={editor} size={camera.stage.photo} />
            ) : (
                <ModePanel {...{ editor, camera, source, isReady, isSearching }} />
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    stage: { flex: 1, backgroundColor: palette.charcoal },
});
