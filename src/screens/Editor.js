import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import Workspace from '../components/editor/Workspace';
import Page from '../components/Page';
import useLeaveGuard from '../components/useLeaveGuard';
import { useActions, useApp } from '../state/AppContext';
import { photoById } from '../state/photos/createQueue';
import { isUnreadable, reachExport } from '../state/photos/photo';

// Should the screen be given another photo, nothing of the first may carry over.
export default function Editor({ navigation, route }) {
    const { id, fromQueue } = route.params;
    return <PhotoEditor key={id} id={id} fromQueue={fromQueue} navigation={navigation} />;
}

function PhotoEditor({ id, fromQueue, navigation }) {
    const { queue, preparer } = useActions();
    const photo = useApp(photoById(id));
    const problem = photo && isUnreadable(photo) ? photo.errorMessage : null;

    const openExport = useLatestCallback(() => {
        queue.update(id, reachExport);
        navigation.navigate('Export', { id, fromQueue });
    });

    useLeaveGuard(id, { fromQueue, onSave: openExport });

    useEffect(() => {
        preparer.favour(id);
    }, [preparer, id]);

    // A photo that cannot be read hands its message to the screen that opened it.
    useEffect(() => {
        if (problem && fromQueue) {
            navigation.popTo('BatchQueue');
        } else if (problem) {
            navigation.popTo('Home', { problem });
        }
    }, [problem, fromQueue, navigation]);

    if (!photo || problem) {
        return <Page title="Editor" />;
    }
    return <Workspace photo={photo} onDone={openExport} />;
}
