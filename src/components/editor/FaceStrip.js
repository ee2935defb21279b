import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { shared } from '../../styles/theme';
import IconButton from '../IconButton';
import FaceThumb, { THUMB_PITCH } from './FaceThumb';

const layoutOf = (_, index) => ({ index, length: THUMB_PITCH, offset: THUMB_PITCH * index });

// Every face in order, with buttons that step through them and wrap around.
export default function FaceStrip({ faces, source, selectedId, onChoose }) {
    const list = useRef(null);
    const choose = useLatestCallback(onChoose);
    const index = faces.findIndex((face) => face.id === selectedId);

    useEffect(() => {
        if (index >= 0) {
            list.current.scrollToIndex({ index, viewPosition: 0.5 });
        }
    }, [index]);

    return (
        <>
            <IconButton
                label="Previous face"
                icon="chevron-left"
                onPress={() => choose(faces.at(Math.max(0, index) - 1))}
            />
            <FlatList
                ref={list}
                horizontal
                data={faces}
                extraData={selectedId}
                getItemLayout={layoutOf}
                initialNumToRender={6}
                windowSize={3}
                showsHorizontalScrollIndicator={false}
                style={shared.fill}
                renderItem={({ item }) => (
                    <FaceThumb
                        face={item}
                        source={source}
                        isSelected={item.id === selectedId}
                        onChoose={choose}
                    />
                )}
            />
            <IconButton
                label="Next face"
                icon="chevron-right"
                onPress={() => choose(faces[(index + 1) % faces.length])}
            />
        </>
    );
}
