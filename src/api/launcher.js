import { registerRootComponent } from 'expo';

export default {
    start(loadApp) {
        registerRootComponent(loadApp());
    },
};
