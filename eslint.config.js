const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only from those listed for it (docs/architecture.md).
const MAY_IMPORT = {
    screens: ['components', 'state', 'editing', 'plans', 'styles', 'utilities'],
    components: ['state', 'photo', 'editing', 'plans', 'api', 'styles', 'utilities'],
    state: ['photo', 'editing', 'plans', 'api', 'utilities'],
    photo: ['editing', 'api', 'utilities'],
    editing: ['utilities'],
    plans: ['utilities'],
    api: ['utilities'],
    styles: [],
    utilities: [],
};

const zones = Object.entries(MAY_IMPORT).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed].map((name) => `./${name}`),
}));

module.exports = defineConfig([
    { ignores: ['dist/', 'dist-*/', 'generated/', 'ios/', 'android/', '.expo/', 'test-results/'] },
    expo,
    { rules: { 'import/no-restricted-paths': ['error', { zones }] } },
    {
        files: ['src/**'],
        ignores: ['src/api/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                { name: 'react-native', importNames: ['Platform'], message: 'Fork in src/api.' },
            ],
        },
    },
    {
        files: ['src/{photo,editing,plans}/**'],
        rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
    },
    {
        files: ['tests/**', 'bench/**', 'scripts/**', 'plugins/**', '*.config.js'],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
    },
]);
