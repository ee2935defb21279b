import * as tf from '@tensorflow/tfjs-core';
import { maxBy } from 'lodash';
import runSsd, { loadSsd } from '../../../src/api/detector/ssd';
import { readNetwork } from '../../support/networks';
import { card, decode } from '../../support/photos';
import { inFace, portraits } from '../../support/portraits';

let model;
beforeAll(async () => (model = loadSsd(...(await readNetwork('ssd')))));

test.each([
    [112, 112, 26],
    [250, 130, 44],
    [170, 300, 90],
])('at %i by %i it boxes a face of %i px', async (width, height, size) => {
    const head = { x: width - 70, y: height - 70, size };
    const { bytes, features } = await portraits(width, height, [head]);
    const image = await decode(bytes);

    const tensors = tf.memory().numTensors;
    const best = maxBy(runSsd(model, image), 'confidence');
    expect(tf.memory().numTensors).toBe(tensors);
    expect(best.confidence).toBeGreaterThan(0.3);
    expect(features[0].filter((point) => inFace({ bounds: best, angle: 0 }, point))).toHaveLength(
        4,
    );
    expect(best.h / size).toBeGreaterThan(1);
    expect(best.h / size).toBeLessThan(1.6);
});

test('a picture without people has no box worth a look', async () => {
    const boxes = runSsd(model, await decode(await card(200, 150).png().toBuffer()));
    expect(boxes.filter(({ confidence }) => confidence >= 0.2)).toEqual([]);
});
