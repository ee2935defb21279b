// The SSD MobileNet network. It takes ten times as long as FaceBoxes, but goes by the head and
// shoulders too, so it sees faces that are blurred, masked or turned away. It is published as bare
// weights. Only the layers up to its first head run, which sees faces of 16 to 100 px.
import * as tf from '@tensorflow/tfjs-core';
import range from 'lodash/range';
import { centreOfCell, frameOf, readOutputs, toInput } from './tensors';

const BLOCKS = range(1, 12);
const HALVING_BLOCKS = [2, 4, 6];
const NORM_EPSILON = 0.001;

// Each cell has these anchors, and each anchor three scores, of which the second is for a face.
const CELL = 16;
const ANCHORS = [
    { w: 51.2, h: 51.2 },
    { w: 144.8, h: 72.4 },
    { w: 72.4, h: 144.8 },
];
const CENTRE_VARIANCE = 0.1;
const SIZE_VARIANCE = 0.2;
// Its boxes are as tight as those of FaceBoxes, and grow as they do.
const GROWTH = 1.2;
// Empty background scores up to about this much, so confidence is counted from there.
const BACKGROUND_SCORE = 0.05;

// A block filters each channel and then mixes them. Its normalisation is folded into that filter.
function blockOf(weights, number) {
    const part = (name) => weights[`MobilenetV1/Conv2d_${number}_${name}`];
    const norm = (name) => part(`depthwise/BatchNorm/${name}`);
    const scale = tf.mul(norm('gamma'), tf.rsqrt(tf.add(norm('moving_variance'), NORM_EPSILON)));
    return {
        depthwise: {
            filter: tf.mul(part('depthwise/depthwise_weights'), tf.expandDims(scale, 1)),
            bias: tf.sub(norm('beta'), tf.mul(scale, norm('moving_mean'))),
            strides: HALVING_BLOCKS.includes(number) ? 2 : 1,
        },
        pointwise: mixerOf(weights, number),
    };
}

const mixerOf = (weights, number) => ({
    filter: weights[`MobilenetV1/Conv2d_${number}_pointwise/weights`],
    bias: weights[`MobilenetV1/Conv2d_${number}_pointwise/convolution_bn_offset`],
});

const headOf = (weights, name) => ({
    filter: weights[`Prediction/BoxPredictor_0/${name}/weights`],
    bias: weights[`Prediction/BoxPredictor_0/${name}/biases`],
    activation: 'linear',
});

export const loadSsd = (specs, bytes) =>
    tf.tidy(() => {
        const weights = tf.io.decodeWeights(bytes, specs);
        return {
            first: { ...mixerOf(weights, 0), strides: 2 },
            blocks: BLOCKS.map((number) => blockOf(weights, number)),
            heads: ['ClassPredictor', 'BoxEncodingPredictor'].map((name) => headOf(weights, name)),
        };
    });

const LAYER = { strides: 1, pad: 'same', activation: 'relu6' };

// Frees its input at once, since WebAssembly's memory never shrinks.
function runLayer(convolve, x, layer) {
    const result = convolve({ ...LAYER, ...layer, x });
    x.dispose();
    return result;
}

function runNetwork({ first, blocks, heads }, input) {
    let x = runLayer(tf.fused.conv2d, input, first);
    for (const { depthwise, pointwise } of blocks) {
        x = runLayer(tf.fused.depthwiseConv2d, x, depthwise);
        x = runLayer(tf.fused.conv2d, x, pointwise);
    }
    return heads.map((head) => tf.fused.conv2d({ ...LAYER, ...head, x }));
}

function decodeBox(centre, anchor, [down, across, taller, wider]) {
    const w = GROWTH * anchor.w * Math.exp(wider * SIZE_VARIANCE);
    const h = GROWTH * anchor.h * Math.exp(taller * SIZE_VARIANCE);
    const x = centre.x + across * CENTRE_VARIANCE * anchor.w - w / 2;
    const y = centre.y + down * CENTRE_VARIANCE * anchor.h - h / 2;
    return { x, y, w, h, angle: 0 };
}

// Every anchor that may hold a face. `image` is RGBA, as ImageData is.
export default function runSsd(model, image) {
    const frame = frameOf(image, CELL);
    const [logits, codes] = readOutputs(() => runNetwork(model, toInput(image, frame)));

    const boxes = [];
    for (let index = 0; index < logits.length / 3; index++) {
        const score = 1 / (1 + Math.exp(-logits[3 * index + 1]));
        if (score > BACKGROUND_SCORE) {
            const centre = centreOfCell(Math.floor(index / ANCHORS.length), CELL, frame);
            const anchor = ANCHORS[index % ANCHORS.length];
            const box = decodeBox(centre, anchor, codes.subarray(4 * index));
            boxes.push({ ...box, confidence: score - BACKGROUND_SCORE });
        }
    }
    return boxes;
}
