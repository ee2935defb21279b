import range from 'lodash/range';
import { useCallback, useMemo } from 'react';
import { FlatList, Image, PixelRatio, StyleSheet, View } from 'react-native';
import { coversOf } from '../../editing/covers';
import { intersect, rectOf } from '../../editing/geometry';
import renderDetail from '../../photo/drawing/renderDetail';
import { shared } from '../../styles/theme';
import useRendered from '../useRendered';
import PreviewStatus from './PreviewStatus';

// Each section decodes the whole photo, so they are long: this many times the photo's short side.
const SECTION_RATIO = 3;

function sectionsOf({ width, height }) {
    const length = SECTION_RATIO * Math.min(width, height);
    return range(0, Math.max(width, height), length).map((start) => {
        const corner = width > height ? { x: start, y: 0 } : { x: 0, y: start };
        return intersect({ ...corner, w: length, h: length }, rectOf({ width, height }));
    });
}

function Section({ photo, rect, scale }) {
    const { edit, sourceUri, mimeType, preview, width, height } = photo;
    // In steps of a half, so that a small change of the room draws nothing again.
    const sharpness = Math.min(1, 2 ** Math.ceil(Math.log2(scale * PixelRatio.get())));

    const render = useCallback(() => {
        const files = { sourceUri, mimeType, preview, width, height };
        return renderDetail(files, coversOf(edit), rect, sharpness);
    }, [edit, sourceUri, mimeType, preview, width, height, rect, sharpness]);
    const { uri, error } = useRendered(render);

    return (
        <View style={[shared.centred, { width: rect.w * scale, height: rect.h * scale }]}>
            {uri ? (
                <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />
            ) : (
                <PreviewStatus error={error} />
            )}
        </View>
    );
}

// A long photo with its short side filling the room. It scrolls, and is drawn as it comes into view.
export default function LongPreview({ photo, room }) {
    const { width, height } = photo;
    const sections = useMemo(() => sectionsOf({ width, height }), [width, height]);
    const scale = width > height ? room.height / height : room.width / width;

    return (
        <FlatList
            role="img"
            aria-label="Preview"
            tabIndex={0}
            horizontal={width > height}
            data={sections}
            initialNumToRender={1}
            windowSize={3}
            persistentScrollbar
            style={StyleSheet.absoluteFill}
            renderItem={({ item }) => <Section photo={photo} rect={item} scale={scale} />}
        />
    );
}
