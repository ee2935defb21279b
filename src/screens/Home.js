import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AccessBanner from '../components/AccessBanner';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import HomeBackdrop from '../components/HomeBackdrop';
import IconButton from '../components/IconButton';
import PillButton from '../components/PillButton';
import SavesLeft from '../components/plan/SavesLeft';
import { useApp } from '../state/AppContext';
import { palette, shared } from '../styles/theme';
import plural from '../utilities/plural';
import { messageOf } from '../utilities/UserError';

export default function Home({ navigation, route }) {
    const { photos, actions } = useApp();
    const insets = useSafeAreaInsets();
    const [isPicking, setPicking] = useState(false);
    const [isDenied, setDenied] = useState(false);
    const problem = route.params?.problem;
    const unfinished = photos.filter((photo) => photo.status !== 'saved');

    useFocusEffect(
        useCallback(() => {
            actions.queue.tidy();
        }, [actions]),
    );

    const open = (ids) =>
        ids.length === 1
            ? navigation.navigate('Editor', { id: ids[0] })
            : navigation.navigate('BatchQueue');

    async function addPhotos() {
        setPicking(true);
        navigation.setParams({ problem: undefined });
        try {
            const result = await actions.intake.pick();
            setDenied(result.isDenied);
            if (result.ids.length) {
                open(result.ids);
            }
        } catch (error) {
            navigation.setParams({ problem: messageOf(error, "Couldn't open the photo picker") });
        }
        setPicking(false);
    }

    return (
        <View style={shared.fill}>
            <HomeBackdrop />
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
            <ScrollView
                style={styles.lower}
                contentContainerStyle={[
                    shared.column,
                    styles.actions,
                    { paddingBottom: insets.bottom + 24 },
                ]}
            >
                {problem && <Banner message={problem} />}
                {isDenied && <AccessBanner need="pick" onAllowed={() => setDenied(false)} />}
                <AppText style={styles.centre}>Hide faces. Photos stay on this device.</AppText>
                <PillButton
                    label="Add photos"
                    icon="plus"
                    disabled={isPicking}
                    onPress={addPhotos}
                    style={styles.add}
                />
                {unfinished.length > 0 && (
                    <PillButton
                        kind="outline"
                        label={`Resume ${plural(unfinished.length, 'unfinished photo')}`}
                        onPress={() =>
                            open(photos.length === 1 && photos[0].isSingle ? [photos[0].id] : [])
                        }
                    />
                )}
                <SavesLeft />
            </ScrollView>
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
    brand: { height: '42%' },
    mark: { width: '100%', height: '80%', marginTop: -16, marginBottom: -36 },
    name: { color: palette.white, fontSize: 34 },
    lower: { flex: 1, marginTop: 56 },
    actions: { flexGrow: 1, justifyContent: 'center', maxWidth: 420 },
    centre: { textAlign: 'center' },
    add: { minHeight: 56, borderRadius: 28 },
    settings: { position: 'absolute', right: 6 },
});
