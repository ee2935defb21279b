import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { faceCount } from '../../editing/wording';
import { palette, shared } from '../../styles/theme';
import AppText from '../AppText';
import CoveredFaceNote from '../CoveredFaceNote';
import Icon from '../Icon';
import Touchable from '../Touchable';
import VisibleFaces from './VisibleFaces';

// Who is hidden and who is not, with ways back into the Editor. `children` go under the count.
export default function EditSummary({ photo, children }) {
    const { edit } = photo;
    const navigation = useNavigation();
    const askEditor = useCallback(
        (request) => navigation.popTo('Editor', { request }, { merge: true }),
        [navigation],
    );

    return (
        <>
            <View style={shared.row}>
                <View style={shared.fill}>
                    <AppText variant="bold" style={styles.count}>
                        {faceCount(edit)}
                    </AppText>
                    <View style={styles.facts}>{children}</View>
                </View>
                <Touchable
                    aria-label="Check for missed faces"
                    onPress={() => askEditor({ type: 'setMode', mode: 'check' })}
                    style={[shared.row, styles.check]}
                >
                    <Icon name="search" size={18} color={palette.deepRaspberry} />
                    <AppText variant="bold" maxFontSizeMultiplier={1.3} style={styles.checkLabel}>
                        Check for missed faces
                    </AppText>
                </Touchable>
            </View>
            {edit.faces.some((face) => !face.enabled) && (
                <VisibleFaces photo={photo} dispatch={askEditor} />
            )}
            <CoveredFaceNote edit={edit} dispatch={askEditor} />
        </>
    );
}

const styles = StyleSheet.create({
    facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
    count: { fontSize: 15 },
    check: {
        gap: 6,
        maxWidth: 132,
        paddingHorizontal: 10,
        borderRadius: 22,
        backgroundColor: palette.offWhite,
    },
    checkLabel: { flexShrink: 1, color: palette.deepRaspberry, fontSize: 13 },
});
