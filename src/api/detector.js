// The native module itself: the wrapper's own class swallows errors.
import mlKit from '@infinitered/react-native-mlkit-face-detection/build/module/RNMLKitFaceDetectionModule';
import renderPass from './detector/renderPass';

// The default minimum, a tenth of the image's width, misses group photos.
const OPTIONS = { performanceMode: 'accurate', minFaceSize: 0.04 };

let initialised;
const filesInUse = new Set();

const initialise = () => (initialised ??= mlKit.initialize(OPTIONS));

function deleteFile(file) {
    filesInUse.delete(file);
    if (file.exists) {
        file.delete();
    }
}

// docs/detection.md explains each field.
const detector = {
    lanes: 1,
    maxZoom: 4,
    easyFace: 160,
    tile: { side: 2240, overlap: 320 },

    // ML Kit wants faces of 100 px, and does not see those that lie on their side. A picture turned
    // onto its corner takes twice the area, so those levels are smaller.
    levelsFor: () => [
        { size: 1400 },
        { size: 3500 },
        ...[90, 270, 180].map((degrees) => ({ size: 1400, degrees })),
        ...[45, 315, 135, 225].map((degrees) => ({ size: 1000, degrees })),
    ],
    finerLevels: [{ size: 9000 }],

    // If this fails, the search starts ML Kit again and reports the failure.
    async warmUp() {
        await initialise().catch(detector.reset);
    },

    // The wrapper has no call that closes ML Kit.
    rest() {},

    // The boxes in one pass over a copy, in that pass's own pixels.
    async scan(copy, pass) {
        await initialise();
        const picture = await renderPass(copy, pass);
        if (!picture) {
            return [];
        }
        filesInUse.add(picture.file);
        try {
            const { faces } = await mlKit.detectFaces(picture.file.uri);
            // ML Kit gives no confidence, and counts its degrees anticlockwise.
            return faces.map(({ frame: { origin, size }, headEulerAngleZ }) => ({
                x: picture.x + origin.x,
                y: picture.y + origin.y,
                w: size.x,
                h: size.y,
                angle: (-(headEulerAngleZ ?? 0) * Math.PI) / 180,
                confidence: 1,
            }));
        } finally {
            deleteFile(picture.file);
        }
    },

    // ML Kit cannot be cancelled, so a hung detector is left behind for a new one.
    reset() {
        initialised = undefined;
        filesInUse.forEach(deleteFile);
    },
};

export default detector;
