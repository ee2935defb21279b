// The FaceBoxes network: pixels in, scored boxes out. Only its convolutions run in TensorFlow.js.
// The rest of the published graph pads, scales and decodes every anchor, which takes twice as
// long again, and it stops at 200 faces.
import * as tf from '@tensorflow/tfjs-core';

const INPUT = 'standardize_input/sub';
const FIRST_LAYER = 'conv1/batch_norm/FusedBatchNorm';
const FIRST_POOL = 'pool1/MaxPool';
const GRID = 128;
// Empty background scores up to about this much.
const BACKGROUND_SCORE = 0.25;
// The network's boxes are tight, and leave out masks, foreheads and the noses of profiles.
const GROWTH = 1.15;
const CENTRE_VARIANCE = 0.1;
const SIZE_VARIANCE = 0.2;

const square = (size, steps) => steps.flatMap((x) => steps.map((y) => ({ size, x, y })));

// Each head scores the same anchors in every cell of a grid `stride` pixels wide.
const HEADS = [
    {
        stride: 32,
        anchors: [...square(32, [4, 12, 20, 28]), ...square(64, [0, 32]), ...square(128, [16])],
    },
    { stride: 64, anchors: square(256, [32]) },
    { stride: 128, anchors: square(512, [64]) },
];

const OUTPUTS = HEADS.flatMap((_, head) => [
    `prediction_layers/class_predictor_${head}/BiasAdd`,
    `prediction_layers/box_encoding_predictor_${head}/BiasAdd`,
]);

const LEVELS = Float32Array.from({ length: 256 }, (_, level) => level / 127.5 - 1);

// Shared by every pass, so that a batch leaves little for the garbage collector.
let room = new Float32Array(0);

// RGB from -1 to 1, on black up to the next multiple of the grid.
function toInput({ data, width, height }, frame) {
    const length = frame.width * frame.height * 3;
    room = room.length < length ? new Float32Array(length) : room;
    const values = room.subarray(0, length).fill(-1);
    for (let y = 0; y < height; y++) {
        let to = y * frame.width * 3;
        for (let from = y * width * 4, end = from + width * 4; from < end; from += 4) {
            values[to++] = LEVELS[data[from]];
            values[to++] = LEVELS[data[from + 1]];
            values[to++] = LEVELS[data[from + 2]];
        }
    }
    return tf.tensor4d(values, [1, frame.height, frame.width, 3]);
}

// The graph joins its first layer to that layer's negative, then pools. Pooling first gives the
// same values, and leaves a quarter as much to join.
function runNetwork(model, input) {
    const first = model.execute({ [INPUT]: input }, FIRST_LAYER);
    const pooled = [first, tf.neg(first)].map((half) => tf.maxPool(half, 3, 2, 'same'));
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
// The power is tuned: a score of 0.57 alone makes a face.
const confidenceOf = (score) => ((score - BACKGROUND_SCORE) / (1 - BACKGROUND_SCORE)) ** 0.8;

function decodeHead({ stride, anchors }, logits, codes, frame) {
    const columns = frame.width / stride;
    const boxes = [];
    for (let index = 0; index < logits.length / 2; index++) {
        const score = 1 / (1 + Math.exp(logits[2 * index] - logits[2 * index + 1]));
        if (score > BACKGROUND_SCORE) {
            const cell = Math.floor(index / anchors.length);
            const anchor = anchors[index % anchors.length];
            const centreX = (cell % columns) * stride + anchor.x;
            const centreY = Math.floor(cell / columns) * stride + anchor.y;
            const [down, across, taller, wider] = codes.subarray(4 * index, 4 * index + 4);
            const [x, w] = decodeSpan(centreX, anchor.size, frame.width, across, wider);
            const [y, h] = decodeSpan(centreY, anchor.size, frame.height, down, taller);
            boxes.push({ x, y, w, h, confidence: confidenceOf(score) });
        }
    }
    return boxes;
}

// Every anchor that may hold a face, so several to a face. `image` is RGBA, as ImageData is.
export default function findBoxes(model, image) {
    const frame = {
        width: Math.ceil(image.width / GRID) * GRID,
        height: Math.ceil(image.height / GRID) * GRID,
    };
    const tensors = tf.tidy(() => runNetwork(model, toInput(image, frame)));
    const outputs = tensors.map((tensor) => tensor.dataSync());
    tf.dispose(tensors);
    return HEADS.flatMap((head, index) =>
        decodeHead(head, outputs[2 * index], outputs[2 * index + 1], frame),
    );
}
