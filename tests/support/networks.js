// The browser's networks, loaded in Node.
const NETWORKS = require('../../scripts/networks');

let loading;

// Starts TensorFlow.js, and resolves with a network's description and weights as the build serves them.
async function readNetwork(name) {
    require('@tensorflow/tfjs-backend-wasm');
    await require('@tensorflow/tfjs-core').setBackend('wasm');
    const [description, weights] = NETWORKS[name]();
    return [description, new Uint8Array(weights).buffer];
}

const load = async () =>
    require('@tensorflow/tfjs-converter').loadGraphModelSync(await readNetwork('faceboxes'));

module.exports = { loadFaceBoxes: () => (loading ??= load()), readNetwork };
