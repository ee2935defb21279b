import { readdirSync, readFileSync } from 'node:fs';
import { createRef } from 'react';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { takeWorkletFaults } from './check';

// Worklets inside components are checked in every test that shows them.
test('every worklet that a file defines can cross to another thread', () => {
    require('../../../App');
    const files = readdirSync('src', { recursive: true })
        .filter((file) => /(?<!\.web|\.worker)\.js$/.test(file))
        .filter((file) => readFileSync(`src/${file}`, 'utf8').includes("'worklet'"));
    expect(files).not.toEqual([]);
    files.forEach((file) => require(`../../../src/${file}`));
    expect(takeWorkletFaults()).toEqual([]);
});

test('the check finds each kind of fault, and nothing else', () => {
    const plain = () => 1;
    const callback = () => 2;
    const shapes = { oval: { area: () => 3 } };
    const held = makeMutable({ since: new Date() });
    const ref = createRef();
    const margin = 4;
    const sizes = [1, 2];

    function faulty(kind, gap = margin) {
        'worklet';
        scheduleOnRN(callback, sizes.map(Math.abs));
        return [plain(), shapes[kind].area(), held.get(), ref.current, gap, later()];
    }

    function later() {
        'worklet';
        return margin;
    }

    expect(faulty).toHaveProperty('__workletHash');
    expect(takeWorkletFaults().map((fault) => fault.replace(/^.*? faulty\w* /, ''))).toEqual([
        'captures held.value.since, a Date, which cannot be copied',
        'captures later before it has its value',
        'uses plain, which is not a worklet',
        'uses shapes.oval.area, which is not a worklet',
        'uses the ref ref, of which it gets only a copy',
        'uses margin in a parameter, where captured names do not exist yet',
    ]);
});
