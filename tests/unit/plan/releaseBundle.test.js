// Holds metro.config.js to leaving the test controls out. The built browser app is searched for
// them in tests/browser/plan/purchase.spec.js.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const RESOLVE = `
    const [dev, platform, ...names] = JSON.parse(process.argv[1]);
    const context = { dev, resolveRequest: () => ({ type: 'sourceFile' }) };
    const { resolveRequest } = require('./metro.config').resolver;
    console.log(JSON.stringify(names.map((name) => resolveRequest(context, name, platform).type)));`;

const imports = readdirSync('src', { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.includes('testStore'))
    .flatMap((file) => [...readFileSync(`src/${file}`, 'utf8').matchAll(/'(\..*testStore.*)'/g)])
    .map(([, name]) => name);

test.each([
    ['an iOS release', false, 'ios', 'empty'],
    ['an Android release', false, 'android', 'empty'],
    ['a development build', true, 'ios', 'sourceFile'],
])('in %s, each import of a test control resolves as it should', (_, dev, platform, type) => {
    const request = JSON.stringify([dev, platform, ...imports]);
    const env = { ...process.env, TEST_STORE: '' };
    const types = JSON.parse(execFileSync(process.execPath, ['-e', RESOLVE, request], { env }));
    expect(new Set(types)).toEqual(new Set([type]));
});
