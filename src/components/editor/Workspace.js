import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isZoomed } from '../../editing/viewport';
import { useApp } from '../../state/AppContext';
import { isPrepared } from '../../state/photos/status';
import { palette } from '../../styles/theme';
import { messageOf } from '../../utilities/UserError';
import Banner from '../Banner';
import IconButton from '../IconButton';
import Page from '../Page';
import BrushPanel from './BrushPanel';
import FacesPanel from './FacesPanel';
import FirstLook from './FirstLook';
import Stage from './Stage';
import StageOverlay from './StageOverlay';
import StyleSheetPanel from './StyleSheetPanel';
import Toolbar from './Toolbar';
import useCamera from './useCamera';
import useEditor from './useEditor';
import useEditorKeys from './useEditorKeys';
import useLeaveGuard from './useLeaveGuard';
import useSearchNotices from './useSearchNotices';
import useSource from './useSource';

const NOT_DRAWN = "Couldn't draw this photo. Go back and open it again.";

// The Editor for one photo: header, zoomable photo, panel and toolbar.
export default function Workspace({ photo, fromQueue, onDone }) {
    const navigation = useNavigation();
    const { preparer } = useApp().actions;
    const { source, error: loadError } = useSource(photo);
    const [drawError, setDrawError] = useState(null);
    const camera = useCamera(photo);
    const editor = useEditor(photo, camera);

    useEditorKeys(editor, camera);
    useLeaveGuard(photo, fromQueue, onDone);
    useSearchNotices(photo);
    useEffect(() => {
        preparer.favour(photo.id);
    }, [preparer, photo.id]);

    const error = loadError ?? drawError;
    const isShown = Boolean(source && camera.stage && !error);
    const isSearching = !isPrepared(photo);

    let panel = (
        <FacesPanel editor={editor} camera={camera} source={source} isSearching={isSearching} />
    );
    if (editor.isStyling) {
        panel = <StyleSheetPanel editor={editor} />;
    } else if (editor.mode === 'brush') {
        panel = <BrushPanel editor={editor} />;
    }

    return (
        <Page
            title="Editor"
            onBack={navigation.goBack}
            action={
                isShown &&
                isZoomed(camera.view, camera.stage) && (
                    <IconButton
                        label="Fit to screen"
                        icon="minimize"
                        color={palette.white}
                        onPress={camera.fit}
                    />
                )
            }
            footer={
                <Toolbar
                    editor={editor}
                    history={photo.edit}
                    isReady={isShown}
                    canFinish={isShown && !isSearching}
                    onDone={onDone}
                />
            }
        >
            <View style={styles.stage}>
                {!isShown && !error && <FirstLook photo={photo} />}
                {photo.preview && (
                    <View
                        testID="stage-room"
                        style={StyleSheet.absoluteFill}
                        onLayout={camera.onLayout}
                    >
                        {isShown && (
                            <Stage
                                photo={photo}
                                source={source}
                                camera={camera}
                                editor={editor}
                                onError={setDrawError}
                            />
                        )}
                    </View>
                )}
                <StageOverlay photo={photo} editor={editor} camera={camera} />
            </View>
            {error && <Banner message={messageOf(error, NOT_DRAWN)} />}
            {photo.step === 'undetected' && (
                <Banner
                    message="The search for faces failed."
                    actionLabel="Retry"
                    onAction={() => preparer.retry(photo.id)}
                />
            )}
            {photo.downscaled && <Banner tone="info" message="This photo was reduced to 50 MP." />}
            {panel}
        </Page>
    );
}

const styles = StyleSheet.create({
    stage: { flex: 1, backgroundColor: palette.charcoal },
});
