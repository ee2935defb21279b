import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The screen's usable height in points. Enlarged text makes it as good as shorter.
export default function useRoom() {
    const { height, fontScale } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    return (height - top - bottom) / fontScale;
}
