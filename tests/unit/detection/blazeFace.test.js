import * as tf from '@tensorflow/tfjs-core';
import { maxBy } from 'lodash';
import runBlazeFace, { loadBlazeFace } from '../../../src/api/detector/blazeFace';
import { readNetwork } from '../../support/networks';
import { decode } from '../../support/photos';
import { inFace, portraits } from '../../support/portraits';

// In its own photo the head leans by about this many degrees.
const OWN_TILT = -10;

test.each([
    [96, 96, 0],
    [200, 130, 35],
    [130, 200, -35],
])(
    'at %i by %i it boxes a head tilted by %i°, and measures the tilt',
    async (width, height, degrees) => {
        const model = loadBlazeFace(...(await readNetwork('blazeface')));
        const head = { x: width - 48, y: height - 48, size: 36, degrees };
        const { bytes, features } = await portraits(width, height, [head]);
        const image = await decode(bytes);

        const tensors = tf.memory().numTensors;
        const best = maxBy(runBlazeFace(model, image), 'confidence');
        expect(tf.memory().numTensors).toBe(tensors);
        expect(
            features[0].filter((point) => inFace({ bounds: best, angle: 0 }, point)),
        ).toHaveLength(4);
        expect(Math.abs((best.angle * 180) / Math.PI - OWN_TILT - degrees)).toBeLessThan(15);
    },
);
