// What goes into the browser's networks, and what comes out. Each network divides its input into a
// grid of square cells, and scores every cell.
import { dispose, tensor4d, tidy } from '@tensorflow/tfjs-core';

const VALUE_OF_BYTE = Float32Array.from({ length: 256 }, (_, byte) => byte / 127.5 - 1);

// The size of a network's input for an image: the next multiples of `step`.
export const frameOf = ({ width, height }, step) => ({
    width: Math.ceil(width / step) * step,
    height: Math.ceil(height / step) * step,
});

// Cells are counted row by row.
export function centreOfCell(index, side, frame) {
    const columns = frame.width / side;
    return { x: ((index % columns) + 0.5) * side, y: (Math.floor(index / columns) + 0.5) * side };
}

// Shared by every pass, so that a search leaves little for the garbage collector.
let buffer = new Float32Array(0);

// An RGBA image as the networks take it: RGB from -1 to 1, on black up to the size of `frame`.
export function toInput({ data, width, height }, frame) {
    const length = frame.width * frame.height * 3;
    buffer = buffer.length < length ? new Float32Array(length) : buffer;
    const values = buffer.subarray(0, length).fill(-1);
    for (let y = 0; y < height; y++) {
        let to = y * frame.width * 3;
        for (let from = y * width * 4, end = from + width * 4; from < end; from += 4) {
            values[to++] = VALUE_OF_BYTE[data[from]];
            values[to++] = VALUE_OF_BYTE[data[from + 1]];
            values[to++] = VALUE_OF_BYTE[data[from + 2]];
        }
    }
    return tensor4d(values, [1, frame.height, frame.width, 3]);
}

// The values of the tensors that `run` returns. No tensor is left behind.
export function readOutputs(run) {
    const tensors = tidy(run);
    const values = tensors.map((tensor) => tensor.dataSync());
    dispose(tensors);
    return values;
}
