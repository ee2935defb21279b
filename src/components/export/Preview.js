import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { isLong } from '../../editing/viewport';
import { palette, shared } from '../../styles/theme';
import FadingHint from '../FadingHint';
import usePicture from '../usePicture';
import LongPreview from './LongPreview';
import PreviewStatus from './PreviewStatus';

const LONGEST = 1600;

function WholePreview({ photo, room }) {
    const { uri, error } = usePicture(photo, LONGEST);
    if (!uri || !room) {
        return <PreviewStatus error={error} />;
    }
    return (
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
    );
}

// The picture that will be saved, without outlines. It can be pinched, or scrolled if it is long.
export default function Preview({ photo }) {
    const [room, setRoom] = useState(null);
    return (
        <View
            style={[shared.centred, styles.room]}
            // A browser lays out a screen that lies under another at no size.
            onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoom(layout)}
        >
            {isLong(photo) ? (
                room && <LongPreview photo={photo} room={room} />
            ) : (
                <WholePreview photo={photo} room={room} />
            )}
            {isLong(photo) && (
                <View style={styles.hint}>
                    <FadingHint message="Scroll to see all of it" />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    hint: { position: 'absolute', bottom: 12, pointerEvents: 'none' },
    room: { flex: 1, minHeight: '40%', overflow: 'hidden', backgroundColor: palette.charcoal },
});
