// Builds the browser app: Expo's bundle, the workers, and every file that they load.
import { execSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';
import { build } from 'esbuild';
import NETWORKS from './networks.js';

const { values } = parseArgs({
    options: { out: { type: 'string', default: 'dist' }, 'test-store': { type: 'boolean' } },
});

const SERVED_FILES = [
    'canvaskit-wasm/bin/full/canvaskit.wasm',
    'libheif-js/libheif-wasm/libheif.wasm',
    '@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm.wasm',
    '@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm-simd.wasm',
];

execSync(`npx expo export --platform web --output-dir "${values.out}"`, {
    stdio: 'inherit',
    env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        TEST_STORE: values['test-store'] ? '1' : '',
    },
});

// Expo's addresses start at the site's root. Relative ones work from any folder.
const bundles = join(values.out, '_expo/static/js/web');
const pages = [
    join(values.out, 'index.html'),
    ...readdirSync(bundles).map((name) => join(bundles, name)),
];
for (const file of pages) {
    writeFileSync(
        file,
        readFileSync(file, 'utf8').replace(/"\/(?=_expo\/|assets\/|favicon)/g, '"./'),
    );
}

await build({
    entryPoints: ['src/api/**/*.worker.js'],
    entryNames: '[name]',
    outdir: join(values.out, 'runtime'),
    bundle: true,
    minify: true,
    external: ['fs', 'path', 'crypto', 'os', 'worker_threads', 'perf_hooks'],
});

for (const file of SERVED_FILES) {
    cpSync(join('node_modules', file), join(values.out, 'runtime', basename(file)));
}

for (const [name, read] of Object.entries(NETWORKS)) {
    const [description, weights] = read();
    writeFileSync(join(values.out, 'runtime', `${name}.json`), JSON.stringify(description));
    writeFileSync(join(values.out, 'runtime', `${name}.bin`), weights);
}
