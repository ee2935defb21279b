// Doubles for the native modules that hold no photos.
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/ActionSheetIOS/ActionSheetIOS', () => ({
    __esModule: true,
    default: { showActionSheetWithOptions: jest.fn() },
}));
jest.mock('expo-haptics', () => ({
    ImpactFeedbackStyle: { Light: 'light' },
    impactAsync: jest.fn(async () => {}),
}));

// A phone's CPU surface is premultiplied (JsiSkSurfaceFactory.h), as the browser twin's is.
// The one that Skia's Jest set-up offers is not.
beforeAll(() => {
    const { Skia } = require('@shopify/react-native-skia');
    Skia.Surface.Make = require('../../../src/api/graphics.web').default.makeSurface;
});
