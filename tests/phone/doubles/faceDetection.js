// A double for ML Kit's native module. It finds faces in the pixels that it is handed, and answers
// as the wrapper's Kotlin and Swift do: `frame.size.x`, no confidence, nothing under 100 px.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { memoize } from 'lodash';
import { callMlKit } from './sharedThread';

const SMALLEST_FACE = 100;

// The network stands in for ML Kit's own. Shrinking the image keeps it quick.
const ZOOMS = [0.07, 0.14, 0.28, 0.5];
const LEAST_CONFIDENCE = 0.9;

let options;
let behaviour;
let held = [];
let failsToStart = false;
let scanSpy;

const showsWholePhoto = ({ name, rect }, { zoom, angle, width, height }) =>
    name.includes('preview') &&
    angle === 0 &&
    Math.abs(rect.w * zoom - width) <= 1 &&
    Math.abs(rect.h * zoom - height) <= 1;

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
    // padding. They are reported for an upright pass over the whole photo. The other passes find
    // nothing, and are skipped to keep the tests of screens quick.
    answer(boxes) {
        const detector = require('../../../src/api/detector').default;
        scanSpy?.mockRestore();
        const { scan } = detector;
        scanSpy = jest.spyOn(detector, 'scan');
        scanSpy.mockImplementation(async (copy, pass) =>
            showsWholePhoto(copy, pass) ? scan(copy, pass) : [],
        );
        behaviour = async (_, { width, height }) =>
            boxes.map(({ x, y, w, h, degrees }) => ({
                x: x * width,
                y: y * height,
                w: w * width,
                h: h * height,
                degrees,
            }));
    },

    // The next call of initialize rejects.
    failToStart() {
        failsToStart = true;
    },

    restore() {
        failsToStart = false;
        behaviour = undefined;
        scanSpy?.mockRestore();
    },
};

async function findFaces(bytes, { width, height }, minFaceSize) {
    const sharp = require('sharp');
    const findBoxes = require('../../../src/api/detector/faceBoxes').default;
    const mergeBoxes = require('../../../src/photo/detection/mergeBoxes').default;
    const model = await require('../../support/networks').loadFaceBoxes();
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
    return mergeBoxes(boxes).filter(
        ({ w, h, confidence }) =>
            confidence >= LEAST_CONFIDENCE &&
            Math.max(w, h) >= Math.max(SMALLEST_FACE, minFaceSize * width),
    );
}

// Tests open the same photos again and again.
const recallFaces = memoize(
    findFaces,
    (bytes, _, minFaceSize) => createHash('sha1').update(bytes).digest('hex') + minFaceSize,
);

async function detectFaces(uri) {
    if (!options) {
        throw new Error('Face Detector not initialized');
    }
    const bytes = readFileSync(fileURLToPath(uri));
    const { width, height } = await require('sharp')(bytes).metadata();
    mlKit.passes.push({ uri, width, height });
    const find = () => recallFaces(bytes, { width, height }, options.minFaceSize);
    const boxes = await (behaviour ? behaviour(find, { width, height }) : find());
    const faces = boxes.map(({ x, y, w, h, degrees = 0 }) => ({
        frame: {
            origin: { x: Math.round(x), y: Math.round(y) },
            size: { x: Math.round(w), y: Math.round(h) },
        },
        headEulerAngleZ: -degrees,
        landmarks: [],
        contours: [],
    }));
    return { faces, imagePath: uri };
}

const mockModule = {
    async initialize(given) {
        if (failsToStart) {
            failsToStart = false;
            throw new Error('ML Kit did not start');
        }
        options = { performanceMode: 'fast', minFaceSize: 0.1, ...given };
    },

    detectFaces: (uri) => callMlKit(() => detectFaces(uri)),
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
