import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { registerRootComponent } from 'expo';

export default {
    async start(loadApp) {
        await LoadSkiaWeb({ locateFile: (file) => `runtime/${file}` });
        registerRootComponent(loadApp());
    },
};
