const COMPILED = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    '@?expo',
    '@shopify/react-native-skia',
    '@infinitered',
    'exifreader',
    'image-dimensions',
    'nanoid',
    'standard-navigation',
];

const project = (platform, folders) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: folders.map((folder) => `<rootDir>/tests/${folder}/**/*.test.js`),
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [`node_modules/(?!${COMPILED.join('|')})`],
    setupFiles: [
        '@shopify/react-native-skia/jestSetup.js',
        'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/phone/setup.js'],
});

// tests/unit holds logic that knows no platform, so it runs once.
module.exports = {
    testTimeout: 60000,
    projects: [project('ios', ['unit', 'phone']), project('android', ['phone'])],
};
