import { useCallback, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { shared } from '../../../styles/theme';
import FaceThumb, { THUMB_LIST } from '../../FaceThumb';
import IconButton from '../../IconButton';
import PanelButton from './PanelButton';

// Every face in order, with buttons that step through them and wrap around. It follows the face that
// was switched or selected last, and offers to select that one.
export default function FaceStrip({ editor, source }) {
    const { edit, currentId, selectedId, dispatch } = editor;
    const { faces } = edit;
    const list = useRef(null);
    const goTo = useCallback(({ id }) => dispatch({ type: 'goTo', id }), [dispatch]);
    const current = faces.findIndex((face) => face.id === currentId);

    const showCurrent = useCallback(() => {
        if (current >= 0) {
            // Gliding there would draw every thumbnail on the way.
            list.current.scrollToIndex({ index: current, viewPosition: 0.5, animated: false });
        }
    }, [current]);
    useEffect(showCurrent, [showCurrent]);

    return (
        <>
            <IconButton
                label="Previous face"
                icon="chevron-left"
                onPress={() => goTo(faces.at(Math.max(0, current) - 1))}
            />
            <FlatList
                {...THUMB_LIST}
                ref={list}
                data={faces}
                onLayout={showCurrent}
                style={shared.fill}
                renderItem={({ item, index }) => (
                    <FaceThumb
                        face={item}
                        number={index + 1}
                        source={source}
                        isCurrent={index === current}
                        isSelected={item.id === selectedId}
                        onChoose={goTo}
                    />
                )}
            />
            {current >= 0 && !selectedId && (
                <PanelButton
                    label="Adjust"
                    icon="move"
                    onPress={() => goTo(faces[current])}
                    style={styles.adjust}
                />
            )}
            <IconButton
                label="Next face"
                icon="chevron-right"
                onPress={() => goTo(faces[(current + 1) % faces.length])}
            />
        </>
    );
}

const styles = StyleSheet.create({
    adjust: { flexGrow: 0, flexShrink: 0 },
});
