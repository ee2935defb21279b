// Reads the browser's networks from the packages that publish them, each as [description, weights].
const { readFileSync } = require('node:fs');
const { join } = require('node:path');

const read = (file) => readFileSync(join(__dirname, '../node_modules/@vladmandic', file));

const readGraph = (name) => [
    JSON.parse(read(`human-models/models/${name}.json`)),
    read(`human-models/models/${name}.bin`),
];

const SSD = 'face-api/model/ssd_mobilenetv1_model';
// The layers that src/api/detector/ssd.js runs, which are a third of the file.
const SSD_LAYERS = /^MobilenetV1\/Conv2d_(\d|10|11)_|BoxPredictor_0\/\w+Predictor/;

const byteCountOf = ({ shape, quantization }) =>
    shape.reduce((count, length) => count * length, quantization ? 1 : 4);

function readSsd() {
    const [{ weights }] = JSON.parse(read(`${SSD}-weights_manifest.json`));
    const file = read(`${SSD}.bin`);
    let end = 0;
    const used = weights
        .map((spec) => ({ spec, bytes: file.subarray(end, (end += byteCountOf(spec))) }))
        .filter(({ spec }) => SSD_LAYERS.test(spec.name));
    return [used.map(({ spec }) => spec), Buffer.concat(used.map(({ bytes }) => bytes))];
}

module.exports = {
    faceboxes: () => readGraph('faceboxes'),
    blazeface: () => readGraph('facemesh-detection-full'),
    ssd: readSsd,
};
