// Builds the three release bundles, which catches imports that only a browser accepts and
// syntax that Hermes does not. Then it checks what they hold.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { noticesFor } from './notices.js';

const OUT = 'dist-check';

// Hermes ships no compiler for Arm Linux.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

const options = `--source-maps --output-dir ${OUT} ${hasCompiler ? '' : '--no-bytecode'}`;
execSync(`npx expo export ${options}`, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
});

const packageOf = (source) => source.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1];

for (const [platform, build] of Object.entries({ ios: 'phone', android: 'phone', web: 'web' })) {
    const folder = join(OUT, '_expo/static/js', platform);
    const maps = readdirSync(folder).filter((name) => name.endsWith('.map'));
    const sources = maps.flatMap((name) => JSON.parse(readFileSync(join(folder, name))).sources);
    const packages = [...new Set(sources.map(packageOf))].filter(Boolean);
    const credited = noticesFor(build).notices.map(({ name }) => name);
    const uncredited = packages.filter((name) => !credited.includes(name));
    assert.ok(packages.includes('react'));
    assert.deepEqual(uncredited, [], `No notice for ${uncredited} in the ${platform} bundle`);

    if (build === 'phone') {
        const own = sources.filter((source) => !packageOf(source));
        const stray = own.filter((source) => /\.(web|worker)\.js$|testStore/.test(source));
        assert.deepEqual(stray, [], `The ${platform} bundle holds ${stray}`);
        assert.equal(maps[0].endsWith('.hbc.map'), hasCompiler);
    }
    console.log(`The ${platform} bundle holds ${packages.length} packages, each with a notice.`);
}
