import { useEffect } from 'react';
import Workspace from '../components/editor/Workspace';
import Page from '../components/Page';
import { useApp } from '../state/AppContext';

export default function Editor({ navigation, route }) {
    const { id, fromQueue } = route.params;
    const { photos, actions } = useApp();
    const photo = photos.find((each) => each.id === id);
    const problem = photo?.step === 'unreadable' && photo.errorMessage;

    // A photo that cannot be read hands its message to the screen that opened it.
    useEffect(() => {
        if (problem && fromQueue) {
            navigation.goBack();
        } else if (problem) {
            navigation.popTo('Home', { problem });
            actions.queue.remove((each) => each.id === id);
        }
    }, [problem, fromQueue, id, navigation, actions]);

    if (!photo || problem) {
        return <Page title="Editor" />;
    }
    return (
        <Workspace
            key={id}
            photo={photo}
            fromQueue={fromQueue}
            onDone={() => navigation.navigate('Export', { id, fromQueue })}
        />
    );
}
