import { useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { shared } from '../../styles/theme';
import AppText from '../AppText';
import FaceThumb, { THUMB_LIST } from '../FaceThumb';
import useSource from '../useSource';

// The faces that the saved file will show. A tap on one returns to it in the Editor.
export default function VisibleFaces({ photo, dispatch }) {
    const { faces } = photo.edit;
    const { source } = useSource(photo);
    const goTo = useCallback(({ id }) => dispatch({ type: 'goTo', id }), [dispatch]);

    return (
        <View style={[shared.row, styles.row]}>
            <AppText variant="small" maxFontSizeMultiplier={1.3}>
                Will show
            </AppText>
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
