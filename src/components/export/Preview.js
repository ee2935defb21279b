import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { palette, shared } from '../../styles/theme';
import { messageOf } from '../../utilities/UserError';
import Banner from '../Banner';
import usePicture from '../usePicture';

const LONGEST = 1600;

// The picture that will be saved, without outlines. It can be pinched for a closer look.
export default function Preview({ photo }) {
    const { uri, error } = usePicture(photo, LONGEST);
    const [room, setRoom] = useState(null);

    return (
        <View
            style={[shared.centred, styles.room]}
            onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
        >
            {error && <Banner message={messageOf(error, "Couldn't draw the preview")} />}
            {!error && !uri && (
                <ActivityIndicator aria-label="Drawing the preview" color={palette.white} />
            )}
            {uri && room?.height > 0 && (
                <View style={StyleSheet.absoluteFill}>
                    <ResumableZoom>
                        <Image
                            accessible
                            role="img"
                            aria-label="Preview"
                            source={{ uri }}
                            style={fitContainer(photo.width / photo.height, room)}
                        />
                    </ResumableZoom>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    room: { flex: 1, minHeight: '45%', overflow: 'hidden', backgroundColor: palette.charcoal },
});
