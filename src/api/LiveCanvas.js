import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

// Calls the worklet `draw(canvas)` on the UI thread whenever a shared value in `watch` changes.
export default function LiveCanvas({ draw, watch, style }) {
    const picture = useDerivedValue(() => {
        watch.forEach((value) => value.get());
        return createPicture(draw);
    });
    return (
        <Canvas colorSpace="srgb" style={style}>
            <Picture picture={picture} />
        </Canvas>
    );
}
