import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { isImported, isPrepared, isUnreadable, statusOf } from '../../state/photos/photo';
import { palette, shared } from '../../styles/theme';
import Icon from '../Icon';
import usePicture from '../usePicture';

const PIXELS = 240;

// A queued photo as it would be saved. It shows no picture until the search has ended.
export default function Thumbnail({ photo, isInView }) {
    const { uri } = usePicture(photo, PIXELS, isInView && isPrepared(photo) && isImported(photo));

    let content = <Icon name={isUnreadable(photo) ? 'file' : 'image'} color={palette.slate} />;
    if (uri) {
        content = <Image testID="thumbnail" source={{ uri }} style={StyleSheet.absoluteFill} />;
    } else if (statusOf(photo) === 'detecting') {
        content = <ActivityIndicator color={palette.raspberry} />;
    }
    return <View style={[shared.centred, styles.thumbnail]}>{content}</View>;
}

const styles = StyleSheet.create({
    thumbnail: {
        width: 72,
        height: 72,
        overflow: 'hidden',
        borderRadius: 20,
        backgroundColor: palette.offWhite,
    },
});
