import { ActivityIndicator, Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { isImported, isPrepared, isUnreadable, statusOf } from '../../state/photos/photo';
import { palette, shared } from '../../styles/theme';
import Icon from '../Icon';
import usePicture from '../usePicture';

const TABLET_WIDTH = 600;

// The square shows only the middle of a picture, so the longer side needs more than a screen's 3.
const PIXELS_PER_POINT = 4;

// A queued photo as it would be saved. It shows no picture until the search has ended.
export default function Thumbnail({ photo, isInView }) {
    const side = useWindowDimensions().width < TABLET_WIDTH ? 72 : 160;
    const isWanted = isInView && isPrepared(photo) && isImported(photo);
    const { uri } = usePicture(photo, side * PIXELS_PER_POINT, isWanted);

    let content = <Icon name={isUnreadable(photo) ? 'file' : 'image'} color={palette.slate} />;
    if (uri) {
        content = <Image testID="thumbnail" source={{ uri }} style={StyleSheet.absoluteFill} />;
    } else if (statusOf(photo) === 'detecting') {
        content = <ActivityIndicator color={palette.raspberry} />;
    }
    return (
        <View style={[shared.centred, styles.thumbnail, { width: side, height: side }]}>
            {content}
        </View>
    );
}

const styles = StyleSheet.create({
    thumbnail: {
        overflow: 'hidden',
        borderRadius: 20,
        backgroundColor: palette.offWhite,
    },
});
