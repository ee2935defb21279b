// The FaceBoxes network: pixels in, scored boxes out. Only the convolutions up to its first head
// run, which sees faces of 20 to 180 px. The search finds larger ones in smaller pictures. The rest
// of the published graph takes twice as long again, and stops at 200 faces.
import { loadGraphModelSync } from '@tensorflow/tfjs-converter';
import * as tf from '@tensorflow/tfjs-core';
import { centreOfCell, frameOf, readOutputs, toInput } from './tensors';

const INPUT = 'standardize_input/sub';
const FIRST_LAYER = 'conv1/batch_norm/FusedBatchNorm';
const FIRST_POOL = 'pool1/MaxPool';
const OUTPUTS = [
    'prediction_layers/class_predictor_0/BiasAdd',
    'prediction_layers/box_encoding_predictor_0/BiasAdd',
];
// Empty background scores up to about this much.
const BACKGROUND_SCORE = 0.25;
// The network's boxes are tight, and leave out masks, foreheads and the noses of profiles.
const GROWTH = 1.2;
// Its largest boxes are often hair or cloth. A real face of that size is seen by other levels too.
const LARGE_BOX = 140;
const LARGE_BOX_WEIGHT = 0.5;
const CENTRE_VARIANCE = 0.1;
const SIZE_VARIANCE = 0.2;

const square = (size, steps) => steps.flatMap((x) => steps.map((y) => ({ size, x, y })));

// The same anchors lie about the centre of every cell.
const CELL = 32;
const ANCHORS = [...square(32, [-12, -4, 4, 12]), ...square(64, [-16, 16]), ...square(128, [0])];

export const loadFaceBoxes = (graph, weights) => loadGraphModelSync([graph, weights]);

// The graph joins its first layer to that layer's negative, then pools. Pooling first gives the
// same values, and leaves a quarter as much to join.
function runNetwork(model, input) {
    const first = model.execute({ [INPUT]: input }, FIRST_LAYER);
    input.dispose();
    const pooled = [first, tf.neg(first)].map((half) => tf.maxPool(half, 3, 2, 'same'));
    first.dispose();
    return model.execute({ [FIRST_POOL]: tf.concat(pooled, 3) }, OUTPUTS);
}

// One axis of a box, as [start, length]. The network learnt from anchors clipped to its input.
function decodeSpan(centre, size, limit, shift, growth) {
    const start = Math.max(0, centre - size / 2);
    const span = Math.min(limit, centre + size / 2) - start;
    const length = GROWTH * span * Math.exp(growth * SIZE_VARIANCE);
    return [start + span * (0.5 + shift * CENTRE_VARIANCE) - length / 2, length];
}

// Counted from the background's score, so that many passes over nothing add up to nothing.
const confidenceOf = (score) => ((score - BACKGROUND_SCORE) / (1 - BACKGROUND_SCORE)) ** 0.8;

function decode(logits, codes, frame) {
    const boxes = [];
    for (let index = 0; index < logits.length / 2; index++) {
        const score = 1 / (1 + Math.exp(logits[2 * index] - logits[2 * index + 1]));
        if (score > BACKGROUND_SCORE) {
            const centre = centreOfCell(Math.floor(index / ANCHORS.length), CELL, frame);
            const anchor = ANCHORS[index % ANCHORS.length];
            const [centreX, centreY] = [centre.x + anchor.x, centre.y + anchor.y];
            const [down, across, taller, wider] = codes.subarray(4 * index, 4 * index + 4);
            const [x, w] = decodeSpan(centreX, anchor.size, frame.width, across, wider);
            const [y, h] = decodeSpan(centreY, anchor.size, frame.height, down, taller);
            const weight = Math.max(w, h) > LARGE_BOX ? LARGE_BOX_WEIGHT : 1;
            boxes.push({ x, y, w, h, angle: 0, confidence: weight * confidenceOf(score) });
        }
    }
    return boxes;
}

// Every anchor that may hold a face, so several to a face. `image` is RGBA, as ImageData is.
export default function runFaceBoxes(model, image) {
    const frame = frameOf(image, CELL);
    const [logits, codes] = readOutputs(() => runNetwork(model, toInput(image, frame)));
    return decode(logits, codes, frame);
}
