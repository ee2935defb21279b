import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AccessBanner from '../components/AccessBanner';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import HomeBackdrop from '../components/HomeBackdrop';
import IconButton from '../components/IconButton';
import PillButton from '../components/PillButton';
import PlanLine from '../components/plan/PlanLine';
import ScrollArea from '../components/ScrollArea';
import { useActions, useApp } from '../state/AppContext';
import { MAX_PHOTOS } from '../state/photos/createIntake';
import { isSaved, isUnreadable } from '../state/photos/photo';
import { palette, shared } from '../styles/theme';
import plural from '../utilities/plural';
import reportError from '../utilities/reportError';
import { messageOf } from '../utilities/UserError';

const QUEUE_FULL = `The queue holds ${MAX_PHOTOS} photos, which is its limit. Save or clear them first.`;

export default function Home({ navigation, route }) {
    const { queue, intake } = useActions();
    const queued = useApp(({ photos }) => photos.length);
    const unfinished = useApp(({ photos }) => photos.filter((photo) => !isSaved(photo)).length);
    const isFocused = useIsFocused();
    const insets = useSafeAreaInsets();
    // 'picking', and then the status that the pick ended with.
    const [pickStatus, setPickStatus] = useState(null);
    const problem = route.params?.problem;

    // A save that was under way may end after the return to Home, hence `unfinished`.
    useEffect(() => {
        if (isFocused) {
            queue.removeFinished();
        }
    }, [isFocused, unfinished, queue]);

    async function addPhotos() {
        setPickStatus('picking');
        navigation.setParams({ problem: undefined });
        try {
            const { status, ids } = await intake.pick({ evenIfDenied: pickStatus === 'denied' });
            setPickStatus(status);
            if (ids.length === 1) {
                navigation.navigate('Editor', { id: ids[0] });
            } else if (ids.length > 1) {
                navigation.navigate('BatchQueue');
            }
        } catch (error) {
            reportError(error, 'picking photos');
            setPickStatus(null);
            navigation.setParams({ problem: messageOf(error, "Couldn't open the photo picker") });
        }
    }

    function resume() {
        const [photo] = queue.all();
        navigation.setParams({ problem: undefined });
        if (queued === 1 && photo.isSingle && !isUnreadable(photo)) {
            navigation.navigate('Editor', { id: photo.id });
        } else {
            navigation.navigate('BatchQueue');
        }
    }

    return (
        <View style={styles.home}>
            <View style={[shared.centred, styles.brand, { paddingTop: insets.top }]}>
                <Image
                    aria-hidden
                    source={require('../../assets/icons/mark.png')}
                    resizeMode="contain"
                    style={styles.mark}
                />
                <AppText
                    role="heading"
                    variant="title"
                    maxFontSizeMultiplier={1.2}
                    style={styles.name}
                >
                    Face Blur
                </AppText>
            </View>
            <HomeBackdrop />
            <ScrollArea
                style={styles.lower}
                contentContainerStyle={[
                    shared.column,
                    styles.actions,
                    { paddingBottom: insets.bottom + 24 },
                ]}
            >
                {problem && <Banner message={problem} />}
                {pickStatus === 'full' && queued >= MAX_PHOTOS && <Banner message={QUEUE_FULL} />}
                {pickStatus === 'denied' && (
                    <AccessBanner need="pick" onAllowed={() => setPickStatus(null)} />
                )}
                <AppText style={styles.centre}>Hide faces. Photos stay on this device.</AppText>
                <PillButton
                    label="Add photos"
                    icon="plus"
                    disabled={pickStatus === 'picking'}
                    onPress={addPhotos}
                    style={styles.add}
                />
                {unfinished > 0 && (
                    <PillButton
                        kind="outline"
                        label={`Resume ${plural(unfinished, 'unfinished photo')}`}
                        disabled={pickStatus === 'picking'}
                        onPress={resume}
                    />
                )}
                <PlanLine />
            </ScrollArea>
            <IconButton
                label="Settings"
                icon="settings"
                color={palette.white}
                onPress={() => navigation.navigate('Settings')}
                style={[styles.settings, { top: insets.top + 4 }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    home: { flex: 1, backgroundColor: palette.white },
    // When room is short, the brand gives way before anything below it has to scroll.
    brand: { height: '44%', minHeight: '26%', flexShrink: 100, zIndex: 1 },
    mark: { width: '100%', height: '80%', marginTop: -16, marginBottom: -36 },
    name: { color: palette.white, fontSize: 34 },
    lower: { flexGrow: 1 },
    actions: { flexGrow: 1, justifyContent: 'center', maxWidth: 420 },
    centre: { textAlign: 'center' },
    add: { minHeight: 56, borderRadius: 28 },
    settings: { position: 'absolute', right: 6, zIndex: 1 },
});
