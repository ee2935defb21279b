// A double for ML Kit's native module. It finds faces in the pixels that it is handed, and answers
// as the wrapper's Kotlin and Swift do: `frame.size.x`, no confidence, nothing under 100 px.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { memoize } from 'lodash';

const SMALLEST_FACE = 100;

// The network stands in for ML Kit's own. Shrinking the image keeps it quick.
const ZOOMS = [0.1, 0.25, 0.5];

let options;
let behaviour;
let held = [];
let failsToStart = false;

// What tests steer and read. Everything returns to normal after each test.
export const mlKit = {
    // One { uri, width, height } for each call of detectFaces.
    passes: [],
    get options() {
        return options;
    },

    // Calls never answer, not even after `restore`.
    hang() {
        behaviour = () => new Promise((_, reject) => held.push({ reject }));
    },

    // Calls reject, after `after` more good ones.
    fail({ after = 0 } = {}) {
        const last = mlKit.passes.length + after;
        behaviour = (find) =>
            mlKit.passes.length > last ? Promise.reject(new Error('ML Kit failed')) : find();
    },

    // Calls wait until the returned function is called.
    hold() {
        const before = behaviour;
        const gate = new Promise((resolve) => held.push({ resolve }));
        const { resolve } = held.at(-1);
        behaviour = (find, size) => gate.then(() => (before ? before(find, size) : find()));
        return () => {
            behaviour = before;
            resolve();
        };
    },

    // Every photo holds these faces: { x, y, w, h } as fractions of its width and height, before
    // padding. They are reported for the pass over the whole photo, and its tiles hold none.
    answer(boxes) {
        const scan = jest.spyOn(require('../../../src/api/detector').default, 'scan');
        behaviour = async (_, { width, height }) => {
            const [preview, { area, turns }] = scan.mock.lastCall;
            const whole = !turns && area.w === preview.width && area.h === preview.height;
            return (whole ? boxes : []).map(({ x, y, w, h }) => ({
                x: x * width,
                y: y * height,
                w: w * width,
                h: h * height,
            }));
        };
    },

    // The next call of initialize rejects.
    failToStart() {
        failsToStart = true;
    },

    restore() {
        failsToStart = false;
        behaviour = undefined;
    },
};

async function findFaces(bytes, { width, height }, minFaceSize) {
    const sharp = require('sharp');
    const findBoxes = require('../../../src/api/detector/faceBoxes').default;
    const mergeBoxes = require('../../../src/photo/detection/mergeBoxes').default;
    const model = await require('../../support/faceBoxesModel').loadFaceBoxes();
    const boxes = [];
    for (const zoom of ZOOMS) {
        const size = { width: Math.ceil(width * zoom), height: Math.ceil(height * zoom) };
        const data = await sharp(bytes)
            .resize({ ...size, fit: 'fill' })
            .ensureAlpha()
            .raw()
            .toBuffer();
        for (const { x, y, w, h, confidence } of findBoxes(model, { ...size, data })) {
            boxes.push({
                x: x / zoom,
                y: y / zoom,
                w: w / zoom,
                h: h / zoom,
                confidence,
                level: zoom,
            });
        }
    }
    return mergeBoxes(boxes, 0.89).filter(
        ({ w, h }) => Math.max(w, h) >= Math.max(SMALLEST_FACE, minFaceSize * width),
    );
}

// Tests open the same photos again and again.
const recallFaces = memoize(
    findFaces,
    (bytes, _, minFaceSize) => createHash('sha1').update(bytes).digest('hex') + minFaceSize,
);

const mockModule = {
    async initialize(given) {
        if (failsToStart) {
            failsToStart = false;
            throw new Error('ML Kit did not start');
        }
        options = { performanceMode: 'fast', minFaceSize: 0.1, ...given };
    },

    async detectFaces(uri) {
        if (!options) {
            throw new Error('Face Detector not initialized');
        }
        const bytes = readFileSync(fileURLToPath(uri));
        const { width, height } = await require('sharp')(bytes).metadata();
        mlKit.passes.push({ uri, width, height });
        const find = () => recallFaces(bytes, { width, height }, options.minFaceSize);
        const boxes = await (behaviour ? behaviour(find, { width, height }) : find());
        const faces = boxes.map(({ x, y, w, h }) => ({
            frame: {
                origin: { x: Math.round(x), y: Math.round(y) },
                size: { x: Math.round(w), y: Math.round(h) },
            },
            landmarks: [],
            contours: [],
        }));
        return { faces, imagePath: uri };
    },
};

jest.mock(
    '@infinitered/react-native-mlkit-face-detection/build/module/RNMLKitFaceDetectionModule',
    () => ({
        __esModule: true,
        get default() {
            return mockModule;
        },
    }),
);

afterEach(() => {
    held.forEach(({ resolve, reject }) => (resolve ? resolve() : reject(new Error('Test ended'))));
    held = [];
    mlKit.passes = [];
    mlKit.restore();
});
