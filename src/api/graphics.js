import { Skia } from '@shopify/react-native-skia';

export default {
    // A transparent, premultiplied CPU surface, or null when there is no memory for it.
    // GPU surfaces are no use here: they end at 8,192 px.
    makeSurface(width, height) {
        'worklet';
        return Skia.Surface.Make(width, height);
    },
};
