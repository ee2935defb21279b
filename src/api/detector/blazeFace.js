// MediaPipe's full-range BlazeFace network. It learnt from other photos than
// FaceBoxes did, so it makes other mistakes, and it places the eyes and the mouth.
import { loadGraphModelSync } from '@tensorflow/tfjs-converter';
import * as tf from '@tensorflow/tfjs-core';
import { centreOfCell, frameOf, readOutputs, toInput } from './tensors';

const nodeNamed = (name) => `StatefulPartitionedCall/model/${name}`;

const INPUT = 'input';
const OUTPUTS = ['d2sp_classifier_face_4', 'd2sp_regressor_face_4'].map((name) =>
    nodeNamed(`${name}/${name}`),
);
// The sizes that the graph enlarges its coarse layers to, as fractions of its input's.
const LAYER_SIZES = [
    [nodeNamed('up_sampling2d/mul'), 1 / 16],
    [nodeNamed('up_sampling2d_1/mul'), 1 / 8],
    [nodeNamed('up_sampling2d_2/mul'), 1 / 4],
];
// Each cell has one anchor, with a box and six points.
const CELL = 4;
const CODES_A_CELL = 16;
// The network halves its input five times.
const COARSEST_CELL = 32;
// The network's box is a square from the brows to the chin. This is the whole face, in its sides.
const WHOLE_FACE = { w: 1.1, h: 1.4, rise: 0.1 };
// Things that are no face score up to about this much, so confidence is counted from there.
const BACKGROUND_SCORE = 0.15;

// The published graph takes 192 px only. A close-up needs a quarter of that area, so the input's
// size is set free, and `runBlazeFace` supplies the sizes that follow from it.
export function loadBlazeFace(graph, weights) {
    delete graph.modelTopology.node.find(({ name }) => name === INPUT).attr.shape;
    return loadGraphModelSync([graph, weights]);
}

function runNetwork(model, image, frame) {
    const sizes = LAYER_SIZES.map(([name, share]) => [
        name,
        tf.tensor1d([frame.height * share, frame.width * share], 'int32'),
    ]);
    return model.execute({ [INPUT]: toInput(image, frame), ...Object.fromEntries(sizes) }, OUTPUTS);
}

function decodeBox(anchor, codes) {
    const [across, down, side, , eyeX, eyeY, otherEyeX, otherEyeY, , , mouthX, mouthY] = codes;
    // The line between the eyes and the line from them to the mouth, which is all that a profile has.
    const angle = Math.atan2(
        otherEyeY - eyeY + ((eyeX + otherEyeX) / 2 - mouthX),
        otherEyeX - eyeX + (mouthY - (eyeY + otherEyeY) / 2),
    );
    const [cos, sin] = [side * Math.cos(angle), side * Math.sin(angle)];
    const w = Math.hypot(WHOLE_FACE.w * cos, WHOLE_FACE.h * sin);
    const h = Math.hypot(WHOLE_FACE.w * sin, WHOLE_FACE.h * cos);
    const x = anchor.x + across + WHOLE_FACE.rise * sin - w / 2;
    const y = anchor.y + down - WHOLE_FACE.rise * cos - h / 2;
    return { x, y, w, h, angle };
}

// Every anchor that may hold a face. `image` is RGBA, as ImageData is.
export default function runBlazeFace(model, image) {
    const frame = frameOf(image, COARSEST_CELL);
    const [logits, codes] = readOutputs(() => runNetwork(model, image, frame));

    const boxes = [];
    logits.forEach((logit, cell) => {
        const score = 1 / (1 + Math.exp(-logit));
        if (score > BACKGROUND_SCORE) {
            const anchor = centreOfCell(cell, CELL, frame);
            const box = decodeBox(anchor, codes.subarray(CODES_A_CELL * cell));
            boxes.push({ ...box, confidence: score - BACKGROUND_SCORE });
        }
    });
    return boxes;
}
