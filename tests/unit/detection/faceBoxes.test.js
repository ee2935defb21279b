import * as tf from '@tensorflow/tfjs-core';
import { maxBy } from 'lodash';
import runFaceBoxes from '../../../src/api/detector/faceBoxes';
import { centreOf, distance } from '../../../src/editing/geometry';
import { loadFaceBoxes } from '../../support/networks';
import { decode, sampleAt } from '../../support/photos';

// The three sizes reach each kind of anchor.
test.each([
    [384, 256],
    [512, 384],
    [1024, 768],
])('at %i by %i its boxes agree with the published graph', async (width, height) => {
    const model = await loadFaceBoxes();
    const image = await decode(await sampleAt(4, width, height));
    const rgb = Int32Array.from(image.data).filter((_, index) => index % 4 !== 3);
    const input = tf.tensor4d(rgb, [1, height, width, 3], 'int32');
    const [corners, scores] = await model.executeAsync(input, ['boxes', 'scores']);
    const published = corners.arraySync()[0].filter((_, at) => scores.dataSync()[at] > 0.7);
    expect(published.length).toBeGreaterThan(1);

    const tensors = tf.memory().numTensors;
    const boxes = runFaceBoxes(model, image);
    expect(tf.memory().numTensors).toBe(tensors);

    for (const [top, left, bottom, right] of published) {
        const centre = { x: ((left + right) / 2) * width, y: ((top + bottom) / 2) * height };
        const near = boxes.filter((box) => distance(centreOf(box), centre) < box.w / 2);
        const best = maxBy(near, 'confidence');
        expect(distance(centreOf(best), centre)).toBeLessThan(0.5);
        expect(best.w / ((right - left) * width)).toBeCloseTo(1.2, 2);
        expect(best.h / ((bottom - top) * height)).toBeCloseTo(1.2, 2);
    }
});
