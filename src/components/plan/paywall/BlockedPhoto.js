import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { palette, shared } from '../../../styles/theme';
import usePicture from '../../usePicture';

const LONGEST = 640;

// The photo of a blocked save, as it will be saved, fitted whole into `room`: { width, height }.
export default function BlockedPhoto({ photo, room, style }) {
    const { uri, error } = usePicture(photo, LONGEST);
    const size = fitContainer(photo.width / photo.height, room);
    if (error) {
        return null;
    }
    return (
        <View style={[shared.centred, styles.frame, style]}>
            {uri ? (
                <Image
                    accessible
                    role="img"
                    aria-label="Your photo, as it will be saved"
                    source={{ uri }}
                    style={size}
                />
            ) : (
                <ActivityIndicator aria-hidden color={palette.slate} style={size} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { overflow: 'hidden', borderRadius: 10, backgroundColor: palette.offWhite },
});
