import { readdirSync, readFileSync } from 'node:fs';
import { dependencies, devDependencies } from '../../package.json';

const read = (path) => readFileSync(path, 'utf8');
const versions = { ...dependencies, ...devDependencies };

const source = readdirSync('src', { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => read(`src/${file}`))
    .concat(read('App.js'))
    .join('\n');

// The packages in the first column of that page's tables.
const listed = read('docs/libraries.md')
    .match(/^\|[^|]+/gm)
    .flatMap((cell) => cell.match(/[^`]+(?=`(,| +$))/g) ?? []);

test('a library that is patched, or imported by an inner path, is in docs/libraries.md', () => {
    const patched = readdirSync('patches').map((name) =>
        name.match(/^(@[^+]+\+)?[^+]+/)[0].replace('+', '/'),
    );
    const reachedInto = [...source.matchAll(/'((?:@[\w-]+\/)?[\w-]+)\/(?:build|dist|lib|src)\//g)];
    expect(listed).toEqual(
        expect.arrayContaining([...patched, ...reachedInto.map(([, name]) => name)]),
    );
});

test('each library in docs/libraries.md is pinned to one version', () => {
    expect(listed.filter((name) => !/^\d+\.\d+\.\d+$/.test(versions[name]))).toEqual([]);
});

test('every dependency is imported, configured or a peer, but for the development client', () => {
    const names = Object.keys(dependencies);
    const peers = names.flatMap((name) =>
        Object.keys(JSON.parse(read(`node_modules/${name}/package.json`)).peerDependencies ?? {}),
    );
    const isUsed = (name) =>
        new RegExp(`'${name}['/]`).test(source) ||
        read('app.json').includes(`"${name}"`) ||
        peers.includes(name) ||
        name === 'expo-dev-client';
    expect(names.filter((name) => !isUsed(name))).toEqual([]);
});
