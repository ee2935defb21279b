import { useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { shared } from '../../styles/theme';
import AppText from '../AppText';
import FaceThumb, { THUMB_LIST } from '../FaceThumb';
import useReported from '../useReported';
import useSource from '../useSource';
import PreviewStatus from './PreviewStatus';

// The faces that the saved file will show. A tap on one returns to it in the Editor.
export default function VisibleFaces({ photo, dispatch }) {
    const { faces } = photo.edit;
    const { source, error } = useSource(photo);
    useReported(error, 'drawing the visible faces');
    const goTo = useCallback(({ id }) => dispatch({ type: 'goTo', id }), [dispatch]);

    return (
        <View style={[shared.row, styles.row]}>
            <AppText variant="small" maxFontSizeMultiplier={1.3}>
                Will show
            </AppText>
            {error && <PreviewStatus error={error} />}
            {source && (
                <FlatList
                    {...THUMB_LIST}
                    data={faces.filter((face) => !face.enabled)}
                    style={shared.fill}
                    renderItem={({ item }) => (
                        <FaceThumb
                            face={item}
                            number={faces.indexOf(item) + 1}
                            source={source}
                            onChoose={goTo}
                        />
                    )}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 60 },
});
