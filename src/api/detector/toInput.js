import { tensor4d } from '@tensorflow/tfjs-core';

const VALUE_OF_BYTE = Float32Array.from({ length: 256 }, (_, byte) => byte / 127.5 - 1);

// Both networks halve their input five times.
const GRID = 32;

export const frameOf = ({ width, height }) => ({
    width: Math.ceil(width / GRID) * GRID,
    height: Math.ceil(height / GRID) * GRID,
});

// Shared by every pass, so that a search leaves little for the garbage collector.
let buffer = new Float32Array(0);

// An RGBA image as both networks take it: RGB from -1 to 1, on black up to the size of `frame`.
export default function toInput({ data, width, height }, frame) {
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
